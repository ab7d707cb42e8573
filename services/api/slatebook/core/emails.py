from email.utils import formataddr, parseaddr
from smtplib import SMTPRecipientsRefused
from typing import Any

from django.conf import settings
from django.core.mail import EmailMultiAlternatives
from django.template.loader import render_to_string

PRODUCT_NAME = "Slatebook"
MIN_PERMANENT_SMTP_CODE = 500


def is_recipient_refused(error: Exception) -> bool:
    """Return whether SMTP refused the address permanently, so that no retry can succeed."""
    return isinstance(error, SMTPRecipientsRefused) and all(
        code >= MIN_PERMANENT_SMTP_CODE for code, _ in error.recipients.values()
    )


def collapse_whitespace(text: str) -> str:
    return " ".join(text.split())


def build_email(
    *,
    to: str,
    subject: str,
    template_name: str,
    context: dict[str, Any],
    sender_name: str = PRODUCT_NAME,
    reply_to: str = "",
) -> EmailMultiAlternatives:
    """Build a message from `<template_name>.txt` and `<template_name>.html`."""
    context = {**context, "subject": subject, "sender_name": sender_name}
    _, from_address = parseaddr(settings.DEFAULT_FROM_EMAIL)
    email = EmailMultiAlternatives(
        subject=collapse_whitespace(subject),
        body=render_to_string(f"{template_name}.txt", context),
        from_email=formataddr((collapse_whitespace(sender_name), from_address)),
        to=[to],
        reply_to=[reply_to] if reply_to else [],
    )
    email.attach_alternative(render_to_string(f"{template_name}.html", context), "text/html")
    return email

import logging
from datetime import timedelta
from smtplib import SMTPResponseException

from celery import shared_task
from django.db import transaction

from slatebook.core.emails import MIN_PERMANENT_SMTP_CODE, build_email, is_recipient_refused
from slatebook.core.tasks import schedule_periodic_task
from slatebook.workspaces.models import Member, MemberQuerySet, Workspace
from slatebook.workspaces.team import save_member

logger = logging.getLogger(__name__)


def filter_queued_invitations() -> MemberQuerySet:
    return Member.objects.filter_pending_invitations().filter(
        invitation_email_status=Member.EmailStatus.QUEUED
    )


def is_permanent_smtp_error(error: OSError) -> bool:
    if isinstance(error, SMTPResponseException):
        return error.smtp_code >= MIN_PERMANENT_SMTP_CODE
    return is_recipient_refused(error)


@shared_task
@transaction.atomic
def send_invitation_email(member_id: str) -> None:
    """The row lock keeps a second worker from sending too. A temporary error leaves it queued."""
    invitations = filter_queued_invitations().select_for_update(skip_locked=True)
    member = invitations.filter(id=member_id).first()
    if member is None:
        return
    try:
        build_email(
            to=member.email,
            subject=f"{member.inviter_name} invited you to {member.workspace.name} on Slatebook",
            template_name="emails/invitation",
            context={"member": member},
        ).send()
    except OSError as error:
        logger.warning("Invitation e-mail failed: member_id=%s, %s", member_id, type(error))
        if is_permanent_smtp_error(error):
            save_member(member, invitation_email_status=Member.EmailStatus.FAILED)
    else:
        save_member(member, invitation_email_status=Member.EmailStatus.SENT)


@shared_task
def enqueue_queued_invitation_emails() -> None:
    for member_id in filter_queued_invitations().values_list("id", flat=True):
        send_invitation_email.delay(str(member_id))


@shared_task
@transaction.atomic
def delete_pending_workspaces() -> None:
    """Runs in the worker because a large workspace takes longer than a client's request timeout."""
    pending = Workspace.objects.filter(is_pending_deletion=True)
    for workspace in pending.select_for_update(skip_locked=True):
        workspace.delete()


schedule_periodic_task(delete_pending_workspaces, interval=timedelta(minutes=1))
schedule_periodic_task(enqueue_queued_invitation_emails, interval=timedelta(minutes=1))

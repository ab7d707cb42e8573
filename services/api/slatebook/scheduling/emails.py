"""The e-mail that tells a contact about an appointment, with its iCalendar attachment."""

from datetime import UTC
from email.utils import parseaddr
from zoneinfo import ZoneInfo

from django.conf import settings
from django.core.mail import EmailMultiAlternatives
from django.utils import timezone
from icalendar import Calendar, Event

from slatebook.core.emails import PRODUCT_NAME, build_email, collapse_whitespace
from slatebook.scheduling.models import Appointment, PendingEmail
from slatebook.workspaces.models import Member
from slatebook.workspaces.regions import format_timezone_label


def should_email_contact(appointment: Appointment) -> bool:
    return bool(appointment.contact.email) and appointment.end_utc > timezone.now()


def build_appointment_email(pending_email: PendingEmail) -> EmailMultiAlternatives:
    appointment = pending_email.appointment
    if appointment.is_cancelled:
        state = "cancelled"
    else:
        state = "updated" if pending_email.is_update else "booked"
    start = appointment.start_utc.astimezone(ZoneInfo(appointment.timezone))
    email = build_email(
        to=appointment.contact.email,
        subject=f"{state.capitalize()}: {appointment.service.name}, {start:%a %-d %B}",
        template_name="emails/appointment",
        context={"appointment": appointment, "state": state, "when": format_interval(appointment)},
        sender_name=appointment.workspace.name,
        reply_to=get_reply_address(pending_email),
    )
    calendar = build_calendar(appointment)
    mime_type = f"text/calendar; method={calendar['method']}"
    email.attach("appointment.ics", calendar.to_ical().decode(), mime_type)
    return email


def get_reply_address(pending_email: PendingEmail) -> str:
    """Return the address of the sender, else of the contact's owner, if that member is active."""
    for member in (pending_email.sender, pending_email.appointment.contact.owner):
        if member is not None and member.status == Member.Status.ACTIVE:
            return member.email
    return ""


def format_interval(appointment: Appointment) -> str:
    """Return the start and end as text, in the appointment's timezone and labelled with it."""
    zone = ZoneInfo(appointment.timezone)
    start, end = appointment.start_utc.astimezone(zone), appointment.end_utc.astimezone(zone)
    date_time_format = "%A %-d %B %Y, %H:%M"
    until = f"–{end:%H:%M}" if end.date() == start.date() else f" to {end:{date_time_format}}"
    return f"{start:{date_time_format}}{until} ({format_timezone_label(appointment.timezone)})"


def build_calendar(appointment: Appointment) -> Calendar:
    """Build an iTIP message. Its UID and ORGANIZER never change, so it replaces earlier ones."""
    business_name = collapse_whitespace(appointment.workspace.name)
    _, organizer_address = parseaddr(settings.DEFAULT_FROM_EMAIL)
    event = Event()
    event.add("uid", str(appointment.id))
    event.add("sequence", appointment.sequence)
    event.add("dtstamp", timezone.now())
    event.add("dtstart", appointment.start_utc.astimezone(UTC))
    event.add("dtend", appointment.end_utc.astimezone(UTC))
    event.add("summary", f"{appointment.service.name} with {business_name}")
    event.add("status", "CANCELLED" if appointment.is_cancelled else "CONFIRMED")
    event.add("organizer", f"mailto:{organizer_address}", {"cn": business_name})
    event.add("attendee", f"mailto:{appointment.contact.email}", {"rsvp": "FALSE"})
    if appointment.address:
        event.add("location", appointment.address)
    calendar = Calendar()
    calendar.add("prodid", f"-//{PRODUCT_NAME}//Appointments//EN")
    calendar.add("version", "2.0")
    calendar.add("method", "CANCEL" if appointment.is_cancelled else "REQUEST")
    calendar.add_component(event)
    return calendar

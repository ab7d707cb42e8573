"""The variables of a template body, and their values for one recipient."""

import re
from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from babel.dates import format_date, format_datetime
from django.db import models

from slatebook.contacts.models import Contact
from slatebook.projects.models import Project
from slatebook.scheduling.models import Appointment
from slatebook.workspaces.models import Member
from slatebook.workspaces.regions import format_timezone_label

PLACEHOLDER_PATTERN = re.compile(r"\{\{([^{}]*)\}\}")
MAX_VALUE_LENGTH = 200


class Variable(models.TextChoices):
    FIRST_NAME = "first_name"
    LAST_NAME = "last_name"
    FULL_NAME = "full_name"
    COMPANY = "company"
    BUSINESS_NAME = "business_name"
    SENDER_NAME = "sender_name"
    PROJECT_TITLE = "project_title"
    SHOOT_DATE = "shoot_date"
    DUE_DATE = "due_date"
    APPOINTMENT_TIME = "appointment_time"


PROJECT_VARIABLES = {Variable.PROJECT_TITLE, Variable.SHOOT_DATE, Variable.DUE_DATE}
APPOINTMENT_VARIABLES = {Variable.APPOINTMENT_TIME}


def list_variable_names(body: str) -> list[str]:
    """Return the name in each placeholder of `body`, once, in order of appearance."""
    return list(dict.fromkeys(name.strip() for name in PLACEHOLDER_PATTERN.findall(body)))


def format_day(day: date | None, *, today: date) -> str:
    if day is None:
        return ""
    return format_date(day, "d MMMM" if day.year == today.year else "d MMMM y", locale="en")


def format_appointment_time(start_utc: datetime, *, timezone: str, today: date) -> str:
    """Return a text such as "Saturday 12 June at 15:00 (London time)"."""
    start = start_utc.astimezone(ZoneInfo(timezone))
    weekday = format_datetime(start, "EEEE", locale="en")
    label = format_timezone_label(timezone)
    return f"{weekday} {format_day(start.date(), today=today)} at {start:%H:%M} ({label})"


def collect_record_values(
    *,
    contact: Contact,
    sender: Member | None,
    project: Project | None,
    appointment: Appointment | None,
) -> dict[str, str]:
    """Return the non-empty value of each variable. Without a `sender`, the business signs."""
    workspace = contact.workspace
    today = workspace.get_today()
    values: dict[str, str] = {
        Variable.FIRST_NAME: contact.first_name,
        Variable.LAST_NAME: contact.last_name,
        Variable.FULL_NAME: contact.full_name,
        Variable.COMPANY: contact.company,
        Variable.BUSINESS_NAME: workspace.name,
        Variable.SENDER_NAME: sender.name if sender else workspace.name,
    }
    if project:
        values[Variable.PROJECT_TITLE] = project.title
        values[Variable.SHOOT_DATE] = format_day(project.shoot_date, today=today)
        values[Variable.DUE_DATE] = format_day(project.due_date, today=today)
    if appointment:
        values[Variable.APPOINTMENT_TIME] = format_appointment_time(
            appointment.start_utc, timezone=appointment.timezone, today=today
        )
    return {name: value for name, value in values.items() if value}


def build_example_values(member: Member) -> dict[str, str]:
    """Return a value for every variable, for the editor's preview.

    The preview has no recipient, so each text of the contact and the project is a bracketed label.
    """
    workspace = member.workspace
    shoot_date = workspace.get_today() + timedelta(weeks=4)
    start = datetime.combine(shoot_date, time(15), ZoneInfo(workspace.timezone))
    return collect_record_values(
        contact=Contact(
            workspace=workspace,
            first_name="[First name]",
            last_name="[Last name]",
            full_name="[Full name]",
            company="[Company]",
        ),
        sender=member,
        project=Project(
            title="[Project title]",
            shoot_date=shoot_date,
            due_date=shoot_date + timedelta(weeks=4),
        ),
        appointment=Appointment(start_utc=start, timezone=workspace.timezone),
    )

"""The projects and appointments of a contact from which variables can take their values."""

from django.utils import timezone

from slatebook.contacts.models import Contact
from slatebook.projects.models import Project, ProjectQuerySet
from slatebook.scheduling.models import Appointment, AppointmentQuerySet


def list_project_choices(contact: Contact) -> ProjectQuerySet:
    """Return the projects that are not archived, newest first."""
    projects = Project.objects.filter(contact=contact).exclude(status=Project.Status.ARCHIVED)
    return projects.order_by("-created_at")


def list_appointment_choices(contact: Contact) -> AppointmentQuerySet:
    """Return the appointments that are not cancelled and have not ended, soonest first."""
    appointments = Appointment.objects.filter(contact=contact, end_utc__gt=timezone.now())
    return appointments.exclude_cancelled().order_by("start_utc")

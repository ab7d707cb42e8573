from datetime import timedelta

from django.utils import timezone

from slatebook.contacts.tests.factories import create_owned_contact
from slatebook.scheduling.models import Appointment, Resource, Service


def create_resource(member, *, name="Mavic 3", kind="drone", **fields):
    return Resource.objects.create(workspace=member.workspace, name=name, kind=kind, **fields)


def create_service(member, *, name="Studio interview", duration_min=60, resources=(), **fields):
    service = Service.objects.create(
        workspace=member.workspace, name=name, duration_min=duration_min, **fields
    )
    service.resources.set(resources)
    return service


def create_appointment(
    member, *, service=None, contact=None, start_utc=None, members=None, resources=(), **fields
):
    """Insert an appointment with no check or side effect.

    By default it books `member` for an hour, a week from now, with a new contact of theirs.
    """
    service = service or create_service(member)
    start_utc = start_utc or timezone.now().replace(second=0, microsecond=0) + timedelta(days=7)
    defaults = {
        "end_utc": start_utc + timedelta(minutes=service.duration_min),
        "timezone": member.workspace.timezone,
        "buffer_min": service.buffer_min,
    }
    appointment = Appointment.objects.create(
        workspace=member.workspace,
        service=service,
        contact=contact or create_owned_contact(member),
        start_utc=start_utc,
        **{**defaults, **fields},
    )
    appointment.members.set([member] if members is None else members)
    appointment.resources.set(resources)
    return appointment

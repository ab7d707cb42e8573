"""Writes to services and resources."""

from typing import Any

from django.db import transaction
from django.shortcuts import get_object_or_404

from slatebook.core.errors import raise_field_error
from slatebook.realtime.events import publish_event
from slatebook.scheduling.models import Resource, Service
from slatebook.workspaces.locking import lock_workspace
from slatebook.workspaces.models import LockScope, Workspace

COLOR_COUNT = 6


@transaction.atomic
def create_service(
    *, workspace: Workspace, resources: list[Resource] | None = None, **fields: Any
) -> Service:
    lock_workspace(workspace.id, LockScope.CALENDAR)
    color_index = Service.objects.filter(workspace=workspace).count() % COLOR_COUNT
    service = Service(workspace=workspace, color_index=color_index)
    save_catalog_item(service, **fields)
    set_default_resources(service, resources or [])
    return service


@transaction.atomic
def update_service(
    *, service: Service, resources: list[Resource] | None = None, **changes: Any
) -> Service:
    lock_workspace(service.workspace_id, LockScope.CALENDAR)
    service = get_object_or_404(Service, id=service.id)
    save_catalog_item(service, **changes)
    if resources is not None:
        set_default_resources(service, resources)
    return service


@transaction.atomic
def create_resource(*, workspace: Workspace, **fields: Any) -> Resource:
    resource = Resource(workspace=workspace)
    save_catalog_item(resource, **fields)
    return resource


@transaction.atomic
def update_resource(*, resource: Resource, **changes: Any) -> Resource:
    lock_workspace(resource.workspace_id, LockScope.CALENDAR)
    resource = get_object_or_404(Resource, id=resource.id)
    save_catalog_item(resource, **changes)
    if resource.is_archived:
        remove_from_services(resource)
    return resource


@transaction.atomic
def delete_catalog_item(*, item: Service | Resource) -> None:
    """Delete `item`, or archive it if any appointment, past or cancelled too, refers to it."""
    lock_workspace(item.workspace_id, LockScope.CALENDAR)
    if isinstance(item, Resource):
        remove_from_services(item)
    publish_catalog_event(item)
    if item.appointments.exists():
        item.is_archived = True
        item.save(update_fields=["is_archived"])
    else:
        item.delete()


def set_default_resources(service: Service, resources: list[Resource]) -> None:
    validate_resources_not_archived(resources)
    service.resources.set(resources)


def validate_resources_not_archived(resources: list[Resource]) -> None:
    """Read the rows again, so that the answer holds under the calendar lock."""
    resource_ids = [resource.id for resource in resources]
    if Resource.objects.filter(id__in=resource_ids, is_archived=False).count() < len(resources):
        raise_field_error(
            "resource_ids", code="archived", message="resourceIds has an archived resource."
        )


def remove_from_services(resource: Resource) -> None:
    for service in resource.services.all():
        publish_catalog_event(service)
    resource.services.clear()


def save_catalog_item(item: Service | Resource, **changes: Any) -> None:
    for field, value in changes.items():
        setattr(item, field, value)
    item.save()
    publish_catalog_event(item)


def publish_catalog_event(item: Service | Resource) -> None:
    publish_event(
        "service:changed" if isinstance(item, Service) else "resource:changed",
        workspace_id=item.workspace_id,
        record_id=item.id,
    )

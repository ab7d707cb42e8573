from slatebook.contacts.tests.factories import create_owned_contact
from slatebook.core.tests.permission_table import RequestParts, RouteCase
from slatebook.projects.tests.factories import create_owned_project
from slatebook.scheduling.tests.factories import create_appointment, create_resource, create_service
from slatebook.workspaces.access import Access

CATALOG_READERS = ("calendar", "settings")


def build_service_request(member):
    body = {"name": "Drone survey", "durationMin": 60, "resourceIds": [create_resource(member).id]}
    return RequestParts({"id": create_service(member).id}, body)


def build_resource_request(member):
    return RequestParts({"id": create_resource(member).id}, {"name": "FX6", "kind": "camera"})


def build_proposal_body(member):
    return {
        "serviceId": create_service(member).id,
        "startUtc": "2027-06-15T09:00:00Z",
        "memberIds": [member.id],
        "resourceIds": [create_resource(member).id],
    }


def build_editor_request(member):
    contact = create_owned_contact(member)
    project = create_owned_project(member, contact=contact)
    body = {
        **build_proposal_body(member),
        "contactId": contact.id,
        "projectId": project.id if member.has_access(Access.PROJECTS) else None,
    }
    return RequestParts({"id": create_appointment(member, contact=contact).id}, body)


def build_availability_request(member):
    body = {**build_proposal_body(member), "appointmentId": create_appointment(member).id}
    return RequestParts(body=body)


def list_catalog_cases(path, build_request):
    return [
        RouteCase("GET", path, CATALOG_READERS),
        RouteCase("POST", path, "settings", build_request),
        RouteCase("GET", f"{path}/{{id}}", CATALOG_READERS, build_request),
        RouteCase("PATCH", f"{path}/{{id}}", "settings", build_request),
        RouteCase("DELETE", f"{path}/{{id}}", "settings", build_request),
    ]


CASES = [
    *list_catalog_cases("/services", build_service_request),
    *list_catalog_cases("/resources", build_resource_request),
    RouteCase("GET", "/appointments", "calendar"),
    RouteCase(
        "POST",
        "/appointments",
        "calendar",
        build_editor_request,
        scoped_body_fields=("contactId", "projectId"),
    ),
    RouteCase("GET", "/appointments/{id}", "calendar", build_editor_request, is_record_scoped=True),
    RouteCase(
        "PATCH",
        "/appointments/{id}",
        "calendar",
        build_editor_request,
        is_record_scoped=True,
        scoped_body_fields=("contactId", "projectId"),
    ),
    RouteCase(
        "POST",
        "/appointments/availability",
        "calendar",
        build_availability_request,
        scoped_body_fields=("appointmentId",),
    ),
]

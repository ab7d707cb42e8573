from slatebook.contacts.tests.factories import create_owned_contact
from slatebook.core.tests.permission_table import RequestParts, RouteCase
from slatebook.projects.models import Deliverable
from slatebook.projects.tests.factories import create_owned_project


def build_editor_request(member):
    body = {
        "title": "Brand film",
        "contactId": create_owned_contact(member).id,
        "assigneeIds": [member.id],
    }
    return RequestParts({"id": create_owned_project(member).id}, body)


def build_move_request(member):
    body = {"status": "inquiry", "afterId": create_owned_project(member).id}
    return RequestParts({"id": create_owned_project(member).id}, body)


def build_deliverable_request(member):
    project = create_owned_project(member, deliverables=[{"text": "Teaser"}, {"text": "Film"}])
    first = project.deliverables.first()
    body = {"texts": ["Stills"], "done": True}
    return RequestParts({"id": project.id, "deliverableId": first.id}, body)


def build_deliverable_move_request(member):
    parts = build_deliverable_request(member)
    parts.body = {"afterId": Deliverable.objects.filter(project=parts.path_ids["id"]).last().id}
    return parts


DELIVERABLE_PATH = "/projects/{id}/deliverables/{deliverableId}"
RECORD_ROUTES = [
    ("DELETE", "/projects/{id}", build_deliverable_request),
    ("POST", "/projects/{id}/duplicate", build_deliverable_request),
    ("POST", "/projects/{id}/deliverables", build_deliverable_request),
    ("PATCH", DELIVERABLE_PATH, build_deliverable_request),
    ("DELETE", DELIVERABLE_PATH, build_deliverable_request),
    ("POST", f"{DELIVERABLE_PATH}/move", build_deliverable_move_request),
]

CASES = [
    *(
        RouteCase(method, path, "projects", build_request, is_record_scoped=True)
        for method, path, build_request in RECORD_ROUTES
    ),
    RouteCase("GET", "/projects/board", "projects"),
    RouteCase("GET", "/projects", "projects"),
    RouteCase(
        "POST", "/projects", "projects", build_editor_request, scoped_body_fields=("contactId",)
    ),
    RouteCase("GET", "/projects/{id}", "projects", build_editor_request, is_record_scoped=True),
    RouteCase(
        "PATCH",
        "/projects/{id}",
        "projects",
        build_editor_request,
        is_record_scoped=True,
        scoped_body_fields=("contactId",),
    ),
    RouteCase(
        "POST",
        "/projects/{id}/move",
        "projects",
        build_move_request,
        is_record_scoped=True,
        scoped_body_fields=("afterId",),
    ),
]

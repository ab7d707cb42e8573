from slatebook.contacts.tests.factories import create_owned_contact
from slatebook.core.tests.permission_table import RequestParts, RouteCase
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


CASES = [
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

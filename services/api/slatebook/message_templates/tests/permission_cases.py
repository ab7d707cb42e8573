from slatebook.contacts.tests.factories import create_owned_contact
from slatebook.core.tests.permission_table import OWNER, RequestParts, RouteCase
from slatebook.media.tests.factories import create_ready_asset
from slatebook.message_templates.tests.factories import create_pending_template
from slatebook.projects.tests.factories import create_owned_project
from slatebook.scheduling.tests.factories import create_appointment
from slatebook.workspaces.access import Access

READER = ("conversations", "settings")


def build_template_request(member):
    return RequestParts({"id": create_pending_template(member).id})


def build_editor_request(member):
    body = {
        "channel": "chat",
        "name": "Showreel",
        "body": "Hi {{first_name}}",
        "mediaAssetId": create_ready_asset(member).id,
    }
    return RequestParts({"id": create_pending_template(member).id}, body)


def build_reject_request(member):
    return RequestParts({"id": create_pending_template(member).id}, {"reason": "Too long"})


def build_preview_request(member):
    contact = create_owned_contact(member)
    body = {"contactId": contact.id}
    if member.has_access(Access.PROJECTS):
        body["projectId"] = create_owned_project(member, contact=contact).id
    if member.has_access(Access.CALENDAR):
        body["appointmentId"] = create_appointment(member, contact=contact).id
    return RequestParts({"id": create_pending_template(member).id}, body)


def build_picker_request(member):
    return RequestParts(query={"contactId": create_owned_contact(member).id})


CASES = [
    RouteCase("GET", "/templates", READER),
    RouteCase("GET", "/templates/variables", READER),
    RouteCase("GET", "/templates/previews", "conversations", build_picker_request),
    RouteCase("GET", "/templates/{id}", READER, build_template_request),
    RouteCase(
        "POST", "/templates", "settings", build_editor_request, scoped_body_fields=("mediaAssetId",)
    ),
    RouteCase(
        "PATCH",
        "/templates/{id}",
        "settings",
        build_editor_request,
        scoped_body_fields=("mediaAssetId",),
    ),
    RouteCase("DELETE", "/templates/{id}", "settings", build_template_request),
    RouteCase("POST", "/templates/{id}/duplicate", "settings", build_template_request),
    RouteCase("POST", "/templates/{id}/approve", OWNER, build_template_request),
    RouteCase("POST", "/templates/{id}/reject", OWNER, build_reject_request),
    RouteCase(
        "POST",
        "/templates/{id}/preview",
        "conversations",
        build_preview_request,
        scoped_body_fields=("contactId", "projectId", "appointmentId"),
    ),
]

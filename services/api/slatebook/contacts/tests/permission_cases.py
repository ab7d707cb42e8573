from slatebook.contacts.tests.factories import create_field, create_note, create_owned_contact
from slatebook.core.tests.permission_table import MEMBER, RequestParts, RouteCase
from slatebook.workflows.models import Workflow

CONTACTS = ("contacts.assigned", "contacts.all")


def build_create_request(member):
    return RequestParts(body={"firstName": "Mia", "email": "mia@example.com", "ownerId": member.id})


def build_detail_request(member):
    return RequestParts({"id": create_owned_contact(member).id}, {"ownerId": member.id})


def build_new_note_request(member):
    return RequestParts({"id": create_owned_contact(member).id}, {"body": "Barn venue"})


def build_note_request(member):
    return RequestParts({"id": create_note(member).id}, {"body": "Barn venue"})


def build_call_request(member):
    workflow = Workflow.objects.create(workspace=member.workspace, name="Follow-up")
    body = {"outcome": "connected", "idempotencyKey": "key-1", "workflowId": workflow.id}
    return RequestParts({"id": create_owned_contact(member).id}, body)


def build_new_field_request(member):
    return RequestParts(body={"label": "Venue", "kind": "text"})


def build_field_request(member):
    return RequestParts({"id": create_field(member.workspace).id})


def build_reorder_request(member):
    return RequestParts(body={"fieldIds": [create_field(member.workspace).id]})


def build_scoped_case(method, path, build_request=build_detail_request):
    return RouteCase(method, path, CONTACTS, build_request, is_record_scoped=True)


CASES = [
    RouteCase("GET", "/contacts", CONTACTS),
    RouteCase("POST", "/contacts", CONTACTS, build_create_request),
    RouteCase("GET", "/contacts/tags", CONTACTS),
    RouteCase("GET", "/contacts/duplicates", CONTACTS),
    build_scoped_case("GET", "/contacts/{id}"),
    build_scoped_case("PATCH", "/contacts/{id}"),
    build_scoped_case("DELETE", "/contacts/{id}"),
    build_scoped_case("POST", "/contacts/{id}/restore", build_new_note_request),
    build_scoped_case("GET", "/contacts/{id}/deletion-summary"),
    build_scoped_case("GET", "/contacts/{id}/activities"),
    build_scoped_case("POST", "/contacts/{id}/notes", build_new_note_request),
    build_scoped_case("POST", "/contacts/{id}/calls", build_call_request),
    build_scoped_case("PATCH", "/notes/{id}", build_note_request),
    build_scoped_case("DELETE", "/notes/{id}", build_note_request),
    RouteCase("GET", "/custom-fields", MEMBER),
    RouteCase("GET", "/custom-fields/{id}", MEMBER, build_field_request),
    RouteCase("POST", "/custom-fields", "settings", build_new_field_request),
    RouteCase("PATCH", "/custom-fields/{id}", "settings", build_field_request),
    RouteCase("DELETE", "/custom-fields/{id}", "settings", build_field_request),
    RouteCase("GET", "/custom-fields/{id}/usage", "settings", build_field_request),
    RouteCase("POST", "/custom-fields/reorder", "settings", build_reorder_request),
]

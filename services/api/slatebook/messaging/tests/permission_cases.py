from uuid import uuid4

from slatebook.contacts.tests.factories import create_owned_contact
from slatebook.core.tests.permission_table import RequestParts, RouteCase
from slatebook.message_templates.tests.factories import create_approved_template
from slatebook.messaging.tests.factories import create_outbound_message, create_owned_conversation
from slatebook.projects.tests.factories import create_owned_project
from slatebook.workspaces.access import Access

CONVERSATIONS = "conversations"


def build_open_request(member):
    return RequestParts(body={"contactId": create_owned_contact(member).id})


def build_conversation_request(member):
    return RequestParts({"id": create_owned_conversation(member).id})


def build_read_request(member):
    message = create_outbound_message(create_owned_contact(member))
    return RequestParts({"id": message.conversation_id}, {"messageId": message.id})


def build_send_request(member, channel="chat"):
    conversation = create_owned_conversation(member, phone="+447700900123")
    template = create_approved_template(member, channel=channel)
    body = {"idempotencyKey": uuid4().hex, "templateId": template.id}
    if member.has_access(Access.PROJECTS):
        body["projectId"] = create_owned_project(member, contact=conversation.contact).id
    return RequestParts({"id": conversation.id}, body)


def build_device_sms_request(member):
    return build_send_request(member, channel="sms")


def build_message_request(member):
    message = create_outbound_message(
        create_owned_contact(member), channel="email", status="failed"
    )
    return RequestParts({"id": message.id})


def build_scoped_case(method, path, build_request, *scoped_body_fields):
    return RouteCase(method, path, CONVERSATIONS, build_request, True, scoped_body_fields)


CASES = [
    RouteCase("GET", "/conversations", CONVERSATIONS),
    RouteCase("GET", "/conversations/unread", CONVERSATIONS),
    RouteCase(
        "POST",
        "/conversations",
        CONVERSATIONS,
        build_open_request,
        scoped_body_fields=("contactId",),
    ),
    build_scoped_case("GET", "/conversations/{id}", build_conversation_request),
    build_scoped_case("POST", "/conversations/{id}/read", build_read_request, "messageId"),
    build_scoped_case("POST", "/conversations/{id}/mark-answered", build_conversation_request),
    build_scoped_case("GET", "/conversations/{id}/messages", build_conversation_request),
    build_scoped_case("POST", "/conversations/{id}/messages", build_send_request, "projectId"),
    build_scoped_case(
        "POST", "/conversations/{id}/device-sms", build_device_sms_request, "projectId"
    ),
    build_scoped_case("GET", "/messages/{id}", build_message_request),
    build_scoped_case("POST", "/messages/{id}/retry", build_message_request),
]

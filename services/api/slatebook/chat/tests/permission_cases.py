from slatebook.core.tests.permission_table import RequestParts, RouteCase
from slatebook.messaging.tests.factories import create_owned_conversation


def build_link_request(member):
    return RequestParts({"id": create_owned_conversation(member).id})


CASES = [
    RouteCase(method, path, "conversations", build_link_request, is_record_scoped=True)
    for method, path in [
        ("GET", "/conversations/{id}/chat-link"),
        ("POST", "/conversations/{id}/chat-link/reset"),
    ]
]

from slatebook.core.tests.permission_table import MEMBER, RequestParts, RouteCase
from slatebook.notifications.tests.factories import create_notification


def build_detail_request(member):
    return RequestParts({"id": create_notification(member).id})


CASES = [
    RouteCase("GET", "/notifications", MEMBER),
    RouteCase("GET", "/notifications/{id}", MEMBER, build_detail_request, is_record_scoped=True),
    RouteCase(
        "POST", "/notifications/{id}/read", MEMBER, build_detail_request, is_record_scoped=True
    ),
    RouteCase("POST", "/notifications/read-all", MEMBER),
    RouteCase("GET", "/notification-preferences", MEMBER),
    RouteCase("PATCH", "/notification-preferences", MEMBER),
]

from slatebook.core.tests.permission_table import MEMBER, USER, RequestParts, RouteCase

WORKSPACE_BODY = {"name": "Northlight Films", "timezone": "Europe/London", "currency": "GBP"}

CASES = [
    RouteCase("GET", "/me", USER),
    RouteCase("PATCH", "/me", USER, lambda member: RequestParts(body={"name": "Ana"})),
    RouteCase("GET", "/regional-options", USER),
    RouteCase("POST", "/workspaces", USER, lambda member: RequestParts(body=WORKSPACE_BODY)),
    RouteCase("GET", "/workspace", MEMBER),
    RouteCase("GET", "/members", MEMBER),
]

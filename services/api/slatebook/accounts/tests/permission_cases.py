from slatebook.core.tests.permission_table import PUBLIC, RouteCase

CASES = [
    RouteCase("POST", "/auth/code", PUBLIC),
    RouteCase("POST", "/auth/verify", PUBLIC),
    RouteCase("POST", "/auth/refresh", PUBLIC),
    RouteCase("POST", "/auth/sign-out", PUBLIC),
]

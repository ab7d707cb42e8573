from slatebook.core.tests.permission_table import PUBLIC, RouteCase

CASES = [RouteCase("GET", "/health", PUBLIC)]

from slatebook.core.tests.permission_table import MEMBER, RouteCase

CASES = [RouteCase("GET", "/dashboard", MEMBER)]

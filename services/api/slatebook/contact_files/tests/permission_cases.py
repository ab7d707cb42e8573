from slatebook.contact_files.services import create_import
from slatebook.contacts.tests.permission_cases import CONTACTS, build_scoped_case
from slatebook.core.tests.permission_table import OWNER, RequestParts, RouteCase

CONTENT = b"Name,Email\nMia Stone,mia@example.com\n"


def build_import_request(member):
    return RequestParts({"id": create_import(actor=member, content=CONTENT).id})


CASES = [
    RouteCase("GET", "/contacts/export", OWNER),
    RouteCase("GET", "/contact-imports", CONTACTS),
    RouteCase("POST", "/contact-imports", CONTACTS, lambda member: RequestParts(raw_body=CONTENT)),
    build_scoped_case("GET", "/contact-imports/{id}", build_import_request),
    build_scoped_case("POST", "/contact-imports/{id}/start", build_import_request),
    build_scoped_case("GET", "/contact-imports/{id}/refused-rows", build_import_request),
]

from slatebook.contacts.tests.factories import create_owned_contact
from slatebook.core.tests.permission_table import RequestParts, RouteCase

CONTACTS = ("contacts.assigned", "contacts.all")


def build_create_request(member):
    return RequestParts(body={"firstName": "Mia", "email": "mia@example.com", "ownerId": member.id})


def build_detail_request(member):
    return RequestParts({"id": create_owned_contact(member).id}, {"ownerId": member.id})


CASES = [
    RouteCase("GET", "/contacts", CONTACTS),
    RouteCase("POST", "/contacts", CONTACTS, build_create_request),
    RouteCase("GET", "/contacts/{id}", CONTACTS, build_detail_request, is_record_scoped=True),
    RouteCase("PATCH", "/contacts/{id}", CONTACTS, build_detail_request, is_record_scoped=True),
]

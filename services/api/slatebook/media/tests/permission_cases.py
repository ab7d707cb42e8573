from slatebook.core.tests.permission_table import MEMBER, RequestParts, RouteCase
from slatebook.media.tests.factories import create_uploading_asset


def build_create_request(member):
    return RequestParts(body={"mime": "video/mp4", "sizeBytes": 1000})


def build_asset_request(member):
    return RequestParts({"id": create_uploading_asset(member).id})


CASES = [
    RouteCase("POST", "/media", MEMBER, build_create_request),
    RouteCase("GET", "/media/{id}", MEMBER, build_asset_request, is_record_scoped=True),
    RouteCase("POST", "/media/{id}/fail", MEMBER, build_asset_request, is_record_scoped=True),
]

from slatebook.core.tests.permission_table import MEMBER, OWNER, USER, RequestParts, RouteCase
from slatebook.workspaces.tests.factories import InvitationFactory, MemberFactory

WORKSPACE_BODY = {"name": "Northlight Films", "timezone": "Europe/London", "currency": "GBP"}


def build_member_request(member, **body):
    return RequestParts(path_ids={"id": MemberFactory(workspace=member.workspace).id}, body=body)


def build_sent_invitation_request(member):
    return RequestParts(path_ids={"id": InvitationFactory(workspace=member.workspace).id})


def build_received_invitation_request(member):
    return RequestParts(path_ids={"id": InvitationFactory(email=member.email).id})


CASES = [
    RouteCase("GET", "/me", USER),
    RouteCase("PATCH", "/me", USER, lambda member: RequestParts(body={"name": "Ana"})),
    RouteCase("GET", "/regional-options", USER),
    RouteCase("POST", "/workspaces", USER, lambda member: RequestParts(body=WORKSPACE_BODY)),
    RouteCase("GET", "/workspace", MEMBER),
    RouteCase("GET", "/members", MEMBER),
    RouteCase("PATCH", "/workspace", OWNER, lambda member: RequestParts(body=WORKSPACE_BODY)),
    RouteCase(
        "PATCH", "/me/membership", MEMBER, lambda member: RequestParts(body={"timezone": "UTC"})
    ),
    RouteCase("GET", "/me/deletion-preview", USER),
    RouteCase(
        "POST",
        "/me/delete",
        USER,
        lambda member: RequestParts(body={"confirmedWorkspaceIds": [member.workspace_id]}),
    ),
    RouteCase("POST", "/invitations/{id}/accept", USER, build_received_invitation_request),
    RouteCase("POST", "/invitations/{id}/decline", USER, build_received_invitation_request),
    RouteCase(
        "POST", "/members", OWNER, lambda member: RequestParts(body={"email": "ben@example.com"})
    ),
    RouteCase("GET", "/members/{id}", MEMBER, build_member_request),
    RouteCase(
        "PATCH", "/members/{id}", OWNER, lambda member: build_member_request(member, role="owner")
    ),
    RouteCase("POST", "/members/{id}/resend", OWNER, build_sent_invitation_request),
    RouteCase("POST", "/members/{id}/revoke", OWNER, build_sent_invitation_request),
    RouteCase("GET", "/members/{id}/removal-preview", OWNER, build_member_request),
    RouteCase(
        "POST",
        "/members/{id}/remove",
        OWNER,
        lambda member: build_member_request(member, successorId=member.id),
    ),
]

import pytest

from slatebook.core.tests.api_client import create_client, get_openapi_schema
from slatebook.core.tests.permission_table import MEMBER, OWNER, PUBLIC, USER
from slatebook.core.tests.route_cases import CASES, send_request
from slatebook.workspaces.access import Permission
from slatebook.workspaces.models import Member
from slatebook.workspaces.tests.factories import MemberFactory, OwnerFactory

pytestmark = pytest.mark.django_db

SIGNED_IN_CASES = [case for case in CASES if case.requires != PUBLIC]
WORKSPACE_CASES = [case for case in SIGNED_IN_CASES if case.requires != USER]
RESTRICTED_CASES = [case for case in WORKSPACE_CASES if case.requires != MEMBER]
ASSIGNED_ONLY_PERMISSIONS = [value for value in Permission.values if value != "contacts.all"]


def parametrize_cases(cases):
    return pytest.mark.parametrize("case", cases, ids=str)


def get_granting_permissions(case):
    if case.requires in (MEMBER, OWNER):
        return []
    return list(case.requires) if isinstance(case.requires, tuple) else [case.requires]


def assert_body_id_is_refused(case, member, *, field, foreign_value):
    parts = case.build_request(member)
    parts.body[field] = foreign_value
    response = send_request(create_client(member), case, parts)
    assert response.status_code in (400, 403, 404), f"{field}: {response.content}"


def test_every_operation_has_a_row():
    operations = {
        f"{method.upper()} {path}"
        for path, methods in get_openapi_schema()["paths"].items()
        for method in methods
    }
    assert operations == {str(case) for case in CASES}


@parametrize_cases(SIGNED_IN_CASES)
def test_anonymous_request_is_unauthorized(case, owner):
    assert send_request(create_client(), case, case.build_request(owner)).status_code == 401


@parametrize_cases(SIGNED_IN_CASES)
def test_owner_is_allowed(case, owner):
    response = send_request(create_client(owner), case, case.build_request(owner))
    assert response.status_code < 300, response.content


@parametrize_cases([case for case in WORKSPACE_CASES if case.requires != OWNER])
def test_member_with_the_permission_is_allowed(case, workspace):
    permissions = ["contacts.assigned", *get_granting_permissions(case)[:1]]
    member = MemberFactory(workspace=workspace, permissions=permissions)
    response = send_request(create_client(member), case, case.build_request(member))
    assert response.status_code < 300, response.content


@parametrize_cases(RESTRICTED_CASES)
def test_member_without_the_permission_is_forbidden(case, workspace):
    permissions = sorted(set(Permission.values) - set(get_granting_permissions(case)))
    member = MemberFactory(workspace=workspace, permissions=permissions)
    assert send_request(create_client(member), case, case.build_request(member)).status_code == 403


@parametrize_cases([case for case in WORKSPACE_CASES if case.is_record_scoped])
def test_member_without_the_record_is_forbidden(case, owner):
    member = MemberFactory(workspace=owner.workspace, permissions=ASSIGNED_ONLY_PERMISSIONS)
    parts = case.build_request(member)
    parts.path_ids = case.build_request(owner).path_ids
    assert send_request(create_client(member), case, parts).status_code == 403


@parametrize_cases(WORKSPACE_CASES)
def test_removed_member_is_refused(case, owner):
    parts = case.build_request(owner)
    Member.objects.filter(id=owner.id).update(status=Member.Status.REMOVED)
    response = send_request(create_client(owner), case, parts)
    assert (response.status_code, response.json()["code"]) == (404, "workspace_not_found")


@parametrize_cases([case for case in SIGNED_IN_CASES if "{" in case.path])
def test_record_of_another_workspace_is_not_found(case, owner):
    parts = case.build_request(owner)
    parts.path_ids = case.build_request(OwnerFactory()).path_ids
    assert send_request(create_client(owner), case, parts).status_code == 404


@parametrize_cases([case for case in WORKSPACE_CASES if case.method in ("POST", "PATCH")])
def test_body_id_of_another_workspace_is_refused(case, owner):
    for field, foreign_value in case.build_request(OwnerFactory()).body.items():
        if field.endswith(("Id", "Ids")):
            assert_body_id_is_refused(case, owner, field=field, foreign_value=foreign_value)


@parametrize_cases([case for case in WORKSPACE_CASES if case.scoped_body_fields])
def test_body_id_of_a_hidden_record_is_refused(case, owner):
    member = MemberFactory(workspace=owner.workspace, permissions=ASSIGNED_ONLY_PERMISSIONS)
    hidden_body = case.build_request(owner).body
    for field in case.scoped_body_fields:
        assert_body_id_is_refused(case, member, field=field, foreign_value=hidden_body[field])

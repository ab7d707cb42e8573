from datetime import timedelta
from smtplib import SMTPRecipientsRefused
from unittest import mock

import pytest
from django.core import mail
from django.utils import timezone

from slatebook.core.tests.api_client import (
    count_queries,
    create_client,
    get_field_error_codes,
    get_result_ids,
)
from slatebook.workspaces import invitations
from slatebook.workspaces.models import Member
from slatebook.workspaces.tasks import enqueue_queued_invitation_emails
from slatebook.workspaces.team_views import InvitationEmailThrottle
from slatebook.workspaces.tests.factories import InvitationFactory, MemberFactory, UserFactory

EMAIL = "ben@example.com"
BODY = {"email": EMAIL, "role": "member", "permissions": ["calendar", "contacts.assigned"]}


@pytest.fixture
def ben(db):
    return UserFactory(email=EMAIL, name="Ben Carter")


@pytest.fixture
def invitation_id(owner_client):
    return owner_client.post("/members", BODY).json()["id"]


def create_user_client(user):
    return create_client(Member(user=user))


def list_invitation_ids(user):
    return [row["id"] for row in create_user_client(user).get("/me").json()["invitations"]]


def accept_invitation(user, invitation_id, **body):
    return create_user_client(user).post(f"/invitations/{invitation_id}/accept", body)


def invite_with_smtp_error(client, error):
    with mock.patch("django.core.mail.EmailMessage.send", side_effect=error):
        return client.post("/members", BODY).json()["id"]


def test_invitee_gets_an_email(invitation_id):
    assert [(email.to, email.subject) for email in mail.outbox] == [
        ([EMAIL], "Maya Osei invited you to Northlight Films on Slatebook")
    ]


def test_workspace_name_stays_text_in_the_email(owner_client):
    owner_client.patch("/workspace", {"name": "<b>Kite</b> & Co"})
    owner_client.post("/members", BODY)
    assert "<b>Kite</b> & Co" in mail.outbox[0].body
    assert "<b>" not in mail.outbox[0].alternatives[0].content


def test_email_is_sent_once_after_an_smtp_outage(owner_client):
    invite_with_smtp_error(owner_client, ConnectionRefusedError())
    enqueue_queued_invitation_emails()
    enqueue_queued_invitation_emails()
    assert len(mail.outbox) == 1


@pytest.mark.parametrize(("smtp_code", "expected"), [(450, "queued"), (550, "failed")])
def test_refused_address_is_reported(owner_client, smtp_code, expected):
    error = SMTPRecipientsRefused({EMAIL: (smtp_code, b"")})
    member_id = invite_with_smtp_error(owner_client, error)
    assert owner_client.get(f"/members/{member_id}").json()["invitationEmailStatus"] == expected


def test_invitation_matches_the_address_in_any_case(owner_client, ben):
    member_id = owner_client.post("/members", {"email": " Ben@Example.com "}).json()["id"]
    assert list_invitation_ids(ben) == [member_id]


def test_accepting_grants_the_invited_permissions(ben, invitation_id):
    accept_invitation(ben, invitation_id, timezone="America/New_York")
    [membership] = create_user_client(ben).get("/me").json()["memberships"]
    assert membership["permissions"] == BODY["permissions"]
    assert (membership["name"], membership["timezone"]) == ("Ben Carter", "America/New_York")


def test_accepting_can_be_repeated(ben, invitation_id):
    assert [accept_invitation(ben, invitation_id).status_code for _ in range(2)] == [200, 200]


def test_invitation_expires_after_seven_days(owner, ben, invitation_id, time_machine):
    time_machine.move_to(timezone.now() + timedelta(days=7))
    assert list_invitation_ids(ben) == []
    assert accept_invitation(ben, invitation_id).json()["code"] == "invitation_expired"
    assert create_client(owner).get(f"/members/{invitation_id}").json()["isInvitationExpired"]


def test_resending_renews_an_expired_invitation(owner, ben, invitation_id, time_machine):
    time_machine.move_to(timezone.now() + timedelta(days=8))
    create_client(owner).post(f"/members/{invitation_id}/resend")
    assert (len(mail.outbox), list_invitation_ids(ben)) == (2, [invitation_id])


def test_revoked_invitation_cannot_be_accepted(owner_client, ben, invitation_id):
    owner_client.post(f"/members/{invitation_id}/revoke")
    assert accept_invitation(ben, invitation_id).status_code == 404


@pytest.mark.parametrize("action", ["resend", "revoke"])
def test_accepted_invitation_cannot_be_changed(owner_client, ben, invitation_id, action):
    accept_invitation(ben, invitation_id)
    assert owner_client.post(f"/members/{invitation_id}/{action}").json()["code"] == "not_invited"


def test_declining_deletes_the_invitation(owner, owner_client, ben, invitation_id):
    create_user_client(ben).post(f"/invitations/{invitation_id}/decline")
    assert get_result_ids(owner_client.get("/members")) == [str(owner.id)]


def test_address_cannot_be_invited_twice(owner_client, invitation_id):
    response = owner_client.post("/members", BODY)
    assert get_field_error_codes(response) == {"email": "already_invited"}


def test_active_member_cannot_be_invited(owner, owner_client):
    response = owner_client.post("/members", {"email": owner.email})
    assert get_field_error_codes(response) == {"email": "already_member"}


def test_removed_member_rejoins_with_the_same_id_and_new_access(owner_client, workspace, ben):
    former = MemberFactory(workspace=workspace, user=ben, role="owner", status="removed")
    member = accept_invitation(ben, owner_client.post("/members", BODY).json()["id"]).json()
    assert (member["id"], member["role"], member["status"]) == (str(former.id), "member", "active")


def test_reinvited_member_has_no_access_before_accepting(owner_client, workspace, ben):
    former = MemberFactory(workspace=workspace, user=ben, status="removed")
    owner_client.post("/members", BODY)
    assert create_client(former).get("/workspace").status_code == 404


def test_revoking_keeps_a_former_members_row(owner_client, workspace, ben):
    former = MemberFactory(workspace=workspace, user=ben, status="removed")
    owner_client.post("/members", BODY)
    owner_client.post(f"/members/{former.id}/revoke")
    assert owner_client.get(f"/members/{former.id}").json()["status"] == "removed"


def test_only_owners_see_invitations(workspace, invitation_id):
    client = create_client(MemberFactory(workspace=workspace))
    assert invitation_id not in get_result_ids(client.get("/members"))


def test_team_size_is_limited(owner_client, monkeypatch):
    monkeypatch.setattr(invitations, "MAX_TEAM_SIZE", 1)
    assert owner_client.post("/members", BODY).json()["code"] == "team_limit_reached"


def test_invitation_emails_are_throttled(owner_client, invitation_id, monkeypatch):
    monkeypatch.setattr(InvitationEmailThrottle, "rate", "1/hour")
    assert owner_client.post(f"/members/{invitation_id}/resend").status_code == 429


def test_me_has_a_constant_query_count(owner, owner_client):
    InvitationFactory.create_batch(3, email=owner.email)
    MemberFactory.create_batch(3, user=owner.user)
    assert count_queries(owner_client, "/me") == 3

import pytest

from slatebook.contacts.tests.factories import ContactFactory
from slatebook.funnels.submissions import Submission, submit_lead_form
from slatebook.funnels.tests.factories import create_owned_funnel
from slatebook.messaging.tests.factories import create_inbound_message
from slatebook.notifications.models import Notification
from slatebook.notifications.services import update_preferences
from slatebook.notifications.tests.factories import create_imported_contact
from slatebook.scheduling.signals import appointment_booked
from slatebook.scheduling.tests.factories import create_appointment
from slatebook.workspaces.tests.factories import MemberFactory

LEAD = {"firstName": "Mia", "email": "mia@example.com"}


def get_recipients():
    return {notification.member for notification in Notification.objects.all()}


def submit_form(funnel, email="mia@example.com"):
    submission = Submission(name="Mia Hart", email=email)
    submit_lead_form(funnel=funnel, submission=submission)


def test_new_lead_notifies_its_viewers_except_the_actor(owner_client, workspace, ana):
    manager = MemberFactory(workspace=workspace, permissions=["contacts.all"])
    MemberFactory(workspace=workspace, permissions=["contacts.assigned"])
    MemberFactory(workspace=workspace, permissions=["contacts.all"], status="removed")
    owner_client.post("/contacts", {**LEAD, "ownerId": ana.id})
    assert get_recipients() == {ana, manager}


def test_event_goes_to_the_recipients_room(owner_client, ana, published_events):
    owner_client.post("/contacts", {**LEAD, "ownerId": ana.id})
    payload = {"id": str(Notification.objects.get().id)}
    events = [event for event in published_events if event[0] == "notification:new"]
    assert events == [("notification:new", payload, f"member:{ana.id}")]


@pytest.mark.parametrize("fields", [{"type": "client"}, {"source": "import"}])
def test_client_or_import_is_not_a_new_lead(workspace, fields):
    ContactFactory(workspace=workspace, **fields)
    assert get_recipients() == set()


def test_form_notifies_the_new_contacts_owner_once(ana):
    submit_form(create_owned_funnel(ana))
    assert list(Notification.objects.values_list("member", "kind")) == [(ana.id, "new_lead")]


def test_form_notifies_the_known_contacts_owner(owner, ana, contact):
    submit_form(create_owned_funnel(owner), contact.email)
    assert list(Notification.objects.values_list("member", "kind")) == [(ana.id, "form_submission")]


def test_form_notifies_workspace_owners_if_the_contact_has_none(owner, ana):
    contact = ContactFactory(workspace=owner.workspace, source="import")
    submit_form(create_owned_funnel(ana), contact.email)
    assert get_recipients() == {owner}


def test_form_notifies_workspace_owners_if_the_owner_cannot_see_contacts(owner, workspace):
    submit_form(create_owned_funnel(MemberFactory(workspace=workspace, permissions=["funnels"])))
    assert get_recipients() == {owner}


def test_message_notifies_members_who_see_the_conversation(owner, workspace, ana, contact):
    MemberFactory(workspace=workspace, permissions=["contacts.all"])
    MemberFactory(workspace=workspace, permissions=["contacts.assigned", "conversations"])
    create_inbound_message(contact)
    assert get_recipients() == {owner, ana}


def test_booking_notifies_members_who_see_the_appointment(owner, workspace, ana):
    MemberFactory(workspace=workspace, permissions=["contacts.all"])
    MemberFactory(workspace=workspace, permissions=["contacts.assigned", "calendar"])
    appointment = create_appointment(owner, contact=create_imported_contact(owner), members=[ana])
    appointment_booked.send(None, appointment=appointment, actor=owner)
    assert get_recipients() == {ana}


def test_member_who_turned_both_channels_off_is_skipped(owner, ana, contact):
    update_preferences(member=ana, new_message_in_app=False, new_message_email=False)
    create_inbound_message(contact)
    assert get_recipients() == {owner}

from datetime import timedelta

import pytest
from django.utils import timezone

from slatebook.contacts.models import Contact
from slatebook.core.tests.api_client import count_queries, create_client, get_result_ids
from slatebook.messaging.tests.factories import create_inbound_message
from slatebook.messaging.unread import mark_read
from slatebook.notifications.models import Notification
from slatebook.notifications.tasks import RETENTION_PERIOD, delete_old_notifications
from slatebook.notifications.tests.factories import create_imported_contact, create_notification
from slatebook.scheduling.tests.factories import create_appointment
from slatebook.workspaces.models import Member

EMPTY_PAGE = {"results": [], "nextCursor": None, "unreadCount": 0}


def get_first_page(member):
    return create_client(member).get("/notifications").json()


def create_booking_notification(member, contact):
    appointment = create_appointment(member, contact=contact)
    return create_notification(member, kind="booking", contact=contact, appointment=appointment)


def test_list_pages_newest_first_and_counts_all_unread(owner, owner_client):
    older, newer = create_notification(owner), create_notification(owner)
    first_page = owner_client.get("/notifications", {"limit": 1})
    second_page = owner_client.get("/notifications", {"cursor": first_page.json()["nextCursor"]})
    assert get_result_ids(first_page) + get_result_ids(second_page) == [
        str(newer.id),
        str(older.id),
    ]
    assert first_page.json()["unreadCount"] == 2


def test_owner_does_not_see_another_members_notifications(owner, ana):
    create_notification(ana)
    assert get_first_page(owner) == EMPTY_PAGE


def test_each_notification_names_the_record_to_open(ana, contact):
    create_notification(ana, contact=contact)
    message = create_inbound_message(contact)
    booking = create_booking_notification(ana, contact)
    assert [(row["recordType"], row["recordId"]) for row in get_first_page(ana)["results"]] == [
        ("appointment", str(booking.appointment_id)),
        ("conversation", str(message.conversation_id)),
        ("contact", str(contact.id)),
    ]


@pytest.mark.parametrize("changes", [{"owner": None}, {"deleted_at": timezone.now()}])
def test_notification_is_hidden_with_its_contact(ana, contact, changes):
    create_notification(ana, contact=contact)
    Contact.objects.update(**changes)
    assert get_first_page(ana) == EMPTY_PAGE


def test_notifications_are_hidden_when_their_permission_is_lost(ana, contact):
    create_inbound_message(contact)
    create_booking_notification(ana, contact)
    Member.objects.filter(id=ana.id).update(permissions=["contacts.assigned"])
    assert get_first_page(ana) == EMPTY_PAGE


def test_booked_member_sees_the_booking_of_a_hidden_contact(owner, ana):
    create_booking_notification(ana, create_imported_contact(owner))
    assert get_first_page(ana)["unreadCount"] == 1


def test_unread_messages_of_a_contact_merge(ana, contact):
    create_inbound_message(contact, body="Hello")
    create_inbound_message(contact, body="x" * 600)
    [row] = get_first_page(ana)["results"]
    assert (row["eventCount"], row["body"]) == (2, "x" * 499 + "…")


def test_reading_the_conversation_marks_only_the_readers_notification(owner, ana, contact):
    mark_read(conversation=create_inbound_message(contact).conversation, member=ana, through=None)
    assert (get_first_page(ana)["unreadCount"], get_first_page(owner)["unreadCount"]) == (0, 1)


def test_message_after_reading_is_a_new_notification(ana, contact):
    create_inbound_message(contact)
    create_client(ana).post("/notifications/read-all")
    create_inbound_message(contact)
    assert [row["readAt"] is None for row in get_first_page(ana)["results"]] == [True, False]


def test_read_marks_one_notification(owner, owner_client):
    notification, _ = create_notification(owner), create_notification(owner)
    assert owner_client.post(f"/notifications/{notification.id}/read").json() == {"unreadCount": 1}


def test_read_all_leaves_other_members_unread(owner, owner_client, ana):
    create_notification(owner)
    create_notification(ana)
    assert owner_client.post("/notifications/read-all").json() == {"unreadCount": 0}
    assert get_first_page(ana)["unreadCount"] == 1


def test_patch_changes_only_the_given_preference(owner_client):
    owner_client.patch("/notification-preferences", {"bookingEmail": False})
    owner_client.patch("/notification-preferences", {"newLeadInApp": False})
    preferences = owner_client.get("/notification-preferences").json()
    disabled_names = {name for name, is_enabled in preferences.items() if not is_enabled}
    assert disabled_names == {"bookingEmail", "newLeadInApp"}


def test_email_only_notification_is_not_listed(owner, owner_client):
    owner_client.patch("/notification-preferences", {"newLeadInApp": False})
    create_notification(owner)
    assert get_first_page(owner) == EMPTY_PAGE


def test_list_query_count_is_constant(ana, contact):
    for _ in range(3):
        create_notification(ana)
        create_booking_notification(ana, contact)
    assert count_queries(create_client(ana), "/notifications") == 4


def test_old_notifications_are_deleted(owner, time_machine):
    create_notification(owner)
    time_machine.move_to(timezone.now() + RETENTION_PERIOD + timedelta(minutes=1))
    recent = create_notification(owner)
    delete_old_notifications()
    assert list(Notification.objects.all()) == [recent]

from concurrent.futures import ThreadPoolExecutor
from unittest.mock import patch

import pytest
from django.db import OperationalError, connection
from django.utils import timezone

from slatebook.contacts.calls import log_call
from slatebook.contacts.models import Activity
from slatebook.contacts.signals import activity_recorded
from slatebook.contacts.tests.factories import create_note, create_owned_contact
from slatebook.core.tests.api_client import (
    count_queries,
    create_client,
    get_field_error_codes,
    get_result_ids,
)
from slatebook.workflows.models import Workflow, WorkflowRun
from slatebook.workspaces.locking import MYSQL_DEADLOCK_ERROR


@pytest.fixture
def contact(owner):
    return create_owned_contact(owner)


@pytest.fixture
def workflow(workspace):
    return Workflow.objects.create(workspace=workspace, name="Follow-up", trigger="call_logged")


def post_call(client, contact, **fields):
    body = {"outcome": "no_answer", "idempotencyKey": "key-1", **fields}
    return client.post(f"/contacts/{contact.id}/calls", body)


def test_timeline_shows_the_call_with_its_workflow(owner_client, contact, workflow):
    post_call(owner_client, contact, workflowId=workflow.id)
    [call] = owner_client.get(f"/contacts/{contact.id}/activities").json()["results"]
    assert (call["actorName"], call["outcome"], call["workflowName"]) == (
        "Maya Osei",
        "no_answer",
        "Follow-up",
    )


def test_replay_returns_the_first_call_and_starts_one_run(owner_client, contact, workflow):
    first, replay = (post_call(owner_client, contact, workflowId=workflow.id) for _ in range(2))
    assert replay.json() == first.json()
    assert (Activity.objects.count(), WorkflowRun.objects.count()) == (1, 1)


def test_replay_succeeds_after_the_workflow_is_deleted(owner_client, contact, workflow):
    first = post_call(owner_client, contact, workflowId=workflow.id).json()
    workflow.delete()
    assert post_call(owner_client, contact, workflowId=first["workflowId"]).json() == first


@pytest.mark.django_db(transaction=True)
def test_concurrent_replays_record_one_call(owner, contact):
    def replay_call(_):
        try:
            return log_call(
                contact=contact, actor=owner, outcome="connected", idempotency_key="k"
            ).id
        finally:
            connection.close()

    with ThreadPoolExecutor(4) as executor:
        assert len(set(executor.map(replay_call, range(4)))) == 1


def test_key_of_another_contact_is_refused(owner_client, owner, contact):
    post_call(owner_client, contact)
    response = post_call(owner_client, create_owned_contact(owner))
    assert (response.status_code, response.json()["code"]) == (409, "idempotency_key_reused")


def test_replayed_call_keeps_its_time_in_the_timeline(owner_client, owner, contact):
    note = create_note(owner, contact)
    call = post_call(owner_client, contact, occurredAt="2024-05-01T09:30:00Z").json()
    assert call["createdAt"] == "2024-05-01T09:30:00Z"
    timeline = owner_client.get(f"/contacts/{contact.id}/activities")
    assert get_result_ids(timeline) == [str(note.id), call["id"]]


def test_call_is_never_in_the_future(owner_client, contact):
    post_call(owner_client, contact, occurredAt="2099-01-01T00:00:00Z")
    assert Activity.objects.get().created_at <= timezone.now()


def test_call_cannot_start_an_automatic_workflow(owner_client, contact, workflow):
    Workflow.objects.update(trigger="form_submitted")
    response = post_call(owner_client, contact, workflowId=workflow.id)
    assert get_field_error_codes(response) == {"workflowId": "invalid_trigger"}


def test_blank_note_is_refused(owner_client, contact):
    response = owner_client.post(f"/contacts/{contact.id}/notes", {"body": " "})
    assert get_field_error_codes(response) == {"body": "blank"}


def test_author_edits_a_note(assigned_member):
    note = create_note(assigned_member)
    create_client(assigned_member).patch(f"/notes/{note.id}", {"body": "Marquee"})
    assert Activity.objects.get().body == "Marquee"


def test_member_cannot_delete_the_note_of_another(assigned_member, owner):
    note = create_note(owner, create_owned_contact(assigned_member))
    assert create_client(assigned_member).delete(f"/notes/{note.id}").status_code == 403


def test_timeline_hides_subjects_without_permission(assigned_member):
    note = create_note(assigned_member)
    create_note(assigned_member, note.contact, subject="project")
    response = create_client(assigned_member).get(f"/contacts/{note.contact_id}/activities")
    assert get_result_ids(response) == [str(note.id)]


def test_timeline_has_a_constant_query_count(owner_client, owner, contact):
    for _ in range(3):
        create_note(owner, contact)
    assert count_queries(owner_client, f"/contacts/{contact.id}/activities") == 4


@pytest.mark.django_db(transaction=True)
def test_note_is_saved_once_after_a_deadlock(owner, owner_client):
    contact = create_owned_contact(owner)
    deadlock = OperationalError(MYSQL_DEADLOCK_ERROR, "Deadlock found")
    with patch.object(activity_recorded, "send", side_effect=[deadlock, []]):
        owner_client.post(f"/contacts/{contact.id}/notes", {"body": "Barn venue"})
    assert contact.activities.get().body == "Barn venue"

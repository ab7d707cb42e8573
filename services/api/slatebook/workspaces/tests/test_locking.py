from functools import partial
from itertools import permutations
from unittest.mock import Mock

import pytest
from django.db import OperationalError, connection, transaction

from slatebook.contact_files.services import create_import, start_import
from slatebook.contacts.services import add_contact_tag
from slatebook.contacts.tests.factories import create_field, create_owned_contact
from slatebook.core.tests.concurrency import run_concurrently
from slatebook.workspaces.locking import MYSQL_DEADLOCK_ERROR, retry_on_deadlock

pytestmark = pytest.mark.django_db(transaction=True)


def call_with_short_lock_timeout(function):
    with connection.cursor() as cursor:
        cursor.execute("SET SESSION innodb_lock_wait_timeout = 1")
    return function()


def call_during_uncommitted_insert(member, function):
    """The insert's foreign key holds a shared lock on the workspace's row."""
    with transaction.atomic():
        create_owned_contact(member)
        [result] = run_concurrently(partial(call_with_short_lock_timeout, function))
    return result


def test_custom_field_write_does_not_wait_for_an_insert(owner):
    field = call_during_uncommitted_insert(owner, partial(create_field, owner.workspace))
    assert field.position == 0


def test_import_start_does_not_wait_for_an_insert(owner, monkeypatch):
    monkeypatch.setattr("slatebook.contact_files.tasks.run_import.delay", Mock())
    preview = create_import(actor=owner, content=b"Name,E-mail\nMia,mia@example.com")
    started = call_during_uncommitted_insert(owner, partial(start_import, contact_import=preview))
    assert started.status == "running"


def test_tagging_a_contact_does_not_wait_for_another_contact(owner):
    contacts = [create_owned_contact(owner, tags=["wedding"]) for _ in range(2)]
    for locked, other in permutations(contacts):
        tag_other = partial(add_contact_tag, contact=other, tag="booked")
        with transaction.atomic():
            add_contact_tag(contact=locked, tag="booked")
            [tagged] = run_concurrently(partial(call_with_short_lock_timeout, tag_other))
        assert tagged.tags == ["wedding", "booked"]


def test_concurrent_custom_fields_get_distinct_positions(workspace):
    creators = [partial(create_field, workspace, label=f"Venue {index}") for index in range(5)]
    assert sorted(field.position for field in run_concurrently(*creators)) == [0, 1, 2, 3, 4]


def test_deadlock_is_retried():
    write = Mock(side_effect=[OperationalError(MYSQL_DEADLOCK_ERROR, "Deadlock found"), "saved"])
    assert retry_on_deadlock(write)() == "saved"

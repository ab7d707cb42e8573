"""`filter_page_by_access` differs from `filter_by_access` in its query plan only."""

from itertools import product

import pytest
from django.utils import timezone

from slatebook.contacts.models import contacts
from slatebook.contacts.services import update_contact
from slatebook.funnels.models import Opportunity
from slatebook.funnels.tests.factories import create_owned_opportunity
from slatebook.messaging.models import Conversation
from slatebook.messaging.tests.factories import create_owned_conversation
from slatebook.projects.models import Project
from slatebook.projects.tests.factories import create_owned_project
from slatebook.workspaces.tests.factories import MemberFactory, OwnerFactory

FEATURES = ["projects", "funnels", "conversations"]


def create_records(actor, *, contact_owner, assignees, deleted_at=None):
    contact = create_owned_conversation(actor).contact
    create_owned_project(actor, contact=contact, assignees=assignees)
    create_owned_opportunity(actor, contact=contact)
    update_contact(contact=contact, owner=contact_owner, deleted_at=deleted_at)


@pytest.mark.parametrize("max_sorted_count", [0, contacts.MAX_SORTED_CONTACT_COUNT])
@pytest.mark.parametrize(
    "permissions",
    [["contacts.all"], FEATURES, ["contacts.assigned", *FEATURES], ["contacts.all", *FEATURES]],
)
def test_both_filters_keep_the_same_rows(owner, monkeypatch, permissions, max_sorted_count):
    monkeypatch.setattr(contacts, "MAX_SORTED_CONTACT_COUNT", max_sorted_count)
    member = MemberFactory(workspace=owner.workspace, permissions=permissions)
    stranger = OwnerFactory()
    create_records(stranger, contact_owner=stranger, assignees=[])
    cases = product([owner, member, None], [[], [member]], [None, timezone.now()])
    for contact_owner, assignees, deleted_at in cases:
        create_records(
            owner, contact_owner=contact_owner, assignees=assignees, deleted_at=deleted_at
        )
    for records in (Project.objects, Opportunity.objects, Conversation.objects):
        assert set(records.filter_page_by_access(member)) == set(records.filter_by_access(member))

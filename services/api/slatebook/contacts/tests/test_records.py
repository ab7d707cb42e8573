"""The copies on projects and opportunities equal their contact after any sequence of writes."""

from random import Random

import pytest

from slatebook.contacts.deletion import delete_contact, restore_contact
from slatebook.contacts.services import update_contact
from slatebook.contacts.tests.factories import create_owned_contact
from slatebook.funnels.models import Opportunity
from slatebook.funnels.tests.factories import create_owned_funnel, create_owned_opportunity
from slatebook.projects.models import Project
from slatebook.projects.services import update_project
from slatebook.projects.tests.factories import create_owned_project
from slatebook.workspaces.team import remove_member
from slatebook.workspaces.tests.factories import MemberFactory

STEP_COUNT = 30


def assert_copies_equal_join():
    for records in (Project.objects, Opportunity.objects):
        for record in records.select_related("contact"):
            assert record.contact_owner_id == record.contact.owner_id
            assert record.is_contact_live == (record.contact.deleted_at is None)


@pytest.mark.parametrize("seed", range(4))
def test_copies_follow_every_write(owner, seed):
    random = Random(seed)
    members = MemberFactory.create_batch(2, workspace=owner.workspace)
    # The instances become stale, as they do in concurrent requests.
    contacts = [create_owned_contact(member) for member in members]
    funnel = create_owned_funnel(owner)
    project = create_owned_project(owner, contact=contacts[0])
    opportunity = create_owned_opportunity(owner, funnel=funnel, contact=contacts[1])

    def replace_member(contact):
        members.append(MemberFactory(workspace=owner.workspace))
        remove_member(actor=owner, member=members.pop(0), successor=members[-1])

    writes = [
        lambda contact: update_contact(contact=contact, owner=random.choice([*members, None])),
        lambda contact: delete_contact(contact=contact, actor=owner),
        lambda contact: restore_contact(contact=contact, actor=owner),
        lambda contact: create_owned_project(owner, contact=contact),
        lambda contact: create_owned_opportunity(owner, funnel=funnel, contact=contact),
        lambda contact: update_project(project=project, actor=owner, contact=contact),
        lambda contact: opportunity.save(),
        replace_member,
    ]
    for write in random.choices(writes, k=STEP_COUNT):
        write(random.choice(contacts))
        assert_copies_equal_join()

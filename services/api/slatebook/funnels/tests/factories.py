from slatebook.contacts.tests.factories import create_owned_contact
from slatebook.funnels.models import Funnel, Opportunity, Stage

STAGE_NAMES = ["New enquiry", "Call booked", "Proposal sent"]


def create_owned_funnel(member, *, name="Weddings", stage_names=STAGE_NAMES):
    """Create a funnel whose default owner is `member`."""
    funnel = Funnel.objects.create(workspace=member.workspace, name=name, default_owner=member)
    for order, stage_name in enumerate(stage_names):
        Stage.objects.create(
            workspace=member.workspace, funnel=funnel, name=stage_name, order=order
        )
    return funnel


def create_owned_opportunity(member, *, funnel=None, stage=None, contact=None, **fields):
    """Create an opportunity, by default in a new funnel and for a new contact of `member`."""
    stage = stage or (funnel or create_owned_funnel(member)).stages.first()
    return Opportunity.objects.create(
        workspace=member.workspace,
        funnel=stage.funnel,
        stage=stage,
        contact=contact or create_owned_contact(member),
        **fields,
    )

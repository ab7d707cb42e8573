from datetime import timedelta

import factory
from django.utils.timezone import now

from slatebook.accounts.models import User
from slatebook.workspaces.models import Member, Workspace


class UserFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = User

    email = factory.Sequence(lambda index: f"user{index}@example.com")
    name = "Ana Silva"


class WorkspaceFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Workspace

    name = "Northlight Films"
    timezone = "Europe/London"
    currency = "GBP"
    phone_region = "GB"


class MemberFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Member

    workspace = factory.SubFactory(WorkspaceFactory)
    name = "Ana Silva"
    user = factory.SubFactory(UserFactory, name=factory.SelfAttribute("..name"))
    email = factory.SelfAttribute("user.email")
    role = Member.Role.MEMBER
    timezone = factory.SelfAttribute("workspace.timezone")
    status = Member.Status.ACTIVE


class OwnerFactory(MemberFactory):
    name = "Maya Osei"
    role = Member.Role.OWNER


class InvitationFactory(MemberFactory):
    user = None
    name = ""
    email = factory.Sequence(lambda index: f"invitee{index}@example.com")
    status = Member.Status.INVITED
    inviter_name = "Maya Osei"
    invitation_expires_at = factory.LazyFunction(lambda: now() + timedelta(days=7))
    invitation_email_status = Member.EmailStatus.SENT

"""The demo workspace with its team and contacts. The other demo modules add to it."""

from dataclasses import dataclass
from datetime import timedelta

from django.utils import timezone

from slatebook.accounts.models import User
from slatebook.contacts.models import Contact
from slatebook.contacts.services import create_contact
from slatebook.workspaces.models import Member, Workspace
from slatebook.workspaces.services import create_workspace

OWNER_EMAIL = "maya@northlight.example"
FEATURE_PERMISSIONS = ["projects", "funnels", "conversations", "calendar"]

# Name, company, type, tags, owner's first name, age in days.
CONTACT_ROWS = [
    ("Amara Nwosu", "", "client", ["wedding", "referral"], "Maya", 52),
    ("Lena Fischer", "Fernhill Estates", "client", ["corporate"], "Dev", 47),
    ("Noor Haddad", "Atlas Logistics", "client", ["corporate"], "Maya", 44),
    ("Owen Blake", "Harbour Gin", "client", ["commercial"], "Maya", 40),
    ("Priya Raman", "Summit Events", "client", ["event"], "Jo", 38),
    ("Sam Whitlock", "Avon Rowing Club", "client", ["event"], "Dev", 33),
    ("Isla Murray", "", "client", ["wedding"], "Dev", 120),
    ("Tom Adeyemi", "Kite", "client", ["commercial", "referral"], "Maya", 31),
    ("Hannah Brooks", "", "client", ["wedding"], "Maya", 150),
    ("Yusuf Demir", "Copperleaf Hotels", "client", ["corporate"], "Jo", 26),
    ("Grace Okafor", "Brightwell Trust", "client", ["event"], "Maya", 24),
    ("Felix Moreau", "Moreau Cycles", "lead", ["commercial"], "Jo", 19),
    ("Chloe Yang", "", "lead", ["wedding"], "Maya", 17),
    ("Daniel Kowalski", "Northgate Legal", "lead", ["corporate"], "Dev", 16),
    ("Jon Hale", "", "lead", ["wedding"], "Dev", 12),
    ("Sofia Lindqvist", "Tern Coffee", "lead", ["commercial"], "Maya", 10),
    ("Elif Polat", "", "lead", ["wedding", "referral"], "Maya", 9),
    ("Aisha Rahman", "Lumen Health", "lead", ["corporate"], "Jo", 5),
    ("Callum Reid", "", "lead", ["wedding"], "Dev", 3),
    ("Marco Testa", "", "lead", ["wedding"], "Maya", 1),
    ("Rosa Castillo", "", "lead", ["wedding"], "Maya", 0),
]


@dataclass
class DemoStudio:
    workspace: Workspace
    owner: Member
    # Both by first name.
    members: dict[str, Member]
    contacts: dict[str, Contact]


def create_demo_studio() -> DemoStudio:
    user = User.objects.create(email=OWNER_EMAIL, name="Maya Osei")
    workspace = create_workspace(
        user=user, name="Northlight Films", timezone="Europe/London", currency="GBP"
    )
    members = {
        "Maya": Member.objects.get(user=user),
        "Dev": create_member(workspace, "Dev Kapoor", ["contacts.assigned", *FEATURE_PERMISSIONS]),
        "Jo": create_member(workspace, "Jo Lindgren", ["contacts.all", *FEATURE_PERMISSIONS]),
    }
    return DemoStudio(workspace, members["Maya"], members, create_contacts(workspace, members))


def create_member(workspace: Workspace, name: str, permissions: list[str]) -> Member:
    email = f"{name.split()[0].lower()}@northlight.example"
    return Member.objects.create(
        workspace=workspace,
        user=User.objects.create(email=email, name=name),
        name=name,
        email=email,
        role=Member.Role.MEMBER,
        permissions=permissions,
        timezone=workspace.timezone,
        status=Member.Status.ACTIVE,
    )


def create_contacts(workspace: Workspace, members: dict[str, Member]) -> dict[str, Contact]:
    contacts = {}
    for index, (name, company, contact_type, tags, owner, age_days) in enumerate(CONTACT_ROWS):
        first_name, last_name = name.split()
        contacts[first_name] = create_contact(
            workspace=workspace,
            actor=members[owner],
            first_name=first_name,
            last_name=last_name,
            email=f"{first_name.lower()}@example.com",
            phone=f"+447700900{123 + index * 7}",
            company=company,
            type=contact_type,
            tags=tags,
            owner=members[owner],
            created_at=timezone.now() - timedelta(days=age_days, hours=2),
        )
    # The demo's clients also arrived as leads.
    Contact.objects.filter(workspace=workspace).update(counts_as_new_lead=True)
    return contacts

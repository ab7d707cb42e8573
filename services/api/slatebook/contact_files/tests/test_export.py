import csv
from io import StringIO

from django.utils import timezone
from hypothesis import given
from hypothesis import strategies as st

from slatebook.contact_files import cells, export
from slatebook.contacts.models import Contact
from slatebook.contacts.tests.factories import ContactFactory, create_field, create_owned_contact
from slatebook.media.tests.factories import create_ready_asset
from slatebook.workspaces.tests.factories import MemberFactory

COMPARED_FIELDS = ["first_name", "last_name", "email", "phone", "company", "type", "tags"]
CELL_TEXT = st.text("=+-@'\",;: \tab", min_size=1).map(str.strip).filter(bool)


def download_export(client):
    return client.get("/contacts/export", headers={"Accept": "text/csv"}).getvalue()


def read_export(client):
    return list(csv.DictReader(StringIO(download_export(client).decode("utf-8-sig"))))


def list_live_values():
    contacts = Contact.objects.filter(deleted_at=None).order_by("full_name")
    return list(contacts.values(*COMPARED_FIELDS, "owner", "custom_values"))


def test_export_imports_back_to_the_same_values(owner_client, owner, import_file):
    workspace = owner.workspace
    values = {
        create_field(workspace, label="Phone"): '=1+1, "quoted"\nשלום 🎬',
        create_field(workspace, label="Name"): "n/a",
        create_field(workspace, "number"): -1.234,
        create_field(workspace, "number"): 1e-07,
        create_field(workspace, "date"): "2027-06-12",
        create_field(workspace, "select", options=["+1 day"]): "+1 day",
        create_field(workspace, "video"): str(create_ready_asset(owner).id),
    }
    create_owned_contact(
        MemberFactory(workspace=workspace),
        first_name="Mary Jane",
        last_name="'t Hart",
        phone="+390212345678",
        company="@Kite; Ltd",
        type="client",
        tags=["a, b", '"c"', "-d"],
        custom_values={str(field.id): value for field, value in values.items()},
    )
    ContactFactory(workspace=workspace, first_name="", last_name="van Dijk")
    expected, content = list_live_values(), download_export(owner_client)
    Contact.objects.update(deleted_at=timezone.now())
    import_file(content)
    assert list_live_values() == expected


def test_formulas_are_exported_as_text(owner_client, owner):
    create_owned_contact(owner, first_name="=SUM(A1)", phone="+442079460958")
    [row] = read_export(owner_client)
    assert (row["First name"], row["Phone"]) == ("'=SUM(A1)", "'+442079460958")


def test_export_has_each_live_contact_of_the_workspace_once(owner_client, workspace, monkeypatch):
    monkeypatch.setattr(export, "PAGE_SIZE", 2)
    contacts = ContactFactory.create_batch(5, workspace=workspace)
    ContactFactory(workspace=workspace, deleted_at=timezone.now())
    ContactFactory()
    emails = [row["E-mail"] for row in read_export(owner_client)]
    assert sorted(emails) == sorted(contact.email for contact in contacts)


@given(CELL_TEXT)
def test_formula_escape_is_reversible(text):
    assert cells.unescape_formula(cells.escape_formula(text)) == text


@given(st.lists(CELL_TEXT))
def test_tags_survive_one_cell(tags):
    assert cells.split_tags(cells.join_tags(tags)) == tags

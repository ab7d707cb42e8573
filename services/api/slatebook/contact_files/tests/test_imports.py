from datetime import timedelta

import pytest
from django.utils import timezone

from slatebook.contact_files import batches, tasks
from slatebook.contact_files.models import ContactImport, PendingBatch
from slatebook.contact_files.services import create_import, start_import
from slatebook.contacts.models import Contact
from slatebook.contacts.signals import contact_created
from slatebook.contacts.tests.factories import create_field, create_owned_contact
from slatebook.core.tests.api_client import (
    count_queries,
    create_client,
    get_field_error_codes,
    get_result_ids,
)
from slatebook.workspaces.models import Member
from slatebook.workspaces.tests.factories import MemberFactory

COUPLE = "\ufeffName,Email\r\nMia Stone,us@example.com\r\nJon Hale,us@example.com\r\n"


@pytest.fixture
def running_import(owner, monkeypatch):
    """A started import of two batches whose task has not run."""
    monkeypatch.setattr(batches, "MAX_BATCH_ROW_COUNT", 1)
    return start_import(contact_import=create_import(actor=owner, content=COUPLE.encode()))


def get_counts(result):
    return result["createdCount"], result["matchedCount"], result["refusedCount"]


def test_preview_shows_the_mapping_and_creates_nothing(upload_file, workspace):
    field = create_field(workspace, label="Venue")
    columns = upload_file("Name,venue,Notes\nMia Stone,The Barn,\n").json()["columns"]
    assert [(row["target"], row["customFieldId"], row["samples"]) for row in columns] == [
        ("full_name", None, ["Mia Stone"]),
        ("custom_field", str(field.id), ["The Barn"]),
        ("ignore", None, []),
    ]
    assert not Contact.objects.exists()


def test_edited_mapping_and_default_type_apply(import_file, workspace):
    field = create_field(workspace)
    columns = [{"index": 2, "target": "custom_field", "customFieldId": field.id}]
    import_file("Name,Email,Where\nMia,mia@example.com,Barn", columns=columns, defaultType="client")
    contact = Contact.objects.get()
    assert (contact.custom_values, contact.type) == ({str(field.id): "Barn"}, "client")


@pytest.mark.parametrize(
    ("index", "expected_code"),
    [(0, "name_required"), (1, "address_required"), (2, "unknown_column")],
)
def test_unusable_mapping_is_refused(owner_client, upload_file, index, expected_code):
    path = f"/contact-imports/{upload_file(COUPLE).json()['id']}/start"
    response = owner_client.post(path, {"columns": [{"index": index, "target": "ignore"}]})
    assert get_field_error_codes(response) == {"columns": expected_code}


def test_two_names_with_one_email_are_two_contacts(import_file):
    assert get_counts(import_file(COUPLE)) == (2, 0, 0)


def test_second_import_creates_nothing(import_file):
    import_file(COUPLE)
    assert get_counts(import_file(COUPLE)) == (0, 2, 0)


def test_repeated_row_matches_the_earlier_one(import_file):
    assert get_counts(import_file(COUPLE + "MIA STONE,US@example.com")) == (2, 1, 0)


def test_match_changes_no_field(import_file, owner):
    create_owned_contact(owner, email="", phone="+442079460958")
    import_file("Name,Email,Phone\nAmara Nwosu,amara@example.com,020 7946 0958")
    assert Contact.objects.get().email == ""


def test_deleted_contact_never_matches(import_file):
    import_file(COUPLE)
    Contact.objects.update(deleted_at=timezone.now())
    assert get_counts(import_file(COUPLE)) == (2, 0, 0)


def test_assigned_member_owns_the_rows_and_matches_no_hidden_contact(import_file, owner):
    member = MemberFactory(workspace=owner.workspace, permissions=["contacts.assigned"])
    create_owned_contact(owner, email="amara@example.com")
    import_file(
        f"Name,Email,Owner\nAmara Nwosu,amara@example.com,{owner.email}", create_client(member)
    )
    assert Contact.objects.get(source="import").owner == member


def test_imported_contacts_are_searchable_but_not_new_leads(import_file, owner_client):
    import_file(COUPLE)
    assert len(get_result_ids(owner_client.get("/contacts?search=stone"))) == 1
    assert get_result_ids(owner_client.get("/contacts?newLeadDays=7")) == []


def test_import_sends_no_contact_created_signal(import_file):
    contacts = []

    def record_contact(contact, **kwargs):
        contacts.append(contact)

    contact_created.connect(record_contact)
    assert (import_file(COUPLE)["createdCount"], contacts) == (2, [])


def test_required_custom_field_is_not_enforced(import_file, workspace):
    create_field(workspace, required=True)
    assert get_counts(import_file(COUPLE)) == (2, 0, 0)


@pytest.mark.parametrize(
    ("header", "value", "expected_reason"),
    [
        ("Phone", "12345", "invalid_phone"),
        ("Phone", "4.47701E+11", "invalid_phone"),
        ("Type", "supplier", "invalid_type"),
        ("Tags", "x" * 51, "too_long"),
        ("Guests", "many", "invalid_number"),
        ("Guests", "1.234", "ambiguous_number"),
        ("Wedding", "soon", "invalid_date"),
        ("Wedding", "01/02/2027", "ambiguous_date"),
        ("Package", "Bronze", "unknown_option"),
    ],
)
def test_refused_row_names_its_cell(import_file, workspace, header, value, expected_reason):
    create_field(workspace, "number", label="Guests")
    create_field(workspace, "date", label="Wedding")
    create_field(workspace, "select", label="Package", options=["Gold"])
    result = import_file(f"Name;Email;{header}\n\nMia;mia@example.com;{value}")
    assert result["refusedRows"] == [
        {"rowNumber": 3, "name": "Mia", "reason": expected_reason, "header": header, "value": value}
    ]


@pytest.mark.parametrize(
    ("row", "expected_reason"),
    [
        (",mia@example.com", "name_required"),
        ("Mia,N/A", "address_required"),
        ("Mia,mia@", "invalid_email"),
        ("Stone, Mia,mia@example.com", "extra_cells"),
        ("M" * 101 + ",mia@example.com", "too_long"),
    ],
)
def test_refused_row_does_not_stop_the_others(import_file, row, expected_reason):
    result = import_file(COUPLE + row)
    assert get_counts(result) == (2, 0, 1)
    assert result["refusedRows"][0]["reason"] == expected_reason


def test_second_running_import_is_refused(running_import, owner_client, upload_file):
    response = owner_client.post(f"/contact-imports/{upload_file(COUPLE).json()['id']}/start")
    assert response.json()["code"] == "import_in_progress"


def test_each_batch_reports_progress(running_import, owner_client):
    batches.import_next_batch(running_import.id)
    result = owner_client.get(f"/contact-imports/{running_import.id}").json()
    assert (result["status"], result["processedCount"], result["rowCount"]) == ("running", 1, 2)


def test_stalled_import_resumes_after_its_last_batch(
    running_import, django_capture_on_commit_callbacks
):
    batches.import_next_batch(running_import.id)
    ContactImport.objects.update(updated_at=timezone.now() - timedelta(minutes=1))
    with django_capture_on_commit_callbacks(execute=True):
        tasks.resume_stalled_imports()
    running_import.refresh_from_db()
    assert (running_import.status, running_import.created_count) == ("completed", 2)
    assert running_import.matched_count == 0


def test_import_fails_after_repeated_attempts(running_import):
    ContactImport.objects.update(
        updated_at=timezone.now() - timedelta(minutes=1), attempt_count=tasks.MAX_ATTEMPT_COUNT
    )
    tasks.resume_stalled_imports()
    assert ContactImport.objects.get().error_code == "processing_failed"


def test_import_fails_when_its_member_is_removed(running_import):
    Member.objects.update(status="removed")
    tasks.run_import(running_import.id)
    assert ContactImport.objects.get().error_code == "access_lost"
    assert not Contact.objects.exists()


def test_abandoned_preview_is_deleted_with_its_rows(upload_file):
    upload_file(COUPLE)
    ContactImport.objects.update(updated_at=timezone.now() - timedelta(days=8))
    tasks.delete_expired_imports()
    assert not PendingBatch.objects.exists()


def test_lists_have_constant_query_counts(import_file, owner_client):
    results = [import_file("Name,Email\nMia,\nJon,\n") for _ in range(2)]
    assert count_queries(owner_client, "/contact-imports") == 3
    assert count_queries(owner_client, f"/contact-imports/{results[0]['id']}/refused-rows") == 4

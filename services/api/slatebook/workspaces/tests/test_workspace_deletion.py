"""The deletion of a workspace that has a row in every table."""

import pytest
from django.apps import apps
from django.utils import timezone

from slatebook.contact_files.services import create_import
from slatebook.contacts.tests.factories import create_field, create_owned_contact
from slatebook.core.tests.api_client import create_client
from slatebook.core.tests.permission_table import PUBLIC, USER
from slatebook.core.tests.test_permissions import CASES, send_request
from slatebook.media.tests.factories import create_uploaded_asset
from slatebook.messaging.tests.factories import (
    assign_sms_number,
    create_inbound_message,
    create_outbound_message,
)
from slatebook.messaging.video_links import get_or_create_video_url
from slatebook.notifications.services import get_preferences
from slatebook.scheduling.tests.factories import create_appointment
from slatebook.workspaces.tests.factories import OwnerFactory


@pytest.fixture(autouse=True)
def media_root(settings, tmp_path):
    settings.MEDIA_ROOT = str(tmp_path)
    return tmp_path


def create_records_of_every_route(member):
    """Send the request of each workspace route that creates records, from the permission table."""
    for case in CASES:
        if case.requires not in (PUBLIC, USER) and case.method == "POST":
            send_request(create_client(member), case, case.build_request(member))


def create_owner_with_every_record(*, sms_number):
    owner = OwnerFactory()
    create_records_of_every_route(owner)
    asset = create_uploaded_asset(owner, b"video")
    custom_values = {str(create_field(owner.workspace, "video").id): str(asset.id)}
    contact = create_owned_contact(owner, tags=["wedding"], custom_values=custom_values)
    create_inbound_message(contact)
    create_outbound_message(contact, media_asset=asset)
    get_or_create_video_url(contact=contact, asset=asset)
    assign_sms_number(owner.workspace, sms_number)
    create_appointment(owner).pending_emails.create(sequence=0, due_at=timezone.now())
    contact_import = create_import(actor=owner, content=b"Name,E-mail\nMia,mia@example.com")
    contact_import.refused_rows.create(row_number=3, reason="name_required")
    get_preferences(member=owner)
    return owner


def delete_workspace(owner):
    body = {"confirmedWorkspaceIds": [owner.workspace_id]}
    assert create_client(owner).post("/me/delete", body).status_code == 204


def count_rows_by_model():
    """Count the rows of each table that holds a workspace's data."""
    return {
        model: model._base_manager.count()
        for model in apps.get_models(include_auto_created=True)
        if model.__module__.startswith("slatebook.") and model._meta.app_label != "accounts"
    }


def test_deletion_cascades_through_every_table_and_no_further(db):
    create_owner_with_every_record(sms_number="+447700900001")
    expected_counts = count_rows_by_model()
    assert [model for model, count in expected_counts.items() if count == 0] == []
    delete_workspace(create_owner_with_every_record(sms_number="+447700900002"))
    assert count_rows_by_model() == expected_counts


def test_deletion_removes_only_the_video_files_of_the_workspace(owner, media_root):
    field = create_field(owner.workspace, "video")
    deleted_asset = create_uploaded_asset(owner, b"video")
    create_owned_contact(owner, custom_values={str(field.id): str(deleted_asset.id)})
    kept_asset = create_uploaded_asset(OwnerFactory(), b"video")
    delete_workspace(owner)
    assert list(media_root.rglob("*.mp4")) == [media_root / kept_asset.key]

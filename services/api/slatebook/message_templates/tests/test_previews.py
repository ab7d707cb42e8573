from datetime import timedelta

import pytest
from django.utils import timezone

from slatebook.contacts.tests.factories import create_owned_contact
from slatebook.core.tests.api_client import count_queries, create_client, get_field_error_codes
from slatebook.media.tests.factories import create_ready_asset
from slatebook.message_templates.rendering import render_template
from slatebook.message_templates.tests.factories import (
    create_approved_template,
    create_pending_template,
)
from slatebook.projects.tests.factories import create_owned_project
from slatebook.scheduling.tests.factories import create_appointment
from slatebook.workspaces.tests.factories import MemberFactory


@pytest.fixture
def contact(owner):
    return create_owned_contact(owner)


def post_preview(member, contact, body, **fields):
    template = create_approved_template(member, body=body)
    path = f"/templates/{template.id}/preview"
    return create_client(member).post(path, {"contactId": contact.id, **fields})


def test_segments_mark_filled_and_missing_values(owner, contact):
    preview = post_preview(owner, contact, "Hi {{first_name}}{{shoot_date}}").json()
    assert preview["segments"] == [
        {"text": "Hi ", "variable": None, "isMissing": False},
        {"text": "Amara", "variable": "first_name", "isMissing": False},
        {"text": "{{shoot_date}}", "variable": "shoot_date", "isMissing": True},
    ]
    assert preview["missingVariables"] == ["shoot_date"]


def test_typed_value_fills_a_missing_variable(owner, contact):
    response = post_preview(owner, contact, "On {{shoot_date}}", variables={"shoot_date": "Friday"})
    assert (response.json()["text"], response.json()["missingVariables"]) == ("On Friday", [])


@pytest.mark.parametrize(
    ("variables", "code"),
    [({"nickname": "Ama"}, "unknown_variable"), ({"company": "a" * 201}, "max_length")],
)
def test_invalid_typed_value_is_refused(owner, contact, variables, code):
    response = post_preview(owner, contact, "Hi", variables=variables)
    assert list(get_field_error_codes(response).values()) == [code]


def test_only_unarchived_project_is_selected(owner, contact):
    create_owned_project(owner, contact=contact, status="archived")
    project = create_owned_project(owner, contact=contact, title="Wedding")
    preview = post_preview(owner, contact, "{{project_title}}").json()
    assert (preview["text"], preview["projectId"]) == ("Wedding", str(project.id))
    assert preview["projectChoices"] == []


def test_several_projects_are_offered_and_none_is_selected(owner, contact):
    for title in ("Engagement", "Wedding"):
        create_owned_project(owner, contact=contact, title=title)
    preview = post_preview(owner, contact, "{{project_title}}").json()
    assert [choice["title"] for choice in preview["projectChoices"]] == ["Wedding", "Engagement"]
    assert (preview["projectId"], preview["missingVariables"]) == (None, ["project_title"])


def test_chosen_project_is_used(owner, contact):
    project = create_owned_project(owner, contact=contact, title="Engagement")
    create_owned_project(owner, contact=contact)
    preview = post_preview(owner, contact, "{{project_title}}", projectId=project.id).json()
    assert (preview["text"], len(preview["projectChoices"])) == ("Engagement", 2)


def test_template_without_project_variables_offers_no_projects(owner, contact):
    for _ in range(2):
        create_owned_project(owner, contact=contact)
    assert post_preview(owner, contact, "{{first_name}}").json()["projectChoices"] == []


def test_only_upcoming_appointments_are_offered(owner, contact):
    ids = {
        days: create_appointment(
            owner, contact=contact, start_utc=timezone.now() + timedelta(days=days), status=status
        ).id
        for days, status in [(9, "scheduled"), (2, "confirmed"), (4, "cancelled"), (-3, "done")]
    }
    choices = post_preview(owner, contact, "{{appointment_time}}").json()["appointmentChoices"]
    assert [choice["id"] for choice in choices] == [str(ids[2]), str(ids[9])]


def test_preview_equals_the_rendered_message(owner, contact):
    appointment = create_appointment(owner, contact=contact)
    template = create_approved_template(owner, body="{{sender_name}}: {{appointment_time}}")
    assert post_preview(owner, contact, template.body).json()["text"] == render_template(
        template=template, contact=contact, sender=owner, appointment=appointment
    )


def test_project_of_another_contact_is_refused(owner, contact):
    response = post_preview(owner, contact, "Hi", projectId=create_owned_project(owner).id)
    assert get_field_error_codes(response) == {"projectId": "wrong_contact"}


def test_hidden_project_and_appointment_supply_no_values(owner, contact):
    create_owned_project(owner, contact=contact)
    create_appointment(owner, contact=contact)
    member = MemberFactory(workspace=owner.workspace, permissions=["contacts.all", "conversations"])
    preview = post_preview(member, contact, "{{project_title}} {{appointment_time}}").json()
    assert preview["missingVariables"] == ["project_title", "appointment_time"]


def test_picker_pages_through_approved_templates_first(owner, owner_client, contact):
    create_pending_template(owner, name="A", body="Offer")
    create_approved_template(owner, name="B", body="Hi {{first_name}}")
    create_approved_template(owner, name="C", channel="sms")
    path = f"/templates/previews?contactId={contact.id}&channel=chat&limit=1"

    first_page = owner_client.get(path).json()
    last_page = owner_client.get(f"{path}&cursor={first_page['nextCursor']}").json()

    previews = first_page["results"] + last_page["results"]
    assert [preview["text"] for preview in previews] == ["Hi Amara", "Offer"]
    assert last_page["nextCursor"] is None


def test_picker_refuses_a_hidden_contact(workspace, contact):
    member = MemberFactory(workspace=workspace, permissions=["contacts.assigned", "conversations"])
    response = create_client(member).get(f"/templates/previews?contactId={contact.id}")
    assert get_field_error_codes(response) == {"contactId": "does_not_exist"}


def test_picker_query_count_is_constant(owner, owner_client, contact):
    body = "{{project_title}} {{appointment_time}}"
    for _ in range(4):
        create_approved_template(owner, body=body, media_asset=create_ready_asset(owner))
        create_owned_project(owner, contact=contact)
        create_appointment(owner, contact=contact)
    assert count_queries(owner_client, f"/templates/previews?contactId={contact.id}") <= 7

from concurrent.futures import ThreadPoolExecutor
from datetime import date, timedelta

import httpx
import pytest
from django.test import Client
from django.utils import timezone

from slatebook.contacts.models import Activity, Contact
from slatebook.contacts.tests.factories import create_owned_contact
from slatebook.funnels import submissions
from slatebook.funnels.models import Opportunity
from slatebook.funnels.signals import form_submitted
from slatebook.workspaces.models import Workspace

VALUES = {
    "name": "Mia van der Berg",
    "email": "mia@example.com",
    "phone": "020 7946 0958",
    "event_date": "2027-06-12",
    "message": "A barn wedding.\r\nAbout 80 guests 🎬",
}


@pytest.fixture
def form_path(funnel):
    return f"/f/{funnel.form_slug}"


@pytest.fixture
def submit_form(form_path):
    """Posts as a browser that keeps no cookie."""

    def submit(headers=None, **changes):
        return Client(enforce_csrf_checks=True).post(form_path, VALUES | changes, headers=headers)

    return submit


def test_submission_creates_a_lead_for_the_default_owner(submit_form, owner):
    submit_form()
    contact = Contact.objects.get()
    assert (contact.first_name, contact.last_name) == ("Mia", "van der Berg")
    assert (contact.email, contact.phone) == ("mia@example.com", "+442079460958")
    assert (contact.type, contact.source, contact.owner) == ("lead", "form", owner)


def test_submission_opens_an_opportunity_in_the_first_stage(submit_form, stages):
    submit_form()
    opportunity = Opportunity.objects.get()
    assert (opportunity.stage, opportunity.source) == (stages[0], "form")
    assert opportunity.event_date == date(2027, 6, 12)
    assert opportunity.notes == "A barn wedding.\nAbout 80 guests 🎬"


def test_activity_holds_the_values(submit_form):
    submit_form(message="A barn wedding.")
    assert Activity.objects.get(kind="form_submission").body == (
        "A barn wedding.\n\nName: Mia van der Berg\nE-mail: mia@example.com\n"
        "Phone: +442079460958\nEvent date: 12 June 2027"
    )


def test_submission_redirects_to_the_thanks_page(submit_form, client):
    response = submit_form()
    assert response.status_code == 303
    assert "Thank you" in client.get(response.url).text


def test_submission_publishes_events(
    submit_form, published_events, django_capture_on_commit_callbacks
):
    with django_capture_on_commit_callbacks(execute=True):
        submit_form()
    assert {"contact:changed", "opportunity:changed"} <= {name for name, *_ in published_events}


def test_signal_is_sent_once_per_distinct_submission(submit_form):
    is_new_contact_values = []

    def record_signal(is_new_contact, **kwargs):
        is_new_contact_values.append(is_new_contact)

    form_submitted.connect(record_signal)
    submit_form()
    submit_form()
    submit_form(message="One more thing")
    form_submitted.disconnect(record_signal)
    assert is_new_contact_values == [True, False]


def test_known_email_changes_no_field_of_the_contact(submit_form, ana):
    contact = create_owned_contact(ana, first_name="Mia", last_name="Hart", email="mia@example.com")
    expected_rows = list(Contact.objects.values())
    submit_form(email=" Mia@Example.com ")
    assert list(Contact.objects.values()) == expected_rows
    assert "van der Berg" in contact.activities.get().body


def test_known_phone_with_another_email_creates_a_separate_contact(submit_form, owner):
    known = create_owned_contact(owner, email="client@example.com", phone="+442079460958")
    expected_row = Contact.objects.values().get()
    submit_form()
    assert Contact.objects.values().get(id=known.id) == expected_row
    assert Opportunity.objects.get().contact != known


def test_phone_matches_when_the_form_has_no_email(submit_form, owner):
    known = create_owned_contact(owner, phone="+442079460958")
    submit_form(email="")
    assert Opportunity.objects.get().contact == known


def test_deleted_contact_never_matches(submit_form):
    submit_form()
    Contact.objects.update(deleted_at=timezone.now())
    submit_form()
    assert Contact.objects.filter(deleted_at=None).count() == 1


def test_response_is_the_same_for_a_new_and_a_known_contact(submit_form):
    assert submit_form().serialize() == submit_form(message="Again").serialize()


def test_parallel_double_submit_makes_one_opportunity(live_server_url, form_path):
    with ThreadPoolExecutor(4) as pool:
        url = live_server_url + form_path
        responses = list(pool.map(lambda _: httpx.post(url, data=VALUES, timeout=30), range(4)))
    assert [response.status_code for response in responses] == [303] * 4
    assert (Contact.objects.count(), Opportunity.objects.count()) == (1, 1)


def test_same_values_on_another_day_are_a_new_enquiry(submit_form):
    submit_form()
    Opportunity.objects.update(created_at=timezone.now() - timedelta(days=1))
    submit_form()
    assert Opportunity.objects.count() == 2


def test_honeypot_gets_the_usual_response_and_stores_nothing(submit_form):
    response = submit_form(homepage="https://spam.example")
    assert not Contact.objects.exists()
    assert response.serialize() == submit_form().serialize()


@pytest.mark.parametrize(
    ("changes", "field"),
    [
        ({"name": " "}, "name"),
        ({"name": "x" * 101}, "name"),
        ({"name": "Mia\x00"}, "name"),
        ({"email": "mia@"}, "email"),
        ({"email": "x" * 250 + "@example.com"}, "email"),
        ({"email": "", "phone": ""}, "email"),
        ({"phone": "12"}, "phone"),
        ({"event_date": "2027-02-30"}, "event_date"),
        ({"event_date": "0027-06-12"}, "event_date"),
        ({"message": "x" * 4001}, "message"),
    ],
)
def test_invalid_field_shows_an_inline_error(submit_form, changes, field):
    response = submit_form(**changes)
    assert (response.status_code, list(response.context["form"].errors)) == (400, [field])
    assert f'id="id_{field}_error"' in response.text
    assert not Contact.objects.exists()


def test_line_break_counts_as_one_character(submit_form):
    assert submit_form(message="x\r\n" * 2000).status_code == 303


def test_error_page_keeps_what_was_typed(submit_form):
    page = submit_form(email="mia@").text
    assert all(value in page for value in (VALUES | {"email": "mia@"}).values())


def test_markup_stays_text(submit_form, workspace):
    markup = '"></textarea><b>'
    workspace.name = markup
    workspace.save()
    assert "<b>" not in submit_form(name=markup, email=markup, message=markup).text


def test_oversized_body_is_refused(submit_form):
    assert submit_form(message="x" * 70_000).status_code == 413


def test_rate_limit_per_ip_keeps_what_was_typed(submit_form, settings):
    settings.PUBLIC_FORM_RATE_PER_IP = "1/hour"
    submit_form()
    response = submit_form(name="Jon Hale", headers={"X-Forwarded-For": "203.0.113.9"})
    assert (response.status_code, Opportunity.objects.count()) == (429, 1)
    assert "Jon Hale" in response.text


def test_invalid_submission_does_not_count_against_the_rate_limit(submit_form, settings):
    settings.PUBLIC_FORM_RATE_PER_IP = "1/hour"
    submit_form(name="")
    assert submit_form().status_code == 303


def test_rate_limit_per_funnel(submit_form, monkeypatch):
    monkeypatch.setattr(submissions, "MAX_SUBMISSIONS_PER_WINDOW", 1)
    submit_form()
    assert submit_form(name="Jon Hale").status_code == 429


@pytest.mark.parametrize("suffix", ["", "/thanks", "-unknown"])
def test_pages_can_be_framed_and_use_no_cookie_or_script(client, form_path, suffix):
    response = client.get(form_path + suffix)
    assert "X-Frame-Options" not in response
    assert not response.cookies
    assert "<script" not in response.text


def test_form_of_a_deleted_funnel_shows_the_404_page(submit_form, funnel):
    funnel.delete()
    response = submit_form()
    assert response.status_code == 404
    assert "This form isn’t available" in response.text


def test_form_of_a_workspace_that_is_being_deleted_shows_the_404_page(client, funnel):
    Workspace.objects.update(is_pending_deletion=True)
    assert client.get(f"/f/{funnel.form_slug}").status_code == 404

from datetime import UTC, date, datetime

import pytest
import time_machine
from hypothesis import given
from hypothesis import strategies as st

from slatebook.contacts.tests.factories import create_owned_contact
from slatebook.core.errors import ApiError
from slatebook.message_templates.models import Template
from slatebook.message_templates.rendering import join_segments, render_template, split_segments
from slatebook.message_templates.variables import Variable, format_appointment_time
from slatebook.projects.tests.factories import create_owned_project
from slatebook.scheduling.tests.factories import create_appointment


@pytest.fixture
def contact(owner):
    return create_owned_contact(owner, company="Atlas")


def render_body(body, contact, sender=None, **sources):
    return render_template(template=Template(body=body), contact=contact, sender=sender, **sources)


@time_machine.travel("2027-06-01T12:00Z")
def test_every_variable_is_filled_in(owner, contact):
    project = create_owned_project(
        owner, contact=contact, shoot_date=date(2027, 6, 26), due_date=date(2028, 1, 5)
    )
    start_utc = datetime(2027, 6, 12, 14, tzinfo=UTC)
    appointment = create_appointment(owner, contact=contact, start_utc=start_utc)
    body = "|".join("{{ " + name + " }}" for name in Variable.values)

    text = render_body(body, contact, owner, project=project, appointment=appointment)

    assert text.split("|") == [
        "Amara",
        "Nwosu",
        "Amara Nwosu",
        "Atlas",
        "Northlight Films",
        "Maya Osei",
        "Brand film",
        "26 June",
        "5 January 2028",
        "Saturday 12 June at 15:00 (London time)",
    ]


def test_appointment_time_uses_the_date_in_its_own_timezone():
    text = format_appointment_time(
        datetime(2027, 6, 12, 2, tzinfo=UTC), timezone="America/New_York", today=date(2027, 1, 1)
    )
    assert text == "Friday 11 June at 22:00 (New York time)"


def test_shoot_date_without_a_project_is_named_in_a_422(contact):
    with pytest.raises(ApiError, match="shoot_date") as raised:
        render_body("{{shoot_date}} {{first_name}} {{shoot_date}}", contact)
    assert (raised.value.status_code, raised.value.code) == (422, "template_variable_missing")
    assert raised.value.details == {"missing_variables": ["shoot_date"]}


def test_typed_value_replaces_the_record_value_unless_blank(contact):
    variables = {"first_name": "Ama", "last_name": " "}
    assert render_body("{{first_name}} {{last_name}}", contact, variables=variables) == "Ama Nwosu"


def test_business_signs_when_there_is_no_sender(contact):
    assert render_body("{{sender_name}}", contact) == "Northlight Films"


def test_placeholder_inside_a_value_stays_text(owner):
    contact = create_owned_contact(owner, first_name="{{last_name}}")
    assert render_body("Hi {{first_name}}", contact) == "Hi {{last_name}}"


@given(
    parts=st.lists(
        st.tuples(
            st.text(st.characters(exclude_characters="{}")), st.sampled_from(Variable.values)
        ),
        max_size=5,
    ),
    values=st.fixed_dictionaries(
        {name: st.text("{}\\1 a_", min_size=1) for name in Variable.values}
    ),
)
def test_literals_and_values_are_copied_verbatim(parts, values):
    body = "".join(literal + "{{" + name + "}}" for literal, name in parts)
    expected = "".join(literal + values[name] for literal, name in parts)
    assert join_segments(split_segments(body, values)) == expected

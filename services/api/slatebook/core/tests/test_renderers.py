from datetime import UTC

from djangorestframework_camel_case import render
from hypothesis import given
from hypothesis import strategies as st

from slatebook.core.renderers import CamelCaseJSONRenderer

KEYS = st.sampled_from(["custom_values", "variables", "phone_e164", "steps.0.member_id"]) | st.text(
    "ab1_", max_size=6
)
SCALARS = st.one_of(
    st.none(),
    st.integers(-(2**63), 2**63 - 1),
    st.uuids(),
    st.dates(),
    st.datetimes(timezones=st.just(UTC)),
    st.text('a_b"\n🎬'),
)
DOCUMENTS = st.recursive(
    SCALARS,
    lambda children: st.lists(children) | st.dictionaries(KEYS, children),
)


@given(DOCUMENTS)
def test_renderer_matches_the_camel_case_package(document):
    expected = render.CamelCaseJSONRenderer().render(document)
    assert CamelCaseJSONRenderer().render(document) == expected

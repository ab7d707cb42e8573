from hypothesis import given
from hypothesis import strategies as st

from slatebook.contacts.search import drop_prefix_tokens

WORDS = st.text("ab", min_size=1, max_size=4)


def test_a_token_that_starts_another_is_dropped():
    assert drop_prefix_tokens({"fern", "fernhill", "lena"}) == {"fernhill", "lena"}


@given(tokens=st.sets(WORDS), term=WORDS)
def test_dropping_prefix_tokens_changes_no_match(tokens, term):
    def has_match(candidates):
        return any(token.startswith(term) for token in candidates)

    assert has_match(drop_prefix_tokens(tokens)) == has_match(tokens)

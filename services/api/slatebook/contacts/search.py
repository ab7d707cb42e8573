"""Splits contacts into search tokens, and search text into terms that are prefixes of them."""

import re
from itertools import pairwise

import phonenumbers

MAX_TOKEN_LENGTH = 64
MAX_TERM_COUNT = 6
PHONE_SUFFIX_LENGTHS = (4, 6)
PHONE_TEXT_PATTERN = re.compile(r"[+(]*\d[\d\s()./\u2010-\u2015-]*")
# A number copied from a phone's address book is wrapped in these invisible characters.
DIRECTION_MARK_PATTERN = re.compile(r"[\u200e\u200f\u202a-\u202e\u2066-\u2069]")


def split_words(text: str) -> list[str]:
    return [word[:MAX_TOKEN_LENGTH] for word in re.split(r"[\s@.,+_()/&'’\"-]+", text) if word]


def extract_digits(text: str) -> str:
    return re.sub(r"\D", "", text)


def build_search_tokens(*, texts: list[str], phone: str) -> set[str]:
    # Lowercased before the words are truncated, because "İ" becomes two code points.
    tokens = {word for text in texts for word in split_words(text.lower())}
    if phone:
        number = phonenumbers.parse(phone)
        national = phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.NATIONAL)
        significant = phonenumbers.national_significant_number(number)
        tokens |= {extract_digits(phone), extract_digits(national), significant}
        tokens |= {significant[-length:] for length in PHONE_SUFFIX_LENGTHS}
    return drop_prefix_tokens(tokens)


def drop_prefix_tokens(tokens: set[str]) -> set[str]:
    """A term that starts a token also starts every token that extends it, so one row serves."""
    pairs = pairwise([*sorted(tokens), ""])
    return {token for token, next_token in pairs if not next_token.startswith(token)}


def split_search_terms(text: str) -> list[str]:
    text = DIRECTION_MARK_PATTERN.sub("", text).strip()
    if PHONE_TEXT_PATTERN.fullmatch(text):
        digits = extract_digits(text.replace("(0)", "") if text[0] != "(" else text)
        # 00 is the international call prefix, unless the digits are a number's last four or six.
        has_call_prefix = digits.startswith("00") and len(digits) > max(PHONE_SUFFIX_LENGTHS)
        return [digits[2:] if has_call_prefix else digits]
    return split_words(text)[:MAX_TERM_COUNT] or text.split()[:1]

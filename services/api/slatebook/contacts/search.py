"""Splits contacts into search tokens, and search text into terms that are prefixes of them."""

import re

import phonenumbers

MAX_TOKEN_LENGTH = 64
MAX_TERM_COUNT = 6
PHONE_TEXT_PATTERN = re.compile(r"[+(]*\d[\d\s().-]*")


def split_words(text: str) -> list[str]:
    return [word[:MAX_TOKEN_LENGTH] for word in re.split(r"[\s@.,+_()/&'’\"-]+", text) if word]


def extract_digits(text: str) -> str:
    return re.sub(r"\D", "", text)


def build_search_tokens(*, texts: list[str], phone: str) -> set[str]:
    tokens = {word.lower() for text in texts for word in split_words(text)}
    if phone:
        number = phonenumbers.parse(phone)
        national = phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.NATIONAL)
        significant = phonenumbers.national_significant_number(number)
        tokens |= {extract_digits(phone), extract_digits(national), significant}
    return tokens


def split_search_terms(text: str) -> list[str]:
    if PHONE_TEXT_PATTERN.fullmatch(text):
        return [extract_digits(text.replace("(0)", ""))]
    return split_words(text)[:MAX_TERM_COUNT] or text.split()[:1]

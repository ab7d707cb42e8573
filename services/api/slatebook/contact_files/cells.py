"""Converts between the text of a cell and a contact's values."""

import re
from contextlib import suppress
from datetime import date, datetime

from babel.numbers import NumberFormatError, parse_decimal
from django.core.exceptions import ValidationError
from django.core.validators import validate_email

from slatebook.contact_files.models import ContactImport, RefusedRow
from slatebook.core.phone_numbers import normalize_phone

Reason = RefusedRow.Reason

# An apostrophe is escaped too, so that unescaping is exact.
FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r", "'")
EMPTY_MARKERS = {"-", "--", "–", "—", "?", "n/a", "#n/a", "na", "none", "null", "unknown"}
GOOGLE_SYSTEM_LABELS = {"* mycontacts", "* my contacts", "* starred", "mycontacts"}
SURNAME_PARTICLES = {
    "al",
    "bin",
    "da",
    "de",
    "del",
    "den",
    "der",
    "di",
    "du",
    "la",
    "le",
    "van",
    "von",
}
NAME_SUFFIX_PATTERN = re.compile(r",? (jr|sr|ii|iii|phd|md)\.?$", re.IGNORECASE)
TAG_PATTERN = re.compile(r'\s*"((?:[^"]|"")*)"|((?:(?!:::)[^,;])+)|:::')
DECIMAL_LOCALES = {
    ContactImport.DecimalSeparator.POINT.value: "en",
    ContactImport.DecimalSeparator.COMMA.value: "de",
}
NUMERIC_DATE_FORMATS = {
    ContactImport.DateOrder.DAY_FIRST.value: ["%d %m %Y", "%d %m %y"],
    ContactImport.DateOrder.MONTH_FIRST.value: ["%m %d %Y", "%m %d %y"],
}
UNAMBIGUOUS_DATE_FORMATS = ["%Y %m %d", "%d %b %Y", "%d %B %Y", "%b %d %Y", "%B %d %Y", "%d %b %y"]


class CellError(Exception):
    def __init__(self, reason: Reason, *, header: str = "", value: str = "") -> None:
        super().__init__(reason)
        self.reason, self.header, self.value = reason, header, value


def escape_formula(text: str) -> str:
    return f"'{text}" if text.startswith(FORMULA_PREFIXES) else text


def unescape_formula(text: str) -> str:
    return text[1:] if text.startswith("'") and text[1:].startswith(FORMULA_PREFIXES) else text


def is_empty_marker(text: str) -> bool:
    return text.casefold() in EMPTY_MARKERS


def join_tags(tags: list[str]) -> str:
    return ", ".join(
        '"{}"'.format(tag.replace('"', '""')) if re.search(r'[,;"]|:::', tag) else tag
        for tag in tags
    )


def split_tags(text: str) -> list[str]:
    """Split at commas, semicolons and Google's ` ::: `, except inside double quotes."""
    tags = [
        (quoted.replace('""', '"') or bare).strip() for quoted, bare in TAG_PATTERN.findall(text)
    ]
    return [tag for tag in tags if tag and tag.casefold() not in GOOGLE_SYSTEM_LABELS]


def split_full_name(text: str) -> tuple[str, str]:
    """Return the first and the last name of `First Last` or `Last, First`."""
    text = " ".join(text.split())
    name = NAME_SUFFIX_PATTERN.sub("", text)
    suffix = text[len(name) :]
    if name.count(",") == 1 and not re.search(r" (&|and) ", name.partition(",")[0]):
        last_name, first_name = name.split(",")
        return first_name.strip(), last_name.strip() + suffix
    words = name.split()
    last_name_index = max(len(words) - 1, 1)
    while last_name_index > 1 and words[last_name_index - 1].casefold() in SURNAME_PARTICLES:
        last_name_index -= 1
    return " ".join(words[:last_name_index]), " ".join(words[last_name_index:]) + suffix


def parse_email(text: str) -> str:
    """Return the first valid address in `text`, which may be a list or `Name <address>`."""
    for candidate in re.split(r"[\s,;<>:]+", text.lower()):
        with suppress(ValidationError):
            validate_email(candidate)
            return candidate
    raise CellError(Reason.INVALID_EMAIL)


def parse_phone(text: str, *, region: str) -> str:
    """Return the first possible number in `text`, which may be a list."""
    # A spreadsheet that wrote 4.47701E+11 has lost digits.
    if not re.search(r"\dE\+?\d", text, re.IGNORECASE):
        for candidate in re.split(r":::|[;\n]| / |, | or ", text):
            unlabelled = re.sub(r"\([^\d()]*\)|(?<=^\d{10})\.0+$", "", candidate)
            if phone := normalize_phone(unlabelled, region=region):
                return phone
    raise CellError(Reason.INVALID_PHONE)


def parse_number(text: str, *, decimal_separator: str) -> float:
    """`decimal_separator` decides only where both readings are valid, as in 1.234."""
    text = re.sub(r"[\s'’£$€]", "", text).replace("\u2212", "-")
    numbers = {}
    for separator, locale in DECIMAL_LOCALES.items():
        with suppress(NumberFormatError, ArithmeticError):
            numbers[separator] = float(parse_decimal(text, locale, strict=True))
    if not numbers:
        raise CellError(Reason.INVALID_NUMBER)
    if len(set(numbers.values())) == 1:
        return next(iter(numbers.values()))
    if not decimal_separator:
        raise CellError(Reason.AMBIGUOUS_NUMBER)
    return numbers[decimal_separator]


def parse_date(text: str, *, date_order: str) -> date:
    """Without `date_order`, a numeric date is accepted only if it has one valid reading."""
    if re.fullmatch(r"\d{4}-\d\d-\d\d", text):
        with suppress(ValueError):
            return date.fromisoformat(text)
    without_time = re.sub(r"[T ]\d{1,2}:\d\d.*|(?<=\d)(st|nd|rd|th)\b", "", text)
    words = " ".join(re.split(r"[\s,./-]+", without_time)).strip()
    formats = [
        date_format
        for order, order_formats in NUMERIC_DATE_FORMATS.items()
        for date_format in order_formats
        if date_order in ("", order)
    ]
    dates = set()
    for date_format in [*UNAMBIGUOUS_DATE_FORMATS, *formats]:
        with suppress(ValueError):
            dates.add(datetime.strptime(words, date_format).date())  # noqa: DTZ007
    if len(dates) != 1:
        raise CellError(Reason.AMBIGUOUS_DATE if dates else Reason.INVALID_DATE)
    return dates.pop()

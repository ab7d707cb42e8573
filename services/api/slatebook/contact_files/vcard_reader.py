"""Reads vCard 2.1, 3.0 and 4.0 into a table. Photos, URLs and other properties are not parsed."""

import re
from collections import defaultdict
from io import StringIO
from typing import Any

from vobject.base import ParseError, getLogicalLines, textLineToContentLine
from vobject.icalendar import stringToTextValues

from slatebook.contact_files.cells import join_tags
from slatebook.contact_files.models import ContactImport
from slatebook.contact_files.tables import MAX_CELL_LENGTH, Table, check_row_count, raise_file_error

HEADERS = ["First name", "Last name", "Full name", "E-mail", "Phone", "Company", "Tags"]
CARD_START_PATTERN = re.compile(r"^BEGIN:VCARD", re.IGNORECASE | re.MULTILINE)
PROPERTY_PATTERN = re.compile(r"([\w-]+\.)?(N|FN|EMAIL|TEL|ORG|CATEGORIES)[;:]", re.IGNORECASE)

# Content lines by property name.
Card = dict[str, list[Any]]


def read_vcards(text: str) -> Table:
    check_row_count(len(CARD_START_PATTERN.findall(text)))
    cards: list[Card] = []
    line_number = 0
    try:
        for line, line_number in getLogicalLines(StringIO(text.lstrip(), newline=None)):
            if CARD_START_PATTERN.match(line):
                cards.append(defaultdict(list))
            elif PROPERTY_PATTERN.match(line):
                content_line = textLineToContentLine(line[:MAX_CELL_LENGTH], line_number)
                cards[-1][content_line.name].append(content_line)
        rows = [(number, build_cells(card)) for number, card in enumerate(cards, start=1)]
    except (ParseError, UnicodeError, LookupError):
        raise_file_error(
            "unreadable_file", f"Line {line_number} is not valid vCard.", line_number=line_number
        )
    return Table(ContactImport.Format.VCARD, HEADERS, rows)


def build_cells(card: Card) -> list[str]:
    last_name, first_name, *_ = [*split_value(card["N"], ";"), "", ""]
    return [
        first_name,
        last_name,
        ", ".join(split_value(card["FN"], ",")),
        join_addresses(card["EMAIL"]),
        join_addresses(card["TEL"]),
        next(iter(split_value(card["ORG"], ";")), ""),
        join_tags(split_value(card["CATEGORIES"], ",")),
    ]


def split_value(lines: list[Any], separator: str) -> list[str]:
    """Return the unescaped parts of the first line's value."""
    if not lines:
        return []
    return [part.strip() for part in stringToTextValues(lines[0].value, listSeparator=separator)]


def join_addresses(lines: list[Any]) -> str:
    """Order the values: preferred, then mobile, then the rest. Fax numbers are left out."""
    ranked_values = []
    for line in lines:
        types = f"{line.params} {line.singletonparams}".upper()
        value = re.sub(r"^(tel|mailto):|;.*", "", line.value.strip(), flags=re.IGNORECASE)
        if value and "FAX" not in types:
            ranked_values.append((("PREF" not in types, "CELL" not in types), value))
    ranked_values.sort(key=lambda pair: pair[0])
    return "; ".join(value for _, value in ranked_values)[:MAX_CELL_LENGTH]

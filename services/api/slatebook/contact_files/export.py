import csv
from collections.abc import Iterable, Iterator
from decimal import Decimal
from io import StringIO
from typing import Any
from zoneinfo import ZoneInfo

from slatebook.contact_files.cells import escape_formula, join_tags
from slatebook.contact_files.mapping import STANDARD_HEADERS, build_custom_header
from slatebook.contacts.models import Contact, CustomField
from slatebook.core.pagination import get_page
from slatebook.workspaces.models import Member

PAGE_SIZE = 2000
SELECTED_FIELDS = [
    "id",
    "full_name",
    "first_name",
    "last_name",
    "email",
    "phone",
    "company",
    "type",
    "tags",
    "owner_id",
    "source",
    "created_at",
    "custom_values",
]
# Excel reads a CSV file as UTF-8 only if it starts with this.
BYTE_ORDER_MARK = "\ufeff"


def stream_contacts_csv(member: Member) -> Iterator[str]:
    """Yield the file page by page: the MySQL driver would buffer a single query in full."""
    fields = list(CustomField.objects.filter_by_access(member))
    owner_emails = dict(Member.objects.filter_by_access(member).values_list("id", "email"))
    timezone = ZoneInfo(member.workspace.timezone)
    contacts: Any = (
        Contact.objects.filter_by_access(member)
        .order_by("full_name", "id")
        .values_list(*SELECTED_FIELDS, named=True)
    )

    def build_row(contact: Any) -> list[Any]:
        return [
            contact.first_name,
            contact.last_name,
            contact.email,
            contact.phone,
            contact.company,
            contact.type,
            join_tags(contact.tags),
            owner_emails.get(contact.owner_id, ""),
            contact.source,
            contact.created_at.astimezone(timezone).date().isoformat(),
            *(contact.custom_values.get(str(field.id), "") for field in fields),
        ]

    yield BYTE_ORDER_MARK + format_rows([[*STANDARD_HEADERS, *map(build_custom_header, fields)]])
    cursor: str | None = ""
    while cursor is not None:
        page, cursor = get_page(contacts, limit=PAGE_SIZE, cursor=cursor)
        yield format_rows(map(build_row, page))


def format_rows(rows: Iterable[list[Any]]) -> str:
    output = StringIO()
    # Quoting every cell keeps a spreadsheet that splits at semicolons from starting a new one.
    csv.writer(output, quoting=csv.QUOTE_ALL).writerows(map(format_cell, row) for row in rows)
    return output.getvalue()


def format_cell(value: str | float) -> str:
    return escape_formula(value) if isinstance(value, str) else f"{Decimal(str(value)):f}"

"""Detects which contact field each column of a file holds."""

import re
from itertools import islice
from typing import Any

from slatebook.contact_files.models import ColumnTarget
from slatebook.contact_files.tables import MAX_LABEL_LENGTH, Table
from slatebook.contacts.models import CustomField

SAMPLE_COUNT = 3
STANDARD_HEADERS = [
    "First name",
    "Last name",
    "E-mail",
    "Phone",
    "Company",
    "Type",
    "Tags",
    "Owner",
    "Source",
    "Created",
]
# Matched against a lowercase header without spaces and punctuation.
HEADER_PATTERNS = {
    ColumnTarget.FIRST_NAME: r"(contact|client)?(first|given|fore)(name)?",
    ColumnTarget.LAST_NAME: r"(contact|client)?((last|family)(name)?|surname)",
    ColumnTarget.FULL_NAME: (
        r"(full|display|contact|client|customer)?names?|contact|client|customer"
    ),
    ColumnTarget.EMAIL: r"(contact|client|primary|home|work|personal)?e?mail\d?(address|value)?",
    ColumnTarget.PHONE: (
        r"(contact|client|primary|home|work|business|other|companymain)?"
        r"((mobile|cell)(phone)?|phone|telephone|tel)\d?(number|no|value)?|contactnumber"
    ),
    ColumnTarget.COMPANY: r"(company|business|organi[sz]ation)1?(name)?",
    ColumnTarget.TYPE: r"(contact)?type",
    ColumnTarget.TAGS: r"tags?|labels?|categor(y|ies)|groups?|groupmembership",
    ColumnTarget.OWNER: r"(contact)?owner|assignedto",
}


def normalize_header(header: str) -> str:
    return re.sub(r"[\W_]", "", header[:MAX_LABEL_LENGTH]).casefold()


def detect_header_target(header: str) -> ColumnTarget:
    name = normalize_header(header)
    matches = (target for target, pattern in HEADER_PATTERNS.items() if re.fullmatch(pattern, name))
    return next(matches, ColumnTarget.IGNORE)


def detect_value_target(value: str) -> ColumnTarget:
    value = value.strip()[:MAX_LABEL_LENGTH]
    if re.fullmatch(r"[^\s@,;|]+@[^\s@,;|]+\.\w+", value):
        return ColumnTarget.EMAIL
    if re.fullmatch(r"\+?([ ().-]*\d){9,15}", value):
        return ColumnTarget.PHONE
    return ColumnTarget.IGNORE


def build_custom_header(field: CustomField) -> str:
    """Return the field's label, with a suffix if a standard column of the export has that name."""
    is_standard = field.label.casefold() in map(str.casefold, STANDARD_HEADERS)
    return f"{field.label} (custom)" if is_standard else field.label


def detect_columns(table: Table, custom_fields: list[CustomField]) -> list[dict[str, Any]]:
    field_ids = {build_custom_header(field).casefold(): str(field.id) for field in custom_fields}
    columns: list[dict[str, Any]] = []
    for index, header in enumerate(table.headers):
        values = (cells[index] for _, cells in table.rows if index < len(cells) and cells[index])
        samples = [value[:MAX_LABEL_LENGTH] for value in islice(values, SAMPLE_COUNT)]
        field_id = field_ids.get(header.casefold())
        columns.append(
            {
                "index": index,
                "header": header[:MAX_LABEL_LENGTH],
                "samples": samples,
                "target": ColumnTarget.CUSTOM_FIELD if field_id else detect_header_target(header),
                "custom_field_id": field_id,
            }
        )
    refine_targets(columns)
    return columns


def refine_targets(columns: list[dict[str, Any]]) -> None:
    """Apply what the header of a column cannot tell by itself."""
    targets = {column["target"] for column in columns}
    has_last_name_only = (
        ColumnTarget.LAST_NAME in targets and ColumnTarget.FIRST_NAME not in targets
    )
    for column in columns:
        value_targets = {detect_value_target(sample) for sample in column["samples"]}
        value_target = value_targets.pop() if len(value_targets) == 1 else ColumnTarget.IGNORE
        # Under an unknown header, digits may be an ID or a fax number.
        is_reliable = value_target == ColumnTarget.EMAIL or not column["header"]
        if column["target"] == ColumnTarget.IGNORE and is_reliable and value_target not in targets:
            column["target"] = value_target
        elif has_last_name_only and normalize_header(column["header"]) == "name":
            column["target"] = ColumnTarget.FIRST_NAME

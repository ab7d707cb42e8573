"""The form into which both file formats are read, and the limits on it."""

from dataclasses import dataclass
from typing import NoReturn

from slatebook.core.errors import ApiError

MAX_FILE_BYTES = 20 * 1024 * 1024
MAX_ROW_COUNT = 50_000
MAX_COLUMN_COUNT = 200
MAX_LABEL_LENGTH = 100
# Longer than any field allows, so a truncated cell refuses its row if its column is mapped.
MAX_CELL_LENGTH = 4000

# A row number and its cells.
Row = tuple[int, list[str]]


@dataclass
class Table:
    format: str
    headers: list[str]
    rows: list[Row]
    decimal_separator: str = ""


def raise_file_error(code: str, message: str, *, line_number: int | None = None) -> NoReturn:
    raise ApiError(status=422, code=code, message=message, details={"line_number": line_number})


def check_row_count(row_count: int) -> None:
    if row_count > MAX_ROW_COUNT:
        raise ApiError(
            status=413, code="too_many_rows", message=f"A file is limited to {MAX_ROW_COUNT} rows."
        )

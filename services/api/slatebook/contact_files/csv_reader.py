import csv
from io import StringIO
from itertools import islice

from slatebook.contact_files.cells import unescape_formula
from slatebook.contact_files.mapping import detect_header_target, detect_value_target
from slatebook.contact_files.models import ColumnTarget, ContactImport
from slatebook.contact_files.tables import (
    MAX_CELL_LENGTH,
    MAX_COLUMN_COUNT,
    Row,
    Table,
    check_row_count,
    raise_file_error,
)

DELIMITERS = ",;\t|"
HEADER_SEARCH_ROW_COUNT = 30
HEADER_SEARCH_LENGTH = 100_000


def read_csv(text: str) -> Table:
    delimiter, first_row_number = find_first_row(text)
    rows = read_rows(text, delimiter=delimiter, first_row_number=first_row_number)
    first_cells = rows[0][1] if rows else []
    if has_address(first_cells):
        headers = [""] * max(len(cells) for _, cells in rows)
    else:
        # Files that were joined together repeat their header.
        headers, rows = first_cells, [row for row in rows if row[1] != first_cells]
    check_row_count(len(rows))
    # Spreadsheets that write decimal commas delimit with semicolons.
    decimal_separator = ContactImport.DecimalSeparator.POINT if delimiter == "," else ""
    return Table(ContactImport.Format.CSV, headers, rows, decimal_separator)


def clean_cell(cell: str) -> str:
    return unescape_formula(cell.strip())[:MAX_CELL_LENGTH]


def has_address(cells: list[str]) -> bool:
    return any(detect_value_target(cell) != ColumnTarget.IGNORE for cell in cells)


def find_first_row(text: str) -> tuple[str, int]:
    """Return the delimiter and the number of the header row, or of the first row without one."""
    start = text[:HEADER_SEARCH_LENGTH]
    candidates = [
        (score_header(cells), delimiter, number)
        for delimiter in DELIMITERS
        for number, cells in enumerate(
            islice(
                csv.reader(StringIO(start, newline=""), delimiter=delimiter),
                HEADER_SEARCH_ROW_COUNT,
            ),
            start=1,
        )
    ]
    _, delimiter, number = max(candidates, key=lambda candidate: candidate[0])
    return delimiter, number


def score_header(cells: list[str]) -> tuple[int, int]:
    """Rank by known column names, then by width. A title row has fewer than two filled cells."""
    cells = cells[:MAX_COLUMN_COUNT]
    known_count = sum(detect_header_target(cell) != ColumnTarget.IGNORE for cell in cells)
    filled_count = sum(bool(cell.strip()) for cell in cells)
    return 0 if has_address(cells) else known_count, min(filled_count, 2)


def read_rows(text: str, *, delimiter: str, first_row_number: int) -> list[Row]:
    # Without `strict`, an unclosed quote would swallow the following rows into one cell.
    reader = csv.reader(
        StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=True
    )
    rows: list[Row] = []
    next_line_number = 1
    try:
        for number, cells in enumerate(reader, start=1):
            next_line_number = reader.line_num + 1
            if number < first_row_number or not "".join(cells).strip():
                continue
            if len(cells) > MAX_COLUMN_COUNT:
                raise_file_error(
                    "too_many_columns", f"A file is limited to {MAX_COLUMN_COUNT} columns."
                )
            check_row_count(len(rows))
            rows.append((number, [cell and clean_cell(cell) for cell in cells]))
    except csv.Error as error:
        raise_file_error(
            "unreadable_file",
            f"The row that starts on line {next_line_number} is not valid CSV: {error}.",
            line_number=next_line_number,
        )
    return rows

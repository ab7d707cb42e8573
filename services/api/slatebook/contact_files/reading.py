import re
from math import inf

from charset_normalizer import from_bytes

from slatebook.contact_files.csv_reader import read_csv
from slatebook.contact_files.tables import Table, raise_file_error
from slatebook.contact_files.vcard_reader import read_vcards

# In order of preference: any valid UTF-8 is also plausible as Windows-1252.
ENCODINGS = ["utf_8", "utf_16", "cp1252"]


def read_table(content: bytes) -> Table:
    """Read a CSV or vCard file. The content decides which: pickers report unreliable MIME types."""
    if not content:
        raise_file_error("empty_file", "The request body is empty or has no Content-Length.")
    matches = from_bytes(content, cp_isolation=ENCODINGS, threshold=inf, preemptive_behaviour=False)
    text = str(min(matches, key=lambda match: ENCODINGS.index(match.encoding), default=""))
    if not matches or "\0" in text:
        raise_file_error("unsupported_file", "The file is not CSV or vCard text.")
    is_vcard = re.match(r"\s*BEGIN:VCARD", text, re.IGNORECASE)
    table = read_vcards(text) if is_vcard else read_csv(text)
    if not table.rows:
        raise_file_error("empty_file", "The file has no data rows.")
    return table

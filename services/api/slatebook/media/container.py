"""Checks the top-level boxes of an mp4 or mov file (ISO/IEC 14496-12) without decoding it."""

import os
from typing import IO

from slatebook.media.errors import ErrorCode, RejectedVideoError

BOX_HEADER_BYTES = 8
MAX_BOX_COUNT = 100_000
# A QuickTime file may lack `ftyp`.
FIRST_BOX_TYPES = {b"ftyp", b"moov", b"mdat", b"wide", b"free", b"skip"}
MOVIE_BOX_TYPES = {b"moov", b"moof", b"mdat"}
# HEIF and AVIF images and M4A audio share the box format.
OTHER_FORMAT_BRANDS = (b"hei", b"mif", b"msf", b"avi", b"M4A")


def check_container(file: IO[bytes]) -> None:
    """Raise `RejectedVideoError` unless `file` is a complete mp4 or mov container."""
    file.seek(0)
    header = file.read(12)
    has_other_brand = header[4:8] == b"ftyp" and header[8:].startswith(OTHER_FORMAT_BRANDS)
    if header[4:8] not in FIRST_BOX_TYPES or has_other_brand:
        raise RejectedVideoError(ErrorCode.UNSUPPORTED_TYPE, "The file is not an mp4 or mov video.")

    box_ends = read_movie_box_ends(file)
    if not {b"moov", b"mdat"} <= box_ends.keys() or max(box_ends.values()) > get_size(file):
        raise RejectedVideoError(ErrorCode.UPLOAD_INCOMPLETE, "The video file is truncated.")


def get_size(file: IO[bytes]) -> int:
    return file.seek(0, os.SEEK_END)


def read_movie_box_ends(file: IO[bytes]) -> dict[bytes, int]:
    """Return the declared end offset of the last box of each of `MOVIE_BOX_TYPES`."""
    file_size, offset = get_size(file), 0
    box_ends = {}
    for _ in range(MAX_BOX_COUNT):
        if offset + BOX_HEADER_BYTES > file_size:
            break
        file.seek(offset)
        box_size, box_type = int.from_bytes(file.read(4)), file.read(4)
        if box_size == 0:  # The box extends to the end of the file.
            box_size = file_size - offset
        elif box_size == 1:  # A 64-bit size follows the type.
            box_size = int.from_bytes(file.read(8))
        offset += max(box_size, BOX_HEADER_BYTES)
        if box_type in MOVIE_BOX_TYPES:
            box_ends[box_type] = offset
    return box_ends

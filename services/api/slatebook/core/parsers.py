from typing import IO, Any

from djangorestframework_camel_case.parser import CamelCaseJSONParser
from rest_framework.exceptions import ParseError

from slatebook.core.errors import ApiError

MAX_JSON_BODY_BYTES = 1024 * 1024


class SizeLimitedJSONParser(CamelCaseJSONParser):  # type: ignore[misc]
    """Refuses an oversized body before reading it."""

    def parse(self, stream: IO[bytes], media_type: str, parser_context: dict[str, Any]) -> Any:
        if int(parser_context["request"].META["CONTENT_LENGTH"]) > MAX_JSON_BODY_BYTES:
            raise ApiError(
                status=413,
                code="body_too_large",
                message=f"A JSON body is limited to {MAX_JSON_BODY_BYTES} bytes.",
            )
        try:
            return super().parse(stream, media_type, parser_context)
        except RecursionError as error:
            raise ParseError("The JSON body is nested too deeply.") from error

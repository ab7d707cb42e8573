from typing import IO, Any

from djangorestframework_camel_case.parser import CamelCaseJSONParser
from rest_framework.exceptions import APIException, ParseError

MAX_JSON_BODY_BYTES = 1024 * 1024


class BodyTooLargeError(APIException):
    """Not an `ApiError`: `core.errors` imports DRF's views, which import this module."""

    status_code = 413
    default_code = "body_too_large"
    default_detail = f"A JSON body is limited to {MAX_JSON_BODY_BYTES} bytes."


class SizeLimitedJSONParser(CamelCaseJSONParser):  # type: ignore[misc]
    """Refuses an oversized body before reading it."""

    def parse(self, stream: IO[bytes], media_type: str, parser_context: dict[str, Any]) -> Any:
        if int(parser_context["request"].META["CONTENT_LENGTH"]) > MAX_JSON_BODY_BYTES:
            raise BodyTooLargeError
        try:
            return super().parse(stream, media_type, parser_context)
        except RecursionError as error:
            raise ParseError("The JSON body is nested too deeply.") from error

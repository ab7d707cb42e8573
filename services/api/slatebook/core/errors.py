"""The error envelope of every API response with a 4xx or 5xx status."""

from collections.abc import Iterator
from typing import Any, NoReturn

from django.db import OperationalError
from django.http import Http404
from MySQLdb.constants import CR, ER
from rest_framework import exceptions
from rest_framework.response import Response
from rest_framework.views import exception_handler

CONNECTION_ERROR_NUMBERS = (
    CR.CONNECTION_ERROR,
    CR.CONN_HOST_ERROR,
    CR.SERVER_GONE_ERROR,
    CR.SERVER_LOST,
    ER.CON_COUNT_ERROR,
    ER.SERVER_SHUTDOWN,
)


class ApiError(exceptions.APIException):
    """A refusal with a machine-readable `code`, which the app maps to its own wording."""

    def __init__(
        self, *, status: int, code: str, message: str, details: dict[str, Any] | None = None
    ) -> None:
        super().__init__(message, code)
        self.status_code = status
        self.code = code
        self.details = details


def raise_field_error(field: str, *, code: str, message: str) -> NoReturn:
    raise exceptions.ValidationError({field: [message]}, code=code)


def handle_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    if isinstance(exception, Http404):
        exception = exceptions.NotFound()
    elif isinstance(exception, OperationalError) and exception.args[0] in CONNECTION_ERROR_NUMBERS:
        exception = ApiError(
            status=503, code="database_unavailable", message="The database is unreachable."
        )
    response = exception_handler(exception, context)
    if response is not None and isinstance(exception, exceptions.APIException):
        response.data = build_error_envelope(exception)
    return response


def build_error_envelope(exception: exceptions.APIException) -> dict[str, Any]:
    if isinstance(exception, exceptions.ValidationError):
        fields = dict(flatten_field_errors(exception.detail))
        return {"code": "invalid", "message": "The request has invalid fields.", "fields": fields}
    if isinstance(exception, ApiError):
        details = {"details": exception.details} if exception.details else {}
        return {"code": exception.code, "message": str(exception.detail), **details}
    is_text = isinstance(exception.detail, str)
    message = exception.detail if is_text else exception.default_detail
    return {"code": exception.default_code, "message": str(message)}


def escape_surrogates(text: str) -> str:
    """An error can quote input, and JSON input can hold a lone surrogate, which UTF-8 cannot."""
    return text.encode(errors="backslashreplace").decode()


def flatten_field_errors(detail: Any, path: str = "") -> Iterator[tuple[str, dict[str, str]]]:
    """Yield the first error of each field, keyed by its dotted path, such as `steps.0.tag`."""
    if isinstance(detail, exceptions.ErrorDetail):
        error = {"code": str(detail.code), "message": escape_surrogates(detail)}
        yield escape_surrogates(path) or "non_field_errors", error
    elif isinstance(detail, list) and detail and isinstance(detail[0], exceptions.ErrorDetail):
        yield from flatten_field_errors(detail[0], path)
    else:
        children = detail.items() if isinstance(detail, dict) else enumerate(detail)
        for key, child in children:
            yield from flatten_field_errors(child, f"{path}.{key}" if path else str(key))

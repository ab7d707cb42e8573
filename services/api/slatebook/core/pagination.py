import json
from typing import Any, NoReturn, cast

from django.core.exceptions import ValidationError
from django.db.models import Q, QuerySet
from django.utils.http import urlsafe_base64_decode, urlsafe_base64_encode
from rest_framework import serializers
from rest_framework.pagination import BasePagination
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from slatebook.core.errors import raise_field_error

DEFAULT_PAGE_SIZE = 50
MAX_PAGE_SIZE = 200
MAX_CURSOR_LENGTH = 2000


class PageQuerySerializer(serializers.Serializer[Any]):
    limit = serializers.IntegerField(min_value=1, max_value=MAX_PAGE_SIZE, required=False)
    cursor = serializers.CharField(max_length=MAX_CURSOR_LENGTH, required=False, allow_blank=True)


def get_ordering(queryset: QuerySet[Any]) -> list[str]:
    return cast(list[str], list(queryset.query.order_by))


def encode_cursor(row: object, ordering: list[str]) -> str:
    values = [str(getattr(row, field.lstrip("-"))) for field in ordering]
    return urlsafe_base64_encode(json.dumps(values).encode())


def refuse_cursor() -> NoReturn:
    raise_field_error("cursor", code="invalid", message="cursor is not from this list.")


def filter_after_cursor(queryset: QuerySet[Any], cursor: str) -> QuerySet[Any]:
    try:
        values = [str(value) for value in json.loads(urlsafe_base64_decode(cursor))]
        after_cursor, equal_prefix = Q(), Q()
        for field, value in zip(get_ordering(queryset), values, strict=True):
            name, lookup = field.lstrip("-"), "lt" if field.startswith("-") else "gt"
            after_cursor |= equal_prefix & Q(**{f"{name}__{lookup}": value})
            equal_prefix &= Q(**{name: value})
        return queryset.filter(after_cursor)
    except (TypeError, ValueError, ValidationError):
        refuse_cursor()


def get_page(
    queryset: QuerySet[Any], *, limit: int = DEFAULT_PAGE_SIZE, cursor: str = ""
) -> tuple[list[Any], str | None]:
    """Return a page of rows and the cursor of the next page.

    The `order_by` of `queryset` must name non-null attributes of a row and end with a unique one.
    """
    if cursor:
        queryset = filter_after_cursor(queryset, cursor)
    try:
        rows = list(queryset[: limit + 1])
    except (OverflowError, UnicodeEncodeError):
        # A cursor's values are converted to UTC and UTF-8 only when the query runs.
        if not cursor:
            raise
        refuse_cursor()
    if len(rows) <= limit:
        return rows, None
    return rows[:limit], encode_cursor(rows[limit - 1], get_ordering(queryset))


class KeysetPagination(BasePagination):
    """Pages by the values of the last row, so a deep page costs the same as the first."""

    next_cursor: str | None = None

    def paginate_queryset(
        self, queryset: Any, request: Request, view: APIView | None = None
    ) -> list[Any]:
        query = PageQuerySerializer(data=request.query_params)
        query.is_valid(raise_exception=True)
        rows, self.next_cursor = get_page(queryset, **query.validated_data)
        return rows

    def get_paginated_response(self, data: Any) -> Response:
        return Response({"results": data, "next_cursor": self.next_cursor})

    def get_paginated_response_schema(self, schema: dict[str, Any]) -> dict[str, Any]:
        properties = {"results": schema, "next_cursor": {"type": ["string", "null"]}}
        return {"type": "object", "properties": properties}

    def get_schema_operation_parameters(self, view: APIView) -> list[dict[str, Any]]:
        limit_schema = {"type": "integer", "minimum": 1, "maximum": MAX_PAGE_SIZE}
        cursor_schema = {"type": "string", "maxLength": MAX_CURSOR_LENGTH}
        return [
            {"name": "limit", "in": "query", "schema": limit_schema},
            {"name": "cursor", "in": "query", "schema": cursor_schema},
        ]

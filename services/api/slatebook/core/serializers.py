"""Serializer fields and helpers that every feature shares."""

from typing import Any

from rest_framework import serializers

# Totals of up to 9,000 maximal amounts stay exact in a JavaScript number.
MAX_MONEY_MINOR = 10**12
MAX_SEARCH_LENGTH = 200


def validate_input(
    serializer_class: type[serializers.BaseSerializer[Any]], data: Any, **options: Any
) -> dict[str, Any]:
    serializer = serializer_class(data=data, **options)
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)


class LowercaseEmailField(serializers.EmailField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(**{"max_length": 254, **kwargs})

    def to_internal_value(self, data: Any) -> str:
        return super().to_internal_value(data).lower()


class MoneyMinorField(serializers.IntegerField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(**{"min_value": 0, "max_value": MAX_MONEY_MINOR, **kwargs})


class SearchField(serializers.CharField):
    def __init__(self) -> None:
        super().__init__(max_length=MAX_SEARCH_LENGTH, required=False, allow_blank=True)

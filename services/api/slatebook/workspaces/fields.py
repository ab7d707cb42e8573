"""Serializer fields that resolve IDs in a request body against what the member may see."""

from typing import Any

from django.db.models import QuerySet
from rest_framework import serializers
from rest_framework.relations import MANY_RELATION_KWARGS

from slatebook.workspaces.access import Permission
from slatebook.workspaces.models import Member
from slatebook.workspaces.regions import TIMEZONE_NAMES

MAX_RELATED_ID_COUNT = 50
MAX_TIMEZONE_LENGTH = 64


class RelatedIdListField(serializers.ManyRelatedField):
    """Limits the list's length and drops repeated IDs."""

    max_length = MAX_RELATED_ID_COUNT

    def to_internal_value(self, data: Any) -> list[Any]:
        if isinstance(data, list) and len(data) > self.max_length:
            raise serializers.ValidationError(
                f"The list is limited to {self.max_length} IDs.", code="max_length"
            )
        return list(dict.fromkeys(super().to_internal_value(data)))


class AccessibleRelatedField(serializers.PrimaryKeyRelatedField[Any]):
    """A hidden record and an unknown ID get the same `does_not_exist` error."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(**{"pk_field": serializers.UUIDField(), **kwargs})

    @classmethod
    def many_init(cls, *args: Any, **kwargs: Any) -> RelatedIdListField:
        list_options = {key: kwargs[key] for key in MANY_RELATION_KWARGS if key in kwargs}
        return RelatedIdListField(child_relation=cls(*args, **kwargs), **list_options)

    def get_queryset(self) -> QuerySet[Any]:
        queryset: Any = super().get_queryset()
        accessible: QuerySet[Any] = queryset.filter_by_access(self.context["member"])
        return accessible


class ActiveMemberField(AccessibleRelatedField):
    queryset = Member.objects.filter_active()


class PermissionListField(serializers.ListField):
    """Drops repeats and sorts, so that equal sets of permissions are equal lists."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(
            child=serializers.ChoiceField(Permission.choices), max_length=len(Permission), **kwargs
        )

    def to_internal_value(self, data: Any) -> list[str]:
        if isinstance(data, list) and len(data) > len(Permission):
            self.fail("max_length", max_length=len(Permission))
        return sorted(set(super().to_internal_value(data)))


class TimezoneField(serializers.CharField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=MAX_TIMEZONE_LENGTH, **kwargs)

    def to_internal_value(self, data: Any) -> str:
        name = super().to_internal_value(data)
        if name not in TIMEZONE_NAMES:
            raise serializers.ValidationError("Not an IANA timezone name.", code="invalid_timezone")
        return name

from datetime import timedelta
from typing import Any

from rest_framework import serializers

from slatebook.scheduling.catalog import COLOR_COUNT
from slatebook.scheduling.models import MAX_BUFFER, MAX_DURATION, Resource, Service
from slatebook.workspaces.fields import MAX_RELATED_ID_COUNT, AccessibleRelatedField

MINUTE = timedelta(minutes=1)


class ResourceSerializer(serializers.ModelSerializer[Resource]):
    is_in_use = serializers.BooleanField(read_only=True)

    class Meta:
        model = Resource
        fields = ["id", "name", "kind", "is_archived", "is_in_use"]


class ServiceSerializer(serializers.ModelSerializer[Service]):
    resource_ids = AccessibleRelatedField(
        source="resources", queryset=Resource.objects.all(), many=True, required=False
    )
    is_in_use = serializers.BooleanField(read_only=True)

    class Meta:
        model = Service
        fields = [
            "id",
            "name",
            "duration_min",
            "buffer_min",
            "required_members",
            "resource_ids",
            "color_index",
            "is_archived",
            "is_in_use",
        ]
        extra_kwargs = {
            "duration_min": {"min_value": 1, "max_value": MAX_DURATION // MINUTE},
            "buffer_min": {"max_value": MAX_BUFFER // MINUTE},
            "required_members": {"min_value": 1, "max_value": MAX_RELATED_ID_COUNT},
            "color_index": {"max_value": COLOR_COUNT - 1},
        }


class CatalogQuerySerializer(serializers.Serializer[Any]):
    include_archived = serializers.BooleanField(default=False)

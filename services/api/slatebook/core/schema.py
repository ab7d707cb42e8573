"""OpenAPI generation: the error envelope, the workspace header and exact response types."""

from inspect import cleandoc
from typing import Any
from uuid import UUID

from drf_spectacular.openapi import AutoSchema
from drf_spectacular.utils import OpenApiParameter

WORKSPACE_HEADER = "X-Workspace-Id"
ERROR_COMPONENT_NAME = "ErrorEnvelope"
ERROR_SCHEMA = {
    "type": "object",
    "required": ["code", "message"],
    "properties": {
        "code": {"type": "string"},
        "message": {"type": "string"},
        "fields": {
            "type": "object",
            "additionalProperties": {
                "type": "object",
                "required": ["code", "message"],
                "properties": {"code": {"type": "string"}, "message": {"type": "string"}},
            },
        },
        "details": {"type": "object", "additionalProperties": True},
    },
}


class ApiSchema(AutoSchema):
    def get_override_parameters(self) -> list[Any]:
        if not hasattr(self.view, "required_access"):
            return []
        return [OpenApiParameter(WORKSPACE_HEADER, UUID, OpenApiParameter.HEADER, True)]

    def get_description(self) -> str:  # type: ignore[override]
        """Use only the handler's or its view's own docstring, since a base class describes code."""
        handler = getattr(self.view, getattr(self.view, "action", self.method.lower()))
        return cleandoc(handler.__doc__ or type(self.view).__doc__ or "")

    def _map_serializer_field(self, field: Any, direction: Any, *args: Any, **kwargs: Any) -> Any:
        """Declare the length limits that drf-spectacular does not read from validators."""
        schema = super()._map_serializer_field(field, direction, *args, **kwargs)  # type: ignore[no-untyped-call]
        max_length = getattr(field, "max_length", None)
        if schema and schema.get("type") == "array" and max_length and direction == "request":
            return {**schema, "maxItems": max_length}
        return schema

    def get_operation(self, *args: Any, **kwargs: Any) -> dict[str, Any] | None:
        operation = super().get_operation(*args, **kwargs)
        if operation is not None:
            error_reference = {"$ref": f"#/components/schemas/{ERROR_COMPONENT_NAME}"}
            operation["responses"]["default"] = {
                "description": "The request was refused.",
                "content": {"application/json": {"schema": error_reference}},
            }
        return operation


def require_response_properties(result: dict[str, Any], **kwargs: Any) -> dict[str, Any]:
    """Mark every response property as required: a serializer always writes all of its fields."""
    schemas = result["components"]["schemas"]
    for name, schema in schemas.items():
        if not name.endswith("Request") and "properties" in schema:
            schema["required"] = sorted(schema["properties"])
    schemas[ERROR_COMPONENT_NAME] = ERROR_SCHEMA
    return result

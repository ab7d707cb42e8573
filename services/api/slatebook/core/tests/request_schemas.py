"""Reads the inputs of an operation from the OpenAPI schema."""

from slatebook.core.tests.api_client import get_openapi_schema


def get_operation(case):
    return get_openapi_schema()["paths"][case.path][case.method.lower()]


def resolve_reference(schema):
    if "$ref" not in schema:
        return schema
    return get_openapi_schema()["components"]["schemas"][schema["$ref"].rpartition("/")[2]]


def get_body_schema(case):
    content = get_operation(case).get("requestBody", {}).get("content", {})
    return resolve_reference(content.get("application/json", {}).get("schema", {}))


def get_query_schemas(case):
    parameters = get_operation(case).get("parameters", [])
    return {item["name"]: item["schema"] for item in parameters if item["in"] == "query"}


def list_types(schema):
    types = schema.get("type", [])
    return types if isinstance(types, list) else [types]


def walk_schema(schema, path):
    """Yield (path, schema) for `schema` and every schema inside it."""
    schema = resolve_reference(schema)
    yield path, schema
    for alternative in [*schema.get("oneOf", []), *schema.get("allOf", [])]:
        yield from walk_schema(alternative, path)
    for name, child in schema.get("properties", {}).items():
        yield from walk_schema(child, f"{path}.{name}")
    for keyword in ("items", "additionalProperties"):
        if keyword in schema:
            yield from walk_schema(schema[keyword], f"{path}.*")

from dataclasses import replace

import pytest

from slatebook.core.tests.api_client import get_field_error_codes
from slatebook.core.tests.request_schemas import (
    get_body_schema,
    get_query_schemas,
    list_types,
    walk_schema,
)
from slatebook.core.tests.route_cases import CASES, send_request

FIXED_LENGTH_FORMATS = ("uuid", "date", "date-time")
LIMIT_KEYWORDS_BY_TYPE = {
    "string": {"maxLength"},
    "array": {"maxItems"},
    "integer": {"minimum", "maximum"},
    "number": {"minimum", "maximum"},
}


def has_limit(schema):
    if "enum" in schema or schema.get("format") in FIXED_LENGTH_FORMATS:
        return True
    if "additionalProperties" in schema:
        return "maxProperties" in schema
    return all(
        LIMIT_KEYWORDS_BY_TYPE.get(name, set()) <= set(schema) for name in list_types(schema)
    )


def build_excessive_values(schemas):
    """Return, for each field of `schemas` that has a limit, the smallest value past it."""
    values = {}
    for name, schema in schemas.items():
        if "maxLength" in schema:
            values[name] = "a" * (schema["maxLength"] + 1)
        elif "maxItems" in schema:
            values[name] = ["a"] * (schema["maxItems"] + 1)
        elif "maximum" in schema:
            values[name] = schema["maximum"] + 1
    return values


def build_excessive_body(case):
    return build_excessive_values(get_body_schema(case).get("properties", {}))


def test_every_request_string_list_and_number_declares_a_limit():
    unlimited_paths = [
        path
        for case in CASES
        for name, root in {"body": get_body_schema(case), **get_query_schemas(case)}.items()
        for path, schema in walk_schema(root, f"{case} {name}")
        if not has_limit(schema)
    ]
    assert unlimited_paths == []


@pytest.mark.parametrize("case", list(filter(build_excessive_body, CASES)), ids=str)
def test_body_field_past_its_limit_is_refused_by_name(case, owner, owner_client):
    parts = case.build_request(owner)
    for name, value in build_excessive_body(case).items():
        response = send_request(owner_client, case, replace(parts, body=parts.body | {name: value}))
        if name == "sizeBytes":
            assert response.status_code == 413
        else:
            assert name in [path.split(".")[0] for path in get_field_error_codes(response)]

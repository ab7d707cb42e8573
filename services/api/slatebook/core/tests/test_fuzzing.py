"""schemathesis generates valid and invalid input for every operation, sent as an owner.

The client raises a view's exception, and validates each JSON response against the schema.
"""

import os
from dataclasses import replace
from functools import cache

import pytest
import schemathesis
from django.core.cache import cache as throttle_cache
from django.db import transaction
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode
from schemathesis.core import NOT_SET

from slatebook.core.tests.api_client import create_client, get_openapi_schema
from slatebook.core.tests.request_schemas import get_body_schema, get_query_schemas
from slatebook.core.tests.route_cases import CASES, send_request

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "5"))


@cache
def load_schema():
    """Omit header and path parameters, for which the test supplies real IDs."""
    paths = {
        path: {
            method: {
                **operation,
                "security": [],
                "parameters": [
                    item for item in operation.get("parameters", []) if item["in"] == "query"
                ],
            }
            for method, operation in operations.items()
        }
        for path, operations in get_openapi_schema()["paths"].items()
    }
    return schemathesis.openapi.from_dict({**get_openapi_schema(), "paths": paths})


@st.composite
def merge_fields(draw, valid_fields, generated):
    """Replace some of `valid_fields`, so that the request keeps IDs of records that exist."""
    if not isinstance(generated, dict):
        return generated
    return valid_fields | {name: value for name, value in generated.items() if draw(st.booleans())}


@st.composite
def generate_parts(draw, case, valid_parts):
    if not get_body_schema(case) and not get_query_schemas(case):
        return valid_parts
    operation = load_schema()[case.path][case.method]
    generated = draw(st.one_of(operation.as_strategy(generation_mode=m) for m in GenerationMode))
    parts = replace(valid_parts, query=draw(merge_fields(valid_parts.query, generated.query or {})))
    if isinstance(generated.body, bytes):
        return replace(parts, raw_body=generated.body)
    if generated.body is not NOT_SET:
        return replace(parts, body=draw(merge_fields(valid_parts.body, generated.body)))
    return parts


@pytest.mark.parametrize("case", CASES, ids=str)
def test_generated_request_gets_a_documented_response(case, owner):
    client = create_client(owner)

    @settings(
        max_examples=EXAMPLE_COUNT, phases=[Phase.generate], suppress_health_check=list(HealthCheck)
    )
    @given(generate_parts(case, case.build_request(owner)))
    def check_response(parts):
        throttle_cache.clear()
        with transaction.atomic():
            assert send_request(client, case, parts).status_code < 500
            transaction.set_rollback(True)

    check_response()

"""A test client that runs on-commit callbacks and checks responses against the OpenAPI schema."""

import json
import re
from functools import cache

from django.db import connection
from django.test import TestCase
from django.test.utils import CaptureQueriesContext
from drf_spectacular.generators import SchemaGenerator
from drf_spectacular.renderers import OpenApiJsonRenderer
from jsonschema import Draft202012Validator, FormatChecker
from rest_framework.test import APIClient
from rest_framework_simplejwt.tokens import AccessToken

UUID_PATTERN = r"[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}"


@cache
def get_openapi_schema():
    return json.loads(OpenApiJsonRenderer().render(SchemaGenerator().get_schema(public=True)))


def find_operation(method, path):
    for template, operations in get_openapi_schema()["paths"].items():
        if re.fullmatch(re.sub(r"\{\w+\}", UUID_PATTERN, template), path):
            return operations.get(method.lower())
    return None


def assert_matches_schema(response):
    operation = find_operation(response.request["REQUEST_METHOD"], response.request["PATH_INFO"])
    if operation is None or not response.get("Content-Type", "").startswith("application/json"):
        return
    status = str(response.status_code)
    if status not in operation["responses"]:
        assert response.status_code >= 400, f"Status {status} is not in the OpenAPI schema."
        status = "default"
    schema = operation["responses"][status]["content"]["application/json"]["schema"]
    components = get_openapi_schema()["components"]
    validator = Draft202012Validator(
        {**schema, "components": components}, format_checker=FormatChecker()
    )
    validator.validate(response.json())


class SchemaCheckingClient(APIClient):
    def request(self, **kwargs):
        with TestCase.captureOnCommitCallbacks(execute=connection.in_atomic_block):
            response = super().request(**kwargs)
        assert_matches_schema(response)
        return response


def build_auth_headers(member):
    return {
        "Authorization": f"Bearer {AccessToken.for_user(member.user)}",
        "X-Workspace-Id": str(member.workspace_id),
    }


def create_client(member=None):
    """Return a client signed in as `member`. Create it after any time travel: tokens expire."""
    return SchemaCheckingClient(headers=build_auth_headers(member) if member else None)


def get_field_error_codes(response):
    assert response.status_code == 400, response.content
    return {field: error["code"] for field, error in response.json()["fields"].items()}


def get_result_ids(response):
    assert response.status_code == 200, response.content
    return [row["id"] for row in response.json()["results"]]


def count_queries(client, path):
    with CaptureQueriesContext(connection) as queries:
        response = client.get(path)
    assert response.status_code == 200, response.content
    return len(queries)

"""The rows of every app's permission table, for tests that cover all operations."""

import json
from importlib import import_module
from pathlib import Path
from urllib.parse import urlencode

from django.core.serializers.json import DjangoJSONEncoder

CASES = [
    case
    for path in sorted(Path(__file__).parents[2].glob("*/tests/permission_cases.py"))
    for case in import_module(f"slatebook.{path.parents[1].name}.tests.permission_cases").CASES
]


def send_request(client, case, parts):
    url = f"{case.path.format(**parts.path_ids)}?{urlencode(parts.query, doseq=True)}"
    body = parts.raw_body or json.dumps(parts.body, cls=DjangoJSONEncoder)
    return client.generic(case.method, url, body, content_type="application/json")

from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from django.db import connection

from slatebook.core.tests.api_client import get_openapi_schema


def run_concurrently(*functions):
    """Start `functions` together, each on its own database connection, and return their results."""
    # The test client generates the schema on first use, which is not thread-safe.
    get_openapi_schema()
    barrier = Barrier(len(functions))

    def call_function(function):
        try:
            connection.ensure_connection()
            barrier.wait()
            return function()
        finally:
            connection.close()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(call_function, functions))

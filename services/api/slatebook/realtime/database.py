from collections.abc import Callable
from typing import ParamSpec, TypeVar

from django.db import close_old_connections
from starlette.concurrency import run_in_threadpool

Params = ParamSpec("Params")
Result = TypeVar("Result")


async def run_with_database(
    function: Callable[Params, Result], *args: Params.args, **kwargs: Params.kwargs
) -> Result:
    """Run ORM code from an async handler, outside the request cycle that recycles connections."""

    def call_function() -> Result:
        close_old_connections()
        return function(*args, **kwargs)

    return await run_in_threadpool(call_function)

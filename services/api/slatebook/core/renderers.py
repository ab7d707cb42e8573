from functools import lru_cache
from typing import Any

import orjson
from djangorestframework_camel_case.settings import api_settings
from djangorestframework_camel_case.util import camelize_re, underscore_to_camel
from rest_framework.renderers import JSONRenderer

IGNORED_FIELDS = frozenset(api_settings.JSON_UNDERSCOREIZE["ignore_fields"])
CONTAINER_TYPES = (dict, list, tuple)


@lru_cache(maxsize=4096)
def camelize_key(key: str) -> str:
    return str(camelize_re.sub(underscore_to_camel, key))


def camelize_container(container: Any) -> Any:
    if isinstance(container, dict):
        return {
            camelize_key(key): camelize_container(value)
            if isinstance(value, CONTAINER_TYPES) and key not in IGNORED_FIELDS
            else value
            for key, value in container.items()
        }
    return [
        camelize_container(item) if isinstance(item, CONTAINER_TYPES) else item
        for item in container
    ]


class CamelCaseJSONRenderer(JSONRenderer):
    """Replaces the camel-case package's renderer, which converts each key again on every row."""

    def render(self, data: Any, *args: Any, **kwargs: Any) -> bytes:
        if data is None:
            return b""
        converted = camelize_container(data) if isinstance(data, CONTAINER_TYPES) else data
        return orjson.dumps(
            converted, default=self.encoder_class().default, option=orjson.OPT_UTC_Z
        )

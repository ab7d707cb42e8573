import logging
from typing import Any, cast

from django.http import HttpRequest
from redis import RedisError
from rest_framework.request import Request
from rest_framework.throttling import SimpleRateThrottle
from rest_framework.views import APIView

logger = logging.getLogger(__name__)


class IpRateThrottle(SimpleRateThrottle):
    """Limits requests per client IP, across processes. Subclasses set `scope` and a rate."""

    def get_cache_key(self, request: Request, view: APIView) -> str:
        return f"throttle:{self.scope}:{self.get_ident(request)}"

    def allow_django_request(self, request: HttpRequest) -> bool:
        """For callers outside DRF. The cache key needs only `META`, which both requests have."""
        return self.allow_request(cast(Any, request), cast(Any, None))

    def allow_request(self, request: Request, view: APIView) -> bool:
        try:
            return super().allow_request(request, view)
        except RedisError:
            logger.warning("Redis is unreachable; throttle scope=%s is skipped.", self.scope)
            return True

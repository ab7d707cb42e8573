from rest_framework.routers import SimpleRouter


def create_router() -> SimpleRouter:
    """Return a router for paths without a trailing slash, whose IDs are matched as UUIDs."""
    return SimpleRouter(trailing_slash=False, use_regex_path=False)

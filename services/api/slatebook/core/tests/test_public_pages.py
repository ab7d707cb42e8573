"""The permission table covers the OpenAPI schema. This test covers every URL outside it."""

import re

from django.urls import URLResolver, get_resolver

from slatebook.core.tests.api_client import get_openapi_schema

# These take no access token: a link or a signature authorizes those that are private.
# `{}` stands for a path parameter.
PUBLIC_PAGES = {
    "/.well-known/apple-app-site-association",
    "/.well-known/assetlinks.json",
    "/chat/{}",
    "/chat/{}/messages",
    "/chat/{}/messages/{}",
    "/chat/{}/notices",
    "/chat/{}/receipts",
    "/f/{}",
    "/f/{}/thanks",
    "/v/{}",
    "/v/{}/poster",
    "/webhooks/email",
    "/webhooks/sms",
    "/webhooks/status",
}


def list_routes(patterns, prefix="/"):
    for pattern in patterns:
        route = f"{prefix}{pattern.pattern}"
        if isinstance(pattern, URLResolver):
            yield from list_routes(pattern.url_patterns, route)
        else:
            yield route


def strip_parameter_names(paths):
    return {re.sub(r"<[^>]+>|\{\w+\}", "{}", path) for path in paths}


def test_every_url_is_in_the_schema_or_is_a_public_page():
    routes = strip_parameter_names(list_routes(get_resolver().url_patterns))
    assert routes - strip_parameter_names(get_openapi_schema()["paths"]) == PUBLIC_PAGES

"""A link's token is its random key followed by the key's MAC.

The server can rebuild a token to share it again, yet the database alone yields no working link.
"""

import secrets

from django.utils.crypto import constant_time_compare

from slatebook.core.tokens import hash_token

KEY_LENGTH = 16
MAC_LENGTH = 24


def generate_key() -> str:
    return secrets.token_hex(KEY_LENGTH // 2)


def build_token(key: str) -> str:
    return key + hash_token(f"chat:{key}")[:MAC_LENGTH]


def extract_verified_key(token: str) -> str | None:
    key = token[:KEY_LENGTH]
    return key if token.isascii() and constant_time_compare(token, build_token(key)) else None

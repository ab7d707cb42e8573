from django.utils.crypto import salted_hmac


def hash_token(token: str) -> str:
    """Return the keyed hash under which a secret is stored and looked up."""
    return salted_hmac("slatebook.token", token, algorithm="sha256").hexdigest()

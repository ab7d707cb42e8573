from slatebook.accounts.passkeys import start_passkey_registration
from slatebook.accounts.tests.authenticator import SoftwareAuthenticator, create_passkey
from slatebook.core.tests.permission_table import PUBLIC, USER, RequestParts, RouteCase


def build_registration_request(member):
    options = start_passkey_registration(user=member.user)
    credential = SoftwareAuthenticator().create_credential(options["public_key"])
    body = {"challengeId": options["challenge_id"], "credential": credential, "name": "iPhone"}
    return RequestParts(body=body)


def build_passkey_request(member):
    return RequestParts(path_ids={"id": create_passkey(member.user).id})


CASES = [
    RouteCase("POST", "/auth/code", PUBLIC),
    RouteCase("POST", "/auth/verify", PUBLIC),
    RouteCase("POST", "/auth/refresh", PUBLIC),
    RouteCase("POST", "/auth/sign-out", PUBLIC),
    RouteCase("POST", "/auth/passkey/register/options", USER),
    RouteCase("POST", "/auth/passkey/register/verify", USER, build_registration_request),
    RouteCase("POST", "/auth/passkey/sign-in/options", PUBLIC),
    RouteCase("POST", "/auth/passkey/sign-in/verify", PUBLIC),
    RouteCase("GET", "/me/passkeys", USER),
    RouteCase("DELETE", "/me/passkeys/{id}", USER, build_passkey_request),
]

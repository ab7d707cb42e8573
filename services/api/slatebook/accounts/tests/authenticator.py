"""A WebAuthn authenticator in software: one ES256 credential with `none` attestation."""

import json
import secrets
from hashlib import sha256

from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from webauthn.helpers import bytes_to_base64url, encode_cbor

from slatebook.accounts.passkeys import register_passkey, start_passkey_registration

USER_PRESENT, USER_VERIFIED, HAS_CREDENTIAL_DATA = 0x01, 0x04, 0x40
AAGUID = bytes(16)


class SoftwareAuthenticator:
    def __init__(self):
        self.private_key = ec.generate_private_key(ec.SECP256R1())
        self.credential_id = secrets.token_bytes(32)
        self.origin = "http://testserver"
        self.flags = USER_PRESENT | USER_VERIFIED
        self.sign_count = 0
        self.user_handle = None

    def create_credential(self, options):
        self.user_handle = options["user"]["id"]
        point = self.private_key.public_key().public_numbers()
        # COSE labels: key type EC2, algorithm ES256, curve P-256, x, y.
        cose_key = {1: 2, 3: -7, -1: 1, -2: point.x.to_bytes(32), -3: point.y.to_bytes(32)}
        authenticator_data = (
            self.build_authenticator_data(options["rp"]["id"], self.flags | HAS_CREDENTIAL_DATA)
            + AAGUID
            + len(self.credential_id).to_bytes(2)
            + self.credential_id
            + encode_cbor(cose_key)
        )
        attestation = encode_cbor({"fmt": "none", "attStmt": {}, "authData": authenticator_data})
        client_data = self.build_client_data("webauthn.create", options)
        return self.build_credential(client_data, attestationObject=bytes_to_base64url(attestation))

    def get_assertion(self, options):
        client_data = self.build_client_data("webauthn.get", options)
        authenticator_data = self.build_authenticator_data(options["rpId"], self.flags)
        signature = self.private_key.sign(
            authenticator_data + sha256(client_data).digest(), ec.ECDSA(hashes.SHA256())
        )
        return self.build_credential(
            client_data,
            authenticatorData=bytes_to_base64url(authenticator_data),
            signature=bytes_to_base64url(signature),
            userHandle=self.user_handle,
        )

    def build_authenticator_data(self, rp_id, flags):
        return sha256(rp_id.encode()).digest() + bytes([flags]) + self.sign_count.to_bytes(4)

    def build_client_data(self, ceremony, options):
        fields = {"type": ceremony, "challenge": options["challenge"], "origin": self.origin}
        return json.dumps(fields).encode()

    def build_credential(self, client_data, **response):
        credential_id = bytes_to_base64url(self.credential_id)
        return {
            "id": credential_id,
            "rawId": credential_id,
            "type": "public-key",
            "response": {"clientDataJSON": bytes_to_base64url(client_data), **response},
        }


def create_passkey(user, authenticator=None):
    options = start_passkey_registration(user=user)
    credential = (authenticator or SoftwareAuthenticator()).create_credential(options["public_key"])
    return register_passkey(
        user=user, challenge_id=options["challenge_id"], credential=credential, name="iPhone"
    )

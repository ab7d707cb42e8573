# ruff: noqa: N815
"""The JSON inside `public_key` and `credential` is WebAuthn's, so it keeps WebAuthn's names."""

from typing import Any

from rest_framework import serializers

from slatebook.accounts.models import Passkey

CREDENTIAL_TYPES = ["public-key"]
MAX_ENCODED_LENGTH = 16 * 1024


class EncodedBytesField(serializers.CharField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=MAX_ENCODED_LENGTH, **kwargs)


class PasskeySerializer(serializers.ModelSerializer[Passkey]):
    class Meta:
        model = Passkey
        fields = ["id", "name", "created_at", "last_used_at"]


class RelyingPartySerializer(serializers.Serializer[Any]):
    id = serializers.CharField()
    name = serializers.CharField()


class PasskeyUserSerializer(serializers.Serializer[Any]):
    id = serializers.CharField()
    name = serializers.CharField()
    displayName = serializers.CharField()


class CredentialParameterSerializer(serializers.Serializer[Any]):
    type = serializers.ChoiceField(CREDENTIAL_TYPES)
    alg = serializers.IntegerField()


class CredentialDescriptorSerializer(serializers.Serializer[Any]):
    type = serializers.ChoiceField(CREDENTIAL_TYPES)
    id = serializers.CharField()


class AuthenticatorSelectionSerializer(serializers.Serializer[Any]):
    residentKey = serializers.ChoiceField(["required"])
    requireResidentKey = serializers.BooleanField()
    userVerification = serializers.ChoiceField(["required"])


class CredentialCreationOptionsSerializer(serializers.Serializer[Any]):
    rp = RelyingPartySerializer()
    user = PasskeyUserSerializer()
    challenge = serializers.CharField()
    pubKeyCredParams = CredentialParameterSerializer(many=True)
    timeout = serializers.IntegerField()
    excludeCredentials = CredentialDescriptorSerializer(many=True)
    authenticatorSelection = AuthenticatorSelectionSerializer()
    attestation = serializers.ChoiceField(["none"])


class CredentialRequestOptionsSerializer(serializers.Serializer[Any]):
    rpId = serializers.CharField()
    challenge = serializers.CharField()
    timeout = serializers.IntegerField()
    userVerification = serializers.ChoiceField(["required"])


class PasskeyRegistrationOptionsSerializer(serializers.Serializer[Any]):
    challenge_id = serializers.UUIDField()
    public_key = CredentialCreationOptionsSerializer()


class PasskeySignInOptionsSerializer(serializers.Serializer[Any]):
    challenge_id = serializers.UUIDField()
    public_key = CredentialRequestOptionsSerializer()


class AttestationResponseSerializer(serializers.Serializer[Any]):
    clientDataJSON = EncodedBytesField()
    attestationObject = EncodedBytesField()


class AssertionResponseSerializer(serializers.Serializer[Any]):
    clientDataJSON = EncodedBytesField()
    authenticatorData = EncodedBytesField()
    signature = EncodedBytesField()
    userHandle = EncodedBytesField(required=False, allow_null=True, allow_blank=True)


class CredentialSerializer(serializers.Serializer[Any]):
    id = EncodedBytesField()
    rawId = EncodedBytesField()
    type = serializers.ChoiceField(CREDENTIAL_TYPES)


class AttestationCredentialSerializer(CredentialSerializer):
    response = AttestationResponseSerializer()


class AssertionCredentialSerializer(CredentialSerializer):
    response = AssertionResponseSerializer()


class PasskeyRegistrationSerializer(serializers.Serializer[Any]):
    challenge_id = serializers.UUIDField()
    credential = AttestationCredentialSerializer()
    name = serializers.CharField(max_length=100)


class PasskeySignInSerializer(serializers.Serializer[Any]):
    challenge_id = serializers.UUIDField()
    credential = AssertionCredentialSerializer()

from typing import Any

from rest_framework import serializers

from slatebook.core.serializers import LowercaseEmailField


class SignInCodeSerializer(serializers.Serializer[Any]):
    email = LowercaseEmailField()


class VerifyCodeSerializer(SignInCodeSerializer):
    code = serializers.RegexField(r"^[0-9]{6}$", max_length=6)


class RefreshTokenSerializer(serializers.Serializer[Any]):
    refresh_token = serializers.CharField(max_length=200)


class TokenPairSerializer(RefreshTokenSerializer):
    access_token = serializers.CharField()

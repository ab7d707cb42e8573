from typing import cast

from django.conf import settings
from drf_spectacular.utils import extend_schema
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from slatebook.accounts.models import User
from slatebook.accounts.serializers import (
    RefreshTokenSerializer,
    SignInCodeSerializer,
    TokenPairSerializer,
    VerifyCodeSerializer,
)
from slatebook.accounts.sessions import end_session, refresh_session, start_session
from slatebook.accounts.sign_in_codes import send_sign_in_code, verify_sign_in_code
from slatebook.core.serializers import validate_input
from slatebook.core.throttling import IpRateThrottle
from slatebook.core.views import PublicView


class UserView(APIView):
    """An endpoint for a signed-in user, outside any workspace."""

    permission_classes = [IsAuthenticated]

    @property
    def user(self) -> User:
        return cast(User, self.request.user)


class SignInThrottle(IpRateThrottle):
    scope = "sign_in"

    def get_rate(self) -> str:
        return str(settings.SIGN_IN_RATE_PER_IP)


class SignInCodeView(PublicView):
    throttle_classes = [SignInThrottle]

    @extend_schema(request=SignInCodeSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        send_sign_in_code(**validate_input(SignInCodeSerializer, request.data))
        return Response(status=204)


class VerifyCodeView(PublicView):
    throttle_classes = [SignInThrottle]

    @extend_schema(request=VerifyCodeSerializer, responses=TokenPairSerializer)
    def post(self, request: Request) -> Response:
        user = verify_sign_in_code(**validate_input(VerifyCodeSerializer, request.data))
        return Response(TokenPairSerializer(start_session(user=user)).data)


class RefreshView(PublicView):
    @extend_schema(request=RefreshTokenSerializer, responses=TokenPairSerializer)
    def post(self, request: Request) -> Response:
        tokens = refresh_session(**validate_input(RefreshTokenSerializer, request.data))
        return Response(TokenPairSerializer(tokens).data)


class SignOutView(PublicView):
    @extend_schema(request=RefreshTokenSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        end_session(**validate_input(RefreshTokenSerializer, request.data))
        return Response(status=204)

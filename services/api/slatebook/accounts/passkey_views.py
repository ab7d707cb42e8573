from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response

from slatebook.accounts import passkeys
from slatebook.accounts.models import Passkey
from slatebook.accounts.passkey_serializers import (
    PasskeyRegistrationOptionsSerializer,
    PasskeyRegistrationSerializer,
    PasskeySerializer,
    PasskeySignInOptionsSerializer,
    PasskeySignInSerializer,
)
from slatebook.accounts.serializers import TokenPairSerializer
from slatebook.accounts.sessions import start_session
from slatebook.accounts.views import SignInThrottle, UserView
from slatebook.core.serializers import validate_input
from slatebook.core.views import PublicView


class RegistrationOptionsView(UserView):
    throttle_classes = [SignInThrottle]

    @extend_schema(request=None, responses=PasskeyRegistrationOptionsSerializer)
    def post(self, request: Request) -> Response:
        options = passkeys.start_passkey_registration(user=self.user)
        return Response(PasskeyRegistrationOptionsSerializer(options).data)


class RegistrationView(UserView):
    @extend_schema(request=PasskeyRegistrationSerializer, responses={201: PasskeySerializer})
    def post(self, request: Request) -> Response:
        fields = validate_input(PasskeyRegistrationSerializer, request.data)
        passkey = passkeys.register_passkey(user=self.user, **fields)
        return Response(PasskeySerializer(passkey).data, status=201)


class SignInOptionsView(PublicView):
    throttle_classes = [SignInThrottle]

    @extend_schema(request=None, responses=PasskeySignInOptionsSerializer)
    def post(self, request: Request) -> Response:
        return Response(PasskeySignInOptionsSerializer(passkeys.start_passkey_sign_in()).data)


class SignInView(PublicView):
    throttle_classes = [SignInThrottle]

    @extend_schema(request=PasskeySignInSerializer, responses=TokenPairSerializer)
    def post(self, request: Request) -> Response:
        fields = validate_input(PasskeySignInSerializer, request.data)
        user = passkeys.verify_passkey_sign_in(**fields)
        return Response(TokenPairSerializer(start_session(user=user)).data)


class PasskeyListView(UserView, ListAPIView[Passkey]):
    queryset = Passkey.objects.none()
    serializer_class = PasskeySerializer

    def get_queryset(self) -> QuerySet[Passkey]:
        return self.user.passkeys.order_by("created_at", "id")


class PasskeyView(UserView):
    @extend_schema(responses={204: None})
    def delete(self, request: Request, pk: UUID) -> Response:
        get_object_or_404(self.user.passkeys.all(), pk=pk).delete()
        return Response(status=204)

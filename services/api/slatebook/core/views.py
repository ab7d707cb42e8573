from typing import Any

from django.db import connection
from django.http import HttpRequest, HttpResponse, JsonResponse
from django.shortcuts import render
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView


class PublicView(APIView):
    """An endpoint that takes no access token."""

    authentication_classes = []
    permission_classes = [AllowAny]


class HealthSerializer(serializers.Serializer[Any]):
    status = serializers.ChoiceField(["ok"])


class HealthView(PublicView):
    @extend_schema(responses=HealthSerializer)
    def get(self, request: Request) -> Response:
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
        return Response({"status": "ok"})


def render_notice(request: HttpRequest, *, status: int, heading: str, text: str) -> HttpResponse:
    return render(request, "public/notice.html", {"heading": heading, "text": text}, status=status)


def render_throttle_notice(request: HttpRequest) -> HttpResponse:
    text = "That was a lot at once. Try again in a minute."
    return render_notice(request, status=429, heading="One moment, please", text=text)


def render_not_found(request: HttpRequest, exception: Exception) -> HttpResponse:
    if request.get_preferred_type(["application/json", "text/html"]) == "text/html":
        return render_notice(
            request,
            status=404,
            heading="This page isn’t here",
            text="The link may be out of date. Ask the person who sent it for a new one.",
        )
    return JsonResponse({"code": "not_found", "message": "No route matches the path."}, status=404)


def render_server_error(request: HttpRequest) -> HttpResponse:
    if request.get_preferred_type(["application/json", "text/html"]) == "text/html":
        return render_notice(
            request, status=500, heading="Something went wrong", text="Please try again shortly."
        )
    return JsonResponse({"code": "server_error", "message": "Internal server error."}, status=500)

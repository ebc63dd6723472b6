from django.http import HttpResponse
from django.urls import reverse
from drf_spectacular.utils import extend_schema
from rest_framework.parsers import FormParser
from rest_framework.request import Request
from rest_framework.response import Response

from accounts import serializers
from accounts.sessions import refresh_session, revoke_session
from accounts.sign_in import complete_authorization, redeem_code, start_sign_in
from config.views import PublicApiView, validate_input


def build_callback_url(request: Request) -> str:
    return request.build_absolute_uri(reverse("apple-callback"))


class SignInStartView(PublicApiView):
    throttle_scope = "sign_in"

    @extend_schema(
        operation_id="startSignIn",
        request=serializers.SignInStartSerializer,
        responses=serializers.AuthorizationSerializer,
    )
    def post(self, request: Request) -> Response:
        """Returns the URL to open in the browser.

        The browser then returns to `redirectUri` with `state` and either `code` or `error`
        (`sign_in_cancelled`, `sign_in_failed` or `apple_unavailable`).
        """
        fields = validate_input(serializers.SignInStartSerializer, request.data)
        authorization = start_sign_in(**fields, callback_url=build_callback_url(request))
        return Response(serializers.AuthorizationSerializer(authorization).data)


class AppleCallbackView(PublicApiView):
    parser_classes = (FormParser,)
    throttle_scope = "sign_in"

    @extend_schema(
        operation_id="receiveAppleCallback",
        request=serializers.AppleCallbackSerializer,
        responses={303: None},
    )
    def post(self, request: Request) -> HttpResponse:
        """Receives Apple's form post and redirects to the app."""
        fields = validate_input(serializers.AppleCallbackSerializer, request.data)
        app_uri = complete_authorization(**fields, callback_url=build_callback_url(request))
        return HttpResponse(status=303, headers={"Location": app_uri})


class SignInView(PublicApiView):
    throttle_scope = "sign_in"

    @extend_schema(
        operation_id="signIn",
        request=serializers.SignInSerializer,
        responses=serializers.SessionTokensSerializer,
    )
    def post(self, request: Request) -> Response:
        """Exchanges the one-time code for a session."""
        tokens = redeem_code(**validate_input(serializers.SignInSerializer, request.data))
        return Response(serializers.SessionTokensSerializer(tokens).data)


class SessionRefreshView(PublicApiView):
    throttle_scope = "session"

    @extend_schema(
        operation_id="refreshSession",
        request=serializers.RefreshTokenSerializer,
        responses=serializers.SessionTokensSerializer,
    )
    def post(self, request: Request) -> Response:
        """Replaces both tokens. Safe to repeat. Only `session_expired` (401) ends the session."""
        tokens = refresh_session(**validate_input(serializers.RefreshTokenSerializer, request.data))
        return Response(serializers.SessionTokensSerializer(tokens).data)


class SignOutView(PublicApiView):
    throttle_scope = "session"

    @extend_schema(
        operation_id="signOut", request=serializers.RefreshTokenSerializer, responses={204: None}
    )
    def post(self, request: Request) -> Response:
        """Revokes this device's session."""
        revoke_session(**validate_input(serializers.RefreshTokenSerializer, request.data))
        return Response(status=204)

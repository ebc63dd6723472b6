import re

from django.conf import settings
from rest_framework import serializers


class SignInStartSerializer(serializers.Serializer):
    redirectUri = serializers.CharField(source="redirect_uri", max_length=255)
    codeChallenge = serializers.RegexField(
        r"^[A-Za-z0-9_-]{43}$",
        source="code_challenge",
        help_text="The unpadded base64url SHA-256 of `codeVerifier` (PKCE S256).",
    )

    def validate_redirectUri(self, uri: str) -> str:
        patterns = settings.APP_REDIRECT_URI_PATTERNS
        if not any(re.fullmatch(pattern, uri, re.ASCII) for pattern in patterns):
            raise serializers.ValidationError("redirectUri is not an allowed app URI")
        return uri


class AuthorizationSerializer(serializers.Serializer):
    authorizationUrl = serializers.URLField(source="url")
    state = serializers.CharField()


class AppleCallbackSerializer(serializers.Serializer):
    state = serializers.CharField()
    id_token = serializers.CharField(source="identity_token", default="")
    code = serializers.CharField(source="apple_code", default="")
    error = serializers.CharField(source="apple_error", default="")


class SignInSerializer(serializers.Serializer):
    code = serializers.CharField(max_length=128)
    codeVerifier = serializers.CharField(source="code_verifier", min_length=43, max_length=128)


class RefreshTokenSerializer(serializers.Serializer):
    refreshToken = serializers.CharField(source="refresh_token")


class SessionTokensSerializer(serializers.Serializer):
    userId = serializers.UUIDField(source="user_id")
    accessToken = serializers.CharField(source="access_token")
    expiresInSeconds = serializers.IntegerField(
        source="access_token_lifetime_seconds", help_text="The access token's lifetime."
    )
    refreshToken = serializers.CharField(source="refresh_token")

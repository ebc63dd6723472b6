from typing import cast

from drf_spectacular.contrib.rest_framework_simplejwt import SimpleJWTScheme
from rest_framework.exceptions import AuthenticationFailed
from rest_framework.request import Request
from rest_framework_simplejwt.authentication import JWTAuthentication
from rest_framework_simplejwt.tokens import Token

from accounts.models import User
from accounts.sessions import SESSION_ID_CLAIM


class SessionTokenAuthentication(JWTAuthentication):
    """Accepts an access token only while its session exists and its user is active."""

    def get_user(self, validated_token: Token) -> User:  # type: ignore[override]  # Narrows a TypeVar.
        try:
            return User.objects.get(sessions__id=validated_token[SESSION_ID_CLAIM], is_active=True)
        except User.DoesNotExist:
            raise AuthenticationFailed("the access token's session is revoked") from None


class SessionTokenScheme(SimpleJWTScheme):
    target_class = "accounts.authentication.SessionTokenAuthentication"
    name = "accessToken"


def get_request_user(request: Request) -> User:
    """Returns the user of a request to a view that requires a session."""
    return cast(User, request.user)

"""The client for Apple's Sign in with Apple REST API."""

import secrets
from dataclasses import dataclass
from datetime import timedelta
from functools import cache
from urllib.parse import urlencode

import httpx
import jwt
from django.conf import settings
from django.utils import timezone
from django.utils.module_loading import import_string

APPLE_ISSUER = "https://appleid.apple.com"
TIMEOUT_SECONDS = 10
CLOCK_SKEW_SECONDS = 30
CLIENT_SECRET_LIFETIME = timedelta(minutes=5)


class AppleUnavailableError(Exception):
    """Apple could not be reached or failed; the same call may succeed later."""


class AppleRejectionError(Exception):
    """A token or authorization code is not valid."""


@dataclass(frozen=True, kw_only=True)
class AppleIdentity:
    subject: str
    email: str


class AppleProvider:
    def __init__(self, base_url: str = APPLE_ISSUER) -> None:
        self.base_url = base_url
        self.private_key = settings.APPLE_PRIVATE_KEY
        self.key_client = jwt.PyJWKClient(f"{base_url}/auth/keys", timeout=TIMEOUT_SECONDS)
        self.http_client = httpx.Client(base_url=base_url, timeout=TIMEOUT_SECONDS)

    def build_authorization_url(self, *, callback_url: str, state: str, nonce: str) -> str:
        query = {
            "client_id": settings.APPLE_CLIENT_ID,
            "redirect_uri": callback_url,
            "response_type": "code id_token",
            "response_mode": "form_post",
            "scope": "email",
            "state": state,
            "nonce": nonce,
        }
        return f"{self.base_url}/auth/authorize?{urlencode(query)}"

    def verify_identity_token(self, identity_token: str, *, nonce: str) -> AppleIdentity:
        try:
            claims = jwt.decode(
                identity_token,
                self.key_client.get_signing_key_from_jwt(identity_token),
                algorithms=["RS256"],
                audience=settings.APPLE_CLIENT_ID,
                issuer=APPLE_ISSUER,
                leeway=CLOCK_SKEW_SECONDS,
                options={"require": ["exp", "sub", "nonce"]},
            )
        except jwt.PyJWKClientConnectionError as error:
            raise AppleUnavailableError("fetching the signing keys failed") from error
        except jwt.PyJWTError as error:
            raise AppleRejectionError(f"identity token: {type(error).__name__}") from error
        if not secrets.compare_digest(str(claims["nonce"]).encode(), nonce.encode()):
            raise AppleRejectionError("identity token: nonce does not match")
        return AppleIdentity(subject=claims["sub"], email=claims.get("email") or "")

    def exchange_code(self, code: str, *, callback_url: str) -> str:
        """Returns Apple's refresh token for a single-use authorization code."""
        fields = {"grant_type": "authorization_code", "code": code, "redirect_uri": callback_url}
        return self._post_form("/auth/token", fields).json()["refresh_token"]

    def revoke_token(self, refresh_token: str) -> None:
        self._post_form(
            "/auth/revoke", {"token": refresh_token, "token_type_hint": "refresh_token"}
        )

    def _post_form(self, path: str, fields: dict[str, str]) -> httpx.Response:
        credentials = {"client_id": settings.APPLE_CLIENT_ID, "client_secret": self._sign_secret()}
        try:
            response = self.http_client.post(path, data={**credentials, **fields})
        except httpx.HTTPError as error:
            raise AppleUnavailableError(f"{path}: {type(error).__name__}") from error
        if response.status_code == httpx.codes.BAD_REQUEST:
            raise AppleRejectionError(f"{path} returned 400: {response.text[:200]}")
        if not response.is_success:
            raise AppleUnavailableError(f"{path} returned {response.status_code}")
        return response

    def _sign_secret(self) -> str:
        now = timezone.now()
        claims = {
            "iss": settings.APPLE_TEAM_ID,
            "sub": settings.APPLE_CLIENT_ID,
            "aud": APPLE_ISSUER,
            "iat": now,
            "exp": now + CLIENT_SECRET_LIFETIME,
        }
        key = jwt.Key.load(self.private_key, "ES256")
        return jwt.encode(claims, key, "ES256", {"kid": settings.APPLE_KEY_ID})


@cache
def get_apple_provider() -> AppleProvider:
    """Returns the process's one provider, so that Apple's signing keys stay cached."""
    return import_string(settings.APPLE_PROVIDER)()

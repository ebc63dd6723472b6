"""The fake Apple's keys and tokens. Keys are generated per process and never stored."""

import secrets
from datetime import timedelta
from functools import cache
from typing import Any

import jwt
from cryptography.hazmat.primitives.asymmetric import ec, rsa
from django.conf import settings
from django.core.cache import cache as django_cache
from django.utils import timezone
from jwt.algorithms import RSAAlgorithm

from accounts.apple import APPLE_ISSUER

KEY_ID = "fake-apple"
IDENTITY_TOKEN_LIFETIME = timedelta(minutes=10)
AUTHORIZATION_CODE_LIFETIME_SECONDS = 300


@cache
def get_identity_key() -> rsa.RSAPrivateKey:
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


@cache
def get_client_key() -> ec.EllipticCurvePrivateKey:
    """The key that Apple issues to a developer for signing client secrets."""
    return ec.generate_private_key(ec.SECP256R1())


def build_key_set() -> dict[str, Any]:
    public_key = RSAAlgorithm.to_jwk(get_identity_key().public_key(), as_dict=True)
    key = {"kty": "RSA", "kid": KEY_ID, "use": "sig", "alg": "RS256"}
    return {"keys": [{**key, "n": public_key["n"], "e": public_key["e"]}]}


def issue_identity_token(**claims: Any) -> str:
    """Signs `claims`, such as `sub`, `nonce` and `email`, over Apple's standard ones."""
    now = timezone.now()
    standard_claims = {
        "iss": APPLE_ISSUER,
        "aud": settings.APPLE_CLIENT_ID,
        "iat": now,
        "exp": now + IDENTITY_TOKEN_LIFETIME,
    }
    key = jwt.Key.load(get_identity_key(), "RS256")
    return jwt.encode({**standard_claims, **claims}, key, "RS256", {"kid": KEY_ID})


def issue_authorization_code() -> str:
    code = secrets.token_urlsafe()
    django_cache.set(f"apple-code:{code}", True, AUTHORIZATION_CODE_LIFETIME_SECONDS)
    return code


def redeem_authorization_code(code: str) -> bool:
    return bool(django_cache.get(f"apple-code:{code}")) and django_cache.delete(
        f"apple-code:{code}"
    )


def record_revocation(refresh_token: str) -> None:
    django_cache.set(f"apple-revoked:{refresh_token}", True, timeout=None)


def is_revoked(refresh_token: str) -> bool:
    return django_cache.has_key(f"apple-revoked:{refresh_token}")


def is_valid_client_secret(client_secret: str) -> bool:
    try:
        jwt.decode(
            client_secret,
            jwt.Key.load(get_client_key().public_key(), "ES256"),
            algorithms=["ES256"],
            audience=APPLE_ISSUER,
            issuer=settings.APPLE_TEAM_ID,
            subject=settings.APPLE_CLIENT_ID,
        )
    except jwt.PyJWTError:
        return False
    return True

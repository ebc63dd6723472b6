"""Sign in with Apple, in three steps.

1. `start_sign_in`: the app sends the hash of a secret verifier and gets Apple's URL.
2. `complete_authorization`: Apple posts to the callback, which redirects to the app with a code.
3. `redeem_code`: the app exchanges that code and its verifier for a session.
"""

import hashlib
import logging
import secrets
from dataclasses import dataclass
from datetime import timedelta
from urllib.parse import urlencode

from django.db import transaction
from django.utils import timezone
from django.utils.http import urlsafe_base64_encode

from accounts.apple import AppleRejectionError, AppleUnavailableError, get_apple_provider
from accounts.encryption import encrypt_token
from accounts.models import SignInAttempt, User
from accounts.sessions import SessionTokens, create_session
from config.database import release_connection
from config.errors import ApiError, ErrorCode

STATE_LIFETIME = timedelta(minutes=15)
CODE_LIFETIME = timedelta(minutes=2)
APPLE_CANCELLATION_ERROR = "user_cancelled_authorize"

logger = logging.getLogger(__name__)


@dataclass(frozen=True, kw_only=True)
class Authorization:
    url: str
    state: str


def hash_secret(secret: str) -> str:
    """Returns the S256 challenge of RFC 7636."""
    return urlsafe_base64_encode(hashlib.sha256(secret.encode()).digest())


def start_sign_in(*, redirect_uri: str, code_challenge: str, callback_url: str) -> Authorization:
    attempt = SignInAttempt.objects.create(
        state=secrets.token_urlsafe(),
        nonce=secrets.token_urlsafe(),
        code_challenge=code_challenge,
        redirect_uri=redirect_uri,
        expires_at=timezone.now() + STATE_LIFETIME,
    )
    url = get_apple_provider().build_authorization_url(
        callback_url=callback_url, state=attempt.state, nonce=attempt.nonce
    )
    return Authorization(url=url, state=attempt.state)


def complete_authorization(
    *, state: str, identity_token: str, apple_code: str, apple_error: str, callback_url: str
) -> str:
    """Returns the app URI to redirect to, with `state` and either `code` or `error`."""
    attempt = _consume_state(state)
    if apple_error == APPLE_CANCELLATION_ERROR:
        return _build_app_uri(attempt, error=ErrorCode.SIGN_IN_CANCELLED)
    try:
        attempt.user = _authenticate_user(attempt, identity_token, apple_code, callback_url)
    except AppleUnavailableError as error:
        logger.warning("Apple is unavailable: %s", error)
        return _build_app_uri(attempt, error=ErrorCode.APPLE_UNAVAILABLE)
    except AppleRejectionError as error:
        logger.warning("sign-in rejected: %s", error)
        return _build_app_uri(attempt, error=ErrorCode.SIGN_IN_FAILED)

    code = secrets.token_urlsafe()
    attempt.code_hash = hash_secret(code)
    attempt.expires_at = timezone.now() + CODE_LIFETIME
    attempt.save()
    return _build_app_uri(attempt, code=code)


@transaction.atomic
def redeem_code(*, code: str, code_verifier: str) -> SessionTokens:
    attempt = (
        SignInAttempt.objects.select_for_update()
        .filter(
            code_hash=hash_secret(code),
            code_challenge=hash_secret(code_verifier),
            expires_at__gt=timezone.now(),
        )
        .first()
    )
    if attempt is None or attempt.user is None or not attempt.user.is_active:
        message = "code is expired or used, or codeVerifier does not match"
        raise ApiError(ErrorCode.SIGN_IN_FAILED, message, status=400)
    attempt.delete()
    return create_session(user=attempt.user)


def _consume_state(state: str) -> SignInAttempt:
    attempts = SignInAttempt.objects.filter(state=state)
    unused_attempts = attempts.filter(is_state_used=False, expires_at__gt=timezone.now())
    if not unused_attempts.update(is_state_used=True):
        raise ApiError(ErrorCode.SIGN_IN_FAILED, "state is unknown, expired or used", status=400)
    return attempts.get()


def _authenticate_user(
    attempt: SignInAttempt, identity_token: str, apple_code: str, callback_url: str
) -> User:
    release_connection()
    provider = get_apple_provider()
    identity = provider.verify_identity_token(identity_token, nonce=attempt.nonce)
    refresh_token = provider.exchange_code(apple_code, callback_url=callback_url)
    changes = {"encrypted_apple_refresh_token": encrypt_token(refresh_token)}
    if identity.email:
        changes["email"] = identity.email
    user, _ = User.objects.update_or_create(apple_sub=identity.subject, defaults=changes)
    return user


def _build_app_uri(attempt: SignInAttempt, **parameters: str) -> str:
    return f"{attempt.redirect_uri}?{urlencode({'state': attempt.state, **parameters})}"

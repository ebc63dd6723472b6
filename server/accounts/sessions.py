"""Session tokens.

Each refresh moves the session to its next generation. The previous generation's refresh token
stays valid until the new one is used, so a lost response signs nobody out. An older token means
that a copy exists, and revokes the session.
"""

from dataclasses import dataclass
from uuid import UUID

from django.db import transaction
from django.utils import timezone
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import RefreshToken

from accounts.models import Session, User
from config.errors import ApiError, ErrorCode

SESSION_ID_CLAIM = "sid"
GENERATION_CLAIM = "generation"


@dataclass(frozen=True, kw_only=True)
class SessionTokens:
    user_id: UUID
    access_token: str
    access_token_lifetime_seconds: int
    refresh_token: str


def create_session(*, user: User) -> SessionTokens:
    return _issue_tokens(Session.objects.create(user=user))


def refresh_session(*, refresh_token: str) -> SessionTokens:
    token = _decode_refresh_token(refresh_token)
    session = _advance_session(token[SESSION_ID_CLAIM], token[GENERATION_CLAIM]) if token else None
    if session is None:
        raise ApiError(ErrorCode.SESSION_EXPIRED, "refreshToken is expired or revoked", status=401)
    return _issue_tokens(session)


def revoke_session(*, refresh_token: str) -> None:
    if token := _decode_refresh_token(refresh_token):
        Session.objects.filter(id=token[SESSION_ID_CLAIM]).delete()


def revoke_all_sessions(*, user: User) -> None:
    user.sessions.all().delete()


@transaction.atomic
def _advance_session(session_id: str, generation: int) -> Session | None:
    sessions = Session.objects.select_for_update(of=["self"])
    session = sessions.filter(id=session_id, user__is_active=True).first()
    if session is None:
        return None
    if generation < session.generation - 1:
        session.delete()
        return None
    session.generation = generation + 1
    session.refreshed_at = timezone.now()
    session.save()
    return session


def _decode_refresh_token(refresh_token: str) -> RefreshToken | None:
    try:
        return RefreshToken(refresh_token)  # type: ignore[arg-type]  # Mistyped upstream as Token.
    except TokenError:
        return None


def _issue_tokens(session: Session) -> SessionTokens:
    refresh_token = RefreshToken()
    refresh_token[SESSION_ID_CLAIM] = str(session.id)
    refresh_token[GENERATION_CLAIM] = session.generation
    access_token = refresh_token.access_token
    return SessionTokens(
        user_id=session.user_id,
        access_token=str(access_token),
        access_token_lifetime_seconds=int(access_token.lifetime.total_seconds()),
        refresh_token=str(refresh_token),
    )

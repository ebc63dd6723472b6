from uuid import UUID

from accounts.apple import get_apple_provider
from accounts.encryption import decrypt_token
from accounts.models import User


def lock_user(*, user_id: UUID) -> User:
    """Locks the user's row until the transaction ends, which serializes writes to the account."""
    return User.objects.select_for_update(no_key=True).get(id=user_id)


def update_languages(
    *, user: User, interface_language: str | None = None, meaning_language: str | None = None
) -> None:
    user.interface_language = interface_language or user.interface_language
    user.meaning_language = meaning_language or user.meaning_language
    user.save(update_fields=["interface_language", "meaning_language"])


def revoke_apple_token(*, user: User) -> None:
    """Revokes and forgets Apple's refresh token. On an Apple error the token is kept."""
    if not user.encrypted_apple_refresh_token:
        return
    get_apple_provider().revoke_token(decrypt_token(user.encrypted_apple_refresh_token))
    user.encrypted_apple_refresh_token = ""
    user.save(update_fields=["encrypted_apple_refresh_token"])

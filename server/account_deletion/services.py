from uuid import UUID

from django.db import transaction

from account_deletion.models import AccountDeletion
from account_deletion.tasks import confirm_deletion, revoke_apple_access
from accounts.services import lock_user
from accounts.sessions import revoke_all_sessions
from billing.subscriptions import release_subscriptions


@transaction.atomic
def delete_account(*, user_id: UUID) -> None:
    """Deactivates the account at once. `purge_deleted_accounts` removes its rows and files."""
    user = lock_user(user_id=user_id)
    if not user.is_active:
        return
    user.is_active = False
    # Frees the Apple identity, so that signing in again creates a new account.
    user.apple_sub = f"deleted:{user.id}"
    user.save(update_fields=["is_active", "apple_sub"])
    revoke_all_sessions(user=user)
    release_subscriptions(user=user)
    AccountDeletion.objects.create(user=user)
    # If the broker is down, the purge runs both tasks itself.
    transaction.on_commit(lambda: revoke_apple_access.delay(str(user_id)), robust=True)
    transaction.on_commit(lambda: confirm_deletion.delay(str(user_id)), robust=True)

import logging
from datetime import timedelta
from smtplib import SMTPException

from celery import shared_task
from django.core.mail import send_mail
from django.template.loader import render_to_string
from django.utils import timezone

from account_deletion.models import AccountDeletion
from accounts.apple import AppleRejectionError, AppleUnavailableError
from accounts.models import User
from accounts.services import revoke_apple_token
from media_files.recordings import delete_directory, get_user_directory

# A request that was running at the deletion may still write a row or a recording.
PURGE_DELAY = timedelta(hours=1)
# How long a failing call to Apple or the mail server may postpone the purge.
MAX_PURGE_DELAY = timedelta(days=7)
DELIVERY_ERRORS = (AppleUnavailableError, AppleRejectionError, SMTPException, OSError)

logger = logging.getLogger(__name__)


def _find_deleted_user(user_id: str) -> User | None:
    return User.objects.filter(id=user_id, accountdeletion__isnull=False).first()


@shared_task(autoretry_for=(AppleUnavailableError,), retry_backoff=30, max_retries=3)
def revoke_apple_access(user_id: str) -> None:
    if user := _find_deleted_user(user_id):
        revoke_apple_token(user=user)


@shared_task(autoretry_for=(SMTPException, OSError), retry_backoff=30, max_retries=3)
def confirm_deletion(user_id: str) -> None:
    """Mails the confirmation and then forgets the address, so a second run sends nothing."""
    user = _find_deleted_user(user_id)
    if user is None or not user.email:
        return
    text = render_to_string(f"account_deletion/confirmation.{user.interface_language}.txt")
    subject, body = text.split("\n\n", maxsplit=1)
    send_mail(subject, body, from_email=None, recipient_list=[user.email])
    user.email = ""
    user.save(update_fields=["email"])


@shared_task
def purge_account(user_id: str) -> None:
    """Removes a deleted account. The files go first, so that a failure leaves it for a retry."""
    deletion = AccountDeletion.objects.filter(user_id=user_id).first()
    if deletion is None:
        return
    delete_directory(get_user_directory(deletion.user_id))
    has_failed = False
    for task in (revoke_apple_access, confirm_deletion):
        try:
            task(user_id)
        except DELIVERY_ERRORS as error:
            logger.warning("%s failed with %s", task.name, type(error).__name__)
            has_failed = True
    if not has_failed or deletion.requested_at <= timezone.now() - MAX_PURGE_DELAY:
        deletion.user.delete()


@shared_task
def purge_deleted_accounts() -> None:
    deletions = AccountDeletion.objects.filter(requested_at__lte=timezone.now() - PURGE_DELAY)
    for user_id in deletions.values_list("user_id", flat=True):
        purge_account.delay(str(user_id))

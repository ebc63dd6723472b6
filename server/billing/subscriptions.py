"""Applies signed transactions and notifications, and decides which account they belong to."""

from django.db import transaction
from django.utils import timezone

from accounts.models import User
from billing.allowance import get_allowance
from billing.app_store.payloads import (
    NotificationPayload,
    RenewalPayload,
    TransactionPayload,
    verify_payload,
)
from billing.models import StoreNotification, StoreSubscription
from billing.services import charge_allowance
from billing.store_records import rebuild_entitlements, record_renewal, record_transaction
from config.errors import ApiError, ErrorCode


@transaction.atomic
def submit_transaction(*, user: User, signed_transaction: str) -> None:
    """Records a purchase or a restore. Submitting it again changes nothing."""
    payload = verify_payload(signed_transaction, TransactionPayload)
    buyer = user if payload.app_account_token == user.id else None
    subscription = lock_subscription(payload.original_transaction_id, buyer=buyer)
    if subscription and subscription.user_id is None:
        transfer_subscription(subscription, user)
    if subscription is None or subscription.user_id != user.id:
        message = "appAccountToken or originalTransactionId belongs to another account"
        raise ApiError(ErrorCode.TRANSACTION_OTHER_ACCOUNT, message, status=409)
    record_transaction(subscription=subscription, payload=payload)
    rebuild_entitlements(subscription=subscription)


@transaction.atomic
def apply_notification(*, signed_payload: str) -> None:
    """Ignores a repeated notification, and one that names no purchase or no account."""
    notification = verify_payload(signed_payload, NotificationPayload)
    data = notification.data
    if data is None or data.signed_transaction_info is None:
        return
    payload = verify_payload(data.signed_transaction_info, TransactionPayload)
    _, is_new = StoreNotification.objects.get_or_create(id=notification.notification_uuid)
    if not is_new:
        return
    token = payload.app_account_token
    buyer = User.objects.filter(id=token, is_active=True).first() if token else None
    subscription = lock_subscription(payload.original_transaction_id, buyer=buyer)
    if subscription is None:
        return
    if buyer and subscription.user_id is None:
        transfer_subscription(subscription, buyer)
    record_transaction(subscription=subscription, payload=payload)
    if data.signed_renewal_info:
        renewal = verify_payload(data.signed_renewal_info, RenewalPayload)
        record_renewal(subscription=subscription, payload=renewal)
    rebuild_entitlements(subscription=subscription)


def lock_subscription(
    original_transaction_id: str, *, buyer: User | None
) -> StoreSubscription | None:
    """An unknown subscription is created for `buyer`, the account that appAccountToken names."""
    if buyer:
        StoreSubscription.objects.get_or_create(
            original_transaction_id=original_transaction_id, defaults={"user": buyer}
        )
    subscriptions = StoreSubscription.objects.select_for_update()
    return subscriptions.filter(original_transaction_id=original_transaction_id).first()


def release_subscriptions(*, user: User) -> None:
    """Detaches a deleted account's subscriptions, which the store goes on billing.

    The subscriber can then restore them in a new account. Refunds and this month's usage stay
    with the subscription, so that deleting an account undoes neither.
    """
    allowance = get_allowance(user=user, now=timezone.now())
    StoreSubscription.objects.filter(user=user).update(
        user=None,
        carried_period_start=allowance.period_start,
        carried_seconds=allowance.monthly_seconds - allowance.remaining_seconds,
    )


def transfer_subscription(subscription: StoreSubscription, user: User) -> None:
    subscription.user = user
    subscription.save(update_fields=["user"])
    if subscription.carried_period_start:
        charge_allowance(
            user_id=user.id,
            period_start=subscription.carried_period_start,
            seconds=subscription.carried_seconds,
        )

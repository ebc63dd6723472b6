"""Stores verified App Store payloads and derives entitlements from them.

Payloads arrive late, twice and out of order, from the app and from Apple. The entitlements depend
on the stored facts, never on a notification's type. The caller holds the subscription's row lock.
"""

from datetime import datetime

from billing.app_store.payloads import RenewalPayload, TransactionPayload
from billing.models import Entitlement, StoreSubscription, StoreTransaction
from billing.plans import PLANS_BY_PRODUCT_ID


def record_transaction(*, subscription: StoreSubscription, payload: TransactionPayload) -> None:
    stored = subscription.transactions.filter(transaction_id=payload.transaction_id).first()
    if stored and stored.signed_at > payload.signed_date:
        return
    if stored is None:
        stored = StoreTransaction(
            transaction_id=payload.transaction_id,
            subscription=subscription,
            product_id=payload.product_id,
            purchased_at=payload.purchase_date,
            allowance_anchor=find_allowance_anchor(subscription, payload.purchase_date),
        )
        assume_renewal(subscription, payload)
    stored.expires_at = payload.expires_date
    stored.is_revoked = payload.revocation_date is not None
    stored.is_upgraded = payload.is_upgraded
    stored.signed_at = payload.signed_date
    stored.save()


def find_allowance_anchor(subscription: StoreSubscription, purchased_at: datetime) -> datetime:
    """A renewal or an upgrade continues the months of its predecessor; a lapse starts new ones."""
    predecessor = (
        subscription.transactions.filter(
            is_revoked=False, purchased_at__lte=purchased_at, expires_at__gte=purchased_at
        )
        .order_by("purchased_at")
        .last()
    )
    return predecessor.allowance_anchor if predecessor else purchased_at


def assume_renewal(subscription: StoreSubscription, payload: TransactionPayload) -> None:
    """A new purchase renews as itself until Apple sends newer renewal information."""
    if subscription.renewal_signed_at and subscription.renewal_signed_at > payload.purchase_date:
        return
    subscription.renewal_product_id = payload.product_id
    subscription.grace_expires_at = None
    # An early renewal has a purchase date in the future.
    subscription.renewal_signed_at = min(payload.purchase_date, payload.signed_date)
    subscription.save()


def record_renewal(*, subscription: StoreSubscription, payload: RenewalPayload) -> None:
    if subscription.renewal_signed_at and subscription.renewal_signed_at > payload.signed_date:
        return
    subscription.renewal_product_id = (
        payload.auto_renew_product_id if payload.auto_renew_status else ""
    )
    subscription.grace_expires_at = payload.grace_period_expires_date
    subscription.renewal_signed_at = payload.signed_date
    subscription.save()


def rebuild_entitlements(*, subscription: StoreSubscription) -> None:
    """Leaves one entitlement for each transaction that was neither refunded nor upgraded."""
    subscription.entitlements.all().delete()
    if subscription.user_id is None:
        return
    transactions = list(subscription.transactions.order_by("purchased_at"))
    entitlements = []
    for index, stored in enumerate(transactions):
        successors = transactions[index + 1 :]
        if stored.is_revoked or is_replaced_by_upgrade(stored, successors):
            continue
        plan = PLANS_BY_PRODUCT_ID[stored.product_id]
        grace_expires_at = None if successors else subscription.grace_expires_at
        entitlements.append(
            Entitlement(
                user_id=subscription.user_id,
                subscription=subscription,
                tier=plan.tier,
                billing_period=plan.billing_period,
                purchased_at=stored.allowance_anchor,
                expires_at=max(stored.expires_at, grace_expires_at or stored.expires_at),
            )
        )
    Entitlement.objects.bulk_create(entitlements)


def is_replaced_by_upgrade(stored: StoreTransaction, successors: list[StoreTransaction]) -> bool:
    """Apple need not send the replaced transaction again, so a higher successor counts too."""
    rank = PLANS_BY_PRODUCT_ID[stored.product_id].rank
    return stored.is_upgraded or any(
        PLANS_BY_PRODUCT_ID[successor.product_id].rank > rank for successor in successors
    )

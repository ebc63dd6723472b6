from datetime import timedelta
from uuid import uuid4

import pytest

from billing.models import StoreNotification, StoreSubscription
from billing.tasks import delete_old_notifications
from billing.tests.store import (
    build_transaction,
    parse_time,
    post_notification,
    revoke_transaction,
    send_notification,
    sign_notification,
    sign_payload,
)
from dev.logins import spend_allowance
from dev.store.certificates import create_signers

RENEWAL_TIME = parse_time("2027-02-28T12:00")
FORGER = create_signers().leaf


def renew_early(subscriber, clock, plan):
    """Apple charges a renewal up to a day before the period that it pays for."""
    clock.move_to(RENEWAL_TIME - timedelta(hours=8))
    renewal = build_transaction(subscriber.user, plan, purchased_at=RENEWAL_TIME)
    send_notification(renewal, renews_as=plan)


def test_notification_grants_a_purchase_that_the_app_never_submitted(subscriber):
    send_notification(build_transaction(subscriber.user), renews_as="plus.monthly")

    assert subscriber.get_tier() == "plus"


def test_renewal_continues_the_months_from_the_first_purchase(subscriber, clock):
    subscriber.buy_plan()
    renew_early(subscriber, clock, "plus.monthly")
    clock.move_to(RENEWAL_TIME)

    entitlement = subscriber.get_entitlement()

    assert (entitlement["tier"], entitlement["resetsAt"]) == ("plus", "2027-03-31T12:00:00Z")


def test_early_renewal_does_not_reset_the_minutes_early(subscriber, clock):
    subscriber.buy_plan()
    spend_allowance(subscriber.user, remaining_seconds=100)

    renew_early(subscriber, clock, "plus.monthly")

    assert subscriber.get_entitlement()["secondsRemaining"] == 100


def test_scheduled_downgrade_changes_only_the_renewal_plan(subscriber):
    send_notification(subscriber.buy_plan("ultimate.monthly"), renews_as="plus.yearly")

    entitlement = subscriber.get_entitlement()

    assert entitlement["tier"] == "ultimate"
    assert entitlement["renewsAs"] == {"tier": "plus", "period": "yearly"}


def test_downgrade_applies_at_renewal(subscriber, clock):
    subscriber.buy_plan("ultimate.monthly")
    renew_early(subscriber, clock, "plus.monthly")
    assert subscriber.get_tier() == "ultimate"

    clock.move_to(RENEWAL_TIME)

    assert subscriber.get_tier() == "plus"


def test_upgrade_notification_applies_at_once(subscriber, clock):
    subscriber.buy_plan("plus.yearly")
    clock.shift(60)

    send_notification(build_transaction(subscriber.user, "ultimate.monthly"))

    assert subscriber.get_tier() == "ultimate"


def test_cancelled_subscription_lasts_until_it_expires(subscriber, clock):
    transaction = subscriber.buy_plan()
    send_notification(transaction, renews_as=None)
    entitlement = subscriber.get_entitlement()
    assert (entitlement["tier"], entitlement["renewsAs"]) == ("plus", None)

    clock.move_to(RENEWAL_TIME)
    send_notification(transaction, renews_as=None)

    assert subscriber.get_tier() == "free"


def test_restore_does_not_turn_renewal_back_on(subscriber, clock):
    transaction = subscriber.buy_plan()
    send_notification(transaction, renews_as=None)
    clock.shift(60)

    assert subscriber.post_transaction(sign_payload(transaction)).json()["renewsAs"] is None


@pytest.mark.parametrize(("day_count", "expected_tier"), [(15, "plus"), (16, "free")])
def test_billing_grace_period_extends_the_tier(subscriber, clock, day_count, expected_tier):
    transaction = subscriber.buy_plan()
    clock.move_to(RENEWAL_TIME)
    grace_expires_at = RENEWAL_TIME + timedelta(days=16)
    send_notification(transaction, renews_as="plus.monthly", grace_expires_at=grace_expires_at)

    clock.shift(timedelta(days=day_count))

    assert subscriber.get_tier() == expected_tier


def test_refund_ends_the_tier(subscriber):
    send_notification(revoke_transaction(subscriber.buy_plan()))

    assert subscriber.get_tier() == "free"


def test_refund_of_an_earlier_period_keeps_the_current_one(subscriber, clock):
    first_transaction = subscriber.buy_plan()
    renew_early(subscriber, clock, "plus.monthly")
    clock.move_to(RENEWAL_TIME)

    send_notification(revoke_transaction(first_transaction))

    assert subscriber.get_tier() == "plus"


def test_reversed_refund_returns_the_tier(subscriber, clock):
    transaction = subscriber.buy_plan()
    send_notification(revoke_transaction(transaction))
    clock.shift(60)

    send_notification(transaction)

    assert subscriber.get_tier() == "plus"


def test_older_notification_does_not_undo_a_refund(subscriber, clock):
    transaction = build_transaction(subscriber.user)
    delayed_notification = sign_notification(transaction)
    clock.shift(60)
    send_notification(revoke_transaction(transaction))

    assert post_notification(delayed_notification).status_code == 204
    assert subscriber.get_tier() == "free"


def test_older_notification_does_not_undo_a_cancellation(subscriber, clock):
    transaction = subscriber.buy_plan()
    delayed_notification = sign_notification(transaction, renews_as="plus.monthly")
    clock.shift(60)
    send_notification(transaction, renews_as=None)

    post_notification(delayed_notification)

    assert subscriber.get_entitlement()["renewsAs"] is None


def test_repeated_notification_is_applied_once(subscriber):
    transaction = build_transaction(subscriber.user)
    notification = sign_notification(transaction)
    post_notification(notification)
    # The clock is frozen, so only notificationUUID tells the repeat from a newer notification.
    send_notification(revoke_transaction(transaction))

    assert post_notification(notification).status_code == 204
    assert subscriber.get_tier() == "free"


def test_forged_notification_is_refused(subscriber):
    response = post_notification(sign_payload({"notificationUUID": str(uuid4())}, FORGER))

    assert (response.status_code, response.json()["code"]) == (400, "transaction_invalid")


@pytest.mark.parametrize("field", ["signedTransactionInfo", "signedRenewalInfo", "bundleId"])
def test_notification_with_an_invalid_part_stores_nothing(subscriber, field):
    transaction = build_transaction(subscriber.user)
    notification = sign_notification(transaction, **{field: sign_payload(transaction, FORGER)})

    assert post_notification(notification).status_code == 400
    assert subscriber.get_tier() == "free"
    assert not StoreNotification.objects.exists()


def test_notification_without_a_purchase_is_acknowledged(subscriber):
    data = {"bundleId": "app.kailiao", "environment": "Sandbox"}
    notification = {"notificationType": "TEST", "notificationUUID": str(uuid4()), "data": data}

    assert post_notification(sign_payload(notification)).status_code == 204


@pytest.mark.parametrize("token", [None, str(uuid4())], ids=["absent", "unknown"])
def test_notification_for_no_account_stores_no_subscription(subscriber, token):
    send_notification(build_transaction(subscriber.user, appAccountToken=token))

    assert not StoreSubscription.objects.exists()


def test_notification_ids_are_deleted_after_30_days(subscriber, clock):
    transaction = subscriber.buy_plan()
    send_notification(transaction)
    clock.shift(timedelta(days=31))
    send_notification(transaction)

    delete_old_notifications()

    assert StoreNotification.objects.count() == 1

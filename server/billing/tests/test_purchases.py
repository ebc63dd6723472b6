from datetime import timedelta

import pytest
from django.utils import timezone

from billing.tests.store import (
    build_transaction,
    parse_time,
    revoke_transaction,
    send_notification,
    sign_payload,
)
from dev.logins import spend_allowance


def test_purchase_returns_the_entitlement(subscriber):
    transaction = build_transaction(subscriber.user, "ultimate.yearly")

    assert subscriber.post_transaction(sign_payload(transaction)).json() == {
        "tier": "ultimate",
        "period": "yearly",
        "expiresAt": "2028-01-31T12:00:00Z",
        "renewsAs": {"tier": "ultimate", "period": "yearly"},
        "resetsAt": "2027-02-28T12:00:00Z",
        "secondsAllowance": 9000,
        "secondsRemaining": 9000,
    }


def test_guest_cannot_submit_a_transaction(guest_client, user):
    body = {"signedTransaction": sign_payload(build_transaction(user))}

    assert guest_client.post("/billing/transactions", body).status_code == 401


def test_expired_transaction_is_acknowledged_and_grants_nothing(subscriber):
    subscriber.buy_plan(purchased_at=timezone.now() - timedelta(days=32))

    assert subscriber.get_tier() == "free"


def test_refunded_transaction_is_acknowledged_and_grants_nothing(subscriber):
    transaction = revoke_transaction(build_transaction(subscriber.user))

    assert subscriber.post_transaction(sign_payload(transaction)).json()["tier"] == "free"


def test_transaction_marked_upgraded_grants_nothing(subscriber):
    subscriber.buy_plan(isUpgraded=True)

    assert subscriber.get_tier() == "free"


@pytest.mark.parametrize("is_signed_again", [False, True])
def test_replay_or_restore_adds_no_time_and_resets_no_usage(subscriber, clock, is_signed_again):
    transaction = build_transaction(subscriber.user)
    signed_transaction = sign_payload(transaction)
    subscriber.post_transaction(signed_transaction)
    spend_allowance(subscriber.user, remaining_seconds=100)
    expected_entitlement = subscriber.get_entitlement()
    clock.shift(timedelta(days=5))

    response = subscriber.post_transaction(
        sign_payload(transaction) if is_signed_again else signed_transaction
    )

    assert response.json() == expected_entitlement


def test_replay_after_a_refund_grants_nothing(subscriber, clock):
    transaction = build_transaction(subscriber.user)
    signed_before_refund = sign_payload(transaction)
    subscriber.post_transaction(signed_before_refund)
    clock.shift(60)
    send_notification(revoke_transaction(transaction))

    assert subscriber.post_transaction(signed_before_refund).json()["tier"] == "free"


def test_late_older_transaction_resets_no_usage(subscriber):
    subscriber.buy_plan(purchased_at=parse_time("2027-01-20"))
    spend_allowance(subscriber.user, remaining_seconds=100)

    subscriber.buy_plan("plus.yearly", purchased_at=parse_time("2026-01-25"))

    assert subscriber.get_entitlement()["secondsRemaining"] == 100


def test_yearly_plan_bought_on_31_january_resets_monthly_without_rollover(subscriber, clock):
    subscriber.buy_plan("plus.yearly")

    for reset_day in ["02-28", "03-31", "04-30", "05-31", "06-30"]:
        spend_allowance(subscriber.user, remaining_seconds=1000)
        reset_time = parse_time(f"2027-{reset_day}T12:00")
        clock.move_to(reset_time - timedelta(seconds=1))
        assert subscriber.get_entitlement()["secondsRemaining"] == 1000
        clock.move_to(reset_time)
        assert subscriber.get_entitlement()["secondsRemaining"] == 3600


def test_upgrade_applies_at_once_and_keeps_the_usage(subscriber, clock):
    subscriber.buy_plan("plus.monthly")
    spend_allowance(subscriber.user, remaining_seconds=600)
    clock.shift(timedelta(days=10))

    subscriber.buy_plan("ultimate.monthly")

    entitlement = subscriber.get_entitlement()
    assert (entitlement["tier"], entitlement["secondsRemaining"]) == ("ultimate", 6000)


def test_plan_replaced_by_an_upgrade_does_not_return(subscriber, clock):
    plus_transaction = subscriber.buy_plan("plus.yearly")
    clock.shift(timedelta(days=1))
    subscriber.buy_plan("ultimate.monthly")
    clock.shift(timedelta(days=40))

    assert subscriber.post_transaction(sign_payload(plus_transaction)).json()["tier"] == "free"


def test_subscribing_after_a_lapse_starts_new_months(subscriber, clock):
    subscriber.buy_plan()
    clock.move_to(parse_time("2027-04-10T08:00"))

    subscriber.buy_plan()

    assert subscriber.get_entitlement()["resetsAt"] == "2027-05-10T08:00:00Z"


def test_second_subscription_applies_after_the_higher_one_ends(subscriber, clock):
    subscriber.buy_plan("ultimate.monthly")
    subscriber.buy_plan("plus.yearly", originalTransactionId="2")
    assert subscriber.get_tier() == "ultimate"

    clock.shift(timedelta(days=40))

    assert subscriber.get_tier() == "plus"

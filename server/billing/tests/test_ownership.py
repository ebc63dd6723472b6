from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest
from django.db import connection

from billing.tests.store import (
    build_transaction,
    revoke_transaction,
    send_notification,
    sign_payload,
)
from dev.logins import spend_allowance


def assert_conflict(subscriber, transaction):
    response = subscriber.post_transaction(sign_payload(transaction))

    assert (response.status_code, response.json()["code"]) == (409, "transaction_other_account")
    assert subscriber.get_tier() == "free"


def purge_account(subscriber):
    assert subscriber.create_client(subscriber.user).delete("/account").status_code == 204
    subscriber.user.delete()


def test_transaction_bought_for_another_account_grants_nothing(subscriber, other_subscriber):
    assert_conflict(other_subscriber, build_transaction(subscriber.user))


@pytest.mark.parametrize("token", [None, str(uuid4())], ids=["absent", "unknown"])
def test_transaction_without_this_account_token_grants_nothing(subscriber, token):
    assert_conflict(subscriber, build_transaction(subscriber.user, appAccountToken=token))


def test_restore_in_another_account_leaves_the_subscription(subscriber, other_subscriber):
    assert_conflict(other_subscriber, subscriber.buy_plan())
    assert subscriber.get_tier() == "plus"


def test_original_transaction_belongs_to_its_first_account(subscriber, other_subscriber):
    subscriber.buy_plan()

    assert_conflict(other_subscriber, build_transaction(other_subscriber.user, "ultimate.yearly"))


@pytest.mark.django_db(transaction=True)
def test_simultaneous_claims_give_one_owner(subscriber, other_subscriber):
    def claim_subscription(claimant):
        response = claimant.post_transaction(sign_payload(build_transaction(claimant.user)))
        connection.close()
        return response.status_code

    with ThreadPoolExecutor() as executor:
        statuses = executor.map(claim_subscription, [subscriber, other_subscriber])

    assert sorted(statuses) == [200, 409]


def test_deleted_account_subscription_moves_with_its_usage(subscriber, other_subscriber):
    transaction = subscriber.buy_plan()
    spend_allowance(subscriber.user, remaining_seconds=100)
    purge_account(subscriber)

    entitlement = other_subscriber.post_transaction(sign_payload(transaction)).json()

    assert (entitlement["tier"], entitlement["secondsRemaining"]) == ("plus", 100)


def test_deleting_the_account_does_not_undo_a_refund(subscriber, other_subscriber, clock):
    transaction = subscriber.buy_plan()
    signed_before_refund = sign_payload(transaction)
    purge_account(subscriber)
    clock.shift(60)
    send_notification(revoke_transaction(transaction))

    assert other_subscriber.post_transaction(signed_before_refund).json()["tier"] == "free"

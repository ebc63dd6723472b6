"""Builds what the App Store would sign, and delivers it the way the app and Apple do."""

from datetime import UTC, datetime
from itertools import count
from uuid import uuid4

from dateutil.relativedelta import relativedelta
from django.utils import timezone
from rest_framework.test import APIClient

from dev.store.certificates import SIGNERS

transaction_ids = count(2_000_000_000_000_001)


def parse_time(text):
    return datetime.fromisoformat(text).replace(tzinfo=UTC)


def to_milliseconds(time):
    return int(time.timestamp() * 1000)


def build_transaction(user, plan="plus.monthly", *, purchased_at=None, **overrides):
    """Every transaction belongs to original transaction 1 unless `overrides` says otherwise."""
    purchased_at = purchased_at or timezone.now()
    duration = relativedelta(years=1) if plan.endswith("yearly") else relativedelta(months=1)
    return {
        "transactionId": str(next(transaction_ids)),
        "originalTransactionId": "1",
        "bundleId": "app.kailiao",
        "environment": "Production",
        "productId": f"app.kailiao.{plan}",
        "appAccountToken": str(user.id),
        "purchaseDate": to_milliseconds(purchased_at),
        "expiresDate": to_milliseconds(purchased_at + duration),
        **overrides,
    }


def revoke_transaction(transaction):
    return {**transaction, "revocationDate": to_milliseconds(timezone.now())}


def sign_payload(payload, signer=SIGNERS.leaf):
    return signer.sign_payload({"signedDate": to_milliseconds(timezone.now()), **payload})


def sign_notification(transaction, *, renews_as=None, grace_expires_at=None, **data):
    renewal = {
        "environment": "Production",
        "autoRenewStatus": 1 if renews_as else 0,
        "autoRenewProductId": f"app.kailiao.{renews_as}" if renews_as else transaction["productId"],
    }
    if grace_expires_at:
        renewal["gracePeriodExpiresDate"] = to_milliseconds(grace_expires_at)
    return sign_payload(
        {
            "notificationUUID": str(uuid4()),
            "data": {
                "bundleId": "app.kailiao",
                "environment": "Production",
                "signedTransactionInfo": sign_payload(transaction),
                "signedRenewalInfo": sign_payload(renewal),
                **data,
            },
        }
    )


def post_notification(signed_payload):
    return APIClient().post("/billing/app-store-notifications", {"signedPayload": signed_payload})


def send_notification(transaction, **options):
    assert post_notification(sign_notification(transaction, **options)).status_code == 204


class Subscriber:
    """A user's app. It signs in for each request, because tests move the clock by months."""

    def __init__(self, user, create_client):
        self.user = user
        self.create_client = create_client

    def post_transaction(self, signed_transaction):
        body = {"signedTransaction": signed_transaction}
        return self.create_client(self.user).post("/billing/transactions", body)

    def buy_plan(self, plan="plus.monthly", **overrides):
        transaction = build_transaction(self.user, plan, **overrides)
        assert self.post_transaction(sign_payload(transaction)).status_code == 200
        return transaction

    def get_entitlement(self):
        return self.create_client(self.user).get("/me").json()["entitlement"]

    def get_tier(self):
        return self.get_entitlement()["tier"]

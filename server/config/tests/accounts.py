"""An account that has a row of every kind, for the tests that cover every route."""

from dataclasses import dataclass
from typing import Any
from uuid import uuid4

from rest_framework.test import APIClient

from accounts.models import User
from billing.tests.store import Subscriber, sign_payload
from dev.logins import create_test_user
from progress.tests.driver import build_card, build_log
from progress.tests.test_attempts import build_attempt
from progress.tests.test_lessons import build_completion
from talks.tests.driver import TalkDriver


@dataclass(kw_only=True)
class PopulatedAccount:
    user: User
    client: APIClient
    talk_id: str
    turn: dict[str, Any]
    # The body of each write that created the account's data, by operation.
    request_bodies: dict[str, dict[str, Any]]


def create_populated_account(create_client):
    """The account has a subscription, synced progress, a finished talk and an active talk."""
    user = create_test_user()
    client = create_client(user)
    transaction = Subscriber(user, create_client).buy_plan()
    driver = TalkDriver(client, user)
    driver.start()
    driver.end()
    talk_body = {"clientId": str(uuid4()), "scenarioId": "eating-out"}
    driver.start(**talk_body)
    turn = driver.submit().json()["turn"]

    request_bodies = {
        "POST /billing/transactions": {"signedTransaction": sign_payload(transaction)},
        "POST /talks": talk_body,
        "PUT /sync/cards": {"resetEpoch": 0, "cards": [build_card()]},
        "POST /sync/logs": {"resetEpoch": 0, "logs": [build_log()]},
        "POST /sync/lessons": {"resetEpoch": 0, "completions": [build_completion()]},
        "POST /sync/test-attempts": {"resetEpoch": 0, "attempts": [build_attempt()]},
    }
    for operation, body in request_bodies.items():
        assert send_request(client, operation, body).status_code < 300
    return PopulatedAccount(
        user=user, client=client, talk_id=driver.talk_id, turn=turn, request_bodies=request_bodies
    )


def send_request(client, operation, body=None, **options):
    method, path = operation.split()
    return getattr(client, method.lower())(path, body, **options)

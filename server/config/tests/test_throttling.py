import re
from uuid import uuid4

import pytest

from config.tests.routes import VIEWS_BY_OPERATION
from config.throttling import ScopedThrottle
from dev.logins import create_test_user

# A recording needs a signed URL and causes no synthesis.
UNTHROTTLED_OPERATIONS = {"GET /health", "GET /ready", "GET /recordings/<str:token>"}


@pytest.fixture(autouse=True)
def allow_one_request_per_minute(monkeypatch):
    for scope in ScopedThrottle.THROTTLE_RATES:
        monkeypatch.setitem(ScopedThrottle.THROTTLE_RATES, scope, "1/min")


@pytest.mark.parametrize("operation", sorted(VIEWS_BY_OPERATION.keys() - UNTHROTTLED_OPERATIONS))
def test_every_operation_is_throttled(api_client, monkeypatch, operation):
    # Deleting the account would make the second request a 401.
    monkeypatch.setattr("account_deletion.views.delete_account", lambda user_id: None)
    method, route = operation.split()
    path = re.sub("<[^>]+>", str(uuid4()), route)

    first, second = (api_client.generic(method, path) for _ in range(2))

    assert first.status_code != 429
    assert (second.status_code, second.json()["code"]) == (429, "throttled")
    assert "Retry-After" in second


def test_users_at_one_address_are_counted_separately(api_client, create_client):
    api_client.get("/me")

    assert create_client(create_test_user()).get("/me").status_code == 200


def test_forwarded_for_header_does_not_reset_the_count(guest_client):
    guest_client.post("/auth/apple", {}, HTTP_X_FORWARDED_FOR="127.0.0.2")

    assert guest_client.post("/auth/apple", {}, HTTP_X_FORWARDED_FOR="127.0.0.3").status_code == 429

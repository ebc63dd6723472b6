from datetime import UTC, datetime

import pytest
import time_machine
from django.core.cache import cache
from hypothesis import settings as hypothesis_settings
from rest_framework.test import APIClient

from accounts.sessions import create_session
from dev.logins import create_test_user

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(autouse=True)
def clear_cache():
    cache.clear()


@pytest.fixture
def clock():
    """Freezes the time; `clock.shift(seconds)` moves it."""
    with time_machine.travel(datetime(2027, 1, 31, 12, tzinfo=UTC), tick=False) as traveller:
        yield traveller


@pytest.fixture
def user(db):
    """A free account with its trial unused."""
    return create_test_user()


@pytest.fixture
def create_client(db):
    """Returns a function that signs a user in on a new API client."""

    def create(user):
        client = APIClient()
        client.credentials(HTTP_AUTHORIZATION=f"Bearer {create_session(user=user).access_token}")
        return client

    return create


@pytest.fixture
def api_client(user, create_client):
    return create_client(user)


@pytest.fixture
def guest_client(db):
    return APIClient()

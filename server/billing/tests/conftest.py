import pytest

from billing.tests.store import Subscriber
from dev.logins import create_test_user


@pytest.fixture
def subscriber(clock, user, create_client):
    """The clock stands at 2027-01-31T12:00Z."""
    return Subscriber(user, create_client)


@pytest.fixture
def other_subscriber(clock, create_client):
    return Subscriber(create_test_user(), create_client)

import pytest

from config.tests.accounts import create_populated_account
from talks.tests.conftest import tutor

__all__ = ["tutor"]


@pytest.fixture
def owner(create_client):
    return create_populated_account(create_client)

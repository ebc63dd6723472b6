"""Sends valid and invalid requests that Schemathesis generates from openapi.yaml.

They run in this process, where Apple and the model servers are stand-ins.
"""

from uuid import uuid4

import pytest
import schemathesis
from django.core.cache import cache
from django.core.signals import request_finished, request_started
from django.core.wsgi import get_wsgi_application
from django.db import close_old_connections, transaction
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from accounts.sessions import create_session
from config.environment import SERVER_DIRECTORY
from talks.tests.driver import build_voiced_clip

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
MAX_EXAMPLE_COUNT = 15

schema = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.yaml")
schema.app = get_wsgi_application()
OPERATIONS = [result.ok() for result in schema.get_all_operations()]


@pytest.fixture(autouse=True)
def keep_test_connection(owner):
    """Stops Django from closing the test's connection around each request.

    It follows `owner`, whose test client connects these receivers again.
    """
    for signal in (request_started, request_finished):
        signal.disconnect(close_old_connections)
    yield
    for signal in (request_started, request_finished):
        signal.connect(close_old_connections)


def build_valid_bodies(owner):
    """Bodies that random data cannot produce, so that these operations also succeed."""
    clip = build_voiced_clip()
    return {
        **owner.request_bodies,
        "POST /auth/apple/start": {"redirectUri": "kailiao://sign-in", "codeChallenge": "a" * 43},
        "POST /auth/refresh": {"refreshToken": create_session(user=owner.user).refresh_token},
        "POST /talks/{id}/turns": {"turnId": str(uuid4()), "clip": clip},
        "POST /tone-assessments": {"syllableCount": 1, "clip": clip},
    }


def build_valid_strategy(operation, owner, **overrides):
    """Names the owner's talk and turn, so that the cases get past the 404."""
    known_ids = {"id": owner.talk_id, "turnId": owner.turn["id"]}
    path_parameters = {
        name: value for name, value in known_ids.items() if f"{{{name}}}" in operation.path
    }
    if path_parameters:
        overrides["path_parameters"] = path_parameters
    return operation.as_strategy(GenerationMode.POSITIVE, **overrides)


def check_cases(strategy, owner, *, max_example_count):
    """Returns the statuses. Each case is rolled back, so all start from the same data."""
    headers = {"Authorization": f"Bearer {create_session(user=owner.user).access_token}"}
    statuses = set()

    @settings(
        max_examples=max_example_count,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    @given(strategy)
    def check_case(case):
        cache.clear()  # Resets the throttles.
        with transaction.atomic():
            response = case.call(headers=headers)
            transaction.set_rollback(True)
        case.validate_response(response, checks=CHECKS)
        statuses.add(response.status_code)

    check_case()
    return statuses


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
def test_response_is_in_the_schema_and_no_server_error(owner, operation):
    strategy = st.one_of(
        build_valid_strategy(operation, owner), operation.as_strategy(GenerationMode.NEGATIVE)
    )

    statuses = check_cases(strategy, owner, max_example_count=MAX_EXAMPLE_COUNT)

    assert 429 not in statuses


def test_success_response_is_in_the_schema(owner):
    bodies = build_valid_bodies(owner)

    for operation in OPERATIONS:
        if body := bodies.get(operation.label):
            strategy = build_valid_strategy(operation, owner, body=body)
            assert check_cases(strategy, owner, max_example_count=1) <= {200, 201}, operation.label

import json
import logging

import pytest
from django.core.cache import cache
from django.db import OperationalError, connection
from redis import RedisError

from config.request_logging import JsonFormatter


def raise_redis_error(*args, **kwargs):
    raise RedisError


@pytest.mark.parametrize(
    ("method", "path", "body", "expected_status", "expected_code"),
    [
        ("GET", "/no-such-route", "", 404, "not_found"),
        ("GET", "/talks/not-a-uuid", "", 404, "not_found"),
        ("GET", "/me", "", 401, "not_authenticated"),
        ("GET", "/auth/apple", "", 405, "invalid_request"),
        ("POST", "/auth/apple", "{", 400, "invalid_request"),
        ("POST", "/auth/apple", "[]", 400, "invalid_request"),
        ("POST", "/auth/apple", "null", 400, "invalid_request"),
        ("POST", "/auth/apple", "[" * 20_000, 400, "invalid_request"),
        ("POST", "/auth/apple", b"\xff", 400, "invalid_request"),
        ("POST", "/auth/refresh", '{"refreshToken": "a\\u0000\\ud800"}', 400, "invalid_request"),
    ],
    ids=lambda value: str(value)[:20],
)
def test_errors_have_one_shape(guest_client, method, path, body, expected_status, expected_code):
    response = guest_client.generic(method, path, body, "application/json")

    assert (response.status_code, response.json()["code"]) == (expected_status, expected_code)
    assert response.json()["message"]


def test_redis_outage_fails_readiness_but_not_requests(api_client, monkeypatch):
    assert api_client.get("/ready").status_code == 204
    monkeypatch.setattr(cache, "get", raise_redis_error)

    statuses = [api_client.get(path).status_code for path in ["/ready", "/health", "/me"]]

    assert statuses == [503, 204, 200]


def test_database_outage_returns_503(api_client):
    def fail_query(*args):
        raise OperationalError

    with connection.execute_wrapper(fail_query):
        responses = [api_client.get(path) for path in ["/ready", "/me"]]

    assert [response.json()["code"] for response in responses] == ["service_unavailable"] * 2


def test_unhandled_exception_is_logged_without_the_path(guest_client, monkeypatch, caplog):
    guest_client.raise_request_exception = False
    monkeypatch.setattr("media_files.recording_views.read_signed_token", raise_redis_error)

    guest_client.get("/recordings/secret")

    assert "RedisError" in caplog.text
    assert "secret" not in caplog.text


def test_request_log_has_the_app_version_and_no_token(guest_client, caplog):
    with caplog.at_level(logging.INFO):
        response = guest_client.get("/recordings/secret", HTTP_X_APP_VERSION="1.2.3")

    entry = json.loads(JsonFormatter().format(caplog.records[-1]))

    assert entry["message"] == "GET /recordings/<str:token> 404"
    assert (entry["app_version"], entry["request_id"]) == ("1.2.3", response["X-Request-Id"])

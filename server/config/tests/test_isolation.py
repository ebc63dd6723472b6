"""Another user gets nothing from any route. A new route fails until it is listed here."""

import re
from urllib.parse import urlsplit
from uuid import uuid4

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile

from config.tests.accounts import send_request
from config.tests.routes import VIEWS_BY_OPERATION
from talks.tests.driver import build_voiced_clip

# These take no session: they serve shared data, or their credential is in the request.
PUBLIC_OPERATIONS = [
    "GET /health",
    "GET /ready",
    "GET /media/audio/<str:key>",
    "GET /media/strokes/<str:key>",
    # accounts/tests covers another user's code, verifier and token.
    "POST /auth/apple/start",
    "POST /auth/apple/callback",
    "POST /auth/apple",
    "POST /auth/refresh",
    "POST /auth/sign-out",
    # billing/tests covers data that Apple has not signed.
    "POST /billing/app-store-notifications",
]
# The part of a turn whose audioUrl each operation serves.
SIGNED_OPERATIONS = {
    "GET /recordings/<str:token>": "reply",
    "GET /phrase-audio/<str:token>": "answer",
}
TALK_OPERATIONS = [
    "GET /talks/<uuid:id>",
    "DELETE /talks/<uuid:id>",
    "POST /talks/<uuid:id>/heartbeat",
    "POST /talks/<uuid:id>/end",
    "POST /talks/<uuid:id>/socket-ticket",
    "POST /talks/<uuid:id>/turns",
    "POST /talks/<uuid:id>/turns/<uuid:turnId>/report",
]
READ_OPERATIONS = [
    "GET /me",
    "GET /spoken-words",
    "GET /sync/cards",
    "GET /sync/lessons",
    "GET /sync/logs",
    "GET /sync/state",
    "GET /sync/test-attempts",
    "GET /talks",
]
# Each write's expected status when another user repeats the owner's request.
WRITE_OPERATIONS = {
    "DELETE /account": 204,
    "PATCH /me": 200,
    "POST /billing/transactions": 409,
    "POST /sync/lessons": 200,
    "POST /sync/logs": 200,
    "POST /sync/reset": 200,
    "POST /sync/test-attempts": 200,
    "POST /talks": 201,
    "POST /tone-assessments": 200,
    "PUT /sync/cards": 200,
}
SESSION_OPERATIONS = [*TALK_OPERATIONS, *READ_OPERATIONS, *WRITE_OPERATIONS]
JSON_BODIES = {
    "PATCH /me": {"meaningLanguage": "th"},
    "POST /sync/reset": {"resetEpoch": 0},
    "POST /talks/<uuid:id>/turns/<uuid:turnId>/report": {"reason": "wrong"},
}

pytestmark = pytest.mark.usefixtures("clock")


def send_owner_request(client, operation, owner):
    """Sends a valid request that carries the owner's ids, with the session of `client`."""
    target = operation.replace("<uuid:id>", owner.talk_id)
    target = target.replace("<uuid:turnId>", owner.turn["id"])
    if operation.endswith(("/turns", "/tone-assessments")):
        clip = SimpleUploadedFile("clip.wav", build_voiced_clip())
        body = {"turnId": owner.turn["id"], "syllableCount": 1, "clip": clip}
        return send_request(client, target, body, format="multipart")
    return send_request(client, target, {**JSON_BODIES, **owner.request_bodies}.get(operation))


def read_account(client):
    return {operation: send_request(client, operation).json() for operation in READ_OPERATIONS}


def read_owner_data(owner):
    return read_account(owner.client), owner.client.get(f"/talks/{owner.talk_id}").json()


def test_every_operation_has_a_case():
    assert VIEWS_BY_OPERATION.keys() == {
        *PUBLIC_OPERATIONS,
        *SIGNED_OPERATIONS,
        *SESSION_OPERATIONS,
    }


@pytest.mark.parametrize("operation", SESSION_OPERATIONS)
def test_guest_gets_401(guest_client, operation):
    target = re.sub("<[^>]+>", str(uuid4()), operation)

    assert send_request(guest_client, target).status_code == 401


@pytest.mark.parametrize("operation", TALK_OPERATIONS)
def test_another_users_talk_is_a_404(api_client, owner, operation):
    owner_data = read_owner_data(owner)

    response = send_owner_request(api_client, operation, owner)

    assert response.status_code == 404
    assert read_owner_data(owner) == owner_data
    assert send_owner_request(owner.client, operation, owner).status_code < 300


def test_reads_are_unchanged_by_another_users_data(api_client, request):
    empty_account = read_account(api_client)

    owner = request.getfixturevalue("owner")

    assert read_account(api_client) == empty_account
    assert all(body != empty_account[name] for name, body in read_account(owner.client).items())


@pytest.mark.parametrize(("operation", "expected_status"), WRITE_OPERATIONS.items())
def test_write_neither_changes_nor_returns_another_users_data(
    api_client, owner, operation, expected_status
):
    owner_data = read_owner_data(owner)

    response = send_owner_request(api_client, operation, owner)

    assert response.status_code == expected_status
    assert owner.talk_id not in response.text
    assert str(owner.user.id) not in response.text
    assert read_owner_data(owner) == owner_data


@pytest.mark.parametrize("part", SIGNED_OPERATIONS.values())
def test_audio_needs_its_own_signature(api_client, owner, part):
    path = urlsplit(owner.turn[part]["audioUrl"]).path
    other_signature = owner.turn["reply"]["suggestions"][0]["audioUrl"].rpartition(":")[2]

    response = api_client.get(f"{path.rpartition(':')[0]}:{other_signature}")

    assert (response.status_code, api_client.get(path).status_code) == (404, 200)

"""The release under production settings, with every service running."""

import json
import re
from contextlib import closing
from http.client import HTTPConnection

import httpx
import pytest
from django.urls import get_resolver

from billing.tests.store import build_transaction, sign_notification, sign_payload
from production_tests.environment import ASGI_PORTS, HOST
from production_tests.processes import WAIT_TIMEOUT_SECONDS, wait_until

DEV_ROUTES = [
    route
    for pattern in get_resolver().url_patterns
    if (route := str(pattern.pattern))[:4] == "dev/"
]


def list_recordings(bucket, learner):
    return list(bucket.objects.filter(Prefix=f"recordings/{learner.user.id}/"))


def test_deployment_check_is_clean_without_the_dev_package(deployment):
    result = deployment.run_command("check", "--deploy", "--fail-level", "WARNING")

    assert not (deployment.release_directory / "dev").exists()
    assert (result.returncode, result.stderr) == (0, "")


def test_only_health_routes_answer_without_tls(guest_client):
    del guest_client.headers["X-Forwarded-Proto"]

    statuses = [guest_client.get(path).status_code for path in ["/health", "/ready", "/me"]]

    assert statuses == [204, 204, 301]


def test_no_dev_route_exists(guest_client, learner):
    paths = [re.sub("<.+>", str(learner.user.id), route) for route in DEV_ROUTES]

    assert {guest_client.post(path).status_code for path in paths} == {404}


@pytest.mark.parametrize("redirect_uri", ["http://localhost:8081", "exp://192.168.0.2:8081"])
def test_dev_redirect_uri_is_refused(guest_client, redirect_uri):
    body = {"redirectUri": redirect_uri, "codeChallenge": "a" * 43}

    assert "redirectUri" in guest_client.post("/auth/apple/start", json=body).json()["fieldErrors"]


def test_sign_in_leads_to_apple_and_not_to_test_logins(guest_client):
    body = {"redirectUri": "kailiao://sign-in", "codeChallenge": "a" * 43}

    url = httpx.URL(guest_client.post("/auth/apple/start", json=body).json()["authorizationUrl"])

    assert url.host == "appleid.apple.com"
    assert url.params["redirect_uri"].startswith(f"https://{HOST}")


def test_fake_store_purchase_is_refused(learner):
    transaction = build_transaction(learner.user, "ultimate.monthly")

    responses = [
        learner.client.post(
            "/billing/transactions", json={"signedTransaction": sign_payload(transaction)}
        ),
        learner.client.post(
            "/billing/app-store-notifications",
            json={"signedPayload": sign_notification(transaction)},
        ),
    ]

    assert [response.json()["code"] for response in responses] == ["transaction_invalid"] * 2
    assert learner.request_json("GET", "/me")["entitlement"]["tier"] == "plus"


def test_admin_login_page_loads_its_static_files(guest_client):
    paths = re.findall(r'"(/static/[^"]+)"', guest_client.get("/admin/login/").text)

    assert {guest_client.get(path).status_code for path in paths} == {200}


def test_oversized_upload_is_refused_before_its_body_is_sent():
    connection = HTTPConnection(HOST, ASGI_PORTS[0], timeout=WAIT_TIMEOUT_SECONDS)

    with closing(connection):
        connection.request("POST", "/sync/logs", headers={"Content-Length": str(10**9)})

        assert connection.getresponse().status == 413


def test_turn_on_one_process_reaches_a_socket_on_the_other(learner):
    learner.start_talk()

    with learner.open_socket(ASGI_PORTS[1]) as socket:
        turn = learner.submit_turn().json()["turn"]
        events = [json.loads(socket.recv(WAIT_TIMEOUT_SECONDS)) for _ in range(2)]

    learner.switch_port(ASGI_PORTS[1])
    audio = learner.download_audio(events[1]["reply"]["audioUrl"], headers={"Range": "bytes=0-9"})
    assert [(event["type"], event["turnId"]) for event in events] == [
        ("transcript", turn["id"]),
        ("reply", turn["id"]),
    ]
    assert (audio.status_code, len(audio.content)) == (206, 10)


def test_processes_share_one_throttle_count(learner):
    statuses = []
    for index in range(11):
        learner.switch_port(ASGI_PORTS[index % 2])
        statuses.append(learner.client.post("/talks", json={}).status_code)

    assert statuses == [400] * 10 + [429]


def test_worker_removes_the_files_of_a_deleted_talk(learner, bucket):
    learner.start_talk()
    assert list_recordings(bucket, learner)

    learner.client.delete(learner.talk_path).raise_for_status()

    wait_until(lambda: not list_recordings(bucket, learner), "the talk's files are deleted")


def test_worker_mails_the_account_deletion_confirmation(learner, mailbox):
    learner.client.delete("/account").raise_for_status()

    wait_until(lambda: len(mailbox), "a message arrives")

    assert [message["To"] for message in mailbox] == [learner.user.email]

"""Runs last, by file name, so that the logs also hold the errors of the fault tests."""

import json
import re

from production_tests.environment import SERVER_VARIABLES

# A JSON Web Token, a socket ticket, a signed audio path, an email address, or Chinese text.
PRIVATE_DATA_PATTERN = re.compile(
    r"eyJ[\w-]{8}|ticket=|/(recordings|phrase-audio)/[^<]|\w@example\.com|[\u4e00-\u9fff]"
)


def read_log_lines(deployment):
    services = [*deployment.asgi_servers, deployment.worker, deployment.beat]
    return [line for service in services for line in service.log_path.read_text().splitlines()]


def test_every_log_line_is_json(deployment):
    lines = read_log_lines(deployment)

    assert [line for line in lines if not line.startswith('{"time": ')] == []


def test_response_request_id_is_in_the_log(deployment, guest_client):
    request_id = guest_client.get("/me").headers["X-Request-Id"]

    entries = [json.loads(line) for line in read_log_lines(deployment) if request_id in line]

    assert [entry["message"] for entry in entries] == ["GET /me 401"]


def test_logs_hold_no_transcript_token_or_secret(deployment, learner):
    learner.start_talk()
    with learner.open_socket():
        turn = learner.submit_turn().json()["turn"]
    for part in ("answer", "reply"):
        learner.download_audio(turn[part]["audioUrl"]).raise_for_status()

    entries = [json.loads(line) for line in read_log_lines(deployment)]
    text = json.dumps(entries, ensure_ascii=False)

    assert "GET /recordings/<str:token> 200" in text
    assert PRIVATE_DATA_PATTERN.search(text) is None
    assert SERVER_VARIABLES["SECRET_KEY"] not in text
    assert SERVER_VARIABLES["STORAGE_SECRET_KEY"] not in text

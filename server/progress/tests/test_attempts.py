from uuid import uuid4

import pytest

from dev.logins import create_test_user
from progress import models
from progress.tests.driver import pull_page

CORRECT_ANSWER = {"wordId": "ni3", "direction": "audio-to-hanzi", "selectedWordId": "ni3"}
INCORRECT_ANSWER = {"wordId": "ta1-2", "direction": "hanzi-to-meaning", "selectedWordId": "wo3"}
MISSING_ANSWER = {"wordId": "hao3", "direction": "meaning-to-hanzi", "selectedWordId": None}


def build_attempt(**fields):
    return {
        "id": str(uuid4()),
        "level": "hsk3-7-9",
        "score": 1,
        "total": 3,
        "answers": [CORRECT_ANSWER, INCORRECT_ANSWER, MISSING_ANSWER],
        "durationSeconds": 42,
        "takenAt": 1_800_000_000_000,
        **fields,
    }


def post_attempts(client, *attempts):
    return client.post("/sync/test-attempts", {"resetEpoch": 0, "attempts": attempts})


def pull_attempts(client, **query):
    return pull_page(client, "test-attempts", **query)["attempts"]


def test_attempts_are_deduplicated_by_id(api_client):
    first, second = build_attempt(), build_attempt(level="hsk2-1")
    post_attempts(api_client, first)

    post_attempts(api_client, {**first, "durationSeconds": 1}, second)

    assert pull_attempts(api_client) == [first, second]


@pytest.mark.parametrize(
    "fields",
    [
        {"score": 3},
        {"total": 4},
        {"level": "hsk2-7-9"},
        {"durationSeconds": 40_000},
        {"answers": [], "score": 0, "total": 0},
        {"answers": [CORRECT_ANSWER] * 101, "score": 101, "total": 101},
        {"answers": [{**CORRECT_ANSWER, "direction": "unknown"}], "total": 1},
        {"answers": [{**MISSING_ANSWER, "wordId": "a\x00"}], "score": 0, "total": 1},
        {"answers": [None], "score": 0, "total": 1},
    ],
)
def test_an_invalid_attempt_is_rejected_alone(api_client, fields):
    attempt = build_attempt()

    receipt = post_attempts(api_client, build_attempt(**fields), attempt).json()

    assert [rejection["index"] for rejection in receipt["rejections"]] == [0]
    assert pull_attempts(api_client) == [attempt]


def test_another_account_pulls_no_attempts(api_client, create_client):
    post_attempts(api_client, build_attempt())

    assert pull_attempts(create_client(create_test_user())) == []


def test_a_reset_deletes_attempts_and_rejects_older_ones(api_client):
    post_attempts(api_client, build_attempt())

    api_client.post("/sync/reset", {"resetEpoch": 0})

    assert post_attempts(api_client, build_attempt()).status_code == 409
    assert pull_attempts(api_client, reset_epoch=1) == []


def test_purging_the_account_deletes_its_attempts(api_client, user):
    post_attempts(api_client, build_attempt())
    assert models.TestAttempt.objects.exists()

    user.delete()

    assert not models.TestAttempt.objects.exists()

from uuid import uuid4

import pytest

from dev.logins import create_test_user
from progress.tests.driver import pull_page


def build_completion(**fields):
    return {
        "id": str(uuid4()),
        "lessonId": "1-hello",
        "correctCount": 10,
        "wordCount": 12,
        "completedAt": 1_800_000_000_000,
        **fields,
    }


def post_completions(client, *completions):
    return client.post("/sync/lessons", {"resetEpoch": 0, "completions": completions})


def pull_completions(client, **query):
    return pull_page(client, "lessons", **query)["completions"]


def test_completions_are_deduplicated_by_id(api_client):
    first, second = build_completion(), build_completion()
    post_completions(api_client, first)

    post_completions(api_client, {**first, "correctCount": 12}, second)

    assert pull_completions(api_client) == [first, second]


@pytest.mark.parametrize(
    "fields",
    [{"correctCount": 13}, {"wordCount": 0}, {"wordCount": 40_000}, {"lessonId": "x" * 65}],
)
def test_a_bad_completion_is_rejected_alone(api_client, fields):
    completion = build_completion()

    receipt = post_completions(api_client, build_completion(**fields), completion).json()

    assert [rejection["index"] for rejection in receipt["rejections"]] == [0]
    assert pull_completions(api_client) == [completion]


def test_another_account_pulls_no_completions(api_client, create_client):
    post_completions(api_client, build_completion())

    assert pull_completions(create_client(create_test_user())) == []


def test_a_reset_deletes_completions_and_rejects_older_ones(api_client):
    post_completions(api_client, build_completion())

    api_client.post("/sync/reset", {"resetEpoch": 0})

    assert post_completions(api_client, build_completion()).status_code == 409
    assert pull_completions(api_client, reset_epoch=1) == []

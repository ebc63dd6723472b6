from concurrent.futures import ThreadPoolExecutor

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from dev.logins import create_test_user
from progress.models import Card
from progress.sync import MAX_BATCH_SIZE, get_server_time
from progress.tests.driver import (
    build_card,
    build_log,
    post_logs,
    pull_cards,
    pull_page,
    put_cards,
)

UPLOADS = [
    pytest.param(put_cards, lambda index: build_card(f"word{index}"), id="cards"),
    pytest.param(post_logs, lambda index: build_log(), id="logs"),
]


def reset_progress(client, reset_epoch=0):
    return client.post("/sync/reset", {"resetEpoch": reset_epoch}).json()["resetEpoch"]


def test_the_state_gives_the_epoch_the_revision_and_the_clock(clock, api_client):
    put_cards(api_client, build_card())

    state = api_client.get("/sync/state").json()

    assert state == {"resetEpoch": 0, "revision": 1, "serverTime": get_server_time()}


@pytest.mark.parametrize("path", ["/sync/state", "/sync/cards", "/sync/logs", "/sync/reset"])
def test_a_guest_is_refused(guest_client, path):
    assert guest_client.get(path).status_code == 401


def test_paging_misses_no_card_that_changes_between_pages(api_client, monkeypatch):
    monkeypatch.setattr("progress.sync.MAX_BATCH_SIZE", 2)
    put_cards(api_client, *map(build_card, "abc"))
    first_page = pull_page(api_client, "cards")
    put_cards(api_client, build_card("a", age_ms=0))

    second_page = pull_page(api_client, "cards", cursor=first_page["cursor"])

    assert first_page["hasMore"]
    assert [card["wordId"] for card in first_page["cards"] + second_page["cards"]] == list("abca")


def test_the_last_page_keeps_the_cursor(api_client):
    assert pull_page(api_client, "cards", cursor=7) == {"cards": [], "cursor": 7, "hasMore": False}


@pytest.mark.parametrize(("upload", "build_row"), UPLOADS)
def test_an_oversized_batch_is_refused(api_client, upload, build_row):
    response = upload(api_client, *[build_row(0)] * (MAX_BATCH_SIZE + 1))

    assert response.status_code == 400
    assert "at most 2000 rows, not 2001" in str(response.json()["fieldErrors"])


@pytest.mark.parametrize(("upload", "build_row"), UPLOADS)
def test_the_query_count_does_not_grow_with_the_batch(api_client, upload, build_row):
    upload(api_client)
    query_counts = []
    for row_count in (1, MAX_BATCH_SIZE):
        with CaptureQueriesContext(connection) as queries:
            upload(api_client, *map(build_row, range(row_count)))
        query_counts.append(len(queries))

    assert query_counts[0] == query_counts[1]


def test_a_reset_deletes_cards_and_logs(api_client):
    put_cards(api_client, build_card())
    post_logs(api_client, build_log())

    assert reset_progress(api_client) == 1
    assert pull_cards(api_client, reset_epoch=1) == []
    assert pull_page(api_client, "logs", reset_epoch=1)["logs"] == []


@pytest.mark.parametrize(("upload", "build_row"), UPLOADS)
def test_rows_from_before_a_reset_are_refused(api_client, upload, build_row):
    reset_progress(api_client)

    response = upload(api_client, build_row(0))

    assert (response.status_code, response.json()["code"]) == (409, "progress_reset")


def test_a_pull_from_before_a_reset_is_refused(api_client):
    reset_progress(api_client)

    assert api_client.get("/sync/cards", {"cursor": 0, "resetEpoch": 0}).status_code == 409


def test_a_repeated_reset_keeps_what_was_studied_since(api_client):
    reset_progress(api_client)
    put_cards(api_client, build_card(), reset_epoch=1)

    assert reset_progress(api_client) == 1
    assert len(pull_cards(api_client, reset_epoch=1)) == 1


def test_a_reset_leaves_minutes_and_the_trial(create_client):
    client = create_client(create_test_user(tier="plus", remaining_seconds=90, trial_used=True))
    expected_profile = client.get("/me").json()

    reset_progress(client)

    assert client.get("/me").json() == expected_profile


def test_a_reset_leaves_other_accounts(api_client, create_client):
    put_cards(api_client, build_card())

    reset_progress(create_client(create_test_user()))

    assert len(pull_cards(api_client)) == 1


@pytest.mark.django_db(transaction=True)
def test_concurrent_uploads_get_distinct_revisions(user, create_client):
    def upload_card(word_id):
        put_cards(create_client(user), build_card(word_id))
        connection.close()

    with ThreadPoolExecutor(4) as executor:
        list(executor.map(upload_card, "abcdefgh"))

    assert sorted(Card.objects.values_list("revision", flat=True)) == list(range(1, 9))

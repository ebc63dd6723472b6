from itertools import permutations

import pytest

from dev.logins import create_test_user
from progress.sync import get_server_time
from progress.tests.driver import (
    DAY_MS,
    build_card,
    build_new_card,
    pull_cards,
    pull_page,
    put_cards,
)

pytestmark = pytest.mark.usefixtures("clock")


def test_an_uploaded_card_is_pulled_unchanged(api_client):
    card = build_card(intervalDays=14.196)

    receipt = put_cards(api_client, card).json()

    assert receipt == {"cards": [], "rejections": [], "previousRevision": 0, "revision": 1}
    assert pull_cards(api_client) == [card]


@pytest.mark.parametrize("ages_ms", list(permutations([1, 2, 3])))
def test_the_latest_stamp_wins_in_any_order(api_client, ages_ms):
    for age_ms in ages_ms:
        put_cards(api_client, build_card(age_ms=age_ms, reps=age_ms))

    assert pull_cards(api_client) == [build_card(age_ms=1, reps=1)]


@pytest.mark.parametrize("age_ms", [1000, 2000])
def test_an_equal_or_earlier_stamp_gets_the_stored_card_back(api_client, age_ms):
    stored = build_card(age_ms=1000, reps=1)
    put_cards(api_client, stored)

    assert put_cards(api_client, build_card(age_ms=age_ms, reps=5)).json()["cards"] == [stored]


def test_a_repeated_upload_adds_no_revision(api_client):
    put_cards(api_client, build_card())
    cursor = pull_page(api_client, "cards")["cursor"]

    put_cards(api_client, build_card())

    assert pull_cards(api_client, cursor=cursor) == []


def test_a_word_twice_in_one_batch_keeps_the_later_card(api_client):
    later = build_card(age_ms=1, reps=2)

    put_cards(api_client, later, build_card(age_ms=2))

    assert pull_cards(api_client) == [later]


def test_a_future_stamp_is_clamped_and_returned(api_client):
    receipt = put_cards(api_client, build_card(age_ms=-DAY_MS)).json()

    assert receipt["cards"] == [build_card(updatedAt=get_server_time())]


def test_a_later_review_wins_over_a_clock_that_is_a_day_fast(api_client, clock):
    put_cards(api_client, build_card(age_ms=-DAY_MS))
    clock.shift(5)
    later = build_card(age_ms=0, reps=2)

    put_cards(api_client, later)

    assert pull_cards(api_client) == [later]


def test_a_tombstone_keeps_its_schedule(api_client):
    put_cards(api_client, build_card(age_ms=2, reps=4))
    tombstone = build_card(age_ms=1, reps=4, isRemoved=True)

    put_cards(api_client, tombstone)

    assert pull_cards(api_client) == [tombstone]


@pytest.mark.parametrize("step", [1, -1], ids=["review first", "addition first"])
def test_adding_a_word_later_on_another_device_keeps_its_review(api_client, step):
    reviewed = build_card(age_ms=2)

    for card in [reviewed, build_new_card(age_ms=1)][::step]:
        put_cards(api_client, card)

    assert pull_cards(api_client) == [reviewed]


def test_adding_a_removed_word_on_another_device_restores_its_schedule(api_client):
    put_cards(api_client, build_card(age_ms=2, reps=4, isRemoved=True))

    put_cards(api_client, build_new_card(age_ms=1))

    assert pull_cards(api_client) == [build_card(age_ms=1, reps=4)]


@pytest.mark.parametrize(
    ("guest_fields", "expected_lapses"),
    [
        pytest.param({"reps": 3, "age_ms": 9000}, 1, id="more reps beat a later stamp"),
        pytest.param({"reps": 1, "age_ms": 1}, 0, id="fewer reps lose despite a later stamp"),
        pytest.param({"reps": 2, "age_ms": 1}, 1, id="equal reps go to the later stamp"),
        pytest.param({"reps": 2, "age_ms": 1000}, 0, id="a tie goes to the account"),
    ],
)
def test_the_merge_winner_gets_a_new_stamp(api_client, guest_fields, expected_lapses):
    put_cards(api_client, build_card(reps=2, age_ms=1000, lapses=0))

    receipt = put_cards(api_client, build_card(**guest_fields, lapses=1, mergeId=7)).json()

    [card] = pull_cards(api_client)
    assert (card["lapses"], card["updatedAt"]) == (expected_lapses, get_server_time())
    assert receipt["cards"] == [card]


def test_a_repeated_merge_does_not_undo_a_later_lapse(api_client, clock):
    guest_card = build_card(reps=5, mergeId=7)
    put_cards(api_client, guest_card)
    clock.shift(5)
    lapsed = build_card(age_ms=0, state="relearning", reps=0, lapses=1)
    put_cards(api_client, lapsed)

    put_cards(api_client, guest_card)

    assert pull_cards(api_client) == [lapsed]


@pytest.mark.parametrize(
    "fields",
    [
        {"wordId": "ni3\x00"},
        {"wordId": "a" * 129},
        {"state": "mastered"},
        {"easeFactor": 1.2},
        {"easeFactor": "NaN"},
        {"intervalDays": 36_501},
        {"reps": 2**31},
        {"dueAt": 2**63},
        {"updatedAt": None},
    ],
    ids=str,
)
def test_a_bad_row_is_rejected_alone(api_client, fields):
    good_card = build_card("hao3")

    [rejection] = put_cards(api_client, good_card, build_card(**fields)).json()["rejections"]

    assert (rejection["index"], list(rejection["fieldErrors"])) == (1, list(fields))
    assert pull_cards(api_client) == [good_card]


@pytest.mark.parametrize("row", [None, 3, "ni3", []], ids=str)
def test_a_row_that_is_no_object_is_rejected(api_client, row):
    assert [item["index"] for item in put_cards(api_client, row).json()["rejections"]] == [0]


def test_accounts_do_not_share_cards(api_client, create_client):
    other_client = create_client(create_test_user())
    own_card = build_card(age_ms=2)
    put_cards(api_client, own_card)

    put_cards(other_client, build_card(age_ms=1, reps=9))

    assert pull_cards(api_client) == [own_card]

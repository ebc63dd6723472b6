from datetime import timedelta
from decimal import Decimal

import pytest
from hypothesis import given
from hypothesis import strategies as st

from talks.level import calculate_next_level
from talks.tests.driver import join_tokens


@pytest.mark.parametrize(
    ("level", "estimate", "expected_value", "expected_change"),
    [
        (None, "3.4", 3.4, None),
        (None, "9", 6.0, None),
        (None, "-1", 1.0, None),
        ("2.0", "4.0", 2.3, 0.3),
        ("2.0", "1.0", 1.7, -0.3),
        ("2.0", "2.1", 2.1, 0.1),
        ("2.0", "2.25", 2.3, 0.3),
        ("5.9", "9", 6.0, 0.1),
    ],
)
def test_answer_moves_the_level(
    create_driver, tutor, level, estimate, expected_value, expected_change
):
    driver = create_driver(spoken_level=level)
    driver.start()
    tutor.estimate = Decimal(estimate)

    answer_level = driver.submit_answer()["level"]

    assert (answer_level["value"], answer_level["change"]) == (expected_value, expected_change)
    assert driver.get_profile()["spokenLevel"] == expected_value


@given(st.decimals(1, 6, places=2), st.decimals(-100, 100, places=3))
def test_level_stays_on_the_scale_and_moves_at_most_one_step(level, estimate):
    next_level = calculate_next_level(level=level, estimate=estimate)

    assert 1 <= next_level <= 6
    assert abs(next_level - level) <= Decimal("0.3")


def test_talk_levels_are_null_until_the_first_assessable_answer(driver, tutor):
    assert (driver.get_talk()["levelStart"], driver.get_talk()["levelEnd"]) == (None, None)
    driver.submit()
    tutor.estimate = Decimal(4)
    driver.submit()

    talk = driver.end()

    assert (talk["levelStart"], talk["levelEnd"], talk["recap"]["levels"]) == (2.0, 2.3, [2.0, 2.3])


def test_english_answer_gets_help_but_no_level_and_no_recap_phrase(driver, tutor):
    tutor.transcript, tutor.corrected_text = "I want tea", "我要茶。"

    answer = driver.submit_answer()

    assert (answer["isMandarin"], answer["level"]) == (False, None)
    assert join_tokens(answer["correction"]["tokens"]) == "我要茶。"
    assert answer["correction"]["changedRanges"] == []
    assert driver.end()["recap"]["phrases"] == []


def test_failed_assessment_is_retried_once(driver, tutor):
    tutor.failure_counts["assessment"] = 1

    assert driver.submit_answer()["level"]["value"] == 2.0


def test_reply_stands_without_a_level_change_when_the_assessment_fails_twice(driver, tutor):
    tutor.failure_counts["assessment"] = 3

    turn = driver.submit().json()["turn"]

    assert join_tokens(turn["reply"]["tokens"]) == "你要喝什么？"
    assert (turn["answer"]["isAssessed"], turn["answer"]["level"]) == (False, None)
    assert len(tutor.calls["assessment"]) == 2


def test_level_comes_with_its_evidence(driver, tutor):
    tutor.transcript = "虽然环境很好，但是我不去。"

    level = driver.submit_answer()["level"]

    assert level["words"][0]["text"] == "环境"
    assert any("虽然" in item["pattern"] for item in level["grammarPatterns"])


def test_weekly_change_covers_seven_days_and_deleted_talks(
    create_driver, create_client, tutor, clock
):
    driver = create_driver(tier="plus", spoken_level="2.0")
    tutor.estimate = Decimal(6)
    changes = []
    for _ in range(3):
        driver.client = create_client(driver.user)
        driver.start()
        driver.submit()
        driver.client.delete(driver.path)
        changes.append(driver.get_profile()["weeklyLevelChange"])
        clock.shift(timedelta(days=4))

    assert changes == [0.3, 0.6, 0.6]

from uuid import uuid4

import pytest
from django.db import IntegrityError

from talks.models import Talk
from talks.tests.driver import join_tokens


def test_tutor_opens_the_talk(create_driver):
    driver = create_driver()

    [opening] = driver.start().json()["turns"]

    assert (opening["kind"], opening["answer"]) == ("opening", None)
    assert opening["reply"]["tokens"][0] == {"text": "你", "pinyin": "nǐ", "wordId": "ni3"}
    assert driver.client.get(opening["reply"]["audioUrl"]).content.decode() == "你想吃什么？"
    assert join_tokens(opening["reply"]["suggestions"][0]["tokens"]) == "我要一杯茶。"


def test_trial_lasts_600_seconds_and_is_used_at_the_start(create_driver):
    driver = create_driver()

    talk = driver.start().json()

    assert (talk["isTrial"], talk["secondsRemaining"]) == (True, 600)
    assert driver.get_profile()["trialUsed"] is True
    assert driver.get_profile()["activeTalkId"] == talk["id"]


def test_second_free_talk_requires_a_subscription(create_driver):
    driver = create_driver()
    driver.start()
    driver.end()

    response = driver.start()

    assert (response.status_code, response.json()["code"]) == (402, "subscription_required")


@pytest.mark.parametrize(
    ("tier", "remaining_seconds", "expected_seconds"),
    [("plus", 3600, 900), ("plus", 45, 45), ("ultimate", 9000, 1800), ("ultimate", 1200, 1200)],
)
def test_limit_is_the_smaller_of_the_tier_maximum_and_the_remainder(
    create_driver, tier, remaining_seconds, expected_seconds
):
    driver = create_driver(tier=tier, remaining_seconds=remaining_seconds)

    assert driver.start().json()["maxSeconds"] == expected_seconds


def test_subscriber_spends_paid_seconds_before_the_trial(create_driver):
    driver = create_driver(tier="plus", remaining_seconds=10)
    assert driver.start().json()["isTrial"] is False
    driver.advance_with_heartbeats(10)
    driver.end()

    assert driver.start().json()["isTrial"] is True


def test_subscriber_without_seconds_gets_the_reset_date(create_driver, tutor):
    error = create_driver(tier="ultimate", remaining_seconds=0, trial_used=True).start().json()

    assert (error["code"], error["resetsAt"]) == ("allowance_exhausted", "2027-02-28T12:00:00Z")
    assert not tutor.calls


@pytest.mark.parametrize("stage", ["reply", "synthesis"])
def test_outage_at_the_start_spends_no_trial(create_driver, tutor, stage):
    driver = create_driver()
    tutor.failure_counts[stage] = 2

    response = driver.start()

    assert (response.status_code, response.json()["code"]) == (503, "tutor_unavailable")
    assert driver.get_profile()["trialUsed"] is False
    assert not Talk.objects.exists()


def test_waiting_for_the_opening_is_not_charged(create_driver, tutor, clock):
    tutor.hooks["reply"] = lambda: clock.shift(25)

    talk = create_driver().start().json()

    assert (talk["status"], talk["secondsUsed"]) == ("active", 0)


def test_same_client_id_replays_the_talk(create_driver, tutor):
    driver, client_id = create_driver(), str(uuid4())

    first, second = (driver.start(clientId=client_id).json() for _ in range(2))

    assert first == second
    assert len(tutor.calls["reply"]) == 1


def test_client_ids_are_separate_per_user(create_driver):
    client_id = str(uuid4())

    first, second = (create_driver().start(clientId=client_id).json() for _ in range(2))

    assert first["id"] != second["id"]


def test_start_returns_409_with_the_active_talk(driver):
    response = driver.start()

    assert (response.status_code, response.json()["code"]) == (409, "talk_already_active")
    assert response.json()["activeTalkId"] == driver.talk_id


def test_start_closes_a_dropped_talk(driver, clock):
    clock.shift(21)

    assert driver.start().status_code == 201


def test_database_refuses_a_second_active_talk(driver):
    with pytest.raises(IntegrityError, match="one_active_talk_per_user"):
        Talk.objects.create(user=driver.user, client_id=uuid4(), max_seconds=60)


def test_tutor_receives_the_learner_choices(create_driver, tutor):
    driver = create_driver(meaning_language="th", spoken_level=3)

    driver.start(scenarioId="hotel", targetWordIds=["cha2", "cha2"], englishHelp=True)

    [context] = tutor.calls["reply"]
    assert (context.scenario.scenario_id, context.meaning_language) == ("hotel", "th")
    assert [word.simplified for word in context.target_words] == ["茶"]
    assert (context.english_help, context.learner_level) == (True, 3)


@pytest.mark.parametrize(
    "fields",
    [
        {"scenarioId": "no-such-scenario"},
        {"clientId": "1"},
        {"targetWordIds": ["no-such-word"]},
        {"targetWordIds": ["cha2"] * 6},
    ],
)
def test_invalid_field_is_named(create_driver, fields):
    assert create_driver().start(**fields).json()["fieldErrors"].keys() == fields.keys()

from uuid import uuid4

import pytest

from talks.models import Turn
from talks.tests.driver import build_noise_clip, build_voiced_clip, join_tokens


def test_turn_returns_the_transcript_and_a_playable_reply(driver):
    result = driver.submit().json()

    answer, reply = result["turn"]["answer"], result["turn"]["reply"]
    assert (result["outcome"], join_tokens(answer["tokens"])) == ("answered", "我要两碗面条。")
    assert (answer["correction"], answer["isAssessed"]) == (None, True)
    assert reply["translation"] == "reply translation"
    assert driver.client.get(reply["audioUrl"]).content.decode() == "你要喝什么？"
    assert driver.client.get(answer["recordingUrl"]).content == build_voiced_clip()


def test_mistake_gets_a_correction_with_the_changed_characters(driver, tutor):
    tutor.transcript, tutor.corrected_text = "我要二碗面条", "好，我要两碗面条。"

    correction = driver.submit_answer()["correction"]

    assert join_tokens(correction["tokens"]) == "好，我要两碗面条。"
    assert correction["mistakeRanges"] == [{"start": 2, "end": 3}]
    assert correction["changedRanges"] == [{"start": 0, "end": 1}, {"start": 4, "end": 5}]
    assert correction["explanation"] == "explanation"


def test_traditional_transcript_is_simplified(driver, tutor):
    tutor.transcript = "我沒有聽懂"

    assert join_tokens(driver.submit_answer()["tokens"]) == "我没有听懂"


def test_phrases_are_synthesized_once_and_only_when_fetched(driver, tutor):
    tutor.transcript, tutor.corrected_text = "我要二碗面条。", "我要两碗面条。"
    turn = driver.submit().json()["turn"]
    assert len(tutor.calls["synthesis"]) == 1

    urls = [turn["answer"]["audioUrl"], turn["reply"]["suggestions"][0]["audioUrl"]]
    contents = [driver.client.get(url).content.decode() for url in urls * 2]

    assert contents == ["我要两碗面条。", "我要一杯茶。"] * 2
    assert len(tutor.calls["synthesis"]) == 3


def test_phrase_that_failed_to_synthesize_can_be_fetched_again(driver, tutor):
    url = driver.submit_answer()["audioUrl"]
    tutor.failure_counts["synthesis"] = 2

    assert [driver.client.get(url).status_code for _ in range(2)] == [503, 200]


def test_tutor_receives_the_talk_so_far(driver, tutor):
    driver.submit()
    driver.submit()

    assert [(line.speaker, line.text) for line in tutor.calls["reply"][-1].history] == [
        ("tutor", "你想吃什么？"),
        ("user", "我要两碗面条。"),
        ("tutor", "你要喝什么？"),
    ]


def test_english_help_stays_as_last_set(driver):
    fields_by_turn = [{}, {"englishHelp": True}, {}, {"englishHelp": False}]

    replies = [driver.submit(**fields).json()["turn"]["reply"] for fields in fields_by_turn]

    assert [reply["englishText"] for reply in replies] == ["", "In English.", "In English.", ""]
    assert driver.client.get(replies[1]["audioUrl"]).content.endswith(b"In English.")


def test_repeated_upload_replays_the_stored_turn(driver, tutor):
    turn_id = uuid4()
    first = driver.submit(turn_id=turn_id).json()
    tutor.estimate = 6

    assert driver.submit(turn_id=turn_id).json() == first
    assert len(tutor.calls["recognition"]) == 1


def test_repeated_upload_replays_after_the_talk_ended(driver):
    turn_id = uuid4()
    turn = driver.submit(turn_id=turn_id).json()["turn"]
    driver.end()

    assert driver.submit(turn_id=turn_id).json()["turn"] == turn


def test_new_turn_after_the_end_returns_409(driver):
    driver.end()

    response = driver.submit()

    assert (response.status_code, response.json()["code"]) == (409, "talk_not_active")


@pytest.mark.parametrize(
    "content",
    [build_noise_clip(amplitude=0), build_noise_clip(), build_voiced_clip(seconds=0.1)],
    ids=["silence", "room noise", "tap"],
)
def test_clip_without_speech_calls_no_model(driver, tutor, content):
    result = driver.submit(content).json()

    assert (result["outcome"], result["turn"], result["talk"]["levelEnd"]) == ("silent", None, None)
    assert not tutor.calls


def test_clip_that_is_not_understood_stores_nothing(driver, tutor):
    tutor.transcript = None

    outcomes = [driver.submit().json()["outcome"] for _ in range(2)]

    assert outcomes == ["not_understood"] * 2
    assert list(tutor.calls) == ["recognition"]
    assert Turn.objects.count() == 1


@pytest.mark.parametrize(
    ("content", "expected_status", "expected_code"),
    [
        (b"", 422, "clip_undecodable"),
        (b"This is a text file.\n" * 50, 422, "clip_undecodable"),
        (build_voiced_clip()[:30], 422, "clip_undecodable"),
        (build_noise_clip(seconds=62), 422, "clip_too_long"),
        (bytes(2 * 1024 * 1024 + 1), 413, "body_too_large"),
    ],
    ids=["empty", "text", "truncated", "62 seconds", "over 2 MB"],
)
def test_invalid_clip_is_refused_before_any_model_call(
    driver, tutor, content, expected_status, expected_code
):
    response = driver.submit(content)

    assert (response.status_code, response.json()["code"]) == (expected_status, expected_code)
    assert not tutor.calls
    assert driver.submit().status_code == 200


def test_reply_can_be_reported(driver):
    turn_id = driver.submit().json()["turn"]["id"]

    driver.client.post(f"{driver.path}/turns/{turn_id}/report", {"reason": "inappropriate"})

    assert [turn["reply"]["isReported"] for turn in driver.get_talk()["turns"]] == [False, True]
    assert Turn.objects.get(client_id=turn_id).report_reason == "inappropriate"

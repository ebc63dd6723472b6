import io
import time
from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace
from unittest.mock import DEFAULT, Mock

import av
import pytest
from redis import RedisError
from rest_framework.test import APIClient

from config.throttling import ScopedThrottle
from lexicon import find_words
from media_files.speech_catalog import align_pinyin, find_speech_request, list_audio_keys
from tutor.errors import TutorStage, TutorUnavailableError
from tutor.interfaces import SpeechRequest

AUDIO_URL = "/media/audio/word-dian4nao3"


def test_a_guest_gets_aac_in_m4a_with_its_length(guest_client, file_storage):
    response = guest_client.get(AUDIO_URL)

    assert response["Content-Type"] == "audio/mp4"
    assert int(response["Content-Length"]) == len(response.content)
    with av.open(io.BytesIO(response.content)) as container:
        assert "m4a" in container.format.name
        assert container.streams.audio[0].codec_context.name == "aac"


def test_each_homograph_is_spoken_with_its_own_reading(guest_client, synthesize_speech):
    for word in find_words("只"):
        guest_client.get(f"/media/audio/word-{word.word_id}")

    assert {call.args[0] for call in synthesize_speech.call_args_list} == {
        SpeechRequest(text="只", syllables=("zhi1",)),
        SpeechRequest(text="只", syllables=("zhi3",)),
    }


def test_every_key_has_a_reading():
    assert [key for key in list_audio_keys() if not find_speech_request(key).syllables] == []


@pytest.mark.parametrize(
    ("hanzi", "pinyin", "expected"),
    [
        ("他还钱了。", "Tā huán qián le", ("ta1", "huan2", "qian2", "le5")),
        ("女儿在哪儿？", "nǚ'ér zài nǎr", ("nv3", "er2", "zai4", "na3", "r5")),
        ("西安", "Xī'ān", ("xi1", "an1")),
        ("你好", "nǐ", None),
        ("你", "nǐ hǎo", None),
    ],
)
def test_printed_pinyin_becomes_one_syllable_per_character(hanzi, pinyin, expected):
    assert align_pinyin(hanzi, pinyin) == expected


def test_concurrent_requests_share_one_synthesis(synthesize_speech):
    synthesize_speech.side_effect = lambda request: time.sleep(0.1) or DEFAULT

    with ThreadPoolExecutor(6) as executor:
        responses = list(executor.map(lambda _: APIClient().get(AUDIO_URL), range(6)))

    assert {response.status_code for response in responses} == {200}
    assert len({response.content for response in responses}) == 1
    assert synthesize_speech.call_count == 1


def test_a_corrected_reading_is_synthesized_again(guest_client, synthesize_speech, monkeypatch):
    guest_client.get(AUDIO_URL)
    corrected_request = SpeechRequest(text="电脑", syllables=("dian4", "nao5"))
    monkeypatch.setattr(
        "media_files.content_audio.find_speech_request", lambda key: corrected_request
    )

    guest_client.get(AUDIO_URL)

    synthesize_speech.assert_called_with(corrected_request)


@pytest.mark.parametrize("key", ["dian4nao3", "word-", "word-unknown", "example-unknown", "电脑"])
def test_an_unknown_key_is_not_synthesized(guest_client, synthesize_speech, key):
    response = guest_client.get(f"/media/audio/{key}")

    assert (response.status_code, response.json()["code"]) == (404, "not_found")
    synthesize_speech.assert_not_called()


def test_a_request_after_a_synthesis_outage_succeeds(guest_client, synthesize_speech):
    synthesize_speech.side_effect = [TutorUnavailableError(TutorStage.SYNTHESIS, "503"), DEFAULT]

    assert guest_client.get(AUDIO_URL).json()["code"] == "service_unavailable"
    assert guest_client.get(AUDIO_URL).status_code == 200


def test_undecodable_synthesis_is_not_stored(guest_client, synthesize_speech, file_storage):
    synthesize_speech.return_value = replace(synthesize_speech.return_value, content=b"<html>")

    assert guest_client.get(AUDIO_URL).status_code == 503
    assert not file_storage.exists("audio/synthesized")


def test_audio_is_served_while_redis_is_down(guest_client, synthesize_speech, monkeypatch):
    failing_cache = Mock(**{"add.side_effect": RedisError, "delete.side_effect": RedisError})
    monkeypatch.setattr("media_files.locks.cache", failing_cache)

    assert guest_client.get(AUDIO_URL).status_code == 200


def test_requests_over_the_rate_are_throttled(guest_client, synthesize_speech, monkeypatch):
    monkeypatch.setitem(ScopedThrottle.THROTTLE_RATES, "content", "2/min")

    assert [guest_client.get(AUDIO_URL).status_code for _ in range(3)] == [200, 200, 429]

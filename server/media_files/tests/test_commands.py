import json
from dataclasses import replace
from unittest.mock import DEFAULT

import pytest
from django.core.management import CommandError, call_command

from lexicon import find_words
from media_files.content_audio import find_missing_keys
from media_files.speech_catalog import list_audio_keys
from media_files.tests.audio_files import create_audio_file, fetch_duration_seconds
from tutor.errors import TutorStage, TutorUnavailableError

KEY_PREFIX = "word-peng2"
SYNTHESIZED_SECONDS = 1
RECORDED_SECONDS = 2


def list_prefixed_keys():
    return [key for key in list_audio_keys() if key.startswith(KEY_PREFIX)]


def import_recording(directory, file_name, duration_seconds=RECORDED_SECONDS):
    (directory / file_name).write_bytes(create_audio_file(duration_seconds=duration_seconds))
    call_command("import_recordings", str(directory))


def fetch_durations_by_reading(client, hanzi):
    return {
        word.pinyin: fetch_duration_seconds(client, f"word-{word.word_id}")
        for word in find_words(hanzi)
    }


def test_generate_audio_resumes_after_an_outage(synthesize_speech):
    synthesize_speech.side_effect = [DEFAULT, TutorUnavailableError(TutorStage.SYNTHESIS, "503")]
    with pytest.raises(CommandError, match="resume"):
        call_command("generate_audio", prefix=KEY_PREFIX)
    synthesize_speech.reset_mock(side_effect=True)

    call_command("generate_audio", prefix=KEY_PREFIX)

    assert synthesize_speech.call_count == len(list_prefixed_keys()) - 1
    assert find_missing_keys(list_prefixed_keys()) == []


def test_generate_audio_continues_past_a_malformed_response(synthesize_speech):
    keys = list_prefixed_keys()
    malformed_audio = replace(synthesize_speech.return_value, content=b"")
    synthesize_speech.side_effect = [malformed_audio] + [DEFAULT] * len(keys)

    with pytest.raises(CommandError, match="keys without audio: 1"):
        call_command("generate_audio", prefix=KEY_PREFIX)

    assert find_missing_keys(keys) == keys[:1]


@pytest.mark.parametrize("file_name", ["cmn-电脑.mp3", "电脑.MP3", "word-dian4nao3.mp3"])
def test_a_recording_replaces_stored_synthesis(
    guest_client, synthesize_speech, tmp_path, file_name
):
    assert fetch_duration_seconds(guest_client, "word-dian4nao3") == SYNTHESIZED_SECONDS

    import_recording(tmp_path, file_name)

    assert fetch_duration_seconds(guest_client, "word-dian4nao3") == RECORDED_SECONDS


def test_a_later_import_replaces_a_recording(guest_client, synthesize_speech, tmp_path):
    import_recording(tmp_path, "cmn-电脑.mp3")
    import_recording(tmp_path, "cmn-电脑.mp3", duration_seconds=3)

    assert fetch_duration_seconds(guest_client, "word-dian4nao3") == 3


@pytest.mark.parametrize("hanzi", ["只", "都", "地方"])
def test_a_homograph_without_its_reading_is_skipped(
    guest_client, synthesize_speech, tmp_path, capsys, hanzi
):
    import_recording(tmp_path, f"cmn-{hanzi}.mp3")

    assert "several readings" in capsys.readouterr().err
    assert set(fetch_durations_by_reading(guest_client, hanzi).values()) == {SYNTHESIZED_SECONDS}


def test_a_named_reading_applies_to_that_homograph_only(guest_client, synthesize_speech, tmp_path):
    import_recording(tmp_path, "cmn-只-zhi1.mp3")

    assert fetch_durations_by_reading(guest_client, "只") == {
        "zhī": RECORDED_SECONDS,
        "zhǐ": SYNTHESIZED_SECONDS,
    }


def test_an_undecodable_file_keeps_the_earlier_recording(
    guest_client, synthesize_speech, tmp_path, capsys
):
    import_recording(tmp_path, "cmn-电脑.mp3")
    (tmp_path / "cmn-电脑.mp3").write_bytes(b"not audio")

    call_command("import_recordings", str(tmp_path))

    assert "Skipped cmn-电脑.mp3" in capsys.readouterr().err
    assert fetch_duration_seconds(guest_client, "word-dian4nao3") == RECORDED_SECONDS


def test_a_directory_without_audio_is_an_error(tmp_path):
    with pytest.raises(CommandError, match="has no"):
        call_command("import_recordings", str(tmp_path / "absent"))


def test_imported_strokes_are_served_by_key(guest_client, file_storage, settings, tmp_path):
    strokes = [{"outline": "M0 0L9 9Z", "median": [[0, 0], [9, 9]]}]
    (tmp_path / "strokes-0.jsondata").write_text(json.dumps({"一": strokes}))
    settings.GENERATED_CONTENT_DIRECTORY = tmp_path

    call_command("import_strokes")

    assert guest_client.get("/media/strokes/4e00").json() == {"character": "一", "strokes": strokes}


@pytest.mark.parametrize("key", ["4e01", "一", "4e00.json"])
def test_an_unknown_stroke_key_is_not_found(guest_client, file_storage, key):
    assert guest_client.get(f"/media/strokes/{key}").status_code == 404

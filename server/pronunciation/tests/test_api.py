import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from django.db import connection
from django.test.utils import CaptureQueriesContext

from dev.logins import create_test_user
from pronunciation.tests.voices import (
    FALLING,
    RISING,
    create_clip,
    create_silence,
    synthesize_word,
)

WORD_CLIP = synthesize_word(RISING, FALLING).encode_wav()
SILENT_CLIP = create_clip().encode_wav()
REQUESTS_PER_MINUTE = 30


def post_clip(client, content=WORD_CLIP, syllable_count=2):
    fields = {"syllableCount": syllable_count, "clip": SimpleUploadedFile("clip", content)}
    return client.post("/tone-assessments", fields, format="multipart")


def test_word_gets_a_tone_and_a_curve_per_syllable(api_client):
    body = post_clip(api_client).json()

    assert body["outcome"] == "assessed"
    assert [syllable["heardTone"] for syllable in body["syllables"]] == [2, 4]
    assert [len(syllable["semitones"]) for syllable in body["syllables"]] == [16, 16]


def test_silence_gets_no_syllables(api_client):
    assert post_clip(api_client, SILENT_CLIP).json() == {"outcome": "no_speech", "syllables": []}


def test_guest_is_refused(guest_client):
    assert post_clip(guest_client).status_code == 401


def test_assessment_writes_no_row_and_no_file(api_client, settings, tmp_path):
    storage = {"BACKEND": "django.core.files.storage.FileSystemStorage"}
    settings.STORAGES = settings.STORAGES | {"default": storage}
    settings.MEDIA_ROOT = settings.FILE_UPLOAD_TEMP_DIR = tmp_path

    with CaptureQueriesContext(connection) as queries:
        response = post_clip(api_client)

    assert response.status_code == 200
    assert {query["sql"].split()[0] for query in queries} <= {"SELECT"}
    assert list(tmp_path.iterdir()) == []


def test_rate_limit_applies_per_user(api_client, create_client):
    statuses = [post_clip(api_client, SILENT_CLIP).status_code for _ in range(REQUESTS_PER_MINUTE)]

    assert set(statuses) == {200}
    assert post_clip(api_client).json()["code"] == "throttled"
    assert post_clip(create_client(create_test_user())).status_code == 200


@pytest.mark.parametrize("syllable_count", [0, 3, "two"])
def test_unsupported_syllable_count_is_refused(api_client, syllable_count):
    response = post_clip(api_client, syllable_count=syllable_count)

    assert response.status_code == 400
    assert list(response.json()["fieldErrors"]) == ["syllableCount"]


@pytest.mark.parametrize(
    ("content", "code"),
    [
        (b"", "clip_undecodable"),
        (b"not audio", "clip_undecodable"),
        (create_clip(create_silence(6)).encode_wav(), "clip_too_long"),
    ],
    ids=["empty", "text", "too long"],
)
def test_unacceptable_clip_is_refused(api_client, content, code):
    response = post_clip(api_client, content)

    assert (response.status_code, response.json()["code"]) == (422, code)

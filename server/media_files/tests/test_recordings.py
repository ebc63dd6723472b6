from datetime import timedelta

import pytest

from media_files.recordings import delete_directory, save_recording
from media_files.signing import build_signed_path


@pytest.fixture
def path(clock):
    key = save_recording(directory="recordings/a/b", content=b"0123456789", file_extension="m4a")
    return build_signed_path("recording", key)


def test_signed_url_serves_the_file_to_an_audio_player(client, path):
    response = client.get(path, HTTP_ACCEPT="audio/*")

    assert (response.status_code, response.content) == (200, b"0123456789")
    assert (response["Content-Type"], response["Accept-Ranges"]) == ("audio/mp4", "bytes")
    assert response["Cache-Control"].startswith("private")


@pytest.mark.parametrize(
    ("header", "expected_status", "expected_content", "expected_range"),
    [
        ("bytes=0-1", 206, b"01", "bytes 0-1/10"),
        ("bytes=7-", 206, b"789", "bytes 7-9/10"),
        ("bytes=-2", 206, b"89", "bytes 8-9/10"),
        ("bytes=8-500", 206, b"89", "bytes 8-9/10"),
        ("bytes=10-", 416, b"", "bytes */10"),
        ("bytes=0-1,4-5", 200, b"0123456789", None),
        ("bytes=-", 200, b"0123456789", None),
    ],
)
def test_byte_ranges(client, path, header, expected_status, expected_content, expected_range):
    response = client.get(path, HTTP_RANGE=header)

    assert (response.status_code, response.content) == (expected_status, expected_content)
    assert response.get("Content-Range") == expected_range


def test_url_expires(client, path, clock):
    clock.shift(timedelta(minutes=61))

    assert client.get(path).status_code == 404


def test_altered_url_is_rejected(client, path):
    assert client.get(path + "A").status_code == 404


def test_delete_directory_removes_nested_files_and_can_be_repeated(client, path):
    delete_directory("recordings/a")
    delete_directory("recordings/a")
    delete_directory("recordings/never-written")

    assert client.get(path).status_code == 404

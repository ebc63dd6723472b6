from unittest.mock import Mock

import pytest
from django.core.files.storage import default_storage

from media_files.tests.audio_files import create_audio_file
from tutor.interfaces import SpeechAudio


@pytest.fixture
def file_storage(settings, tmp_path):
    """An empty storage on the file system, which renames a file whose name is taken."""
    backend = {
        "BACKEND": "django.core.files.storage.FileSystemStorage",
        "OPTIONS": {"location": tmp_path / "storage"},
    }
    settings.STORAGES = {**settings.STORAGES, "default": backend}
    return default_storage


@pytest.fixture
def synthesize_speech(monkeypatch, file_storage):
    """The synthesizer's method, which returns a one-second MP3."""
    audio = SpeechAudio(
        content=create_audio_file(duration_seconds=1),
        content_type="audio/mpeg",
        file_extension="mp3",
    )
    synthesizer = Mock(**{"synthesize_speech.return_value": audio})
    monkeypatch.setattr("media_files.content_audio.get_speech_synthesizer", lambda: synthesizer)
    return synthesizer.synthesize_speech

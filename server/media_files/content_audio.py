"""Stored audio of words and example sentences: a recording if there is one, else synthesis."""

import hashlib

from django.conf import settings
from django.core.files.storage import default_storage

from media_files.locks import hold_lock
from media_files.speech_catalog import find_speech_request
from media_files.storage import replace_file
from tutor.clips import InvalidClipError, decode_samples
from tutor.encoding import AudioFormat, encode_samples
from tutor.errors import MalformedResponseError, TutorStage
from tutor.interfaces import SpeechRequest
from tutor.providers import get_speech_synthesizer

RECORDED_DIRECTORY = "audio/recorded"
SYNTHESIZED_DIRECTORY = "audio/synthesized"

_M4A_FORMAT = AudioFormat(container="ipod", codec="aac", sample_rate=24_000, bit_rate=40_000)
_LOCK_MARGIN_SECONDS = 10


class UnknownAudioKeyError(LookupError):
    pass


def ensure_audio(*, key: str) -> str:
    """Returns the storage path of the audio `key`, after synthesizing it if nothing is stored."""
    request = _get_speech_request(key)
    file_name = _build_file_name(key, request)
    recorded_path = f"{RECORDED_DIRECTORY}/{file_name}"
    if default_storage.exists(recorded_path):
        return recorded_path

    synthesized_path = f"{SYNTHESIZED_DIRECTORY}/{file_name}"
    timeout_seconds = settings.TUTOR_SERVERS["SYNTHESIS"]["TIMEOUT_SECONDS"] + _LOCK_MARGIN_SECONDS
    # The check is inside the lock, because a file system shows a file while it is being written.
    with hold_lock(synthesized_path, timeout_seconds=timeout_seconds):
        if not default_storage.exists(synthesized_path):
            replace_file(synthesized_path, _synthesize_m4a(request))
    return synthesized_path


def save_recorded_audio(*, key: str, content: bytes) -> None:
    """Stores a human recording for `key`, or raises `InvalidClipError` and changes nothing."""
    file_name = _build_file_name(key, _get_speech_request(key))
    replace_file(f"{RECORDED_DIRECTORY}/{file_name}", _convert_to_m4a(content))


def find_missing_keys(keys: list[str]) -> list[str]:
    """Returns the keys with no stored audio, from two directory listings."""
    stored_names = {*_list_file_names(RECORDED_DIRECTORY), *_list_file_names(SYNTHESIZED_DIRECTORY)}
    return [
        key for key in keys if _build_file_name(key, _get_speech_request(key)) not in stored_names
    ]


def _get_speech_request(key: str) -> SpeechRequest:
    request = find_speech_request(key)
    if request is None:
        raise UnknownAudioKeyError(f"key {key!r} names no word or example")
    return request


def _build_file_name(key: str, request: SpeechRequest) -> str:
    """The name includes a hash of the text and reading, so corrected content gets new audio."""
    spoken_text = " ".join([request.text, *(request.syllables or ())])
    return f"{key}.{hashlib.sha256(spoken_text.encode()).hexdigest()[:8]}.m4a"


def _list_file_names(directory: str) -> list[str]:
    try:
        return default_storage.listdir(directory)[1]
    except FileNotFoundError:
        return []


def _synthesize_m4a(request: SpeechRequest) -> bytes:
    audio = get_speech_synthesizer().synthesize_speech(request)
    try:
        return _convert_to_m4a(audio.content)
    except InvalidClipError as error:
        raise MalformedResponseError(TutorStage.SYNTHESIS, str(error)) from error


def _convert_to_m4a(content: bytes) -> bytes:
    samples = decode_samples(content, sample_rate=_M4A_FORMAT.sample_rate)
    return encode_samples(samples, sample_rate=_M4A_FORMAT.sample_rate, audio_format=_M4A_FORMAT)

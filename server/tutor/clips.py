"""Decodes an uploaded recording and checks its limits."""

import io
import wave
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass

import av
import numpy as np
from av.container import InputContainer
from django.conf import settings
from numpy.typing import NDArray

from tutor.voice_activity import detect_speech

SAMPLE_RATE = 16_000
MAX_CLIP_SECONDS = 60
# A recorder that is stopped at the limit still flushes its last encoder frames.
_DURATION_TOLERANCE_SECONDS = 0.5
# FFmpeg also has playlist demuxers, which open the files and URLs that their input names.
_CONTAINER_OPTIONS = {"format_whitelist": "mov,matroska,ogg,wav,mp3,aac"}
_FILE_EXTENSIONS = {"mov": "m4a", "matroska": "webm"}
AUDIO_CONTENT_TYPES = {
    "aac": "audio/aac",
    "m4a": "audio/mp4",
    "mp3": "audio/mpeg",
    "ogg": "audio/ogg",
    "wav": "audio/wav",
    "webm": "audio/webm",
}


class InvalidClipError(ValueError):
    """The upload is not an acceptable recording."""


class ClipTooLargeError(InvalidClipError):
    pass


class ClipTooLongError(InvalidClipError):
    pass


class UndecodableClipError(InvalidClipError):
    pass


@dataclass(frozen=True, kw_only=True, eq=False)
class Clip:
    """Mono samples at `SAMPLE_RATE`. `file_extension` names the uploaded container."""

    samples: NDArray[np.int16]
    file_extension: str = "wav"

    @property
    def duration_seconds(self) -> float:
        return len(self.samples) / SAMPLE_RATE

    def contains_speech(self) -> bool:
        return detect_speech(self.samples, SAMPLE_RATE)

    def encode_wav(self) -> bytes:
        buffer = io.BytesIO()
        with wave.open(buffer, "wb") as writer:
            writer.setnchannels(1)
            writer.setsampwidth(self.samples.itemsize)
            writer.setframerate(SAMPLE_RATE)
            writer.writeframes(self.samples.tobytes())
        return buffer.getvalue()


def decode_clip(content: bytes) -> Clip:
    """Decode an audio file, or raise a subclass of `InvalidClipError`."""
    if len(content) > settings.MAX_CLIP_BYTES:
        raise ClipTooLargeError(
            f"clip must be at most {settings.MAX_CLIP_BYTES} bytes, got {len(content)}"
        )
    with _open_audio(content) as container:
        return Clip(
            samples=_decode_samples(container), file_extension=_get_file_extension(container)
        )


def decode_samples(content: bytes, *, sample_rate: int) -> NDArray[np.int16]:
    """Decode an audio file to mono, or raise a subclass of `InvalidClipError`."""
    with _open_audio(content) as container:
        return _decode_samples(container, sample_rate)


def probe_file_extension(content: bytes) -> str:
    """Return the extension of an audio file, after checking that its first frame decodes."""
    with _open_audio(content) as container:
        if next(container.decode(audio=0), None) is None:
            raise UndecodableClipError("clip has no audio frames")
        return _get_file_extension(container)


@contextmanager
def _open_audio(content: bytes) -> Iterator[InputContainer]:
    try:
        with av.open(io.BytesIO(content), "r", container_options=_CONTAINER_OPTIONS) as container:
            if not container.streams.audio:
                raise UndecodableClipError("clip has no audio stream")
            yield container
    except (av.FFmpegError, UnicodeDecodeError) as error:
        raise UndecodableClipError(f"clip is not decodable audio: {error}") from error


def _get_file_extension(container: InputContainer) -> str:
    format_name = container.format.name.split(",")[0]
    return _FILE_EXTENSIONS.get(format_name, format_name)


def _decode_samples(container: InputContainer, sample_rate: int = SAMPLE_RATE) -> NDArray[np.int16]:
    # Output frames of one second: each frame has a fixed cost in Python.
    resampler = av.AudioResampler(
        format="s16", layout="mono", rate=sample_rate, frame_size=sample_rate
    )
    frames: list[av.AudioFrame] = []
    duration_seconds = 0.0
    for frame in container.decode(audio=0):
        duration_seconds += frame.samples / frame.sample_rate
        if duration_seconds > MAX_CLIP_SECONDS + _DURATION_TOLERANCE_SECONDS:
            raise ClipTooLongError(f"clip must be at most {MAX_CLIP_SECONDS} seconds long")
        try:
            frames += resampler.resample(frame)
        except ValueError as error:
            raise UndecodableClipError("clip changes its audio format mid-stream") from error
    frames += resampler.resample(None)
    if not frames:
        raise UndecodableClipError("clip has no audio frames")
    return np.concatenate([frame.to_ndarray()[0] for frame in frames], dtype=np.int16)

"""Reads the recorded syllables that the tone classifier is fitted on."""

from collections.abc import Iterable, Iterator
from pathlib import Path

from dev.tones.training import Voice
from pronunciation.classifier import TONES
from pronunciation.contours import extract_contours
from pronunciation.pitch import FloatArray, track_pitch
from tutor.clips import decode_clip

GCIN_VOICE_FILE_NAMES = ("3.ogg", "5.ogg")

Recording = tuple[Path, int]


def list_numbered_recordings(directory: Path) -> Iterator[Recording]:
    """List files named like `ma3.mp3`, with their tones."""
    return ((path, int(path.stem[-1])) for path in sorted(directory.glob("*[1-4].mp3")))


def list_gcin_recordings(directory: Path, file_name: str) -> Iterator[Recording]:
    """List one voice of gcin-voice, whose directories mark tone 1 with no digit, neutral with 1."""
    for path in sorted(directory.glob(f"*/{file_name}")):
        suffix = path.parent.name[-1]
        if suffix != "1":
            yield path, int(suffix) if suffix.isdigit() else 1


def load_voice(recordings: Iterable[Recording]) -> Voice:
    voice: dict[int, list[FloatArray]] = {tone: [] for tone in TONES}
    for path, tone in recordings:
        voice[tone] += extract_contours(track_pitch(decode_clip(path.read_bytes())), 1) or []
    return voice

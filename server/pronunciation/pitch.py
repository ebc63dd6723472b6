"""Tracks the pitch of a clip with SwiftF0."""

from dataclasses import dataclass
from functools import cache
from typing import TYPE_CHECKING

import numpy as np
from numpy.typing import NDArray

from tutor.clips import SAMPLE_RATE, Clip

if TYPE_CHECKING:
    from swift_f0 import SwiftF0

FloatArray = NDArray[np.float64]

FRAME_SECONDS = 0.016
_SEMITONES_PER_OCTAVE = 12
_PITCH_RANGE_HZ = (55, 650)
_MIN_VOICING_CONFIDENCE = 0.5
_PEAK_AMPLITUDE = 0.7
_PADDING_SAMPLE_COUNT = 800


@dataclass(frozen=True, kw_only=True, eq=False)
class PitchTrack:
    """One value per frame. `semitones` is relative to 1 Hz, and NaN in an unvoiced frame."""

    semitones: FloatArray
    levels_db: FloatArray

    def __getitem__(self, frames: slice) -> "PitchTrack":
        return PitchTrack(semitones=self.semitones[frames], levels_db=self.levels_db[frames])

    @property
    def is_voiced(self) -> NDArray[np.bool_]:
        return ~np.isnan(self.semitones)


@cache
def get_pitch_detector() -> "SwiftF0":
    """Return the process's detector, which is thread-safe and runs on the calling thread."""
    # ONNX Runtime takes about 30 MB, which a process that assesses no tones need not hold.
    from swift_f0 import SwiftF0

    return SwiftF0(threads=1, spin=False)


def track_pitch(clip: Clip) -> PitchTrack:
    """Track `clip` after peak normalization, so that the result does not depend on its gain."""
    waveform = clip.samples.astype(np.float32)
    waveform *= _PEAK_AMPLITUDE / max(np.abs(waveform).max(), 1)
    result = get_pitch_detector().detect(
        np.pad(waveform, _PADDING_SAMPLE_COUNT), SAMPLE_RATE, *_PITCH_RANGE_HZ
    )
    semitones = _SEMITONES_PER_OCTAVE * np.log2(result.pitch_hz)
    return PitchTrack(
        semitones=np.where(result.confidence >= _MIN_VOICING_CONFIDENCE, semitones, np.nan),
        levels_db=result.loudness_db,
    )

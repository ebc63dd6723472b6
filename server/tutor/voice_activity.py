"""Separates speech from silence and room noise, whatever the recording's gain.

Speech has frames that are periodic at a voice's pitch and louder than the clip's quietest
frames. Hiss and clicks are not periodic, and hum does not change in loudness.
"""

import math

import numpy as np
from numpy.lib.stride_tricks import sliding_window_view
from numpy.typing import NDArray

_FRAME_SECONDS = 0.04
_HOP_SECONDS = 0.02
_MIN_CLIP_SECONDS = 0.25
_SPEECH_BAND_HZ = (150, 3000)
_PITCH_RANGE_HZ = (70, 500)
_BLOCK_FRAME_COUNT = 75
_NOISE_FLOOR_FRAME_COUNT = 150
_NOISE_FLOOR_PERCENTILE = 5
# A microphone that is starting up delivers zeros, which are not the room's noise floor.
_DIGITAL_SILENCE_DBFS = -110
# Lowering any of the next four thresholds accepts more clips as speech.
_MIN_LEVEL_DBFS = -70
_MIN_DB_ABOVE_NOISE_FLOOR = 6
_MIN_PERIODICITY = 0.6
_MIN_VOICED_FRAME_COUNT = 4


def detect_speech(samples: NDArray[np.int16], sample_rate: int) -> bool:
    """Analyze `samples` block by block, and stop at the first block with speech."""
    if len(samples) < _MIN_CLIP_SECONDS * sample_rate:
        return False
    frame_length, hop_length = int(_FRAME_SECONDS * sample_rate), int(_HOP_SECONDS * sample_rate)
    frames = sliding_window_view(samples, frame_length)[::hop_length]
    threshold_dbfs = _calculate_level_threshold(frames, sample_rate)
    overlap = _MIN_VOICED_FRAME_COUNT - 1
    blocks = (
        frames[start : start + _BLOCK_FRAME_COUNT + overlap]
        for start in range(0, len(frames) - overlap, _BLOCK_FRAME_COUNT)
    )
    return any(_has_voiced_run(block, sample_rate, threshold_dbfs) for block in blocks)


def _calculate_level_threshold(frames: NDArray[np.int16], sample_rate: int) -> float:
    """Return the level in dBFS that speech must exceed, from evenly spaced frames."""
    sampled_frames = frames[:: math.ceil(len(frames) / _NOISE_FLOOR_FRAME_COUNT)]
    levels = _get_levels_dbfs(_calculate_autocorrelation(sampled_frames, sample_rate))
    audible_levels = levels[levels > _DIGITAL_SILENCE_DBFS]
    if not audible_levels.size:
        return _MIN_LEVEL_DBFS
    noise_floor_dbfs = float(np.percentile(audible_levels, _NOISE_FLOOR_PERCENTILE, method="lower"))
    return max(_MIN_LEVEL_DBFS, noise_floor_dbfs + _MIN_DB_ABOVE_NOISE_FLOOR)


def _has_voiced_run(frames: NDArray[np.int16], sample_rate: int, threshold_dbfs: float) -> bool:
    autocorrelation = _calculate_autocorrelation(frames, sample_rate)
    max_lag, min_lag = (sample_rate // pitch for pitch in _PITCH_RANGE_HZ)
    pitch_peaks = autocorrelation[:, min_lag:max_lag].max(axis=1)
    is_periodic = pitch_peaks > _MIN_PERIODICITY * autocorrelation[:, 0]
    is_voiced = is_periodic & (_get_levels_dbfs(autocorrelation) > threshold_dbfs)
    return bool(sliding_window_view(is_voiced, _MIN_VOICED_FRAME_COUNT).all(axis=1).any())


def _get_levels_dbfs(autocorrelation: NDArray[np.float32]) -> NDArray[np.float32]:
    return 10 * np.log10(autocorrelation[:, 0] + np.finfo(np.float32).tiny)


def _calculate_autocorrelation(frames: NDArray[np.int16], sample_rate: int) -> NDArray[np.float32]:
    """Return each frame's autocorrelation within the speech band; lag 0 is its mean power."""
    frame_length = frames.shape[1]
    window = np.hanning(frame_length).astype(np.float32)
    fft_length = 2 * frame_length
    spectrum = np.abs(np.fft.rfft(frames * window / np.iinfo(np.int16).max, fft_length)) ** 2
    frequencies = np.fft.rfftfreq(fft_length, 1 / sample_rate)
    spectrum[:, (frequencies < _SPEECH_BAND_HZ[0]) | (frequencies > _SPEECH_BAND_HZ[1])] = 0
    lag_count = frame_length // 2
    # Dividing by the window's autocorrelation removes its decay (Boersma 1993).
    window_autocorrelation = np.correlate(window, window, "full")[frame_length - 1 :][:lag_count]
    autocorrelation = np.fft.irfft(spectrum)[:, :lag_count] / window_autocorrelation
    return np.asarray(autocorrelation, dtype=np.float32)

"""Separates speech from silence and room noise, whatever the recording's gain.

Speech has frames that are periodic at a voice's pitch and louder than the clip's quietest
frames. Hiss and clicks are not periodic, and hum does not change in loudness.
"""

import math
from functools import cache

import numpy as np
from numpy.lib.stride_tricks import sliding_window_view
from numpy.typing import NDArray

_FRAME_SECONDS = 0.04
_HOP_SECONDS = 0.02
_MIN_CLIP_SECONDS = 0.25
_SPEECH_BAND_HZ = (150, 3000)
_PITCH_RANGE_HZ = (70, 500)
_BLOCK_FRAME_COUNT = 25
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
    blocks = np.array_split(sampled_frames, math.ceil(len(sampled_frames) / _BLOCK_FRAME_COUNT))
    levels = np.concatenate(
        [_calculate_levels_dbfs(_calculate_spectrum(block, sample_rate)) for block in blocks]
    )
    audible_levels = levels[levels > _DIGITAL_SILENCE_DBFS]
    if not audible_levels.size:
        return _MIN_LEVEL_DBFS
    noise_floor_dbfs = float(np.percentile(audible_levels, _NOISE_FLOOR_PERCENTILE, method="lower"))
    return max(_MIN_LEVEL_DBFS, noise_floor_dbfs + _MIN_DB_ABOVE_NOISE_FLOOR)


def _has_voiced_run(frames: NDArray[np.int16], sample_rate: int, threshold_dbfs: float) -> bool:
    spectrum = _calculate_spectrum(frames, sample_rate)
    autocorrelation = _calculate_autocorrelation(spectrum)
    max_lag, min_lag = (sample_rate // pitch for pitch in _PITCH_RANGE_HZ)
    pitch_peaks = autocorrelation[:, min_lag:max_lag].max(axis=1)
    is_periodic = pitch_peaks > _MIN_PERIODICITY * autocorrelation[:, 0]
    is_voiced = is_periodic & (_calculate_levels_dbfs(spectrum) > threshold_dbfs)
    return bool(sliding_window_view(is_voiced, _MIN_VOICED_FRAME_COUNT).all(axis=1).any())


def _calculate_levels_dbfs(spectrum: NDArray[np.float64]) -> NDArray[np.float64]:
    """Return each frame's mean power, by Parseval's theorem."""
    frame_length = spectrum.shape[1] - 1
    power = spectrum.sum(axis=1) / frame_length / _get_window_autocorrelation(frame_length)[0]
    return 10 * np.log10(power + np.finfo(np.float64).tiny)


def _calculate_spectrum(frames: NDArray[np.int16], sample_rate: int) -> NDArray[np.float64]:
    """Return each frame's power spectrum, zero outside the speech band."""
    frame_length = frames.shape[1]
    fft_length = 2 * frame_length
    window = np.hanning(frame_length) / np.iinfo(np.int16).max
    spectrum = np.abs(np.fft.rfft(frames * window, fft_length)) ** 2
    frequencies = np.fft.rfftfreq(fft_length, 1 / sample_rate)
    spectrum[:, (frequencies < _SPEECH_BAND_HZ[0]) | (frequencies > _SPEECH_BAND_HZ[1])] = 0
    return spectrum


def _calculate_autocorrelation(spectrum: NDArray[np.float64]) -> NDArray[np.float64]:
    """Dividing by the window's autocorrelation removes its decay (Boersma 1993)."""
    window_autocorrelation = _get_window_autocorrelation(spectrum.shape[1] - 1)
    autocorrelation = np.fft.irfft(spectrum)[:, : len(window_autocorrelation)]
    return autocorrelation / window_autocorrelation


@cache
def _get_window_autocorrelation(frame_length: int) -> NDArray[np.float64]:
    """Return the lags up to half of `frame_length`."""
    window = np.hanning(frame_length)
    return np.correlate(window, window, "full")[frame_length - 1 :][: frame_length // 2]

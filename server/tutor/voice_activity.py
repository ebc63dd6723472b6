"""Separates speech from silence and room noise, whatever the recording's gain.

Speech has frames that are periodic at a voice's pitch and louder than the clip's quietest
frames. Hiss and clicks are not periodic, and hum does not change in loudness.
"""

import numpy as np
from numpy.lib.stride_tricks import sliding_window_view
from numpy.typing import NDArray

_FRAME_SECONDS = 0.04
_HOP_SECONDS = 0.02
_MIN_CLIP_SECONDS = 0.25
_SPEECH_BAND_HZ = (150, 3000)
_PITCH_RANGE_HZ = (70, 500)
_NOISE_FLOOR_PERCENTILE = 5
# A microphone that is starting up delivers zeros, which are not the room's noise floor.
_DIGITAL_SILENCE_DBFS = -110
# Lowering any of the next four thresholds accepts more clips as speech.
_MIN_LEVEL_DBFS = -70
_MIN_DB_ABOVE_NOISE_FLOOR = 6
_MIN_PERIODICITY = 0.6
_MIN_VOICED_FRAME_COUNT = 4


def detect_speech(samples: NDArray[np.int16], sample_rate: int) -> bool:
    if len(samples) < _MIN_CLIP_SECONDS * sample_rate:
        return False
    autocorrelation = _calculate_autocorrelation(samples, sample_rate)
    power = autocorrelation[:, 0] + np.finfo(np.float32).tiny
    level_dbfs = 10 * np.log10(power)
    audible_levels = level_dbfs[level_dbfs > _DIGITAL_SILENCE_DBFS]
    if not audible_levels.size:
        return False
    noise_floor_dbfs = np.percentile(audible_levels, _NOISE_FLOOR_PERCENTILE)
    is_loud = level_dbfs > max(_MIN_LEVEL_DBFS, noise_floor_dbfs + _MIN_DB_ABOVE_NOISE_FLOOR)
    max_lag, min_lag = (sample_rate // pitch for pitch in _PITCH_RANGE_HZ)
    is_periodic = autocorrelation[:, min_lag:max_lag].max(axis=1) > _MIN_PERIODICITY * power
    voiced_runs = sliding_window_view(is_loud & is_periodic, _MIN_VOICED_FRAME_COUNT)
    return bool(voiced_runs.all(axis=1).any())


def _calculate_autocorrelation(samples: NDArray[np.int16], sample_rate: int) -> NDArray[np.float32]:
    """Return each frame's autocorrelation within the speech band; lag 0 is its mean power."""
    frame_length = int(_FRAME_SECONDS * sample_rate)
    signal = samples.astype(np.float32) / np.iinfo(np.int16).max
    frames = sliding_window_view(signal, frame_length)[:: int(_HOP_SECONDS * sample_rate)]
    window = np.hanning(frame_length).astype(np.float32)
    fft_length = 2 * frame_length
    spectrum = np.abs(np.fft.rfft(frames * window, fft_length)) ** 2
    frequencies = np.fft.rfftfreq(fft_length, 1 / sample_rate)
    spectrum[:, (frequencies < _SPEECH_BAND_HZ[0]) | (frequencies > _SPEECH_BAND_HZ[1])] = 0
    lag_count = frame_length // 2
    # Dividing by the window's autocorrelation removes its decay (Boersma 1993).
    window_autocorrelation = np.correlate(window, window, "full")[frame_length - 1 :][:lag_count]
    autocorrelation = np.fft.irfft(spectrum)[:, :lag_count] / window_autocorrelation
    return np.asarray(autocorrelation, dtype=np.float32)

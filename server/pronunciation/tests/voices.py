"""Vowel-like clips with a known pitch."""

import numpy as np

from tutor.clips import SAMPLE_RATE, Clip

# Semitones above the voice's lowest pitch, evenly spaced over the syllable.
LEVEL = (9, 9)
RISING = (3, 3, 5, 9)
DIPPING = (5, 2, 0, 0, 2, 5)
LOW = (3, 1, 0, 0)
FALLING = (11, 10, 6, 1)


def synthesize_syllable(shape, lowest_hz=180, seconds=0.4):
    positions = np.linspace(0, 1, int(seconds * SAMPLE_RATE))
    semitones = np.interp(positions, np.linspace(0, 1, len(shape)), shape)
    phases = 2 * np.pi * np.cumsum(lowest_hz * 2 ** (semitones / 12)) / SAMPLE_RATE
    harmonics = sum(np.sin(number * phases) / number for number in range(1, 13))
    return harmonics * np.clip(np.minimum(positions, 1 - positions) * 12, 0, 1)


def create_silence(seconds):
    return np.zeros(int(seconds * SAMPLE_RATE))


def create_clip(*parts, amplitude=8000, noise_ratio=0.003):
    waveform = np.concatenate([create_silence(0.3), *parts, create_silence(0.3)])
    noise = np.random.default_rng(0).normal(0, noise_ratio, len(waveform))
    return Clip(samples=(amplitude * (waveform + noise)).astype(np.int16))


def synthesize_word(*shapes, lowest_hz=180, **options):
    parts = [
        part
        for shape in shapes
        for part in (synthesize_syllable(shape, lowest_hz), create_silence(0.07))
    ]
    return create_clip(*parts, **options)

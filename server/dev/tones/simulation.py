"""Simulates the pitch contours of words in connected speech.

The voice follows each tone's textbook shape with a delay, so a syllable starts where the previous
one ended, as in the target approximation model of tone.
"""

from collections.abc import Sequence

import numpy as np
from numpy.random import Generator

from pronunciation.contours import MIN_SYLLABLE_FRAME_COUNT, resample_contour
from pronunciation.pitch import FRAME_SECONDS, FloatArray

NEUTRAL_TONE = 5

# Evenly spaced pitch targets on Chao's scale, from 1 (low) to 5 (high).
_LEVEL_SHAPES = [(4.6, 4.6, 4.6, 4.6, 4.6)]
_RISING_SHAPES = [(2.7, 2.4, 2.8, 3.8, 4.9), (2.6, 2.3, 2.3, 3.1, 4.2), (2.6, 3.0, 3.6, 4.2, 4.8)]
_LOW_SHAPES = [(2.5, 1.7, 1.2, 1.0, 1.0), (2.0, 1.7, 1.5, 1.4, 1.5)]
_DIPPING_SHAPES = [(2.6, 1.3, 1.0, 2.0, 3.8), (2.5, 1.2, 0.9, 1.7, 3.1), (2.4, 1.4, 1.0, 1.2, 2.2)]
_HALF_FALLING_SHAPES = [(5.1, 5.1, 4.4, 3.4, 2.6), (5.1, 4.8, 3.8, 2.6, 2.0)]
_FALLING_SHAPES = [
    (5.0, 4.9, 3.8, 2.3, 1.3),
    (5.0, 4.3, 3.4, 2.5, 1.6),
    (5.0, 4.3, 2.7, 1.6, 1.4),
    (5.0, 3.2, 1.5, 1.4, 1.5),
]
_INITIAL_SHAPES = {1: _LEVEL_SHAPES, 2: _RISING_SHAPES, 3: _LOW_SHAPES, 4: _HALF_FALLING_SHAPES}
_FINAL_SHAPES = {
    1: _LEVEL_SHAPES,
    2: _RISING_SHAPES,
    3: [*_DIPPING_SHAPES, _LOW_SHAPES[0]],
    4: _FALLING_SHAPES,
}
_NEUTRAL_SHAPES_BY_PREVIOUS_TONE = {
    1: [(3.5, 2.8, 2.2, 1.8, 1.6)],
    2: [(4.4, 3.8, 3.0, 2.5, 2.2)],
    3: [(2.8, 3.4, 3.7, 3.7, 3.5)],
    4: [(2.0, 1.6, 1.3, 1.2, 1.1)],
}

_SEMITONES_PER_LEVEL_RANGE = (1.2, 3.4)
_SYLLABLE_SECONDS_RANGE = (0.2, 0.5)
_FINAL_LENGTHENING_RANGE = (0.9, 1.6)
_NEUTRAL_SHORTENING_RANGE = (0.5, 1.0)
_DELAY_SECONDS_RANGE = (0.01, 0.05)
_DECLINATION_LEVELS_RANGE = (-0.1, 0.5)
_REGISTER_DEVIATION_LEVELS = 0.2
_TARGET_DEVIATION_LEVELS = 0.17
_VOICELESS_INITIAL_PROBABILITY = 0.6
_VOICELESS_FRAME_COUNT_RANGE = (2, 9)
_BOUNDARY_DEVIATION_FRAMES = 4.5
_VOICED_ONSET_PROBABILITY = 0.3
_VOICED_ONSET_FRAME_COUNT_RANGE = (2, 9)
_VOICED_ONSET_LEVEL_RANGE = (2.6, 3.8)


def simulate_word(tones: Sequence[int], random: Generator) -> list[FloatArray]:
    """Return one contour in semitones for each of one or two `tones`, in a random voice."""
    syllable_seconds = random.uniform(*_SYLLABLE_SECONDS_RANGE)
    targets = [_draw_targets(tones, index, syllable_seconds, random) for index in range(len(tones))]
    if random.random() < _VOICED_ONSET_PROBABILITY:
        # A nasal or a glide starts near mid pitch, whatever the tone.
        onset = np.full(
            random.integers(*_VOICED_ONSET_FRAME_COUNT_RANGE),
            min(random.uniform(*_VOICED_ONSET_LEVEL_RANGE), targets[0][0]),
        )
        targets[0] = np.concatenate([onset, targets[0]])
    if len(tones) == 1:
        return [_follow_targets(targets[0], random)]

    first_targets, second_targets = targets
    second_targets -= random.uniform(*_DECLINATION_LEVELS_RANGE)
    if random.random() < _VOICELESS_INITIAL_PROBABILITY:
        gap = np.full(random.integers(*_VOICELESS_FRAME_COUNT_RANGE), second_targets[0])
        contour = _follow_targets(np.concatenate([first_targets, gap, second_targets]), random)
        return [contour[: len(first_targets)], contour[-len(second_targets) :]]

    # Without a gap, segmentation finds the boundary only approximately.
    contour = _follow_targets(np.concatenate(targets), random)
    boundary = np.clip(
        round(random.normal(len(first_targets), _BOUNDARY_DEVIATION_FRAMES)),
        MIN_SYLLABLE_FRAME_COUNT,
        len(contour) - MIN_SYLLABLE_FRAME_COUNT,
    )
    return [contour[:boundary], contour[boundary:]]


def _draw_targets(
    tones: Sequence[int], index: int, syllable_seconds: float, random: Generator
) -> FloatArray:
    tone = tones[index]
    if tone == NEUTRAL_TONE:
        shapes = _NEUTRAL_SHAPES_BY_PREVIOUS_TONE[tones[0]]
        syllable_seconds *= random.uniform(*_NEUTRAL_SHORTENING_RANGE)
    elif index == len(tones) - 1:
        shapes = _FINAL_SHAPES[tone]
        syllable_seconds *= random.uniform(*_FINAL_LENGTHENING_RANGE)
    else:
        shapes = _INITIAL_SHAPES[tone]
    shape = random.normal(random.choice(shapes), _TARGET_DEVIATION_LEVELS)
    shape += random.normal(0, _REGISTER_DEVIATION_LEVELS)
    return resample_contour(shape, round(syllable_seconds / FRAME_SECONDS))


def _follow_targets(targets: FloatArray, random: Generator) -> FloatArray:
    step_ratio = 1 - np.exp(-FRAME_SECONDS / random.uniform(*_DELAY_SECONDS_RANGE))
    levels = targets.copy()
    for index in range(1, len(levels)):
        levels[index] = levels[index - 1] + step_ratio * (targets[index] - levels[index - 1])
    return levels * random.uniform(*_SEMITONES_PER_LEVEL_RANGE)

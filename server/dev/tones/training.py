"""Fits the tone classifier on recorded syllables and simulated words."""

from collections.abc import Mapping, Sequence

import numpy as np
from numpy.random import Generator
from sklearn.neural_network import MLPClassifier

from dev.tones.simulation import NEUTRAL_TONE, simulate_word
from pronunciation.classifier import NETWORK_NAMES, TONES, extract_features
from pronunciation.contours import MIN_SYLLABLE_FRAME_COUNT, resample_contour
from pronunciation.pitch import FloatArray

# One speaker's recorded contours, by tone.
Voice = Mapping[int, Sequence[FloatArray]]
Coefficients = dict[str, list[dict[str, list]]]

_RECORDED_SHARE_BY_SYLLABLE_COUNT = {1: 0.35, 2: 0.25}
_RANGE_SCALE_RANGE = (0.7, 1.3)
_DURATION_SCALE_RANGE = (0.6, 1.5)
_MAX_CROP_RATIO = 0.12
_ONSET_DEVIATION_SEMITONES = 1.2
_OFFSET_DEVIATION_SEMITONES = 0.7
_EDGE_DECAY_FRAMES = 2
_JITTER_SEMITONES = 0.12
_HIDDEN_UNIT_COUNT = 32
_WEIGHT_PENALTY = 8
_DECIMAL_COUNT = 3


def fit_coefficients(voices: Sequence[Voice], *, word_count: int, seed: int) -> Coefficients:
    """Fit each network on `word_count` words, in which all tone sequences are equally likely."""
    random = np.random.default_rng(seed)
    coefficients = {}
    for syllable_count, names in NETWORK_NAMES.items():
        tones = random.choice(TONES, (word_count, syllable_count))
        tones[:, 1:] = random.choice([*TONES, NEUTRAL_TONE], (word_count, syllable_count - 1))
        features = np.array([extract_features(_draw_word(row, voices, random)) for row in tones])
        for name, labels in zip(names, tones.T, strict=True):
            is_full_tone = labels != NEUTRAL_TONE
            coefficients[name] = _fit_network(features[is_full_tone], labels[is_full_tone], seed)
    return coefficients


def _draw_word(
    tones: Sequence[int], voices: Sequence[Voice], random: Generator
) -> list[FloatArray]:
    """Simulate a word, or join recorded syllables, as a learner who speaks slowly does."""
    recorded_share = _RECORDED_SHARE_BY_SYLLABLE_COUNT[len(tones)]
    if NEUTRAL_TONE in tones or random.random() >= recorded_share:
        contours = simulate_word(tones, random)
    else:
        contours = _join_recordings(tones, voices[int(random.integers(len(voices)))], random)
    return [_perturb_contour(contour, random) for contour in contours]


def _join_recordings(tones: Sequence[int], voice: Voice, random: Generator) -> list[FloatArray]:
    range_scale = random.uniform(*_RANGE_SCALE_RANGE)
    duration_scale = random.uniform(*_DURATION_SCALE_RANGE)
    recordings = [voice[tone][int(random.integers(len(voice[tone])))] for tone in tones]
    return [
        range_scale
        * resample_contour(
            recording, max(MIN_SYLLABLE_FRAME_COUNT, round(len(recording) * duration_scale))
        )
        for recording in recordings
    ]


def _perturb_contour(contour: FloatArray, random: Generator) -> FloatArray:
    """Add what consonants and the tracker do: lost edges, displaced edges and jitter."""
    start, end_margin = (len(contour) * random.uniform(0, _MAX_CROP_RATIO, 2)).astype(int)
    cropped = contour[start : len(contour) - end_margin]
    decay = np.exp(-np.arange(len(cropped)) / _EDGE_DECAY_FRAMES)
    return (
        random.normal(cropped, _JITTER_SEMITONES)
        + decay * random.normal(0, _ONSET_DEVIATION_SEMITONES)
        + decay[::-1] * random.normal(0, _OFFSET_DEVIATION_SEMITONES)
    )


def _fit_network(features: FloatArray, labels: FloatArray, seed: int) -> list[dict[str, list]]:
    network = MLPClassifier(
        (_HIDDEN_UNIT_COUNT,),
        solver="lbfgs",
        alpha=_WEIGHT_PENALTY,
        tol=1e-3,
        max_iter=1000,
        random_state=seed,
    ).fit(features, labels)
    return [
        {
            "weights": weights.round(_DECIMAL_COUNT).tolist(),
            "biases": biases.round(_DECIMAL_COUNT).tolist(),
        }
        for weights, biases in zip(network.coefs_, network.intercepts_, strict=True)
    ]

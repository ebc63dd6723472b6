"""Names the tone of each syllable from the word's pitch contours alone."""

import json
from collections.abc import Sequence
from functools import cache
from pathlib import Path

import numpy as np

from pronunciation.contours import resample_contour
from pronunciation.pitch import FRAME_SECONDS, FloatArray

COEFFICIENTS_PATH = Path(__file__).parent / "coefficients.json"
TONES = (1, 2, 3, 4)
# By syllable count: one network per syllable position. Each reads the whole word.
NETWORK_NAMES = {1: ("single",), 2: ("first", "second")}
# A higher value gives fewer verdicts, and fewer wrong ones.
MIN_PROBABILITY = 0.85

_POINT_COUNT = 10
_SEMITONE_SCALE = 4
_TYPICAL_SYLLABLE_SECONDS = 0.3

Layer = tuple[FloatArray, FloatArray]


def classify_tones(contours: Sequence[FloatArray]) -> list[int | None]:
    """Return each syllable's tone, or None where no tone reaches `MIN_PROBABILITY`."""
    if not all(contour.size for contour in contours):
        return [None] * len(contours)
    features = extract_features(contours)
    networks = load_networks()
    tones: list[int | None] = []
    for name in NETWORK_NAMES[len(contours)]:
        probabilities = _calculate_probabilities(networks[name], features)
        is_confident = probabilities.max() >= MIN_PROBABILITY
        tones.append(TONES[probabilities.argmax()] if is_confident else None)
    return tones


def extract_features(contours: Sequence[FloatArray]) -> FloatArray:
    """Describe a word relative to its own mean pitch, which removes the speaker's register."""
    points = np.array([resample_contour(contour, _POINT_COUNT) for contour in contours])
    durations_seconds = FRAME_SECONDS * np.array([len(contour) for contour in contours])
    return np.concatenate(
        [
            (points - points.mean()).ravel() / _SEMITONE_SCALE,
            np.tanh(np.diff(points)).ravel(),
            np.log(durations_seconds / _TYPICAL_SYLLABLE_SECONDS),
        ]
    )


@cache
def load_networks() -> dict[str, list[Layer]]:
    return {
        name: [(np.array(layer["weights"]), np.array(layer["biases"])) for layer in layers]
        for name, layers in json.loads(COEFFICIENTS_PATH.read_bytes()).items()
    }


def _calculate_probabilities(layers: Sequence[Layer], features: FloatArray) -> FloatArray:
    """Run a perceptron with one ReLU layer and a softmax output."""
    (hidden_weights, hidden_biases), (output_weights, output_biases) = layers
    activations = np.maximum(features @ hidden_weights + hidden_biases, 0)
    logits = activations @ output_weights + output_biases
    exponentials = np.exp(logits - logits.max())
    return exponentials / exponentials.sum()

"""Measures the tones of a recorded word. The expected tones are not an input."""

from dataclasses import dataclass

import numpy as np
from django.db import models

from pronunciation.classifier import classify_tones
from pronunciation.contours import extract_contours, resample_contour
from pronunciation.pitch import FloatArray, track_pitch
from tutor.clips import Clip

CURVE_POINT_COUNT = 16


class ToneOutcome(models.TextChoices):
    ASSESSED = "assessed"
    NO_SPEECH = "no_speech"
    NOT_ONE_WORD = "not_one_word"


@dataclass(frozen=True, kw_only=True)
class SyllableAssessment:
    heard_tone: int | None
    semitones: list[float]


@dataclass(frozen=True, kw_only=True)
class ToneAssessment:
    outcome: ToneOutcome
    syllables: tuple[SyllableAssessment, ...] = ()


def assess_tones(*, clip: Clip, syllable_count: int) -> ToneAssessment:
    """Assess `clip` as one word of `syllable_count` syllables, which is 1 or 2."""
    if not clip.contains_speech():
        return ToneAssessment(outcome=ToneOutcome.NO_SPEECH)
    contours = extract_contours(track_pitch(clip), syllable_count)
    if contours is None:
        return ToneAssessment(outcome=ToneOutcome.NOT_ONE_WORD)
    mean_semitones = np.concatenate(contours).mean()
    return ToneAssessment(
        outcome=ToneOutcome.ASSESSED,
        syllables=tuple(
            SyllableAssessment(heard_tone=tone, semitones=_sample_curve(contour - mean_semitones))
            for tone, contour in zip(classify_tones(contours), contours, strict=True)
        ),
    )


def _sample_curve(contour: FloatArray) -> list[float]:
    return resample_contour(contour, CURVE_POINT_COUNT).round(2).tolist() if contour.size else []

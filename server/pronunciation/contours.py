"""Turns a pitch track into one contour per syllable, without knowing the tones."""

import numpy as np
from numpy.typing import NDArray

from pronunciation.pitch import FRAME_SECONDS, FloatArray, PitchTrack

# Quieter voiced frames are echo, hum or other people.
MAX_DB_BELOW_PEAK = 28
# A voiced run with no frame this close to the peak level is not a vowel.
MAX_VOWEL_DB_BELOW_PEAK = 20
MIN_RUN_FRAME_COUNT = 3
MIN_SYLLABLE_FRAME_COUNT = 4
MAX_SECONDS_PER_SYLLABLE = 2
MAX_GAP_FRAME_COUNT = 22
# The unvoiced tail that still counts as part of the word.
MAX_TAIL_DB_BELOW_PEAK = 18
MAX_TAIL_FRAME_COUNT = 25
# Faster changes are tracking errors. A syllable with too many of them is not traced.
MAX_SEMITONES_PER_FRAME = 3
MAX_JUMP_SEMITONES = 7
MIN_TRACED_RATIO = 0.5
# A boundary scores the depth of its dip in level, less a penalty for being off-center.
UNVOICED_PENALTY_DB = 10
MAX_DIP_DB = 40
EXPECTED_BOUNDARY_RATIO = 0.47
OFF_CENTER_PENALTY_DB = 150


def extract_contours(track: PitchTrack, syllable_count: int) -> list[FloatArray] | None:
    """Return each syllable's semitones per frame, or None if `track` is not such a word.

    A syllable whose pitch could not be tracked, as in creaky voice, has an empty contour.
    """
    word = _trim_to_word(_remove_background(track))
    if not 0 < len(word.semitones) * FRAME_SECONDS <= MAX_SECONDS_PER_SYLLABLE * syllable_count:
        return None
    syllables = [word]
    if syllable_count == 2:
        boundary = _find_boundary(word)
        syllables = [word[:boundary], word[boundary:]]
    if any(_contains_pause(syllable) for syllable in syllables):
        return None
    contours = [_trace_contour(syllable) for syllable in syllables]
    return contours if any(contour.size for contour in contours) else None


def _remove_background(track: PitchTrack) -> PitchTrack:
    peak_db = track.levels_db.max(where=track.is_voiced, initial=-np.inf)
    is_audible = track.is_voiced & (track.levels_db > peak_db - MAX_DB_BELOW_PEAK)
    run_edges = np.flatnonzero(np.diff(is_audible, prepend=False, append=False))
    semitones = np.full_like(track.semitones, np.nan)
    for start, end in run_edges.reshape(-1, 2):
        is_vowel = track.levels_db[start:end].max() > peak_db - MAX_VOWEL_DB_BELOW_PEAK
        if is_vowel and end - start >= MIN_RUN_FRAME_COUNT:
            semitones[start:end] = track.semitones[start:end]
    return PitchTrack(semitones=semitones, levels_db=track.levels_db)


def _trim_to_word(track: PitchTrack) -> PitchTrack:
    """Keep the voiced frames and a loud unvoiced tail, which is usually a creaky vowel."""
    voiced_indexes = np.flatnonzero(track.is_voiced)
    if not voiced_indexes.size:
        return track[:0]
    start, end = voiced_indexes[0], voiced_indexes[-1] + 1
    threshold_db = track.levels_db[voiced_indexes].max() - MAX_TAIL_DB_BELOW_PEAK
    is_loud = track.levels_db[end : end + MAX_TAIL_FRAME_COUNT] > threshold_db
    return track[start : end + is_loud.sum()]


def _find_boundary(word: PitchTrack) -> int:
    """Return the frame index at which the second syllable starts."""
    levels_db = word.levels_db - UNVOICED_PENALTY_DB * ~word.is_voiced
    peaks_before = np.maximum.accumulate(levels_db)
    peaks_after = np.maximum.accumulate(levels_db[::-1])[::-1]
    dips_db = np.minimum(np.minimum(peaks_before, peaks_after) - levels_db, MAX_DIP_DB)
    offsets = np.linspace(0, 1, len(levels_db)) - EXPECTED_BOUNDARY_RATIO
    return int(np.argmax(dips_db - OFF_CENTER_PENALTY_DB * offsets**2))


def _contains_pause(syllable: PitchTrack) -> bool:
    """Whether the voice stops and resumes, as when a word is said twice."""
    return bool((np.diff(np.flatnonzero(syllable.is_voiced)) > MAX_GAP_FRAME_COUNT).any())


def _trace_contour(syllable: PitchTrack) -> FloatArray:
    """Follow the pitch outward from the loudest frame, and interpolate over skipped frames."""
    voiced_indexes = np.flatnonzero(syllable.is_voiced)
    if len(voiced_indexes) < MIN_SYLLABLE_FRAME_COUNT:
        return np.empty(0)
    anchor = np.argmax(syllable.levels_db[voiced_indexes])
    indexes = np.union1d(
        _skip_pitch_jumps(syllable.semitones, voiced_indexes[anchor::-1]),
        _skip_pitch_jumps(syllable.semitones, voiced_indexes[anchor:]),
    )
    if len(indexes) < max(MIN_SYLLABLE_FRAME_COUNT, MIN_TRACED_RATIO * len(voiced_indexes)):
        return np.empty(0)
    return np.interp(np.arange(indexes[0], indexes[-1] + 1), indexes, syllable.semitones[indexes])


def _skip_pitch_jumps(semitones: FloatArray, indexes: NDArray[np.intp]) -> list[int]:
    """Return the `indexes` that a voice can reach in turn; creak drops an octave at once."""
    kept_indexes = [indexes[0]]
    for index in indexes[1:]:
        frame_count = abs(index - kept_indexes[-1])
        limit = min(MAX_SEMITONES_PER_FRAME * frame_count, MAX_JUMP_SEMITONES)
        if abs(semitones[index] - semitones[kept_indexes[-1]]) <= limit:
            kept_indexes.append(index)
    return kept_indexes


def resample_contour(contour: FloatArray, point_count: int) -> FloatArray:
    frame_indexes = np.arange(len(contour))
    return np.interp(np.linspace(0, frame_indexes[-1], point_count), frame_indexes, contour)

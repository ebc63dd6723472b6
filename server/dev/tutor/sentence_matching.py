"""Decides which of a few sentences a clip contains, with pocketsphinx.

The grammar has one branch per sentence and a loop over all phones. The loop fits any speech but
pays for each phone, so a sentence wins only if it explains the audio nearly as well.
"""

from collections.abc import Mapping
from itertools import pairwise

import numpy as np
from numpy.typing import NDArray
from pocketsphinx import Decoder

from dev.tutor.phones import PHONES, get_pronunciations
from lexicon import annotate_text
from tutor.clips import SAMPLE_RATE, Clip

# A smaller value accepts more: fewer expected answers are missed, more others are accepted.
PHONE_LOOP_PROBABILITY = 1e-9
# Decoding holds the GIL, and no expected answer takes this long to say.
MAX_MATCH_SECONDS = 30

_DECODER_OPTIONS = {
    "lm": None,
    "dict": None,
    "loglevel": "FATAL",
    "samprate": SAMPLE_RATE,
    # The default beams prune the right sentence, since the acoustic model is for English.
    "beam": 1e-80,
    "wbeam": 1e-60,
    "pbeam": 1e-80,
    "bestpath": False,
}
_PEAK_AMPLITUDE = 20_000
_PADDING_SAMPLES = SAMPLE_RATE // 5
_DITHER_AMPLITUDE = 10
_SPEECH_PEAK_RATIO = 0.01
_TRIM_MARGIN_SAMPLES = SAMPLE_RATE
_START_STATE, _FINAL_STATE, _LOOP_STATE = range(3)
_GRAMMAR_NAME = "answers"

Syllables = tuple[str, ...]
GrammarTransition = tuple[int, int, float] | tuple[int, int, float, str]


def match_sentence(clip: Clip, priors: Mapping[str, float]) -> str | None:
    """Return the sentence that `clip` contains, or None if it contains none.

    `priors` maps each candidate sentence to a weight of at most 1. False acceptance grows with
    their number: pass at most 10. Each call has its own decoder, so calls share no state.
    """
    if clip.duration_seconds > MAX_MATCH_SECONDS or not clip.samples.any():
        return None
    sentences_by_syllables = {_get_syllables(sentence): sentence for sentence in priors}
    decoder = _create_decoder(
        {syllables: priors[sentence] for syllables, sentence in sentences_by_syllables.items()}
    )
    decoder.start_utt()
    decoder.process_raw(_prepare_samples(clip.samples).tobytes(), full_utt=True)
    decoder.end_utt()
    hypothesis = decoder.hyp()
    return sentences_by_syllables.get(tuple(hypothesis.hypstr.split())) if hypothesis else None


def _get_syllables(sentence: str) -> Syllables:
    return tuple(syllable for token in annotate_text(sentence) for syllable in token.syllables)


def _create_decoder(branches: Mapping[Syllables, float]) -> Decoder:
    decoder = Decoder(**_DECODER_OPTIONS)
    for phone in PHONES:
        decoder.add_word(phone, phone, update=False)
    for syllable in sorted({syllable for branch in branches for syllable in branch}):
        for index, phones in enumerate(get_pronunciations(syllable)):
            # `word(2)` is the dictionary's notation for an alternative pronunciation of `word`.
            word = f"{syllable}({index + 1})" if index else syllable
            decoder.add_word(word, phones, update=False)
    grammar = decoder.create_fsg(
        _GRAMMAR_NAME, _START_STATE, _FINAL_STATE, _build_transitions(branches)
    )
    decoder.add_fsg(_GRAMMAR_NAME, grammar)
    decoder.activate_search(_GRAMMAR_NAME)
    return decoder


def _build_transitions(branches: Mapping[Syllables, float]) -> list[GrammarTransition]:
    transitions: list[GrammarTransition] = [
        (_START_STATE, _LOOP_STATE, 1.0),
        *((_LOOP_STATE, _LOOP_STATE, PHONE_LOOP_PROBABILITY, phone) for phone in PHONES),
        (_LOOP_STATE, _FINAL_STATE, 1.0),
    ]
    next_state = _LOOP_STATE + 1
    for branch, prior in branches.items():
        inner_states = range(next_state, next_state + len(branch) - 1)
        state_pairs = pairwise([_START_STATE, *inner_states, _FINAL_STATE])
        for (source, target), syllable in zip(state_pairs, branch, strict=True):
            transitions.append((source, target, prior if source == _START_STATE else 1.0, syllable))
        next_state += len(inner_states)
    return transitions


def _trim_silence(waveform: NDArray[np.float64]) -> NDArray[np.float64]:
    """Remove long pauses at both ends, which skew the decoder's cepstral mean normalization."""
    amplitudes = np.abs(waveform)
    loud_indices = np.flatnonzero(amplitudes >= amplitudes.max() * _SPEECH_PEAK_RATIO)
    start = max(loud_indices[0] - _TRIM_MARGIN_SAMPLES, 0)
    return waveform[start : loud_indices[-1] + _TRIM_MARGIN_SAMPLES]


def _prepare_samples(samples: NDArray[np.int16]) -> NDArray[np.int16]:
    """Normalize the peak, pad, and add seeded noise, since the model knows no digital silence."""
    waveform = _trim_silence(samples.astype(np.float64))
    padded = np.pad(waveform * _PEAK_AMPLITUDE / np.abs(waveform).max(), _PADDING_SAMPLES)
    dither = np.random.default_rng(0).normal(0, _DITHER_AMPLITUDE, len(padded))
    return (padded + dither).astype(np.int16)

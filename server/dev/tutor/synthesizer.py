"""The dev tutor's voice."""

from collections.abc import Sequence
from dataclasses import replace
from itertools import groupby, islice
from pathlib import Path

import numpy as np

from dev.tutor.espeak import ESPEAK_SAMPLE_RATE, generate_samples
from lexicon import Token, annotate_text, apply_tone_sandhi, extract_han_characters, format_pinyin
from lexicon.pinyin import ERHUA_SYLLABLE
from tutor.encoding import AudioFormat, encode_samples
from tutor.interfaces import SpeechAudio, SpeechRequest

# espeak-ng's `cmn` voice takes characters but misreads many, so the lexicon supplies the reading.
_MANDARIN_VOICE = Path(__file__).with_name("mandarin.voice")
_MANDARIN_WORDS_PER_MINUTE = 140
_ENGLISH_VOICE = "en-us"
_ENGLISH_WORDS_PER_MINUTE = 160
_SILENCE = np.zeros(ESPEAK_SAMPLE_RATE // 5, dtype=np.int16)
_MP3_FORMAT = AudioFormat(container="mp3", codec="libmp3lame", sample_rate=ESPEAK_SAMPLE_RATE)


class EspeakSynthesizer:
    def synthesize_speech(self, request: SpeechRequest) -> SpeechAudio:
        content = synthesize_audio_file(request, _MP3_FORMAT)
        return SpeechAudio(content=content, content_type="audio/mpeg", file_extension="mp3")


def synthesize_audio_file(request: SpeechRequest, audio_format: AudioFormat) -> bytes:
    mandarin_samples = generate_samples(
        format_spoken_pinyin(request),
        voice=_MANDARIN_VOICE,
        words_per_minute=_MANDARIN_WORDS_PER_MINUTE,
    )
    parts = [mandarin_samples, _SILENCE]
    if request.english_text:
        english_samples = generate_samples(
            request.english_text,
            voice=_ENGLISH_VOICE,
            words_per_minute=_ENGLISH_WORDS_PER_MINUTE,
        )
        parts += [_SILENCE, english_samples, _SILENCE]
    return encode_samples(
        np.concatenate(parts), sample_rate=ESPEAK_SAMPLE_RATE, audio_format=audio_format
    )


def format_spoken_pinyin(request: SpeechRequest) -> str:
    """Return `request.text` as numbered pinyin after tone sandhi, keeping its other text."""
    tokens = annotate_text(request.text)
    if request.syllables is not None:
        tokens = _replace_readings(tokens, request.syllables)
    parts: list[str] = []
    for is_mandarin, phrase in groupby(tokens, key=lambda token: bool(token.syllables)):
        if is_mandarin:
            parts += map(_respell_syllable, apply_tone_sandhi(list(phrase)))
        else:
            parts.append(format_pinyin(list(phrase)))
    return " ".join(parts)


def _respell_syllable(syllable: str) -> str:
    """Respell the syllables that the voice would read as English: erhua and those in -iong."""
    return "er5" if syllable == ERHUA_SYLLABLE else syllable.replace("iong", "i5yong")


def _replace_readings(tokens: Sequence[Token], syllables: Sequence[str]) -> list[Token]:
    remaining_syllables = iter(syllables)
    result = []
    for token in tokens:
        syllable_count = len(extract_han_characters(token.text))
        result.append(replace(token, syllables=tuple(islice(remaining_syllables, syllable_count))))
    return result

"""The words and example sentences that have audio, by key, each with its committed reading."""

import re
import unicodedata
from collections.abc import Mapping, Sequence
from functools import cache

from django.conf import settings
from pypinyin import Style, pinyin

from lexicon import extract_han_characters, read_tsv_rows
from lexicon.pinyin import NEUTRAL_TONE
from lexicon.words import Word, get_words_by_id
from tutor.interfaces import SpeechRequest

WORD_KEY_PREFIX = "word-"
EXAMPLE_KEY_PREFIX = "example-"

_TONES_BY_MARK = {"\u0304": 1, "\u0301": 2, "\u030c": 3, "\u0300": 4}
_LETTER_PATTERN = re.compile(f"([a-z])([{''.join(_TONES_BY_MARK)}]?)")
# Readings in the content that pypinyin lacks.
_ADDITIONAL_READINGS = {"儿": ["r"], "嗯": ["ng", "en"]}

# A pinyin letter and its combining tone mark, which may be empty.
Letter = tuple[str, str]


def list_audio_keys() -> list[str]:
    return [
        *(WORD_KEY_PREFIX + word_id for word_id in get_words_by_id()),
        *(EXAMPLE_KEY_PREFIX + example_id for example_id in _load_examples()),
    ]


def find_speech_request(key: str) -> SpeechRequest | None:
    """Returns what the audio `key` says, or None for a key that names no content."""
    if key.startswith(WORD_KEY_PREFIX):
        word = get_words_by_id().get(key.removeprefix(WORD_KEY_PREFIX))
        return _build_word_request(word) if word else None
    if key.startswith(EXAMPLE_KEY_PREFIX):
        row = _load_examples().get(key.removeprefix(EXAMPLE_KEY_PREFIX))
        return _build_example_request(row) if row else None
    return None


def align_pinyin(hanzi: str, printed_pinyin: str) -> tuple[str, ...] | None:
    """Returns a numbered syllable per Han character, or None if `printed_pinyin` does not fit."""
    decomposed = unicodedata.normalize("NFD", printed_pinyin.lower()).replace("u\u0308", "v")
    words = [_LETTER_PATTERN.findall(word) for word in re.split("[ '’-]", decomposed)]
    return _align_words(extract_han_characters(hanzi), [word for word in words if word])


def _align_words(characters: Sequence[str], words: list[list[Letter]]) -> tuple[str, ...] | None:
    if not characters or not words:
        return None if characters or words else ()
    word, *later_words = words
    for reading in _get_toneless_readings(characters[0]):
        letters, remainder = word[: len(reading)], word[len(reading) :]
        if "".join(letter for letter, _ in letters) != reading:
            continue
        remaining_words = [remainder, *later_words] if remainder else later_words
        later_syllables = _align_words(characters[1:], remaining_words)
        if later_syllables is not None:
            tone = next((_TONES_BY_MARK[mark] for _, mark in letters if mark), NEUTRAL_TONE)
            return (f"{reading}{tone}", *later_syllables)
    return None


@cache
def _get_toneless_readings(character: str) -> list[str]:
    readings = pinyin(character, Style.NORMAL, heteronym=True)[0]
    return sorted([*readings, *_ADDITIONAL_READINGS.get(character, [])], key=len, reverse=True)


def _build_word_request(word: Word) -> SpeechRequest:
    # The halves of a paired conjunction, such as 虽然……但是……, are separated by a pause.
    text = word.simplified.removesuffix("……").replace("……", "，")
    return SpeechRequest(text=text, syllables=word.syllables)


def _build_example_request(row: Mapping[str, str]) -> SpeechRequest:
    return SpeechRequest(text=row["hanzi"], syllables=align_pinyin(row["hanzi"], row["pinyin"]))


@cache
def _load_examples() -> Mapping[str, Mapping[str, str]]:
    paths = sorted((settings.CONTENT_DIRECTORY / "examples").glob("*.tsv"))
    return {
        row["example_id"]: {"hanzi": row["hanzi"], "pinyin": row["pinyin"]}
        for path in paths
        for row in read_tsv_rows(path)
    }

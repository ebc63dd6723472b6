"""The difficulty of one word on the HSK 2.0 scale, from both standards and its characters."""

from collections.abc import Mapping
from functools import cache
from typing import NamedTuple

from lexicon.segmentation import PROPER_NOUN, get_parts_of_speech
from lexicon.tokens import Token
from lexicon.words import ADVANCED_LEVEL, get_word, get_words_by_id

MIN_DIFFICULTY = 1.0

# Fitted to graded sentences; docs/lexicon.md gives the method.
_REGRADED_WORD_OFFSET = 0.5
_HSK3_ONLY_LEVEL_WEIGHT = 0.35
_UNLISTED_CHARACTER_WEIGHT = 0.65
_UNLISTED_WORD_OFFSET = 0.6
_UNLISTED_IDIOM_OFFSET = 2.1
_IDIOM_LENGTH = 4


class _CharacterLevels(NamedTuple):
    hsk2: int = ADVANCED_LEVEL
    hsk3: int = ADVANCED_LEVEL


def calculate_word_difficulty(token: Token) -> float:
    word = get_word(token.word_id) if token.word_id else None
    if word is None or not word.is_listed:
        return _calculate_unlisted_difficulty(token.text)
    if word.hsk2_level is None:
        # Most of these are transparent compounds that HSK 2.0 left to their characters.
        character_level = min(_get_highest_character_levels(token.text).hsk2, word.level + 1)
        return character_level + _HSK3_ONLY_LEVEL_WEIGHT * (word.level - character_level)
    # HSK 3.0 moved everyday words such as 饺子 down by several levels.
    is_regraded = word.hsk2_level - word.level > 1
    return word.level + _REGRADED_WORD_OFFSET if is_regraded else word.hsk2_level


def _calculate_unlisted_difficulty(text: str) -> float:
    if PROPER_NOUN in get_parts_of_speech(text):
        return MIN_DIFFICULTY
    levels = _get_highest_character_levels(text)
    offset = _UNLISTED_IDIOM_OFFSET if len(text) >= _IDIOM_LENGTH else _UNLISTED_WORD_OFFSET
    return _UNLISTED_CHARACTER_WEIGHT * (levels.hsk2 + levels.hsk3) / 2 + offset


def _get_highest_character_levels(text: str) -> _CharacterLevels:
    levels = [_index_character_levels().get(character, _CharacterLevels()) for character in text]
    return _CharacterLevels(max(item.hsk2 for item in levels), max(item.hsk3 for item in levels))


@cache
def _index_character_levels() -> Mapping[str, _CharacterLevels]:
    """Map each character to the level at which each standard first uses it."""
    index: dict[str, _CharacterLevels] = {}
    for word in get_words_by_id().values():
        for character in word.simplified:
            known = index.get(character, _CharacterLevels())
            index[character] = _CharacterLevels(
                min(known.hsk2, word.hsk2_level or ADVANCED_LEVEL),
                min(known.hsk3, word.hsk3_level or ADVANCED_LEVEL),
            )
    return index

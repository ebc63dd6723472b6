"""Readings of single characters."""

from collections import Counter, defaultdict
from collections.abc import Mapping
from functools import cache

from pypinyin import Style, pinyin

from lexicon.pinyin import ERHUA_SYLLABLE, NEUTRAL_TONE, get_tone
from lexicon.words import get_words_by_id

# Particles have no homophone with a single reading. Alone, these are read in the neutral tone.
_NEUTRAL_HOMOPHONES = {"de5": "的"}


def get_default_reading(character: str) -> str | None:
    """Return the usual reading of a character outside any word, or None if it is unknown."""
    dictionary_readings = _get_dictionary_readings(character)
    listed_readings = _count_listed_readings().get(character)
    if listed_readings and dictionary_readings[0] not in listed_readings:
        return listed_readings.most_common(1)[0][0]
    return dictionary_readings[0] if dictionary_readings else None


def has_several_readings(character: str) -> bool:
    """Whether current Mandarin reads `character` in several ways, apart from weak syllables."""
    return len(_get_current_readings(character)) > 1


@cache
def find_homophone(character: str, syllable: str) -> str:
    """Return a character that can only be read as `syllable`, or else `character` itself."""
    if not has_several_readings(character):
        return character
    candidates = [
        candidate
        for candidate, readings in _count_listed_readings().items()
        if syllable in readings and not has_several_readings(candidate)
    ]
    return min(
        candidates,
        key=lambda candidate: (len(_get_dictionary_readings(candidate)), candidate),
        default=_NEUTRAL_HOMOPHONES.get(syllable, character),
    )


def _get_current_readings(character: str) -> set[str]:
    listed_readings = _count_listed_readings().get(character, ())
    return {*listed_readings, *_get_dictionary_readings(character)[:1]}


def _get_dictionary_readings(character: str) -> list[str]:
    """Return pypinyin's readings, which include archaic ones, with the usual reading first."""
    readings = pinyin(
        character, Style.TONE3, heteronym=True, errors="ignore", neutral_tone_with_five=True
    )
    return readings[0] if readings else []


@cache
def _count_listed_readings() -> Mapping[str, Counter[str]]:
    """Count each character's readings in the word list, without weakened syllables."""
    counts: defaultdict[str, Counter[str]] = defaultdict(Counter)
    for word in get_words_by_id().values():
        characters = word.simplified.replace("…", "")
        for character, syllable in zip(characters, word.syllables, strict=True):
            is_weakened = len(characters) > 1 and get_tone(syllable) == NEUTRAL_TONE
            if not is_weakened and syllable != ERHUA_SYLLABLE:
                counts[character][syllable] += 1
    return dict(counts)

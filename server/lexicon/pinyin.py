"""Numbered pinyin syllables: `nv3`, with 5 for the neutral tone and `r5` for erhua."""

from collections.abc import Sequence
from functools import cache

from pypinyin.contrib.tone_convert import to_tone

ERHUA_SYLLABLE = "r5"
NEUTRAL_TONE = 5


def get_tone(syllable: str) -> int:
    return int(syllable[-1])


def replace_tone(syllable: str, tone: int) -> str:
    return f"{syllable[:-1]}{tone}"


def format_syllables(syllables: Sequence[str]) -> str:
    """Spell one word with tone marks: `nv3 er2` gives `nǚ'ér`."""
    return "".join(
        ("'" if index and syllable[0] in "aoe" else "") + _add_tone_mark(syllable)
        for index, syllable in enumerate(syllables)
    )


@cache
def _add_tone_mark(syllable: str) -> str:
    return to_tone(syllable)

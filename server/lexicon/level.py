"""Estimates the HSK level of a text."""

from dataclasses import dataclass
from decimal import Decimal

from lexicon.annotation import annotate_text
from lexicon.normalization import contains_mandarin
from lexicon.words import Word, get_words_by_id


@dataclass(frozen=True, slots=True)
class GrammarPattern:
    label: str
    level: int


@dataclass(frozen=True, kw_only=True)
class LevelEstimate:
    """`level` is 1.0 to 6.0. The evidence is sorted with the highest level first."""

    level: Decimal
    words: tuple[Word, ...]
    grammar_patterns: tuple[GrammarPattern, ...]


def estimate_level(text: str) -> LevelEstimate | None:
    """Return the level of `text` with its evidence, or None if it has no Mandarin."""
    if not contains_mandarin(text):
        return None
    word_ids = dict.fromkeys(token.word_id for token in annotate_text(text) if token.word_id)
    words = sorted((get_words_by_id()[i] for i in word_ids), key=lambda word: -word.level)
    levels = [min(word.level, 6) for word in words[:2]] or [1]
    level = Decimal(f"{sum(levels) / len(levels):.1f}")
    return LevelEstimate(level=level, words=tuple(words[:3]), grammar_patterns=())

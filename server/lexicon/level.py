"""Estimates the HSK level of a text from its hardest words and patterns and its length."""

import math
from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal
from functools import lru_cache

from lexicon.annotation import CACHED_TEXT_COUNT, annotate_text
from lexicon.difficulty import MIN_DIFFICULTY, calculate_word_difficulty
from lexicon.grammar import GrammarPattern, find_grammar_patterns
from lexicon.tokens import Token
from lexicon.words import Word, get_words_by_id

MIN_LEVEL = 1.0
MAX_LEVEL = 6.0
MAX_EVIDENCE_COUNT = 3

# Fitted to graded sentences; docs/lexicon.md gives the method.
_HARDEST_WEIGHT = 0.88
_SECOND_HARDEST_WEIGHT = 0.08
_LOG_LENGTH_WEIGHT = 0.35
_TYPICAL_CHARACTER_COUNT = 8
# One hard word does not show a high level: each character raises the ceiling by this much.
_CEILING_PER_CHARACTER = 0.7


@dataclass(frozen=True, kw_only=True)
class LevelEstimate:
    """`level` is 1.0 to 6.0. The evidence is sorted with the highest level first."""

    level: Decimal
    words: tuple[Word, ...]
    grammar_patterns: tuple[GrammarPattern, ...]


@lru_cache(CACHED_TEXT_COUNT)
def estimate_level(text: str) -> LevelEstimate | None:
    """Return the level of `text` with its evidence, or None if it has no Mandarin."""
    tokens = annotate_text(text)
    distinct_tokens = _select_distinct_words(tokens)
    if not distinct_tokens:
        return None
    patterns = find_grammar_patterns(tokens)
    words = [get_words_by_id()[token.word_id] for token in distinct_tokens if token.word_id]
    words = [word for word in words if word.is_listed]
    words.sort(key=lambda word: (word.level, len(word.simplified)), reverse=True)
    return LevelEstimate(
        level=Decimal(f"{_calculate_level(distinct_tokens, patterns):.1f}"),
        words=tuple(words[:MAX_EVIDENCE_COUNT]),
        grammar_patterns=tuple(patterns[:MAX_EVIDENCE_COUNT]),
    )


def _select_distinct_words(tokens: Sequence[Token]) -> list[Token]:
    """Keep each word's first occurrence, so that repetition does not count as length."""
    distinct: dict[str, Token] = {}
    for token in tokens:
        if token.syllables:
            distinct.setdefault(token.text, token)
    return list(distinct.values())


def _calculate_level(tokens: Sequence[Token], patterns: Sequence[GrammarPattern]) -> float:
    grammar_level = patterns[0].level if patterns else MIN_DIFFICULTY
    difficulties = [grammar_level, *map(calculate_word_difficulty, tokens)]
    hardest, second_hardest = sorted(difficulties, reverse=True)[:2]
    character_count = sum(len(token.text) for token in tokens)
    level = (
        MIN_LEVEL
        + _HARDEST_WEIGHT * (hardest - MIN_DIFFICULTY)
        + _SECOND_HARDEST_WEIGHT * (second_hardest - MIN_DIFFICULTY)
        + _LOG_LENGTH_WEIGHT * math.log(character_count / _TYPICAL_CHARACTER_COUNT)
    )
    ceiling = MIN_LEVEL + _CEILING_PER_CHARACTER * (character_count - 1)
    return max(MIN_LEVEL, min(level, ceiling, MAX_LEVEL))

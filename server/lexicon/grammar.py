"""Finds grammar patterns of the HSK syllabus in annotated text."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache
from itertools import accumulate

from lexicon.patterns import compile_pattern
from lexicon.tokens import Token
from lexicon.tsv import DATA_DIRECTORY, read_tsv_rows


@dataclass(frozen=True, slots=True)
class GrammarPattern:
    """`label` needs no translation: it has only Chinese and the placeholders A, B, V and X."""

    label: str
    level: int


def find_grammar_patterns(tokens: Sequence[Token]) -> list[GrammarPattern]:
    """Return the patterns that start and end at word boundaries, highest level first."""
    text = "".join(token.text for token in tokens)
    boundaries = set(accumulate((len(token.text) for token in tokens), initial=0))
    return [
        pattern
        for pattern, expression in _load_patterns()
        if any(boundaries.issuperset(match.span()) for match in expression.finditer(text))
    ]


@cache
def _load_patterns() -> list[tuple[GrammarPattern, re.Pattern[str]]]:
    rows = read_tsv_rows(DATA_DIRECTORY / "grammar_patterns.tsv")
    return [
        (GrammarPattern(row["label"], int(row["level"])), compile_pattern(row["pattern"]))
        for row in sorted(rows, key=lambda row: row["level"], reverse=True)
    ]

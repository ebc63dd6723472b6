"""Rules that choose a reading from a word's neighbors. docs/lexicon.md describes the format."""

import re
from collections.abc import Mapping
from dataclasses import dataclass
from functools import cache

from lexicon.patterns import compile_pattern
from lexicon.tsv import DATA_DIRECTORY, read_tsv_rows

_RULE_FILES = ("character_readings.tsv", "phrase_readings.tsv")
# A word character that no rule names.
_ANY_NEIGHBOR = "_"


@dataclass(frozen=True, kw_only=True, slots=True)
class ReadingContext:
    text_before: str
    text_after: str
    previous_parts_of_speech: frozenset[str] = frozenset()
    next_parts_of_speech: frozenset[str] = frozenset()


@dataclass(frozen=True, kw_only=True, slots=True)
class ReadingRule:
    """`word_readings` has one item per word: a rule may split its text into several words."""

    word_readings: tuple[tuple[str, ...], ...]
    before: re.Pattern[str]
    after: re.Pattern[str]
    previous_parts_of_speech: frozenset[str]
    next_parts_of_speech: frozenset[str]

    def matches(self, context: ReadingContext) -> bool:
        return bool(
            _matches_any(self.previous_parts_of_speech, context.previous_parts_of_speech)
            and _matches_any(self.next_parts_of_speech, context.next_parts_of_speech)
            and self.after.match(context.text_after)
            and self.before.search(context.text_before)
        )


def find_reading_rule(text: str, context: ReadingContext) -> ReadingRule | None:
    return next((rule for rule in get_reading_rules().get(text, ()) if rule.matches(context)), None)


def find_compound_reading(word: str, index: int) -> str | None:
    """Return the reading of `word[index]` if a rule names its neighbor inside the word."""
    context = ReadingContext(text_before=word[:index], text_after=word[index + 1 :])
    rule = find_reading_rule(word[index], context)
    is_specific = rule is not None and (
        not rule.before.search(_ANY_NEIGHBOR * index)
        or not rule.after.match(_ANY_NEIGHBOR * (len(word) - index - 1))
    )
    return rule.word_readings[0][0] if rule and is_specific else None


@cache
def get_reading_rules() -> Mapping[str, list[ReadingRule]]:
    rules: dict[str, list[ReadingRule]] = {}
    for file_name in _RULE_FILES:
        for row in read_tsv_rows(DATA_DIRECTORY / file_name):
            rules.setdefault(row["text"], []).append(_parse_rule(row))
    return rules


def _parse_rule(row: Mapping[str, str]) -> ReadingRule:
    return ReadingRule(
        word_readings=tuple(tuple(word.split()) for word in row["reading"].split("/")),
        before=compile_pattern(rf"(?:{row['before']})\Z"),
        after=compile_pattern(row["after"]),
        previous_parts_of_speech=frozenset(filter(None, row["previous"].split(","))),
        next_parts_of_speech=frozenset(filter(None, row["next"].split(","))),
    )


def _matches_any(expected: frozenset[str], actual: frozenset[str]) -> bool:
    return not expected or not expected.isdisjoint(actual)

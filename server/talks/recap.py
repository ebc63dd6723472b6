from collections.abc import Iterable
from dataclasses import dataclass
from decimal import Decimal

from lexicon import annotate_text
from talks.models import Talk, Turn


@dataclass(frozen=True, kw_only=True)
class Recap:
    phrases: list[Turn]
    word_ids: list[str]
    spoken_target_word_ids: list[str]
    levels: list[Decimal]


def extract_word_ids(texts: Iterable[str]) -> list[str]:
    """Returns the listed words in `texts`, once each, in order of appearance."""
    tokens = (token for text in texts for token in annotate_text(text))
    return list(dict.fromkeys(token.word_id for token in tokens if token.word_id))


def build_recap(talk: Talk) -> Recap:
    phrases = [turn for turn in talk.turns.all() if turn.is_mandarin]
    spoken_word_ids = set(extract_word_ids(turn.transcript for turn in phrases))
    levels = [turn.level_after for turn in phrases if turn.level_after is not None]
    initial_level = next((turn.level_before for turn in phrases if turn.level_after), None)
    return Recap(
        phrases=phrases,
        word_ids=extract_word_ids(turn.corrected_text or turn.transcript for turn in phrases),
        spoken_target_word_ids=[id_ for id_ in talk.target_word_ids if id_ in spoken_word_ids],
        levels=[initial_level, *levels] if initial_level else levels,
    )

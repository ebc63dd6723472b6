"""The unit of annotated text."""

from collections.abc import Sequence
from dataclasses import dataclass

from lexicon.pinyin import format_syllables

_ASCII_PUNCTUATION = str.maketrans("，。！？：；、", ",.!?:;,")
_OPENING_PUNCTUATION = tuple("“‘（《(")
_CLOSING_PUNCTUATION = tuple(",.!?:;”’）》)…%")


@dataclass(frozen=True, kw_only=True, slots=True)
class Token:
    """A word with one numbered syllable per character, or other text with no syllables.

    As in textbooks, `syllables` shows the sandhi of 一 and 不 but not that of third tones.
    """

    text: str
    syllables: tuple[str, ...] = ()
    word_id: str | None = None

    @property
    def pinyin(self) -> str:
        return format_syllables(self.syllables)


def format_pinyin(tokens: Sequence[Token]) -> str:
    """Return a line of pinyin with spaces between words, keeping punctuation and other text."""
    line = ""
    for token in tokens:
        text = token.pinyin or token.text.translate(_ASCII_PUNCTUATION).strip()
        is_attached = text.startswith(_CLOSING_PUNCTUATION) or line.endswith(_OPENING_PUNCTUATION)
        line += text if is_attached or not line or not text else f" {text}"
    return line

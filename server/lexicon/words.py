"""The HSK word list, read once per process from `content/words/`."""

from collections.abc import Mapping
from dataclasses import dataclass
from functools import cache

from django.conf import settings
from django.core.exceptions import ImproperlyConfigured

from lexicon.tsv import read_tsv_rows

MEANING_LANGUAGES = ("en", "es", "vi", "th", "id")
ADVANCED_LEVEL = 7


@dataclass(frozen=True, kw_only=True, slots=True)
class Word:
    """A headword. The combined HSK 3.0 level 7-9 is `ADVANCED_LEVEL`."""

    word_id: str
    simplified: str
    traditional: str
    pinyin: str
    syllables: tuple[str, ...]
    hsk2_level: int | None
    hsk3_level: int | None
    parts_of_speech: tuple[str, ...]

    @property
    def is_listed(self) -> bool:
        """False for a measure word, such as 杯, that nouns need but neither standard lists."""
        return bool(self.hsk2_level or self.hsk3_level)

    @property
    def level(self) -> int:
        """The lower of the word's levels in the two standards; `ADVANCED_LEVEL` if unlisted."""
        return min(self.hsk2_level or ADVANCED_LEVEL, self.hsk3_level or ADVANCED_LEVEL)


def get_word(word_id: str) -> Word | None:
    return get_words_by_id().get(word_id)


def find_words(simplified: str) -> tuple[Word, ...]:
    """Return the words spelled `simplified`, lowest level first."""
    return get_words_by_spelling().get(simplified, ())


@cache
def get_words_by_id() -> Mapping[str, Word]:
    directory = settings.CONTENT_DIRECTORY / "words"
    paths = sorted(directory.glob("*.tsv"))
    if not paths:
        raise ImproperlyConfigured(f"CONTENT_DIRECTORY has no word files in {directory}")
    return {row["word_id"]: _parse_word(row) for path in paths for row in read_tsv_rows(path)}


@cache
def get_words_by_spelling() -> Mapping[str, tuple[Word, ...]]:
    index: dict[str, tuple[Word, ...]] = {}
    for word in sorted(get_words_by_id().values(), key=_get_sort_key):
        index[word.simplified] = (*index.get(word.simplified, ()), word)
    return index


def _get_sort_key(word: Word) -> tuple[int, int]:
    return word.level, word.hsk3_level or ADVANCED_LEVEL


def _parse_word(row: Mapping[str, str]) -> Word:
    return Word(
        word_id=row["word_id"],
        simplified=row["simplified"],
        traditional=row["traditional"],
        pinyin=row["pinyin"].split("/")[0],
        syllables=tuple(row["pinyin_numbered"].split()),
        hsk2_level=_parse_level(row["hsk2_level"]),
        hsk3_level=_parse_level(row["hsk3_level"]),
        parts_of_speech=tuple(filter(None, row["part_of_speech"].split(","))),
    )


def _parse_level(text: str) -> int | None:
    return int(text.split("-")[0]) if text else None

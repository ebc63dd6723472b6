"""Splits text into the words that a learner would look up.

jieba finds the boundaries. Its dictionary also holds free combinations such as 长得 and 很多,
which are split further into listed words.
"""

import re
import threading
from dataclasses import dataclass
from functools import cache, lru_cache

import rjieba

from lexicon.characters import has_several_readings
from lexicon.normalization import HAN_CHARACTER_CLASS, contains_mandarin
from lexicon.phrases import is_phrase
from lexicon.reading_rules import get_reading_rules
from lexicon.words import ADVANCED_LEVEL, find_words, get_words_by_spelling

IDIOM = "idiom"
PROPER_NOUN = "proper-noun"

_SCRIPT_RUN = re.compile(
    rf"[{HAN_CHARACTER_CLASS}]+|[^\W{HAN_CHARACTER_CLASS}]+(?:['’.:][0-9a-z]+)*|.", re.DOTALL
)
# jieba's tags, by their longest listed prefix.
_PARTS_OF_SPEECH_BY_TAG = {
    **dict.fromkeys(("nr", "ns", "nt", "nz"), PROPER_NOUN),
    **dict.fromkeys(("n", "t", "s", "f"), "noun"),
    **dict.fromkeys(("a", "z", "b"), "adjective"),
    "v": "verb",
    "d": "adverb",
    "r": "pronoun",
    "m": "numeral",
    "q": "classifier",
    "i": IDIOM,
}
# Low enough that a word which jieba lacks never outweighs two common words.
_ADDED_WORD_FREQUENCY = 20
# jieba cannot add words while another thread is segmenting.
_REGISTRATION_LOCK = threading.Lock()
_MAX_BASIC_LEVEL = 3
_LEADING_FUNCTION_WORD = re.compile("[我你您他她它这那哪每几两]|[一二三四五六七八九十半]{2}")
_LEADING_MODIFIERS = frozenset("不没很太最更都也还就再又真挺只才别先多好想要会能在去来")
_TRAILING_FUNCTION_WORDS = frozenset(
    "了着过得的吗呢吧啊们是在给到完好懂错来去上下出进起走开见掉住成里中点些儿"
)


@dataclass(frozen=True, slots=True)
class Segment:
    text: str
    parts_of_speech: frozenset[str] = frozenset()


def segment_text(text: str) -> list[Segment]:
    """Return segments whose texts concatenate to `text`."""
    with _REGISTRATION_LOCK:
        _register_words()
    segments: list[Segment] = []
    for run in _SCRIPT_RUN.findall(text):
        if contains_mandarin(run):
            for word in rjieba.cut(run, False):
                pieces = _split_free_combination(word)
                segments += (Segment(piece, get_parts_of_speech(piece)) for piece in pieces)
        else:
            segments.append(Segment(run, frozenset({"numeral"} if run[0].isdigit() else ())))
    return segments


@lru_cache(maxsize=4096)
def get_parts_of_speech(text: str) -> frozenset[str]:
    """Return a word's parts of speech from the word list, or else from jieba's dictionary."""
    listed = frozenset(part for word in find_words(text) for part in word.parts_of_speech)
    if listed:
        return listed
    tag = rjieba.tag(text, False)[0][1]
    part = _PARTS_OF_SPEECH_BY_TAG.get(tag[:2]) or _PARTS_OF_SPEECH_BY_TAG.get(tag[:1])
    return frozenset({part} if part else ())


@cache
def _register_words() -> None:
    for text in (*get_words_by_spelling(), *get_reading_rules()):
        if not rjieba.has_word(text):
            rjieba.add_word(text, _ADDED_WORD_FREQUENCY, tag="x")
        if _is_basic_compound(text) and len(rjieba.cut(text, False)) > 1:
            rjieba.add_word(text, rjieba.suggest_freq(text), tag="x")


@lru_cache(maxsize=4096)
def _split_free_combination(text: str) -> tuple[str, ...]:
    if len(text) == 1 or _is_known(text):
        return (text,)
    pieces = _split_into_known_words(text)
    is_split = _is_free_combination(text, pieces) or _needs_reading_rules(text, pieces)
    return pieces if is_split else (text,)


def _needs_reading_rules(text: str, pieces: tuple[str, ...]) -> bool:
    """Whether no dictionary reads the whole, so that its pieces must be read in their context."""
    return (
        not is_phrase(text)
        and all(map(_is_known, pieces))
        and any(has_several_readings(piece) for piece in pieces if len(piece) == 1)
    )


def _is_free_combination(text: str, pieces: tuple[str, ...]) -> bool:
    whole = get_parts_of_speech(text)
    first, second = map(get_parts_of_speech, pieces[:2])
    if pieces[-1] == "儿" or any(_is_basic_compound(piece) for piece in pieces):
        return True
    if IDIOM in whole and is_phrase(text):
        return False
    if _LEADING_FUNCTION_WORD.match(text):
        return True
    if "numeral" in first:
        return bool(second & {"classifier", "numeral"}) or PROPER_NOUN not in whole
    if not all(map(_is_known, pieces)):
        return False
    if any(len(piece) > 1 for piece in pieces):
        return True
    if PROPER_NOUN not in whole and max(map(_get_level, pieces)) <= _MAX_BASIC_LEVEL:
        return True
    if pieces[0] in _LEADING_MODIFIERS and second & {"verb", "adjective", "adverb"}:
        return True
    return pieces[0] == pieces[-1] or pieces[-1] in _TRAILING_FUNCTION_WORDS


def _is_basic_compound(text: str) -> bool:
    return len(text) > 1 and _get_level(text) <= _MAX_BASIC_LEVEL


def _split_into_known_words(text: str) -> tuple[str, ...]:
    """Return the split with the fewest pieces and then the lowest levels."""
    best_splits: list[tuple[str, ...]] = [()]
    for end in range(1, len(text) + 1):
        candidates = (
            (*best_splits[start], text[start:end])
            for start in range(end)
            if end - start == 1 or _is_known(text[start:end])
        )
        best_splits.append(min(candidates, key=_calculate_split_cost))
    return best_splits[-1]


def _calculate_split_cost(pieces: tuple[str, ...]) -> tuple[int, int]:
    return len(pieces), sum(map(_get_level, pieces))


def _get_level(text: str) -> int:
    return min((word.level for word in find_words(text)), default=ADVANCED_LEVEL)


def _is_known(text: str) -> bool:
    return bool(find_words(text)) or text in get_reading_rules()

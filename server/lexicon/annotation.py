"""Annotates text with readings and word ids."""

from collections.abc import Iterator, Sequence
from dataclasses import replace

from pypinyin import Style, lazy_pinyin
from pypinyin.constants import PHRASES_DICT

from lexicon.characters import get_default_reading
from lexicon.normalization import contains_mandarin, normalize_text
from lexicon.pinyin import ERHUA_SYLLABLE, NEUTRAL_TONE, replace_tone
from lexicon.reading_rules import ReadingContext, find_reading_rule
from lexicon.sandhi import apply_yi_bu_sandhi
from lexicon.segmentation import Segment, segment_text
from lexicon.tokens import Token
from lexicon.words import find_words

_CONTEXT_CHARACTER_COUNT = 20


def annotate_text(text: str) -> list[Token]:
    """Return tokens whose texts concatenate to `normalize_text(text)`."""
    normalized_text = normalize_text(text)
    segments = segment_text(normalized_text)
    tokens: list[Token] = []
    for segment, context in zip(segments, _get_contexts(normalized_text, segments), strict=True):
        for token in _create_tokens(segment.text, context):
            if token.syllables == (ERHUA_SYLLABLE,) and tokens and tokens[-1].syllables:
                token = _attach_erhua(tokens.pop(), token)
            tokens.append(token)
    return apply_yi_bu_sandhi(tokens)


def _get_contexts(text: str, segments: Sequence[Segment]) -> Iterator[ReadingContext]:
    padded = [Segment(""), *segments, Segment("")]
    end = 0
    for previous, segment, following in zip(padded, padded[1:], padded[2:], strict=False):
        start, end = end, end + len(segment.text)
        yield ReadingContext(
            text_before=text[max(start - _CONTEXT_CHARACTER_COUNT, 0) : start],
            text_after=text[end : end + _CONTEXT_CHARACTER_COUNT],
            previous_parts_of_speech=previous.parts_of_speech,
            next_parts_of_speech=following.parts_of_speech,
        )


def _create_tokens(text: str, context: ReadingContext) -> Iterator[Token]:
    if not contains_mandarin(text):
        yield Token(text=text)
    elif rule := find_reading_rule(text, context):
        for syllables in rule.word_readings:
            yield _create_word_token(text[: len(syllables)], syllables)
            text = text[len(syllables) :]
    elif words := find_words(text):
        yield Token(text=text, syllables=words[0].syllables, word_id=words[0].word_id)
    else:
        yield Token(text=text, syllables=_get_unlisted_reading(text))


def _create_word_token(text: str, syllables: tuple[str, ...]) -> Token:
    """Link the listed word with this reading, or else the one that it is a weak form of."""
    words = find_words(text)
    matches = [word for word in words if word.syllables == syllables] or [
        word for word in words if _is_weak_form(syllables, word.syllables)
    ]
    return Token(text=text, syllables=syllables, word_id=matches[0].word_id if matches else None)


def _is_weak_form(syllables: Sequence[str], full_syllables: Sequence[str]) -> bool:
    return all(
        syllable in (full_syllable, replace_tone(full_syllable, NEUTRAL_TONE))
        for syllable, full_syllable in zip(syllables, full_syllables, strict=True)
    )


def _get_unlisted_reading(text: str) -> tuple[str, ...]:
    if text in PHRASES_DICT:
        syllables = lazy_pinyin(text, Style.TONE3, neutral_tone_with_five=True)
    else:
        syllables = [reading for reading in map(get_default_reading, text) if reading]
    return tuple(syllables) if len(syllables) == len(text) else ()


def _attach_erhua(word: Token, suffix: Token) -> Token:
    token = _create_word_token(word.text + suffix.text, word.syllables + suffix.syllables)
    return replace(token, word_id=token.word_id or word.word_id)

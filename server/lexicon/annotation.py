"""Annotates text with readings and word ids."""

from collections.abc import Iterator, Sequence
from dataclasses import replace
from functools import lru_cache

from lexicon.characters import get_default_reading
from lexicon.neutral_tones import apply_neutral_tones
from lexicon.normalization import contains_mandarin, normalize_text
from lexicon.phrases import get_phrase_syllables, is_phrase
from lexicon.pinyin import ERHUA_SYLLABLE, NEUTRAL_TONE, replace_tone
from lexicon.reading_rules import ReadingContext, find_compound_reading, find_reading_rule
from lexicon.sandhi import apply_yi_bu_sandhi
from lexicon.segmentation import Segment, segment_text
from lexicon.tokens import Token
from lexicon.words import find_words

_CONTEXT_CHARACTER_COUNT = 20
# A turn needs its transcript's tokens five times, so the cache covers the turns in progress.
CACHED_TEXT_COUNT = 512


@lru_cache(CACHED_TEXT_COUNT)
def annotate_text(text: str) -> Sequence[Token]:
    """Return tokens whose texts concatenate to `normalize_text(text)`."""
    normalized_text = normalize_text(text)
    segments = segment_text(normalized_text)
    tokens: list[Token] = []
    for segment, context in zip(segments, _get_contexts(normalized_text, segments), strict=True):
        for token in _create_tokens(segment.text, context):
            if token.syllables == (ERHUA_SYLLABLE,) and tokens and tokens[-1].syllables:
                token = _attach_erhua(tokens.pop(), token)
            tokens.append(token)
    return tuple(apply_neutral_tones(apply_yi_bu_sandhi(tokens)))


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
        yield _create_word_token(text, _get_unlisted_reading(text))


def _create_word_token(text: str, syllables: tuple[str, ...]) -> Token:
    """Link the listed word with this reading, which may be listed with erhua, as 聊天儿 is."""
    candidates = (*find_words(text), *find_words(f"{text}儿"))
    readings = (syllables, (*syllables, ERHUA_SYLLABLE))
    word_id = next((word.word_id for word in candidates if word.syllables in readings), None)
    word_id = word_id or _find_full_form(text, syllables)
    return Token(text=text, syllables=syllables, word_id=word_id)


def _find_full_form(text: str, syllables: tuple[str, ...]) -> str | None:
    """Return the id of the word that differs from `syllables` only in their neutral tones."""
    for word in find_words(text):
        pairs = zip(syllables, word.syllables, strict=True)
        if all(spoken in (listed, replace_tone(listed, NEUTRAL_TONE)) for spoken, listed in pairs):
            return word.word_id
    return None


def _get_unlisted_reading(text: str) -> tuple[str, ...]:
    if is_phrase(text):
        syllables = get_phrase_syllables(text)
    else:
        syllables = [reading for reading in map(get_default_reading, text) if reading]
    if len(syllables) != len(text):
        return ()
    return tuple(find_compound_reading(text, index) or item for index, item in enumerate(syllables))


def _attach_erhua(word: Token, suffix: Token) -> Token:
    token = _create_word_token(word.text + suffix.text, word.syllables + suffix.syllables)
    return replace(token, word_id=token.word_id or word.word_id)

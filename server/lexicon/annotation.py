"""Annotates text with readings and word ids."""

from pypinyin import Style, lazy_pinyin

from lexicon.normalization import contains_mandarin, normalize_text
from lexicon.segmentation import segment_text
from lexicon.tokens import Token
from lexicon.words import find_words


def annotate_text(text: str) -> list[Token]:
    """Return tokens whose texts concatenate to `normalize_text(text)`."""
    return [_create_token(segment.text) for segment in segment_text(normalize_text(text))]


def _create_token(text: str) -> Token:
    if words := find_words(text):
        return Token(text=text, syllables=words[0].syllables, word_id=words[0].word_id)
    if not contains_mandarin(text):
        return Token(text=text)
    syllables = lazy_pinyin(text, Style.TONE3, errors="ignore", neutral_tone_with_five=True)
    return Token(text=text, syllables=tuple(syllables))

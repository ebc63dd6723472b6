"""Syllables that lose their tone because of the words around them."""

from collections.abc import Sequence
from dataclasses import replace

from lexicon.pinyin import NEUTRAL_TONE, replace_tone
from lexicon.tokens import Token
from lexicon.words import get_word

_PADDING = Token(text="")


def apply_neutral_tones(tokens: Sequence[Token]) -> list[Token]:
    """Weaken 个 in 一个, the second 看 in 看看, 一 in 看一看 and 不 in 好不好."""
    padded = [_PADDING, *tokens, _PADDING]
    return [
        replace(token, syllables=(replace_tone(token.syllables[0], NEUTRAL_TONE),))
        if len(token.syllables) == 1 and _is_neutral(previous, token, following)
        else token
        for previous, token, following in zip(padded, tokens, padded[2:], strict=False)
    ]


def _is_neutral(previous: Token, token: Token, following: Token) -> bool:
    if token.text == "个":
        return bool(previous.text)
    if token.text == "不":
        return bool(previous.syllables) and following.text.startswith(previous.text)
    if token.text == "一":
        return _is_verb(previous) and following.text == previous.text
    return _is_verb(token) and previous.syllables == token.syllables and previous.text == token.text


def _is_verb(token: Token) -> bool:
    word = get_word(token.word_id) if token.word_id else None
    return word is not None and word.parts_of_speech[:1] == ("verb",)

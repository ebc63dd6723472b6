"""Tone changes in connected speech."""

from collections.abc import Sequence
from dataclasses import replace
from itertools import groupby, pairwise

from lexicon.pinyin import ERHUA_SYLLABLE, NEUTRAL_TONE, get_tone, replace_tone
from lexicon.tokens import Token

_DIGITS = frozenset("〇零一二三四五六七八九十")
_ORDINAL_PREFIXES = ("第", "初", "星期", "周", "礼拜", "之")
_ORDINAL_NOUNS = ("月", "号", "楼", "年级", "班", "等奖", "是", "加", "减")


def apply_tone_sandhi(tokens: Sequence[Token]) -> list[str]:
    """Return the numbered syllables of annotated text as they are spoken."""
    syllables: list[str] = []
    for _, phrase in groupby(tokens, key=lambda token: bool(token.syllables)):
        inside_words = [s for token in phrase for s in apply_third_tone_sandhi(token.syllables)]
        syllables += apply_third_tone_sandhi(inside_words)
    return syllables


def apply_third_tone_sandhi(syllables: Sequence[str]) -> list[str]:
    """Raise each third tone that precedes another, in a word or phrase with no pause."""
    spoken = list(syllables)
    indexes = [index for index, syllable in enumerate(syllables) if syllable != ERHUA_SYLLABLE]
    for index, next_index in pairwise(indexes):
        if get_tone(syllables[index]) == get_tone(syllables[next_index]) == 3:
            spoken[index] = replace_tone(syllables[index], 2)
    return spoken


def apply_yi_bu_sandhi(tokens: Sequence[Token]) -> list[Token]:
    """Change the tones of 一 and 不, except in words whose listed reading already does."""
    result = []
    for index, token in enumerate(tokens):
        if token.syllables and (len(token.text) == 1 or token.word_id is None):
            before = "".join(previous.text for previous in tokens[max(index - 2, 0) : index])
            token = _change_yi_bu_tones(token, before, tokens[index + 1 : index + 2])
        result.append(token)
    return result


def _change_yi_bu_tones(token: Token, before: str, following: Sequence[Token]) -> Token:
    syllables = list(token.syllables)
    if len(token.text) == 1 and following:
        syllables += following[0].syllables
    after = "".join(next_token.text for next_token in following)
    for index, character in enumerate(token.text[: len(syllables) - 1]):
        if get_tone(syllables[index]) == NEUTRAL_TONE:
            continue
        precedes_fourth_tone = get_tone(syllables[index + 1]) == 4
        if character == "不":
            syllables[index] = "bu2" if precedes_fourth_tone else "bu4"
        elif character == "一":
            if _is_ordinal_yi(before + token.text[:index], token.text[index + 1 :] + after):
                syllables[index] = "yi1"
            else:
                syllables[index] = "yi2" if precedes_fourth_tone else "yi4"
    return replace(token, syllables=tuple(syllables[: len(token.syllables)]))


def _is_ordinal_yi(before: str, after: str) -> bool:
    """Whether 一 is an ordinal or a digit of a longer number, where it keeps its first tone."""
    return (
        before.endswith(_ORDINAL_PREFIXES)
        or after.startswith(_ORDINAL_NOUNS)
        or before[-1:] in _DIGITS
        or after[:1] in _DIGITS
    )

"""Brings text to the simplified characters that the word list uses."""

import re
import unicodedata
from functools import cache

from opencc import OpenCC

HAN_CHARACTER_CLASS = "〇\u3400-\u4dbf\u4e00-\u9fff"
_HAN_CHARACTER = re.compile(f"[{HAN_CHARACTER_CLASS}]")
_FULL_WIDTH_ALPHANUMERICS = re.compile("[０-９Ａ-Ｚａ-ｚ]+")
_SPACE_BETWEEN_HAN = re.compile(f"(?<=[{HAN_CHARACTER_CLASS}]) (?=[{HAN_CHARACTER_CLASS}])")
_ZERO_WIDTH_CHARACTERS = re.compile("[\u200b-\u200f\u2060\ufeff]")
# Forms that OpenCC's t2s keeps. Its tw2s converts 著, but also turns simplified 显著 into 显着.
_VARIANT_FORMS = (
    (re.compile("(?<![显名巨原土卓论专编译拙昭微所合遗])著(?![名作称述者])"), "着"),
    (re.compile("甚(?=么)"), "什"),
    (re.compile("妳"), "你"),
    (re.compile("牠"), "它"),
)


def contains_mandarin(text: str) -> bool:
    return _HAN_CHARACTER.search(text) is not None


def extract_han_characters(text: str) -> str:
    return "".join(_HAN_CHARACTER.findall(text))


def normalize_text(text: str) -> str:
    """Return `text` in simplified characters, with no spaces between Han characters."""
    text = _ZERO_WIDTH_CHARACTERS.sub("", unicodedata.normalize("NFC", text))
    text = _FULL_WIDTH_ALPHANUMERICS.sub(
        lambda match: unicodedata.normalize("NFKC", match[0]), text
    )
    text = _SPACE_BETWEEN_HAN.sub("", " ".join(text.replace("\0", "").split()))
    text = _get_converter().convert(text)
    for pattern, replacement in _VARIANT_FORMS:
        text = pattern.sub(replacement, text)
    return text


@cache
def _get_converter() -> OpenCC:
    return OpenCC("t2s")

"""Word lookup, segmentation, pinyin and level evidence for Mandarin text."""

from lexicon.annotation import annotate_text
from lexicon.characters import find_homophone
from lexicon.grammar import GrammarPattern
from lexicon.level import LevelEstimate, estimate_level
from lexicon.normalization import contains_mandarin, extract_han_characters, normalize_text
from lexicon.phrases import load_phrases
from lexicon.sandhi import apply_third_tone_sandhi, apply_tone_sandhi
from lexicon.tokens import Token, format_pinyin
from lexicon.tsv import read_tsv_rows
from lexicon.words import ADVANCED_LEVEL, MEANING_LANGUAGES, Word, find_words, get_word

__all__ = [
    "ADVANCED_LEVEL",
    "MEANING_LANGUAGES",
    "GrammarPattern",
    "LevelEstimate",
    "Token",
    "Word",
    "annotate_text",
    "apply_third_tone_sandhi",
    "apply_tone_sandhi",
    "contains_mandarin",
    "estimate_level",
    "extract_han_characters",
    "find_homophone",
    "find_words",
    "format_pinyin",
    "get_word",
    "load_lexicon",
    "normalize_text",
    "read_tsv_rows",
]


def load_lexicon() -> None:
    """Load every dictionary now, so that the first request does not wait for them."""
    load_phrases()
    estimate_level("老李，欢迎你来北京学习汉语，尝尝烤鸭和豆汁。")

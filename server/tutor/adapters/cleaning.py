"""Removes from model output whatever must reach neither the learner nor the synthesizer."""

import re
import unicodedata

from lexicon import contains_mandarin, extract_han_characters, normalize_text
from tutor.interfaces import Reply

# A chat template may open the block itself, and a truncated response never closes it.
_REASONING = re.compile(r"\A.*</think>|<think>.*\Z", re.DOTALL)
_CODE_FENCE = re.compile(r"\A```\w*|```\Z")
_SPECIAL_TOKEN = re.compile(r"<[|｜][^<>]*[|｜]>")
_EMOJI = re.compile("[\U0001f000-\U0001faff\u2600-\u27bf\u2b00-\u2bff\u200d\u20e3\ufe0f]")
_MARKDOWN = re.compile(r"[*`#]+")
_SPEAKER_LABEL = re.compile(r"\A(?:tutor|assistant|chinese|english|老师|中文)\s*[:：]\s*", re.I)
_PARENTHESIS = re.compile(r"[(（]([^()（）]*)[)）]")
_ENGLISH_AFTER_CHINESE = re.compile(r"(?<=[。！？]) *(?=[A-Za-z']+[ ,][ A-Za-z]{2})")
_LATIN_WORD = re.compile("[A-Za-z]+")
_SENTENCE = re.compile(r"[^。！？!?]+[。！？!?]*")
# Whisper-family models reproduce these lines from subtitled videos when a clip has no speech.
_SUBTITLE_CREDIT = re.compile(
    r"amara\.org|字幕(由.{1,20}(提供|制作)|(志愿者|提供者?|制作)[:： ]?|组[:：]|by)"
    r"|请不吝点赞|明镜与点点|优优独播剧场|(谢谢|感谢)(大家|您)?的?(观看|收看)\W*$"
    r"|^\W*(请|欢迎)订阅|subtitles by|^\W*thanks? (you )?for watching",
    re.I,
)


def remove_reasoning(content: str) -> str:
    """Return a completion without its `<think>` block and code fence."""
    return _CODE_FENCE.sub("", _REASONING.sub("", content).strip()).strip()


def clean_text(text: str) -> str:
    """Return `text` on one line, without special tokens, emoji and control characters."""
    text = " ".join(_EMOJI.sub("", _SPECIAL_TOKEN.sub("", text)).split())
    return "".join(c for c in text if unicodedata.category(c) != "Cc")


def clean_transcript(text: str) -> str | None:
    """Return what the learner said in simplified characters, or None if nothing remains."""
    sentences = _SENTENCE.findall(normalize_text(clean_text(text)))
    transcript = "".join(item for item in sentences if not _SUBTITLE_CREDIT.search(item)).strip()
    return transcript if any(character.isalnum() for character in transcript) else None


def parse_reply(content: str, *, english_help: bool) -> Reply | None:
    """Separate a completion's Chinese from its English line. Return None if it has no Chinese."""
    lines = [_clean_line(line) for line in _ENGLISH_AFTER_CHINESE.sub("\n", content).splitlines()]
    chinese_text = "".join(line for line in lines if _is_chinese(line))
    if not chinese_text:
        return None
    english_lines = [line for line in lines if _LATIN_WORD.search(line) and not _is_chinese(line)]
    # A model that adds pinyin despite the prompt puts it before the English.
    english_text = english_lines[-1] if english_help and english_lines else ""
    return Reply(text=normalize_text(_remove_glosses(chinese_text)), english_text=english_text)


def _clean_line(line: str) -> str:
    return _SPEAKER_LABEL.sub("", clean_text(_MARKDOWN.sub("", line)))


def _remove_glosses(text: str) -> str:
    """Remove pinyin and translations in parentheses."""
    return _PARENTHESIS.sub(lambda match: match[0] if contains_mandarin(match[1]) else "", text)


def _is_chinese(line: str) -> bool:
    line = _remove_glosses(line)
    return len(extract_han_characters(line)) > len(_LATIN_WORD.findall(line))

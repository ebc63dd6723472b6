"""Builds chat messages from the templates in `prompts/`.

What the learner or the model said goes into user and assistant messages, never the system prompt.
"""

import json
from collections.abc import Sequence
from decimal import ROUND_HALF_UP
from functools import cache
from pathlib import Path
from string import Template
from typing import TypedDict

from lexicon import estimate_level
from tutor.interfaces import HistoryTurn, Reply, ReplyKind, Speaker, TalkContext

# With these bounds a request and its completion fit a context of 4,096 tokens.
MAX_HISTORY_CHARACTERS = 1600
MAX_HISTORY_TURN_COUNT = 60
MAX_TURN_CHARACTERS = 600

_PROMPT_DIRECTORY = Path(__file__).parent / "prompts"
_DEFAULT_LEVEL = 1
_MAX_REPLY_CHARACTERS_BY_LEVEL = {1: 15, 2: 20, 3: 30, 4: 40, 5: 50, 6: 60}
_ROLES = {Speaker.USER: "user", Speaker.TUTOR: "assistant"}
_LANGUAGE_NAMES = {
    "en": "English",
    "es": "Spanish",
    "vi": "Vietnamese",
    "th": "Thai",
    "id": "Indonesian",
}


class Message(TypedDict):
    role: str
    content: str


def get_teaching_level(context: TalkContext) -> int:
    """Return the whole HSK level that the tutor speaks at."""
    if context.learner_level is None:
        return _DEFAULT_LEVEL
    return int(context.learner_level.to_integral_value(ROUND_HALF_UP))


def build_reply_messages(context: TalkContext, answer: str | None) -> list[Message]:
    level = get_teaching_level(context)
    system_prompt = _render_prompt(
        "reply",
        setting=context.scenario.setting,
        goal=context.scenario.goals["en"],
        level=level,
        max_characters=_MAX_REPLY_CHARACTERS_BY_LEVEL[level],
        target_words=_format_target_words(context),
        task=_render_prompt(f"task_{context.reply_kind}"),
        output_format=_render_prompt(
            "format_english_help" if context.english_help else "format_chinese_only"
        ),
    )
    turns = _select_recent_turns(context.history)
    # Some chat templates reject a conversation unless it starts with the user and alternates.
    if turns and turns[0].speaker == Speaker.TUTOR:
        turns.insert(0, HistoryTurn(speaker=Speaker.USER, text=_render_prompt("cue_start")))
    cue = "cue_end" if context.reply_kind == ReplyKind.GOODBYE else "cue_start"
    turns.append(HistoryTurn(speaker=Speaker.USER, text=answer or _render_prompt(cue)))
    return [Message(role="system", content=system_prompt), *_convert_turns(turns)]


def build_assessment_messages(context: TalkContext, answer: str, reply: Reply) -> list[Message]:
    answer = answer[:MAX_TURN_CHARACTERS]
    system_prompt = _render_prompt(
        "assessment",
        language=_LANGUAGE_NAMES[context.meaning_language],
        evidence=_format_evidence(answer),
        reply_aids_fields=_render_reply_aids_fields(context),
    )
    tutor_lines = [turn.text for turn in context.history if turn.speaker == Speaker.TUTOR]
    return _build_json_messages(
        system_prompt,
        tutor_question=tutor_lines[-1][:MAX_TURN_CHARACTERS] if tutor_lines else "",
        learner_answer=answer,
        tutor_reply=reply.text,
    )


def build_reply_aids_messages(context: TalkContext, reply: Reply) -> list[Message]:
    system_prompt = _render_prompt(
        "reply_aids", reply_aids_fields=_render_reply_aids_fields(context)
    )
    return _build_json_messages(system_prompt, tutor_reply=reply.text)


def _build_json_messages(system_prompt: str, **values: str) -> list[Message]:
    return [
        Message(role="system", content=system_prompt),
        Message(role="user", content=json.dumps(values, ensure_ascii=False)),
    ]


def _select_recent_turns(history: Sequence[HistoryTurn]) -> list[HistoryTurn]:
    turns: list[HistoryTurn] = []
    character_count = 0
    for turn in reversed(history[-MAX_HISTORY_TURN_COUNT:]):
        character_count += len(turn.text[:MAX_TURN_CHARACTERS])
        if character_count > MAX_HISTORY_CHARACTERS:
            break
        turns.insert(0, turn)
    return turns


def _convert_turns(turns: Sequence[HistoryTurn]) -> list[Message]:
    """Convert turns to messages, joining consecutive turns of one speaker."""
    messages: list[Message] = []
    for turn in turns:
        role, text = _ROLES[turn.speaker], turn.text[:MAX_TURN_CHARACTERS]
        if messages and messages[-1]["role"] == role:
            messages[-1]["content"] += f"\n{text}"
        else:
            messages.append(Message(role=role, content=text))
    return messages


def _render_reply_aids_fields(context: TalkContext) -> str:
    return _render_prompt(
        "reply_aids_fields",
        language=_LANGUAGE_NAMES[context.meaning_language],
        level=get_teaching_level(context),
        target_words=_format_target_words(context),
    )


def _format_target_words(context: TalkContext) -> str:
    return ", ".join(word.simplified for word in context.target_words) or "none"


def _format_evidence(answer: str) -> str:
    estimate = estimate_level(answer)
    if estimate is None:
        return _render_prompt("evidence_none")
    words = (f"{word.simplified} (HSK {word.level})" for word in estimate.words)
    patterns = (f"{item.label} (HSK {item.level})" for item in estimate.grammar_patterns)
    return _render_prompt(
        "evidence",
        words=", ".join(words) or "none",
        grammar_patterns=", ".join(patterns) or "none",
        level_tenths=int(estimate.level * 10),
    )


def _render_prompt(name: str, **values: object) -> str:
    return _load_template(name).substitute(values)


@cache
def _load_template(name: str) -> Template:
    return Template((_PROMPT_DIRECTORY / f"{name}.txt").read_text(encoding="utf-8").strip())

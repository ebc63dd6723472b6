"""Replies and assessments through `POST /chat/completions`."""

from decimal import Decimal
from functools import cache
from typing import Any

from django.conf import settings
from pydantic import BaseModel

from lexicon import contains_mandarin, normalize_text
from tutor.adapters.cleaning import clean_text, parse_reply, remove_reasoning
from tutor.adapters.model_server import ModelServer, SchemaT, parse_json
from tutor.adapters.schemas import (
    MAX_LEVEL_TENTHS,
    MAX_SUGGESTED_ANSWER_COUNT,
    MIN_LEVEL_TENTHS,
    AssessmentOutput,
    ChatResponse,
    ReplyAidsOutput,
)
from tutor.errors import MalformedResponseError, TutorStage
from tutor.interfaces import (
    Assessment,
    Reply,
    ReplyAids,
    ReplyKind,
    SuggestedAnswer,
    TalkContext,
)
from tutor.messages import (
    Message,
    build_assessment_messages,
    build_reply_aids_messages,
    build_reply_messages,
)

_REPLY_OPTIONS = {"temperature": 0.7, "max_tokens": 160}
_JSON_OPTIONS = {"temperature": 0.2, "max_tokens": 1200}


class HttpLanguageModel:
    def __init__(self) -> None:
        self._reply_server = ModelServer(TutorStage.REPLY)
        self._assessment_server = ModelServer(TutorStage.ASSESSMENT)

    def generate_reply(self, context: TalkContext, answer: str | None) -> Reply:
        messages = build_reply_messages(context, answer)
        content = _request_completion(self._reply_server, messages, _REPLY_OPTIONS)
        reply = parse_reply(content, english_help=context.english_help)
        if reply is None:
            raise MalformedResponseError(TutorStage.REPLY, "completion has no Chinese")
        return reply

    def assess_answer(self, context: TalkContext, answer: str, reply: Reply) -> Assessment:
        messages = build_assessment_messages(context, answer, reply)
        output = self._request_json(messages, "assessment", AssessmentOutput)
        corrected_text = _get_correction(answer, output.corrected_answer)
        level_tenths = min(max(output.level_tenths, MIN_LEVEL_TENTHS), MAX_LEVEL_TENTHS)
        return Assessment(
            corrected_text=corrected_text,
            explanation=clean_text(output.explanation) if corrected_text else "",
            answer_translation=clean_text(output.answer_translation),
            level_estimate=Decimal(level_tenths).scaleb(-1) if contains_mandarin(answer) else None,
            reply_aids=_create_reply_aids(context, output),
        )

    def generate_reply_aids(self, context: TalkContext, reply: Reply) -> ReplyAids:
        messages = build_reply_aids_messages(context, reply)
        output = self._request_json(messages, "reply_aids", ReplyAidsOutput)
        return _create_reply_aids(context, output)

    def _request_json(self, messages: list[Message], name: str, schema: type[SchemaT]) -> SchemaT:
        json_schema = {"name": name, "strict": True, "schema": _get_json_schema(schema)}
        response_format = {"type": "json_schema", "json_schema": json_schema}
        options = {**_JSON_OPTIONS, "response_format": response_format}
        content = _request_completion(self._assessment_server, messages, options)
        return parse_json(schema, content, TutorStage.ASSESSMENT)


@cache
def _get_json_schema(schema: type[BaseModel]) -> dict[str, Any]:
    return schema.model_json_schema()


def _request_completion(
    server: ModelServer, messages: list[Message], options: dict[str, Any]
) -> str:
    payload = {
        **options,
        **settings.TUTOR_LANGUAGE_MODEL_OPTIONS,
        "model": server.model,
        "messages": messages,
        "stream": False,
    }
    body = server.post("/chat/completions", json=payload)
    choice = parse_json(ChatResponse, body, server.stage).choices[0]
    if choice.finish_reason == "length":
        raise MalformedResponseError(
            server.stage,
            f"completion was truncated (max_tokens={payload['max_tokens']}); "
            "disable the model's reasoning in TUTOR_LANGUAGE_MODEL_OPTIONS",
        )
    return remove_reasoning(choice.message.content or "")


def _get_correction(answer: str, corrected_answer: str) -> str | None:
    """Return None unless the words changed: punctuation is the recognizer's, not the learner's."""
    corrected_text = normalize_text(clean_text(corrected_answer))
    is_changed = _remove_punctuation(corrected_text) != _remove_punctuation(normalize_text(answer))
    return corrected_text if is_changed and contains_mandarin(corrected_text) else None


def _remove_punctuation(text: str) -> str:
    return "".join(filter(str.isalnum, text)).casefold()


def _create_reply_aids(
    context: TalkContext, output: AssessmentOutput | ReplyAidsOutput
) -> ReplyAids:
    translation = clean_text(output.reply_translation)
    if context.reply_kind == ReplyKind.GOODBYE:
        return ReplyAids(translation=translation)
    translations = {
        normalize_text(clean_text(item.chinese)): clean_text(item.translation)
        for item in output.suggested_answers
        if contains_mandarin(item.chinese)
    }
    answers = tuple(SuggestedAnswer(text=k, translation=v) for k, v in translations.items())
    return ReplyAids(
        translation=translation, suggested_answers=answers[:MAX_SUGGESTED_ANSWER_COUNT]
    )

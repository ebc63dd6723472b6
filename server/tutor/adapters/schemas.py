"""The JSON that model servers return.

Patterns and ranges are sent to the language model's server to constrain its sampling. They are
not enforced on receipt, because a server may ignore them and still give a usable answer.
"""

from typing import Annotated

from pydantic import BaseModel, ConfigDict, Field

# llama.cpp enforces the range of an integer but not of a number, so levels are in tenths.
MIN_LEVEL_TENTHS = 10
MAX_LEVEL_TENTHS = 60
MAX_SUGGESTED_ANSWER_COUNT = 3

_CHINESE_CHARACTERS = "一-龥0-9A-Za-z ，。！？、：“”"
# Printable ASCII that needs no JSON escape, then Latin with diacritics, Thai and Chinese.
_PROSE_CHARACTERS = "a-zA-Z !#-@¡-ɏḀ-ỿก-๛‐-…、。一-龥！-？"


def _describe_string(characters: str, min_length: int, max_length: int) -> object:
    pattern = f"^[{characters}]{{{min_length},{max_length}}}$"
    return Field(max_length=max_length, json_schema_extra={"pattern": pattern})


ShortChinese = Annotated[str, _describe_string(_CHINESE_CHARACTERS, 1, 60)]
OptionalChinese = Annotated[str, _describe_string(_CHINESE_CHARACTERS, 0, 400)]
Translation = Annotated[str, _describe_string(_PROSE_CHARACTERS, 1, 900)]
OptionalExplanation = Annotated[str, _describe_string(_PROSE_CHARACTERS, 0, 400)]


class _ModelOutput(BaseModel):
    model_config = ConfigDict(json_schema_extra={"additionalProperties": False})


class SuggestedAnswerOutput(_ModelOutput):
    chinese: ShortChinese
    translation: Translation


SuggestedAnswers = Annotated[
    list[SuggestedAnswerOutput], Field(json_schema_extra={"maxItems": MAX_SUGGESTED_ANSWER_COUNT})
]


class ReplyAidsOutput(_ModelOutput):
    reply_translation: Translation
    suggested_answers: SuggestedAnswers


class AssessmentOutput(_ModelOutput):
    corrected_answer: OptionalChinese
    explanation: OptionalExplanation
    answer_translation: Translation
    level_tenths: Annotated[
        int, Field(json_schema_extra={"minimum": MIN_LEVEL_TENTHS, "maximum": MAX_LEVEL_TENTHS})
    ]
    reply_translation: Translation
    suggested_answers: SuggestedAnswers


class TranscriptionResponse(BaseModel):
    text: str


class ChatMessage(BaseModel):
    content: str | None = None


class ChatChoice(BaseModel):
    message: ChatMessage
    finish_reason: str | None = None


class ChatResponse(BaseModel):
    choices: list[ChatChoice] = Field(min_length=1)

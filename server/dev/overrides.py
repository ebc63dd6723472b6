"""Lets a browser test decide what the tutor does next for one user."""

import time
from dataclasses import dataclass, replace
from decimal import Decimal
from uuid import UUID

from django.conf import settings
from django.core.cache import cache
from django.utils.module_loading import import_string

from tutor.clips import Clip
from tutor.errors import TutorStage, TutorUnavailableError
from tutor.interfaces import (
    Assessment,
    LanguageModel,
    Reply,
    ReplyAids,
    SpeechRecognizer,
    TalkContext,
)

ATTEMPTS_PER_REPLY = 2
OVERRIDES_LIFETIME_SECONDS = 3600


@dataclass(frozen=True, kw_only=True)
class TutorOverrides:
    next_transcript: str | None = None
    next_estimate: Decimal | None = None
    failing_attempt_count: int = 0
    reply_delay_seconds: float = 0


def get_overrides(user_id: UUID) -> TutorOverrides:
    return cache.get(f"tutor-overrides:{user_id}", TutorOverrides())


def set_overrides(user_id: UUID, overrides: TutorOverrides) -> None:
    cache.set(f"tutor-overrides:{user_id}", overrides, OVERRIDES_LIFETIME_SECONDS)


class OverridableSpeechRecognizer:
    def __init__(self) -> None:
        self.recognizer: SpeechRecognizer = import_string(settings.WRAPPED_SPEECH_RECOGNIZER)()

    def transcribe_clip(self, clip: Clip, context: TalkContext) -> str | None:
        overrides = get_overrides(context.user_id)
        if overrides.next_transcript is None:
            return self.recognizer.transcribe_clip(clip, context)
        set_overrides(context.user_id, replace(overrides, next_transcript=None))
        return overrides.next_transcript


class OverridableLanguageModel:
    def __init__(self) -> None:
        self.model: LanguageModel = import_string(settings.WRAPPED_LANGUAGE_MODEL)()

    def generate_reply(self, context: TalkContext, answer: str | None) -> Reply:
        time.sleep(get_overrides(context.user_id).reply_delay_seconds)
        overrides = get_overrides(context.user_id)
        if overrides.failing_attempt_count == 0:
            return self.model.generate_reply(context, answer)
        remaining_count = overrides.failing_attempt_count - 1
        set_overrides(context.user_id, replace(overrides, failing_attempt_count=remaining_count))
        raise TutorUnavailableError(TutorStage.REPLY, "failure requested by a test")

    def assess_answer(self, context: TalkContext, answer: str, reply: Reply) -> Assessment:
        assessment = self.model.assess_answer(context, answer, reply)
        overrides = get_overrides(context.user_id)
        if overrides.next_estimate is None:
            return assessment
        set_overrides(context.user_id, replace(overrides, next_estimate=None))
        return replace(assessment, level_estimate=overrides.next_estimate)

    def generate_reply_aids(self, context: TalkContext, reply: Reply) -> ReplyAids:
        return self.model.generate_reply_aids(context, reply)

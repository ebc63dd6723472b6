"""The model calls of a turn. They fill in an unsaved Turn and hold no database connection."""

import logging
from collections.abc import Callable, Sequence
from concurrent.futures import ThreadPoolExecutor
from contextvars import copy_context
from dataclasses import asdict
from decimal import Decimal
from functools import partial
from typing import Protocol, TypeVar

from config.database import release_connection
from config.errors import ApiError, ErrorCode
from lexicon import contains_mandarin, get_word, normalize_text
from media_files.recordings import get_user_directory, save_recording
from talks.models import Talk, Turn
from tutor.clips import Clip
from tutor.errors import TutorError
from tutor.interfaces import (
    Assessment,
    HistoryTurn,
    Reply,
    ReplyAids,
    ReplyKind,
    Speaker,
    SpeechRequest,
    TalkContext,
)
from tutor.providers import get_language_model, get_speech_recognizer, get_speech_synthesizer
from tutor.scenarios import get_scenario

# Threads start on demand and mostly wait for a model server.
MAX_ASSESSMENT_THREAD_COUNT = 256

Result = TypeVar("Result")

logger = logging.getLogger(__name__)
assessment_executor = ThreadPoolExecutor(MAX_ASSESSMENT_THREAD_COUNT, "assessment")


class TurnListener(Protocol):
    """Receives the parts of a turn as they become ready, on the request's thread."""

    def publish_transcript(self, turn: Turn) -> None: ...

    def publish_reply(self, turn: Turn) -> None: ...


def get_talk_directory(talk: Talk) -> str:
    return f"{get_user_directory(talk.user_id)}/{talk.id}"


def build_unavailable_error(reason: object, **details: int) -> ApiError:
    return ApiError(ErrorCode.TUTOR_UNAVAILABLE, str(reason), status=503, **details)


def call_with_retry(call: Callable[[], Result]) -> Result:
    release_connection()
    try:
        return call()
    except TutorError as error:
        logger.warning("retrying once: %s", error)
        return call()


def synthesize_to_storage(talk: Talk, request: SpeechRequest) -> str:
    """Returns the key of the stored audio."""
    audio = call_with_retry(partial(get_speech_synthesizer().synthesize_speech, request))
    return save_recording(
        directory=get_talk_directory(talk),
        content=audio.content,
        file_extension=audio.file_extension,
    )


def generate_unprompted_turn(*, talk: Talk, kind: str, history: Sequence[Turn]) -> Turn:
    """Returns an opening or a goodbye that follows no answer."""
    model, context = get_language_model(), _build_context(talk, kind, history)
    turn = Turn(talk=talk, kind=kind)
    reply = call_with_retry(partial(model.generate_reply, context, None))
    get_aids = _start_optional_call(partial(model.generate_reply_aids, context, reply))
    _attach_reply(turn, reply)
    if aids := get_aids():
        _attach_aids(turn, aids)
    return turn


def process_answer(
    *, turn: Turn, clip: Clip, content: bytes, history: Sequence[Turn], listener: TurnListener
) -> Decimal | None:
    """Fills in `turn` and returns the level estimate, if any.

    `turn.transcript` stays empty if the clip was not understood. The reply is published while
    the assessment is still running, which is what makes the voice start early.
    """
    model, context = get_language_model(), _build_context(turn.talk, turn.kind, history)
    transcript = call_with_retry(partial(get_speech_recognizer().transcribe_clip, clip, context))
    turn.transcript = normalize_text(transcript or "")
    if not turn.transcript:
        return None
    turn.is_mandarin = contains_mandarin(turn.transcript)
    listener.publish_transcript(turn)

    reply = call_with_retry(partial(model.generate_reply, context, turn.transcript))
    get_assessment = _start_optional_call(
        partial(model.assess_answer, context, turn.transcript, reply)
    )
    _attach_reply(turn, reply)
    listener.publish_reply(turn)

    turn.recording_key = save_recording(
        directory=get_talk_directory(turn.talk), content=content, file_extension=clip.file_extension
    )
    assessment = get_assessment()
    if assessment is None:
        return None
    _attach_assessment(turn, assessment)
    return assessment.level_estimate if turn.is_mandarin else None


def _start_optional_call(call: Callable[[], Result]) -> Callable[[], Result | None]:
    """Starts `call` in the pool. The returned function waits, and gives None if it failed."""
    future = assessment_executor.submit(copy_context().run, call_with_retry, call)

    def get_result() -> Result | None:
        try:
            return future.result()
        except TutorError as error:
            logger.warning("the reply stands without its assessment: %s", error)
            return None

    return get_result


def _attach_reply(turn: Turn, reply: Reply) -> None:
    turn.reply_text = reply.text
    turn.reply_english_text = reply.english_text
    request = SpeechRequest(text=reply.text, english_text=reply.english_text)
    turn.reply_audio_key = synthesize_to_storage(turn.talk, request)


def _attach_aids(turn: Turn, aids: ReplyAids) -> None:
    turn.reply_translation = aids.translation
    turn.suggestions = [asdict(suggestion) for suggestion in aids.suggested_answers]


def _attach_assessment(turn: Turn, assessment: Assessment) -> None:
    turn.is_assessed = True
    turn.answer_translation = assessment.answer_translation
    turn.corrected_text = normalize_text(assessment.corrected_text or "")
    turn.explanation = assessment.explanation
    _attach_aids(turn, assessment.reply_aids)


def _build_context(talk: Talk, kind: str, history: Sequence[Turn]) -> TalkContext:
    scenario = get_scenario(talk.scenario_id)
    assert scenario is not None, f"scenario_id {talk.scenario_id!r} is not in the catalogue"
    lines = (
        HistoryTurn(speaker=speaker, text=text)
        for turn in history
        for speaker, text in [(Speaker.USER, turn.transcript), (Speaker.TUTOR, turn.reply_text)]
        if text
    )
    return TalkContext(
        talk_id=talk.id,
        user_id=talk.user_id,
        scenario=scenario,
        reply_kind=ReplyKind(kind),
        meaning_language=talk.meaning_language,
        history=tuple(lines),
        learner_level=talk.level_end,
        target_words=tuple(filter(None, map(get_word, talk.target_word_ids))),
        english_help=talk.english_help,
    )

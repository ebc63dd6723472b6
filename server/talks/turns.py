"""Takes one answer: acquire the talk's lease, run the pipeline, store the turn or refund it."""

from dataclasses import dataclass
from datetime import timedelta
from decimal import Decimal
from time import sleep
from uuid import UUID

from django.db import models
from django.http import Http404
from django.shortcuts import get_object_or_404
from django.utils import timezone

from config.database import release_connection
from config.errors import ApiError, ErrorCode
from media_files.recordings import delete_recording
from talks.clock import close_talk, get_lease, lock_talk, refresh_talk, refund_turn, release_lease
from talks.leases import LEASE_DURATION, keep_lease_alive
from talks.level import apply_level_estimate
from talks.models import EndReason, SpokenWord, Talk, Turn, TurnKind, TurnLease
from talks.pipeline import TurnListener, build_unavailable_error, process_answer
from talks.recap import extract_word_ids
from talks.selectors import get_talk
from tutor.errors import TutorError, TutorStage
from tutor.uploads import decode_upload

LEASE_POLL_INTERVAL_SECONDS = 0.2


class TurnOutcome(models.TextChoices):
    ANSWERED = "answered"
    SILENT = "silent"
    NOT_UNDERSTOOD = "not_understood"


@dataclass(frozen=True, kw_only=True)
class TurnResult:
    outcome: TurnOutcome
    talk: Talk
    turn: Turn | None = None


def submit_turn(
    *,
    user_id: UUID,
    talk_id: UUID,
    client_id: UUID,
    content: bytes,
    listener: TurnListener,
    english_help: bool | None = None,
) -> TurnResult:
    lease = get_lease(get_talk(user_id=user_id, talk_id=talk_id))
    if lease is not None and lease.client_id == client_id:
        wait_for_turn(user_id=user_id, talk_id=talk_id)
    release_connection()
    clip = decode_upload(content)
    contains_speech = clip.contains_speech()

    with lock_talk(user_id=user_id, talk_id=talk_id) as talk:
        history = list(talk.turns.all())
        if stored_turn := next((turn for turn in history if turn.client_id == client_id), None):
            return TurnResult(outcome=TurnOutcome.ANSWERED, talk=talk, turn=stored_turn)
        _check_accepts_turn(talk)
        talk.last_heartbeat_at = now = timezone.now()
        talk.english_help = talk.english_help if english_help is None else english_help
        talk.save(update_fields=["last_heartbeat_at", "english_help"])
        if not contains_speech:
            return TurnResult(outcome=TurnOutcome.SILENT, talk=talk)
        lease = TurnLease.objects.create(
            talk=talk,
            client_id=client_id,
            recording_started_at=now - timedelta(seconds=clip.duration_seconds),
            expires_at=now + LEASE_DURATION,
        )

    kind = TurnKind.GOODBYE if now >= talk.deadline else TurnKind.ANSWER
    turn = Turn(talk=talk, client_id=client_id, kind=kind)
    try:
        with keep_lease_alive(lease):
            estimate = process_answer(
                turn=turn, clip=clip, content=content, history=history, listener=listener
            )
        return _store_turn(lease, turn, estimate)
    except TutorError as error:
        raise _build_failure(_refund_lease(lease), error) from error
    except Http404:
        _delete_audio(turn)
        raise
    except Exception:
        _refund_lease(lease)
        raise


def wait_for_turn(*, user_id: UUID, talk_id: UUID) -> Talk:
    """Returns the talk once its turn in progress, if any, has finished or expired."""
    talk = refresh_talk(user_id=user_id, talk_id=talk_id)
    awaited_lease = get_lease(talk)
    while awaited_lease is not None and get_lease(talk) == awaited_lease:
        release_connection()
        sleep(LEASE_POLL_INTERVAL_SECONDS)
        talk = refresh_talk(user_id=user_id, talk_id=talk_id)
    return talk


def report_reply(*, user_id: UUID, talk_id: UUID, turn_id: UUID, reason: str) -> None:
    turn = get_object_or_404(get_talk(user_id=user_id, talk_id=talk_id).turns, client_id=turn_id)
    turn.report_reason = reason
    turn.reported_at = timezone.now()
    turn.save(update_fields=["report_reason", "reported_at"])


def _check_accepts_turn(talk: Talk) -> None:
    if not talk.is_active:
        raise ApiError(ErrorCode.TALK_NOT_ACTIVE, f"talk status is {talk.status}", status=409)
    if get_lease(talk) is not None:
        raise ApiError(ErrorCode.TURN_IN_PROGRESS, "another turn is in progress", status=409)


def _store_turn(lease: TurnLease, turn: Turn, estimate: Decimal | None) -> TurnResult:
    with lock_talk(user_id=lease.talk.user_id, talk_id=lease.talk_id) as talk:
        if get_lease(talk) != lease:
            raise TutorError(TutorStage.REPLY, "the turn's lease expired")
        now = timezone.now()
        release_lease(talk, at=now)
        if not turn.transcript:
            talk.save()
            return TurnResult(outcome=TurnOutcome.NOT_UNDERSTOOD, talk=talk)

        if estimate is not None:
            turn.level_before = talk.user.spoken_level
            turn.level_after = talk.level_end = apply_level_estimate(
                user=talk.user, estimate=estimate
            )
            talk.level_start = talk.level_start or talk.level_end
        turn.save()
        words = [SpokenWord(user=talk.user, word_id=i) for i in extract_word_ids([turn.transcript])]
        SpokenWord.objects.bulk_create(words, ignore_conflicts=True)
        talk.failed_turn_count = 0
        talk.save()
        if turn.kind == TurnKind.GOODBYE and talk.is_active:
            close_talk(talk, reason=EndReason.TIME_LIMIT, ended_at=now)
        return TurnResult(outcome=TurnOutcome.ANSWERED, talk=talk, turn=turn)


def _refund_lease(lease: TurnLease) -> Talk:
    with lock_talk(user_id=lease.talk.user_id, talk_id=lease.talk_id) as talk:
        if get_lease(talk) == lease:
            refund_turn(talk, failed_at=timezone.now())
        return talk


def _build_failure(talk: Talk, error: TutorError) -> ApiError:
    return build_unavailable_error(
        error,
        secondsRemaining=talk.calculate_remaining_seconds(),
        failedTurnCount=talk.failed_turn_count,
    )


def _delete_audio(turn: Turn) -> None:
    """Removes the files of a turn whose talk was deleted while it ran."""
    for key in filter(None, [turn.recording_key, turn.reply_audio_key]):
        delete_recording(key)

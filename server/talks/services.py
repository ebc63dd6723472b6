"""A talk's lifecycle: start, end and deletion."""

import logging
from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from accounts.models import User
from accounts.services import lock_user
from billing.allowance import require_talk_limit
from config.errors import ApiError, ErrorCode
from media_files.recordings import delete_recording
from talks.clock import close_talk, lock_talk, refresh_active_talk
from talks.models import EndReason, Talk, Turn, TurnKind
from talks.pipeline import build_unavailable_error, generate_unprompted_turn
from talks.selectors import get_talk
from talks.tasks import purge_talk
from talks.turns import wait_for_turn
from tutor.errors import TutorError

# The app's countdown can reach zero this much earlier than the server's.
COUNTDOWN_TOLERANCE = timedelta(seconds=2)

logger = logging.getLogger(__name__)


def start_talk(
    *,
    user: User,
    client_id: UUID,
    scenario_id: str,
    target_word_ids: Sequence[str] = (),
    english_help: bool = False,
    meaning_language: str | None = None,
) -> Talk:
    """Starts a talk once its opening line is ready, so that an outage costs nothing."""
    with transaction.atomic():
        user = lock_user(user_id=user.id)
        if replayed_talk := _find_replayed_talk(user, client_id):
            return replayed_talk
        require_talk_limit(user=user, now=timezone.now())
    talk = Talk(
        user=user,
        client_id=client_id,
        scenario_id=scenario_id,
        target_word_ids=list(dict.fromkeys(target_word_ids)),
        english_help=english_help,
        meaning_language=meaning_language or user.meaning_language,
        level_end=user.spoken_level,
    )
    try:
        opening = generate_unprompted_turn(talk=talk, kind=TurnKind.OPENING, history=[])
    except TutorError as error:
        raise build_unavailable_error(error) from error

    try:
        return _activate_talk(talk, opening)
    finally:
        if opening.pk is None:
            delete_recording(opening.reply_audio_key)


def end_talk(*, user_id: UUID, talk_id: UUID) -> Talk:
    """Stops the charge at once, lets a turn in progress finish, and says goodbye at zero."""
    with lock_talk(user_id=user_id, talk_id=talk_id) as talk:
        now = timezone.now()
        needs_goodbye = talk.is_active and now >= talk.deadline - COUNTDOWN_TOLERANCE
        if talk.is_active:
            reason = EndReason.TIME_LIMIT if needs_goodbye else EndReason.LEARNER
            ended_at = max(now, talk.deadline) if needs_goodbye else now
            close_talk(talk, reason=reason, ended_at=ended_at)
    talk = wait_for_turn(user_id=user_id, talk_id=talk_id)
    if needs_goodbye:
        _add_goodbye(talk)
    return talk


def delete_talk(*, user_id: UUID, talk_id: UUID) -> None:
    """Ends and hides the talk now; a task removes its rows and audio. The charge stays."""
    with lock_talk(user_id=user_id, talk_id=talk_id) as talk:
        talk.deleted_at = timezone.now()
        if talk.is_active:
            close_talk(talk, reason=EndReason.LEARNER, ended_at=talk.deleted_at)
        talk.save()
        # If the broker is down, the periodic purge_deleted_talks does this later.
        transaction.on_commit(lambda: purge_talk.delay(str(talk_id)), robust=True)


def _find_replayed_talk(user: User, client_id: UUID) -> Talk | None:
    """Returns the talk that `client_id` started, or raises a 409 if another is active."""
    active_talk = refresh_active_talk(user_id=user.id)
    if talk := Talk.objects.filter(user=user, client_id=client_id).first():
        return get_talk(user_id=user.id, talk_id=talk.id)
    if active_talk is not None:
        message = "the account already has an active talk"
        raise ApiError(
            ErrorCode.TALK_ALREADY_ACTIVE, message, status=409, activeTalkId=active_talk.id
        )
    return None


@transaction.atomic
def _activate_talk(talk: Talk, opening: Turn) -> Talk:
    user = lock_user(user_id=talk.user_id)
    if replayed_talk := _find_replayed_talk(user, talk.client_id):
        return replayed_talk
    talk.started_at = talk.last_heartbeat_at = timezone.now()
    limit = require_talk_limit(user=user, now=talk.started_at)
    talk.max_seconds, talk.period_start = limit.max_seconds, limit.period_start
    talk.level_start = talk.level_end = user.spoken_level
    talk.save()
    opening.save()
    if limit.is_trial:
        user.trial_used = True
        user.save(update_fields=["trial_used"])
    return talk


def _add_goodbye(talk: Talk) -> None:
    history = list(talk.turns.all())
    if history[-1].kind == TurnKind.GOODBYE:
        return
    try:
        goodbye = generate_unprompted_turn(talk=talk, kind=TurnKind.GOODBYE, history=history)
    except TutorError as error:
        logger.warning("talk %s ends without a goodbye: %s", talk.id, error)
        return
    with lock_talk(user_id=talk.user_id, talk_id=talk.id):
        goodbye.save()

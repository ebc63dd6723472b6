"""A talk's time: charges, refunds and timeouts.

Every change to a talk happens under its user's row lock, which `lock_talk` takes.
"""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime, timedelta
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from accounts.services import lock_user
from billing.services import charge_allowance
from talks.models import EndReason, Talk, TalkStatus, TurnLease
from talks.selectors import get_talk

HEARTBEAT_TIMEOUT = timedelta(seconds=20)
# After the deadline, the time the app has to upload a last answer or ask for the goodbye.
OVERTIME_LIMIT = timedelta(seconds=20)


@contextmanager
def lock_talk(*, user_id: UUID, talk_id: UUID) -> Iterator[Talk]:
    """Opens a transaction and yields the talk with its timeouts applied. The caller saves it."""
    with transaction.atomic():
        user = lock_user(user_id=user_id)
        talk = get_talk(user_id=user_id, talk_id=talk_id)
        talk.user = user
        apply_timeouts(talk, timezone.now())
        yield talk


def refresh_talk(*, user_id: UUID, talk_id: UUID) -> Talk:
    with lock_talk(user_id=user_id, talk_id=talk_id) as talk:
        return talk


def refresh_active_talk(*, user_id: UUID) -> Talk | None:
    """Returns the user's active talk, unless there is none or a timeout ends it now."""
    talk = Talk.objects.filter(user_id=user_id, status=TalkStatus.ACTIVE).first()
    if talk is not None:
        talk = refresh_talk(user_id=user_id, talk_id=talk.id)
    return talk if talk is not None and talk.is_active else None


def get_lease(talk: Talk) -> TurnLease | None:
    return getattr(talk, "lease", None)


def release_lease(talk: Talk, *, at: datetime) -> None:
    """Ends the turn in progress, which counts as a heartbeat."""
    talk.lease.delete()
    Talk.lease.related.set_cached_value(talk, None)
    talk.last_heartbeat_at = max(talk.last_heartbeat_at, at)


def refund_turn(talk: Talk, *, failed_at: datetime) -> None:
    """Fails the turn in progress and gives back its time. No interval is refunded twice."""
    start = max(talk.lease.recording_started_at, talk.refunded_until or talk.started_at)
    end = min(failed_at, talk.ended_at or failed_at)
    talk.refunded_duration += max(end - start, timedelta())
    talk.refunded_until = failed_at
    talk.failed_turn_count += 1
    release_lease(talk, at=failed_at)
    if talk.ended_at is not None:
        _settle_charge(talk, talk.ended_at)
    talk.save()


def close_talk(talk: Talk, *, reason: EndReason, ended_at: datetime) -> None:
    talk.status = TalkStatus.FAILED if reason == EndReason.CONNECTION_LOST else TalkStatus.ENDED
    talk.end_reason = reason
    talk.ended_at = ended_at
    _settle_charge(talk, ended_at)
    talk.save()


def apply_timeouts(talk: Talk, now: datetime) -> None:
    """Fails a turn whose process died, then ends a talk that was dropped or ran out of time."""
    lease = get_lease(talk)
    if lease is not None:
        if lease.expires_at > now:
            return
        refund_turn(talk, failed_at=lease.expires_at)
    if not talk.is_active:
        return
    if talk.last_heartbeat_at >= talk.deadline:
        if now > talk.deadline + OVERTIME_LIMIT:
            close_talk(talk, reason=EndReason.TIME_LIMIT, ended_at=talk.deadline)
    elif now > talk.last_heartbeat_at + HEARTBEAT_TIMEOUT:
        close_talk(talk, reason=EndReason.CONNECTION_LOST, ended_at=talk.last_heartbeat_at)


def _settle_charge(talk: Talk, ended_at: datetime) -> None:
    """Charges the allowance the difference from what this talk was already charged."""
    seconds = talk.calculate_charged_seconds(ended_at)
    if talk.period_start is not None:
        charge_allowance(
            user_id=talk.user_id,
            period_start=talk.period_start,
            seconds=seconds - talk.seconds_used,
        )
    talk.seconds_used = seconds

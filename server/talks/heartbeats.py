"""Heartbeats are three quarters of a talk's requests, so the usual case takes one statement."""

from uuid import UUID

from django.utils import timezone

from talks.clock import HEARTBEAT_TIMEOUT, lock_talk
from talks.models import Talk, TalkStatus

# Takes the user's row lock, as `lock_talk` does, and matches only if no timeout can be due.
RECORD_TIMELY_HEARTBEAT_SQL = """
    UPDATE talks_talk AS talk
    SET last_heartbeat_at = GREATEST(last_heartbeat_at, %(now)s)
    WHERE id = %(talk_id)s
      AND user_id = (SELECT id FROM accounts_user WHERE id = %(user_id)s FOR NO KEY UPDATE)
      AND status = %(active_status)s
      AND last_heartbeat_at + %(heartbeat_timeout)s > %(now)s
      AND started_at + max_seconds * INTERVAL '1 second' > %(now)s
      AND NOT EXISTS (SELECT FROM talks_turnlease WHERE talk_id = talk.id AND expires_at <= %(now)s)
    RETURNING *
"""


def record_heartbeat(*, user_id: UUID, talk_id: UUID) -> Talk:
    if timely_talk := _record_timely_heartbeat(user_id, talk_id):
        return timely_talk
    with lock_talk(user_id=user_id, talk_id=talk_id) as talk:
        if talk.is_active:
            talk.last_heartbeat_at = timezone.now()
            talk.save(update_fields=["last_heartbeat_at"])
        return talk


def _record_timely_heartbeat(user_id: UUID, talk_id: UUID) -> Talk | None:
    parameters = {
        "user_id": user_id,
        "talk_id": talk_id,
        "now": timezone.now(),
        "active_status": TalkStatus.ACTIVE.value,
        "heartbeat_timeout": HEARTBEAT_TIMEOUT,
    }
    return next(iter(Talk.objects.raw(RECORD_TIMELY_HEARTBEAT_SQL, parameters)), None)

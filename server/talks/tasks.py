from contextlib import suppress

from celery import shared_task
from django.http import Http404
from django.utils import timezone

from media_files.recordings import delete_directory
from talks.clock import HEARTBEAT_TIMEOUT, refresh_talk
from talks.models import Talk, TalkStatus, TurnLease
from talks.pipeline import get_talk_directory


@shared_task
def close_dropped_talks() -> None:
    """Applies the timeouts to talks that no request has touched."""
    now = timezone.now()
    dropped = Talk.objects.filter(
        status=TalkStatus.ACTIVE, last_heartbeat_at__lt=now - HEARTBEAT_TIMEOUT
    ).values_list("id", "user_id")
    abandoned = TurnLease.objects.filter(expires_at__lt=now).values_list("talk_id", "talk__user_id")
    for talk_id, user_id in {*dropped, *abandoned}:
        with suppress(Http404):  # The talk was deleted.
            refresh_talk(user_id=user_id, talk_id=talk_id)


@shared_task
def purge_talk(talk_id: str) -> None:
    """Removes a deleted talk. The files go first, so that a failure leaves the row for a retry."""
    if talk := Talk.objects.filter(id=talk_id, deleted_at__isnull=False).first():
        delete_directory(get_talk_directory(talk))
        talk.delete()


@shared_task
def purge_deleted_talks() -> None:
    for talk_id in Talk.objects.filter(deleted_at__isnull=False).values_list("id", flat=True):
        purge_talk.delay(str(talk_id))

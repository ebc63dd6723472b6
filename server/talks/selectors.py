from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from django.db.models import Count, Q, prefetch_related_objects
from django.shortcuts import get_object_or_404

from talks.models import SpokenWord, Talk, TalkStatus


@dataclass(frozen=True, kw_only=True)
class TalkHistoryPage:
    talks: list[Talk]
    next_cursor: datetime | None
    total_count: int


def get_talk(*, user_id: UUID, talk_id: UUID) -> Talk:
    """The one way to a talk by id. Another user's talk is a 404, like one that does not exist."""
    talks = Talk.objects.select_related("lease")
    return get_object_or_404(talks, id=talk_id, user_id=user_id, deleted_at=None)


def prefetch_turns(talk: Talk) -> Talk:
    prefetch_related_objects([talk], "turns")
    return talk


def list_finished_talks(
    *, user_id: UUID, limit: int, cursor: datetime | None = None
) -> TalkHistoryPage:
    """Returns up to `limit` talks that started before `cursor`, newest first."""
    finished = Talk.objects.filter(user_id=user_id, deleted_at=None).exclude(
        status=TalkStatus.ACTIVE
    )
    remaining = finished.filter(started_at__lt=cursor) if cursor else finished
    phrase_count = Count("turns", filter=Q(turns__is_mandarin=True))
    talks: list[Talk] = list(
        remaining.annotate(phrase_count=phrase_count).order_by("-started_at")[: limit + 1]
    )
    return TalkHistoryPage(
        talks=talks[:limit],
        next_cursor=talks[limit - 1].started_at if len(talks) > limit else None,
        total_count=finished.count(),
    )


def list_spoken_word_ids(*, user_id: UUID) -> list[str]:
    words = SpokenWord.objects.filter(user_id=user_id).order_by("id")
    return list(words.values_list("word_id", flat=True))

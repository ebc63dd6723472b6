from dataclasses import fields
from typing import Any
from uuid import UUID

from django.db import transaction

from progress.conflicts import CardVersion, clamp_stamp, resolve_edit, resolve_merge
from progress.models import Card
from progress.sync import RevisionRange, assign_revisions, get_server_time, lock_sync_state

VERSION_FIELDS = [field.name for field in fields(CardVersion)]


@transaction.atomic
def store_cards(
    *, user_id: UUID, reset_epoch: int, rows: list[dict[str, Any]]
) -> tuple[RevisionRange, list[CardVersion]]:
    """Stores the winner of each row and the account's copy.

    Also returns the stored cards that differ from the row that was uploaded.
    """
    state = lock_sync_state(user_id=user_id, reset_epoch=reset_epoch)
    now = get_server_time()
    stored_rows = Card.objects.filter(user_id=user_id, word_id__in=[row["word_id"] for row in rows])
    current_by_word_id = {
        row["word_id"]: (_read_version(row), row["merge_ids"].split())
        for row in stored_rows.values()
    }
    changed_by_word_id: dict[str, Card] = {}
    corrected_by_word_id: dict[str, CardVersion] = {}

    for row in rows:
        uploaded = _read_version(row)
        stored, merge_ids = current_by_word_id.get(uploaded.word_id, (None, []))
        is_merge = row["merge_id"] is not None and str(row["merge_id"]) not in merge_ids
        winner = _choose_winner(stored, clamp_stamp(uploaded, now=now), is_merge=is_merge, now=now)
        if is_merge:
            merge_ids = [*merge_ids, str(row["merge_id"])]
        current_by_word_id[winner.word_id] = (winner, merge_ids)
        if winner != stored:
            changed_by_word_id[winner.word_id] = _build_card(user_id, winner, merge_ids)
        if winner != uploaded:
            corrected_by_word_id[winner.word_id] = winner

    revisions = assign_revisions(state=state, rows=changed_by_word_id.values())
    Card.objects.bulk_create(
        changed_by_word_id.values(),
        update_conflicts=True,
        unique_fields=["user", "word_id"],
        update_fields=[*VERSION_FIELDS, "merge_ids", "revision"],
    )
    return revisions, [current_by_word_id[word_id][0] for word_id in corrected_by_word_id]


def _choose_winner(
    stored: CardVersion | None, uploaded: CardVersion, *, is_merge: bool, now: int
) -> CardVersion:
    if stored is None:
        return uploaded
    if is_merge:
        return resolve_merge(stored=stored, uploaded=uploaded, now=now)
    return resolve_edit(stored=stored, uploaded=uploaded)


def _read_version(row: Any) -> CardVersion:
    return CardVersion(**{name: row[name] for name in VERSION_FIELDS})


def _build_card(user_id: UUID, version: CardVersion, merge_ids: list[str]) -> Card:
    values = {name: getattr(version, name) for name in VERSION_FIELDS}
    return Card(user_id=user_id, merge_ids=" ".join(merge_ids), **values)

from typing import Any
from uuid import UUID

from django.db import connection, transaction

from progress.conflicts import clamp_stamp, resolve_edit, resolve_merge
from progress.models import Card, ReviewLog
from progress.rows import CardRow, ReviewLogRow, UploadedCardRow
from progress.sync import RevisionRange, get_server_time, lock_sync_state, save_revision, write_rows

READ_COLUMNS = [*CardRow.__annotations__, "merge_ids"]
# LIMIT forces an index lookup per word. With IN, the planner may scan all of the account's cards.
READ_CARDS_SQL = f"""
    SELECT card.* FROM unnest(%s::text[]) AS uploaded (word_id), LATERAL (
        SELECT {", ".join(READ_COLUMNS)} FROM {Card._meta.db_table}
        WHERE user_id = %s AND word_id = uploaded.word_id LIMIT 1
    ) AS card
"""


@transaction.atomic
def store_cards(
    *, user_id: UUID, reset_epoch: int, rows: list[UploadedCardRow], logs: list[ReviewLogRow]
) -> tuple[RevisionRange, list[CardRow]]:
    """Stores the winner of each row and the account's copy, and appends `logs`.

    Also returns the stored cards that differ from the row that was uploaded.
    """
    state = lock_sync_state(user_id=user_id, reset_epoch=reset_epoch)
    now = get_server_time()
    current_by_word_id = _read_cards(user_id, [row["word_id"] for row in rows])
    changed_by_word_id: dict[str, dict[str, Any]] = {}
    corrected_by_word_id: dict[str, CardRow] = {}

    for row in rows:
        uploaded = row.copy()
        word_id, merge_id = uploaded["word_id"], uploaded.pop("merge_id", None)
        stored, merge_ids = current_by_word_id.get(word_id, (None, []))
        is_merge = merge_id is not None and str(merge_id) not in merge_ids
        winner = _choose_winner(stored, clamp_stamp(uploaded, now=now), is_merge=is_merge, now=now)
        if is_merge:
            merge_ids = [*merge_ids, str(merge_id)]
        current_by_word_id[word_id] = (winner, merge_ids)
        if winner != stored:
            changed_by_word_id[word_id] = {**winner, "merge_ids": " ".join(merge_ids)}
        if winner != uploaded:
            corrected_by_word_id[word_id] = winner

    previous_revision = state.revision
    write_rows(
        Card, state=state, rows=changed_by_word_id.values(), replace_by=["user_id", "word_id"]
    )
    write_rows(ReviewLog, state=state, rows=logs)
    revisions = save_revision(state=state, previous_revision=previous_revision)
    return revisions, [current_by_word_id[word_id][0] for word_id in corrected_by_word_id]


def _read_cards(user_id: UUID, word_ids: list[str]) -> dict[str, tuple[CardRow, list[str]]]:
    """Returns each stored card of `word_ids` with the ids of the merges applied to it."""
    with connection.cursor() as cursor:
        cursor.execute(READ_CARDS_SQL, [word_ids, user_id])
        rows: list[Any] = [dict(zip(READ_COLUMNS, row, strict=True)) for row in cursor.fetchall()]
    return {row["word_id"]: (row, row.pop("merge_ids").split()) for row in rows}


def _choose_winner(
    stored: CardRow | None, uploaded: CardRow, *, is_merge: bool, now: int
) -> CardRow:
    if stored is None:
        return uploaded
    if is_merge:
        return resolve_merge(stored=stored, uploaded=uploaded, now=now)
    return resolve_edit(stored=stored, uploaded=uploaded)

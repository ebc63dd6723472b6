"""The reset epoch and the revision cursor, which every kind of synced row shares."""

from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from django.apps import apps
from django.db import transaction
from django.utils import timezone

from config.errors import ApiError, ErrorCode
from progress.bulk_insert import insert_rows
from progress.models import SyncedRow, SyncState

MAX_BATCH_SIZE = 2000


@dataclass(frozen=True, kw_only=True)
class Page:
    rows: Sequence[Mapping[str, Any]]
    cursor: int
    has_more: bool


@dataclass(frozen=True, kw_only=True)
class RevisionRange:
    """The account's revision before and after one write."""

    previous: int
    current: int


def get_server_time() -> int:
    """Returns the time in epoch milliseconds."""
    return int(timezone.now().timestamp() * 1000)


def get_sync_state(*, user_id: UUID) -> SyncState:
    return SyncState.objects.filter(user_id=user_id).first() or SyncState(user_id=user_id)


def lock_sync_state(*, user_id: UUID, reset_epoch: int) -> SyncState:
    """Serializes the account's writes, so that revisions become visible in ascending order."""
    state, _ = SyncState.objects.select_for_update().get_or_create(user_id=user_id)
    _check_reset_epoch(state, reset_epoch)
    return state


def write_rows(
    model: type[SyncedRow],
    *,
    state: SyncState,
    rows: Iterable[Mapping[str, Any]],
    replace_by: Sequence[str] = (),
) -> None:
    """Passes `rows` to `insert_rows`, each with the next revision of the locked `state`.

    The caller ends its transaction with `save_revision`.
    """
    user_id = str(state.user_id)
    revised_rows = [
        {**row, "user_id": user_id, "revision": revision}
        for revision, row in enumerate(rows, start=state.revision + 1)
    ]
    if revised_rows:
        insert_rows(model, revised_rows, replace_by=replace_by)
    state.revision += len(revised_rows)


def save_revision(*, state: SyncState, previous_revision: int) -> RevisionRange:
    state.save(update_fields=["revision"])
    return RevisionRange(previous=previous_revision, current=state.revision)


def get_page(model: type[SyncedRow], *, user_id: UUID, reset_epoch: int, cursor: int) -> Page:
    """Returns the account's next rows after the revision `cursor`, as dictionaries."""
    _check_reset_epoch(get_sync_state(user_id=user_id), reset_epoch)
    changed_rows = model._default_manager.filter(user_id=user_id, revision__gt=cursor)
    # Parsing the same UUID for each row would be a large part of the time.
    columns = [field.attname for field in model._meta.concrete_fields if field.name != "user"]
    rows = list(changed_rows.order_by("revision").values(*columns)[:MAX_BATCH_SIZE])
    return Page(
        rows=rows,
        cursor=rows[-1]["revision"] if rows else cursor,
        has_more=len(rows) == MAX_BATCH_SIZE,
    )


@transaction.atomic
def reset_progress(*, user_id: UUID, reset_epoch: int) -> SyncState:
    """Ends `reset_epoch` and deletes its rows. Repeating the call changes nothing."""
    state, _ = SyncState.objects.select_for_update().get_or_create(user_id=user_id)
    if state.reset_epoch != reset_epoch:
        return state
    for model in apps.get_models():
        if issubclass(model, SyncedRow):
            model._default_manager.filter(user_id=user_id).delete()
    state.reset_epoch += 1
    state.save(update_fields=["reset_epoch"])
    return state


def _check_reset_epoch(state: SyncState, reset_epoch: int) -> None:
    if reset_epoch != state.reset_epoch:
        message = f"resetEpoch is {reset_epoch}, but the account is at {state.reset_epoch}"
        raise ApiError(ErrorCode.PROGRESS_RESET, message, status=409)

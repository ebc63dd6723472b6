from typing import Any
from uuid import UUID

from django.db import transaction

from progress.models import SyncedRow
from progress.sync import RevisionRange, lock_sync_state, save_revision, write_rows


@transaction.atomic
def append_rows(
    model: type[SyncedRow], *, user_id: UUID, reset_epoch: int, rows: list[dict[str, Any]]
) -> RevisionRange:
    """Stores the rows that the unique constraint of `model` admits. A stored row never changes."""
    state = lock_sync_state(user_id=user_id, reset_epoch=reset_epoch)
    previous_revision = state.revision
    write_rows(model, state=state, rows=rows)
    return save_revision(state=state, previous_revision=previous_revision)

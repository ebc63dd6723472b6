from typing import Any
from uuid import UUID

from django.db import transaction

from progress.models import SyncedRow
from progress.sync import RevisionRange, assign_revisions, lock_sync_state


@transaction.atomic
def append_rows(
    model: type[SyncedRow], *, user_id: UUID, reset_epoch: int, rows: list[dict[str, Any]]
) -> RevisionRange:
    """Stores the rows that the unique constraint of `model` admits. A stored row never changes."""
    state = lock_sync_state(user_id=user_id, reset_epoch=reset_epoch)
    instances = [model(user_id=user_id, **row) for row in rows]
    revisions = assign_revisions(state=state, rows=instances)
    model._default_manager.bulk_create(instances, ignore_conflicts=True)
    return revisions

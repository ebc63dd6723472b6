from typing import Any
from uuid import UUID

from django.db import transaction

from progress.models import ReviewLog
from progress.sync import assign_revisions, lock_sync_state


@transaction.atomic
def append_logs(*, user_id: UUID, reset_epoch: int, rows: list[dict[str, Any]]) -> None:
    """Stores the logs whose id is new to the account. A stored log never changes."""
    state = lock_sync_state(user_id=user_id, reset_epoch=reset_epoch)
    logs = [ReviewLog(user_id=user_id, **row) for row in rows]
    assign_revisions(state=state, rows=logs)
    ReviewLog.objects.bulk_create(logs, ignore_conflicts=True)

from progress.models.base import SyncedRow, SyncState
from progress.models.cards import Card, ReviewLog

__all__ = ["Card", "ReviewLog", "SyncState", "SyncedRow"]

from progress.models.attempts import TestAttempt
from progress.models.base import SyncedRow, SyncState
from progress.models.cards import Card, ReviewLog
from progress.models.lessons import LessonCompletion

__all__ = ["Card", "LessonCompletion", "ReviewLog", "SyncState", "SyncedRow", "TestAttempt"]

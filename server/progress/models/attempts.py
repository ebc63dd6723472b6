from django.db import models

from progress.models.base import SyncedRow


class TestAttempt(SyncedRow):
    """A submitted practice test. `level` is the id of an HSK word list, such as `hsk3-7-9`."""

    client_id = models.UUIDField()
    level = models.CharField(max_length=16)
    score = models.PositiveSmallIntegerField()
    total = models.PositiveSmallIntegerField()
    answers = models.JSONField()
    duration_seconds = models.PositiveSmallIntegerField()
    taken_at = models.BigIntegerField()

    class Meta(SyncedRow.Meta):
        constraints = [
            models.UniqueConstraint(fields=["user", "client_id"], name="one_attempt_per_client_id")
        ]

    def __str__(self) -> str:
        return f"{self.level}: {self.score}/{self.total}"

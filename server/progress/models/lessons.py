from django.db import models

from progress.models.base import SyncedRow

MAX_LESSON_ID_LENGTH = 64


class LessonCompletion(SyncedRow):
    client_id = models.UUIDField()
    lesson_id = models.CharField(max_length=MAX_LESSON_ID_LENGTH)
    correct_count = models.PositiveSmallIntegerField()
    word_count = models.PositiveSmallIntegerField()
    completed_at = models.BigIntegerField()

    class Meta(SyncedRow.Meta):
        constraints = [
            models.UniqueConstraint(
                fields=["user", "client_id"], name="one_completion_per_client_id"
            )
        ]

    def __str__(self) -> str:
        return self.lesson_id

"""Cards and review logs. Times are epoch milliseconds, exactly as the app stores them."""

from django.db import models

from progress.models.base import SyncedRow

MAX_WORD_ID_LENGTH = 128


class CardState(models.TextChoices):
    NEW = "new"
    LEARNING = "learning"
    REVIEW = "review"
    RELEARNING = "relearning"


class ReviewMode(models.TextChoices):
    FLASHCARD = "flashcard"
    QUIZ = "quiz"


class Card(SyncedRow):
    word_id = models.CharField(max_length=MAX_WORD_ID_LENGTH)
    state = models.CharField(max_length=16, choices=CardState.choices)
    ease_factor = models.FloatField()
    interval_days = models.FloatField()
    reps = models.PositiveIntegerField()
    lapses = models.PositiveIntegerField()
    due_at = models.BigIntegerField()
    updated_at = models.BigIntegerField()
    added_at = models.BigIntegerField()
    first_reviewed_at = models.BigIntegerField(null=True)
    is_removed = models.BooleanField()
    # The space-separated ids of the sign-in merges applied, so that a repeated one changes nothing.
    merge_ids = models.TextField(blank=True)

    class Meta(SyncedRow.Meta):
        constraints = [
            models.UniqueConstraint(fields=["user", "word_id"], name="one_card_per_word")
        ]

    def __str__(self) -> str:
        return self.word_id


class ReviewLog(SyncedRow):
    client_id = models.UUIDField()
    word_id = models.CharField(max_length=MAX_WORD_ID_LENGTH)
    grade = models.PositiveSmallIntegerField()
    mode = models.CharField(max_length=16, choices=ReviewMode.choices)
    reviewed_at = models.BigIntegerField()

    class Meta(SyncedRow.Meta):
        constraints = [
            models.UniqueConstraint(fields=["user", "client_id"], name="one_log_per_client_id")
        ]

    def __str__(self) -> str:
        return str(self.client_id)

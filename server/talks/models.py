import uuid
from dataclasses import dataclass
from datetime import datetime, timedelta

from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import F, Q
from django.utils import timezone

from accounts.models import Language, User


class TalkStatus(models.TextChoices):
    ACTIVE = "active"
    ENDED = "ended"
    FAILED = "failed"


class EndReason(models.TextChoices):
    LEARNER = "learner"
    TIME_LIMIT = "time_limit"
    CONNECTION_LOST = "connection_lost"


class TurnKind(models.TextChoices):
    OPENING = "opening"
    ANSWER = "answer"
    GOODBYE = "goodbye"


class ReportReason(models.TextChoices):
    WRONG = "wrong"
    INAPPROPRIATE = "inappropriate"


@dataclass(frozen=True)
class Phrase:
    """A sentence of a turn that is synthesized on demand. `index` is unique within the turn."""

    turn_id: int
    index: int
    text: str
    translation: str


class Talk(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="talks", db_index=False)
    client_id = models.UUIDField()
    scenario_id = models.CharField(max_length=64)
    target_word_ids = ArrayField(models.CharField(max_length=128), default=list, blank=True)
    meaning_language = models.CharField(max_length=2, choices=Language.choices)
    english_help = models.BooleanField(default=False)

    status = models.CharField(max_length=16, choices=TalkStatus.choices, default=TalkStatus.ACTIVE)
    end_reason = models.CharField(max_length=16, choices=EndReason.choices, blank=True)
    started_at = models.DateTimeField(default=timezone.now)
    last_heartbeat_at = models.DateTimeField(default=timezone.now)
    ended_at = models.DateTimeField(null=True, blank=True)
    deleted_at = models.DateTimeField(null=True, blank=True)

    # The allowance period that is charged; null for the trial.
    period_start = models.DateTimeField(null=True, blank=True)
    max_seconds = models.PositiveIntegerField()
    seconds_used = models.PositiveIntegerField(default=0)
    refunded_duration = models.DurationField(default=timedelta)
    refunded_until = models.DateTimeField(null=True, blank=True)
    failed_turn_count = models.PositiveIntegerField(default=0)

    level_start = models.DecimalField(max_digits=3, decimal_places=2, null=True, blank=True)
    level_end = models.DecimalField(max_digits=3, decimal_places=2, null=True, blank=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["user"], condition=Q(status="active"), name="one_active_talk_per_user"
            ),
            models.UniqueConstraint(fields=["user", "client_id"], name="one_talk_per_client_id"),
            models.CheckConstraint(
                condition=Q(seconds_used__lte=F("max_seconds")), name="charge_within_limit"
            ),
        ]
        indexes = [
            models.Index(fields=["user", "-started_at"], name="talk_history"),
            models.Index(
                fields=["deleted_at"], condition=Q(deleted_at__isnull=False), name="deleted_talks"
            ),
        ]

    def __str__(self) -> str:
        return str(self.id)

    @property
    def is_active(self) -> bool:
        return self.status == TalkStatus.ACTIVE

    @property
    def is_trial(self) -> bool:
        return self.period_start is None

    @property
    def deadline(self) -> datetime:
        """When the countdown reaches zero. Each refund moves it later."""
        return self.started_at + self.refunded_duration + timedelta(seconds=self.max_seconds)

    def calculate_remaining_seconds(self) -> int:
        return self.max_seconds - self.calculate_charged_seconds(self.ended_at or timezone.now())

    def calculate_charged_seconds(self, until: datetime) -> int:
        """Returns the whole seconds from the start to `until`, less refunds, within the limit."""
        elapsed = until - self.started_at - self.refunded_duration
        return min(max(int(elapsed.total_seconds()), 0), self.max_seconds)


class Turn(models.Model):
    """A finished exchange: the learner's answer, if any, and the tutor's reply."""

    talk = models.ForeignKey(Talk, on_delete=models.CASCADE, related_name="turns", db_index=False)
    # The app's id for an answer. The server generates it for a turn without one.
    client_id = models.UUIDField(default=uuid.uuid4)
    kind = models.CharField(max_length=16, choices=TurnKind.choices)
    created_at = models.DateTimeField(default=timezone.now)

    transcript = models.TextField(blank=True)
    recording_key = models.CharField(max_length=255, blank=True)
    is_mandarin = models.BooleanField(default=False)
    is_assessed = models.BooleanField(default=False)
    answer_translation = models.TextField(blank=True)
    corrected_text = models.TextField(blank=True)
    explanation = models.TextField(blank=True)
    level_before = models.DecimalField(max_digits=3, decimal_places=2, null=True, blank=True)
    level_after = models.DecimalField(max_digits=3, decimal_places=2, null=True, blank=True)

    reply_text = models.TextField()
    reply_english_text = models.TextField(blank=True)
    reply_translation = models.TextField(blank=True)
    reply_audio_key = models.CharField(max_length=255)
    # A list of {"text", "translation"}.
    suggestions = models.JSONField(default=list, blank=True)
    report_reason = models.CharField(max_length=16, choices=ReportReason.choices, blank=True)
    reported_at = models.DateTimeField(null=True, blank=True)

    class Meta:
        ordering = ["id"]
        constraints = [
            models.UniqueConstraint(fields=["talk", "client_id"], name="one_turn_per_client_id")
        ]
        indexes = [
            models.Index(
                fields=["reported_at"],
                condition=Q(reported_at__isnull=False),
                name="reported_turns",
            )
        ]

    def __str__(self) -> str:
        return str(self.client_id)

    @property
    def correct_phrase(self) -> Phrase | None:
        """The answer in correct Mandarin, if there is such a form."""
        text = self.corrected_text or (self.transcript if self.is_mandarin else "")
        return Phrase(self.id, 0, text, self.answer_translation) if text else None

    @property
    def suggested_phrases(self) -> list[Phrase]:
        return [Phrase(self.id, index, **item) for index, item in enumerate(self.suggestions, 1)]

    def get_phrase(self, index: int) -> Phrase:
        phrases = [self.correct_phrase, *self.suggested_phrases]
        return next(phrase for phrase in phrases if phrase and phrase.index == index)


class TurnLease(models.Model):
    """Marks a talk's one turn in progress.

    The process that handles the turn renews it. If that process dies, the lease expires and the
    turn counts as failed; a Turn row exists only for a finished turn.
    """

    talk = models.OneToOneField(Talk, on_delete=models.CASCADE, related_name="lease")
    client_id = models.UUIDField()
    recording_started_at = models.DateTimeField()
    expires_at = models.DateTimeField()

    def __str__(self) -> str:
        return str(self.client_id)


class PhraseAudio(models.Model):
    """The synthesized audio of a Phrase."""

    turn = models.ForeignKey(Turn, on_delete=models.CASCADE, db_index=False)
    phrase_index = models.PositiveSmallIntegerField()
    audio_key = models.CharField(max_length=255)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["turn", "phrase_index"], name="one_audio_per_phrase")
        ]

    def __str__(self) -> str:
        return self.audio_key


class SpokenWord(models.Model):
    """A word that the learner has said in a talk. It stays when the talk is deleted."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, db_index=False)
    word_id = models.CharField(max_length=128)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["user", "word_id"], name="one_spoken_word")]

    def __str__(self) -> str:
        return self.word_id


class LevelChange(models.Model):
    """The level from which an answer moved the learner. It stays when the talk is deleted."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, db_index=False)
    previous_level = models.DecimalField(max_digits=3, decimal_places=2)
    changed_at = models.DateTimeField(default=timezone.now)

    class Meta:
        indexes = [models.Index(fields=["user", "changed_at"], name="level_changes_by_time")]

    def __str__(self) -> str:
        return f"from {self.previous_level}"

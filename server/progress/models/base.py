from django.db import models

from accounts.models import User


class SyncState(models.Model):
    """One account's counters. Every write to its progress locks this row first."""

    user = models.OneToOneField(User, on_delete=models.CASCADE, primary_key=True)
    reset_epoch = models.PositiveIntegerField(default=0)
    revision = models.PositiveBigIntegerField(default=0)

    def __str__(self) -> str:
        return f"epoch {self.reset_epoch}, revision {self.revision}"


class SyncedRow(models.Model):
    """A row that devices pull by revision. A progress reset deletes the rows of every subclass."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, db_index=False)
    revision = models.PositiveBigIntegerField(default=0)

    class Meta:
        abstract = True
        indexes = [models.Index(fields=["user", "revision"], name="%(class)s_revision")]

from django.db import models
from django.utils import timezone

from accounts.models import User


class AccountDeletion(models.Model):
    """A deactivated account that waits for the purge."""

    user = models.OneToOneField(User, on_delete=models.CASCADE, primary_key=True)
    requested_at = models.DateTimeField(default=timezone.now)

    def __str__(self) -> str:
        return f"deletion of {self.user_id}"

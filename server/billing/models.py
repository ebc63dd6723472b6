from django.db import models

from accounts.models import User


class Tier(models.TextChoices):
    FREE = "free"
    PLUS = "plus"
    ULTIMATE = "ultimate"


class BillingPeriod(models.TextChoices):
    MONTHLY = "monthly"
    YEARLY = "yearly"


class Entitlement(models.Model):
    """A paid tier until `expires_at`. The allowance resets monthly from `purchased_at`."""

    user = models.OneToOneField(User, on_delete=models.CASCADE, primary_key=True)
    tier = models.CharField(max_length=16, choices=Tier.choices)
    billing_period = models.CharField(max_length=16, choices=BillingPeriod.choices)
    purchased_at = models.DateTimeField()
    expires_at = models.DateTimeField()

    def __str__(self) -> str:
        return f"{self.tier} for {self.user_id}"


class AllowanceUsage(models.Model):
    """The seconds charged in one allowance period. It outlives tier changes and deleted talks."""

    user = models.ForeignKey(User, on_delete=models.CASCADE)
    period_start = models.DateTimeField()
    seconds_used = models.PositiveIntegerField(default=0)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["user", "period_start"], name="one_usage_per_period")
        ]

    def __str__(self) -> str:
        return f"{self.seconds_used} s from {self.period_start:%Y-%m-%d}"

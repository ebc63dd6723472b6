from django.db import models

from accounts.models import User


class Tier(models.TextChoices):
    FREE = "free"
    PLUS = "plus"
    ULTIMATE = "ultimate"


class BillingPeriod(models.TextChoices):
    MONTHLY = "monthly"
    YEARLY = "yearly"


class StoreSubscription(models.Model):
    """One original App Store transaction. `release_subscriptions` clears its user."""

    original_transaction_id = models.CharField(max_length=64, primary_key=True)
    user = models.ForeignKey(User, on_delete=models.CASCADE, null=True, blank=True)
    # Empty when automatic renewal is off.
    renewal_product_id = models.CharField(max_length=255, blank=True)
    grace_expires_at = models.DateTimeField(null=True, blank=True)
    renewal_signed_at = models.DateTimeField(null=True, blank=True)
    # The deleted account's usage, charged to the account that restores the subscription.
    carried_period_start = models.DateTimeField(null=True, blank=True)
    carried_seconds = models.PositiveIntegerField(default=0)

    def __str__(self) -> str:
        return self.original_transaction_id


class StoreTransaction(models.Model):
    """A purchase or a renewal, as Apple last signed it."""

    transaction_id = models.CharField(max_length=64, primary_key=True)
    subscription = models.ForeignKey(
        StoreSubscription, on_delete=models.CASCADE, related_name="transactions"
    )
    product_id = models.CharField(max_length=255)
    purchased_at = models.DateTimeField()
    expires_at = models.DateTimeField()
    # The purchase that allowance months count from. Changing it would reset usage.
    allowance_anchor = models.DateTimeField()
    is_revoked = models.BooleanField()
    is_upgraded = models.BooleanField()
    signed_at = models.DateTimeField()

    def __str__(self) -> str:
        return self.transaction_id


class StoreNotification(models.Model):
    """The notificationUUID of a notification that has been applied."""

    id = models.UUIDField(primary_key=True)
    received_at = models.DateTimeField(auto_now_add=True)

    def __str__(self) -> str:
        return str(self.id)


class Entitlement(models.Model):
    """A paid tier until `expires_at`. The allowance resets monthly from `purchased_at`.

    Entitlements overlap when Apple renews early. The highest unexpired tier applies.
    """

    user = models.ForeignKey(User, on_delete=models.CASCADE)
    subscription = models.ForeignKey(
        StoreSubscription,
        on_delete=models.CASCADE,
        null=True,
        blank=True,
        related_name="entitlements",
    )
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

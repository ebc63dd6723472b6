from datetime import datetime
from uuid import UUID

from django.db.models import F

from accounts.models import User
from billing.models import AllowanceUsage, Entitlement


def grant_entitlement(
    *, user: User, tier: str, billing_period: str, purchased_at: datetime, expires_at: datetime
) -> None:
    """Sets the user's tier. Usage in the current period stays if `purchased_at` is unchanged."""
    Entitlement.objects.update_or_create(
        user=user,
        defaults={
            "tier": tier,
            "billing_period": billing_period,
            "purchased_at": purchased_at,
            "expires_at": expires_at,
        },
    )


def charge_allowance(*, user_id: UUID, period_start: datetime, seconds: int) -> None:
    """Adds `seconds` to the period's usage. A negative value is a refund."""
    usage, _ = AllowanceUsage.objects.get_or_create(user_id=user_id, period_start=period_start)
    AllowanceUsage.objects.filter(id=usage.id).update(seconds_used=F("seconds_used") + seconds)

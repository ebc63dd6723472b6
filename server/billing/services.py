from datetime import datetime
from uuid import UUID

from django.db.models import F

from billing.models import AllowanceUsage


def charge_allowance(*, user_id: UUID, period_start: datetime, seconds: int) -> None:
    """Adds `seconds` to the period's usage. A negative value is a refund."""
    usage, _ = AllowanceUsage.objects.get_or_create(user_id=user_id, period_start=period_start)
    AllowanceUsage.objects.filter(id=usage.id).update(seconds_used=F("seconds_used") + seconds)

from dataclasses import dataclass
from datetime import UTC, datetime

from dateutil.relativedelta import relativedelta


@dataclass(frozen=True, kw_only=True)
class AllowancePeriod:
    start: datetime
    end: datetime


def calculate_allowance_period(*, purchased_at: datetime, now: datetime) -> AllowancePeriod:
    """Returns the month that contains `now`.

    Every boundary is counted from the purchase in UTC and clamped to the month's length, so
    31 January gives 28 February and then 31 March.
    """
    anchor = purchased_at.astimezone(UTC)
    elapsed = relativedelta(max(now.astimezone(UTC), anchor), anchor)
    month_count = elapsed.years * 12 + elapsed.months
    return AllowancePeriod(
        start=anchor + relativedelta(months=month_count),
        end=anchor + relativedelta(months=month_count + 1),
    )

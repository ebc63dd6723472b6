"""The spoken level: its formula, its rounding and its history."""

from datetime import datetime, timedelta
from decimal import ROUND_HALF_UP, Decimal

from accounts.models import User
from talks.models import LevelChange

MIN_LEVEL = Decimal("1.0")
MAX_LEVEL = Decimal("6.0")
MAX_STEP = Decimal("0.3")
STORED_PRECISION = Decimal("0.01")
DISPLAYED_PRECISION = Decimal("0.1")


def calculate_next_level(*, level: Decimal | None, estimate: Decimal) -> Decimal:
    target = min(max(estimate, MIN_LEVEL), MAX_LEVEL).quantize(STORED_PRECISION, ROUND_HALF_UP)
    if level is None:
        return target
    return level + min(max(target - level, -MAX_STEP), MAX_STEP)


def round_level(level: Decimal) -> Decimal:
    return level.quantize(DISPLAYED_PRECISION, ROUND_HALF_UP)


def calculate_displayed_change(*, before: Decimal | None, after: Decimal | None) -> Decimal | None:
    if before is None or after is None:
        return None
    return round_level(after) - round_level(before)


def apply_level_estimate(*, user: User, estimate: Decimal) -> Decimal:
    """Moves the level of a locked `user` and returns the new level."""
    level = calculate_next_level(level=user.spoken_level, estimate=estimate)
    LevelChange.objects.create(user=user, previous_level=user.spoken_level or level)
    user.spoken_level = level
    user.save(update_fields=["spoken_level"])
    return level


def get_weekly_level_change(*, user: User, now: datetime) -> Decimal | None:
    """Returns the change over the last seven days, or None for a learner with no level."""
    changes = LevelChange.objects.filter(user=user, changed_at__gte=now - timedelta(days=7))
    first_change = changes.order_by("changed_at", "id").first()
    before = first_change.previous_level if first_change else user.spoken_level
    return calculate_displayed_change(before=before, after=user.spoken_level)

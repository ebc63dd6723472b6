"""The signed-in learner's summary, gathered from accounts, billing and talks."""

from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from django.utils import timezone

from accounts.models import User
from billing.allowance import Allowance, TalkLimit, calculate_talk_limit, get_allowance
from talks.clock import refresh_active_talk
from talks.level import get_weekly_level_change


@dataclass(frozen=True, kw_only=True)
class Profile:
    user: User
    email: str | None
    weekly_level_change: Decimal | None
    allowance: Allowance
    next_talk_limit: TalkLimit | None
    active_talk_id: UUID | None


def get_profile(*, user: User) -> Profile:
    # First, because closing a dropped talk charges the allowance.
    active_talk = refresh_active_talk(user_id=user.id)
    now = timezone.now()
    allowance = get_allowance(user=user, now=now)
    return Profile(
        user=user,
        email=user.email or None,
        weekly_level_change=get_weekly_level_change(user=user, now=now),
        allowance=allowance,
        next_talk_limit=calculate_talk_limit(allowance=allowance, is_trial_used=user.trial_used),
        active_talk_id=active_talk.id if active_talk else None,
    )

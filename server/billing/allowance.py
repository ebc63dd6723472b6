"""What an account may use now: its tier, its remaining seconds and its next talk's limit."""

from dataclasses import dataclass
from datetime import datetime

from accounts.models import User
from billing.models import AllowanceUsage, Entitlement, Tier
from billing.periods import calculate_allowance_period
from billing.plans import PLANS_BY_PRODUCT_ID, TIER_RANKS, Plan
from config.errors import ApiError, ErrorCode

TRIAL_SECONDS = 600
MONTHLY_SECONDS = {Tier.PLUS: 3600, Tier.ULTIMATE: 9000}
MAX_TALK_SECONDS = {Tier.PLUS: 15 * 60, Tier.ULTIMATE: 30 * 60}


@dataclass(frozen=True, kw_only=True)
class Allowance:
    """The free tier has no dates and no seconds."""

    tier: Tier = Tier.FREE
    billing_period: str | None = None
    expires_at: datetime | None = None
    renewal_plan: Plan | None = None
    period_start: datetime | None = None
    resets_at: datetime | None = None
    monthly_seconds: int = 0
    remaining_seconds: int = 0


@dataclass(frozen=True, kw_only=True)
class TalkLimit:
    """`period_start` names the allowance period to charge; the trial has none."""

    max_seconds: int
    period_start: datetime | None

    @property
    def is_trial(self) -> bool:
        return self.period_start is None


def find_active_entitlement(*, user: User, now: datetime) -> Entitlement | None:
    """The highest tier wins, so an upgrade applies at once and a downgrade at renewal."""
    entitlements = Entitlement.objects.filter(user=user, expires_at__gt=now)
    return max(
        entitlements.select_related("subscription"),
        key=lambda entitlement: (TIER_RANKS[entitlement.tier], entitlement.expires_at),
        default=None,
    )


def get_allowance(*, user: User, now: datetime) -> Allowance:
    entitlement = find_active_entitlement(user=user, now=now)
    if entitlement is None:
        return Allowance()
    subscription = entitlement.subscription
    renewal_product_id = subscription.renewal_product_id if subscription else ""
    tier = Tier(entitlement.tier)
    period = calculate_allowance_period(purchased_at=entitlement.purchased_at, now=now)
    usage = AllowanceUsage.objects.filter(user=user, period_start=period.start).first()
    return Allowance(
        tier=tier,
        billing_period=entitlement.billing_period,
        expires_at=entitlement.expires_at,
        renewal_plan=PLANS_BY_PRODUCT_ID.get(renewal_product_id),
        period_start=period.start,
        resets_at=period.end,
        monthly_seconds=MONTHLY_SECONDS[tier],
        remaining_seconds=max(MONTHLY_SECONDS[tier] - (usage.seconds_used if usage else 0), 0),
    )


def calculate_talk_limit(*, allowance: Allowance, is_trial_used: bool) -> TalkLimit | None:
    """Paid seconds come first, then the trial. Returns None if no talk can start."""
    if allowance.remaining_seconds > 0:
        max_seconds = min(MAX_TALK_SECONDS[allowance.tier], allowance.remaining_seconds)
        return TalkLimit(max_seconds=max_seconds, period_start=allowance.period_start)
    return None if is_trial_used else TalkLimit(max_seconds=TRIAL_SECONDS, period_start=None)


def require_talk_limit(*, user: User, now: datetime) -> TalkLimit:
    """Returns the next talk's limit, or raises a 402 that says why no talk can start."""
    allowance = get_allowance(user=user, now=now)
    if limit := calculate_talk_limit(allowance=allowance, is_trial_used=user.trial_used):
        return limit
    if allowance.tier == Tier.FREE:
        raise ApiError(ErrorCode.SUBSCRIPTION_REQUIRED, "the trial is used", status=402)
    message = "no seconds remain in this allowance period"
    raise ApiError(ErrorCode.ALLOWANCE_EXHAUSTED, message, status=402, resetsAt=allowance.resets_at)

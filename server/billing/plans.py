from dataclasses import dataclass

from billing.models import BillingPeriod, Tier

TIER_RANKS: dict[str, int] = {Tier.FREE: 0, Tier.PLUS: 1, Tier.ULTIMATE: 2}


@dataclass(frozen=True, kw_only=True)
class Plan:
    tier: Tier
    billing_period: BillingPeriod

    @property
    def rank(self) -> int:
        return TIER_RANKS[self.tier]


PLANS_BY_PRODUCT_ID = {
    f"app.kailiao.{tier}.{period}": Plan(tier=tier, billing_period=period)
    for tier in (Tier.PLUS, Tier.ULTIMATE)
    for period in BillingPeriod
}

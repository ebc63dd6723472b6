import type { BillingPeriod, Offer, PaidTier, Plan } from '@/lib/services/billing';

/** What the Paywall advertises. The server enforces the limits. */
export const TIERS = {
  plus: { name: 'Plus', monthlyMinutes: 60, talkMinutes: 15, features: ['talks', 'lessons'] },
  ultimate: {
    name: 'Ultimate',
    monthlyMinutes: 150,
    talkMinutes: 30,
    features: ['talks', 'lessons', 'tests'],
  },
} as const;

const PAID_TIERS: PaidTier[] = ['plus', 'ultimate'];
const MONTHS_PER_YEAR = 12;

/** `deferred` is a downgrade or another billing period, which the store applies at renewal. */
export type PlanChange = 'subscribe' | 'upgrade' | 'deferred' | 'none';

export function isSamePlan(first: Plan, second: Plan): boolean {
  return first.tier === second.tier && first.period === second.period;
}

export function getPlanChange(currentPlan: Plan | null, selectedPlan: Plan): PlanChange {
  if (!currentPlan) return 'subscribe';
  if (isSamePlan(currentPlan, selectedPlan)) return 'none';
  return currentPlan.tier === 'plus' && selectedPlan.tier === 'ultimate' ? 'upgrade' : 'deferred';
}

/** Returns null for the free tier. */
export function getEntitlementPlan(
  entitlement: { tier: PaidTier | 'free'; period: BillingPeriod | null } | null,
): Plan | null {
  if (!entitlement?.period || entitlement.tier === 'free') return null;
  return { tier: entitlement.tier, period: entitlement.period };
}

/** A subscriber is offered Ultimate in the billing period that they already pay by. */
export function getDefaultPlan(offeredTier: PaidTier, currentPlan: Plan | null): Plan {
  if (currentPlan) return { tier: 'ultimate', period: currentPlan.period };
  return { tier: offeredTier, period: 'yearly' };
}

export function listTiers(firstTier: PaidTier): PaidTier[] {
  return [firstTier, ...PAID_TIERS.filter((tier) => tier !== firstTier)];
}

export function findOffer(offers: Offer[], plan: Plan): Offer | undefined {
  return offers.find((offer) => isSamePlan(offer, plan));
}

/** Returns the share of twelve monthly payments that the yearly price saves, or null below 1%. */
export function calculateYearlySaving(offers: Offer[], tier: PaidTier): number | null {
  const monthlyOffer = findOffer(offers, { tier, period: 'monthly' });
  const yearlyOffer = findOffer(offers, { tier, period: 'yearly' });
  if (!monthlyOffer || !yearlyOffer) return null;
  const saving = 1 - yearlyOffer.price / (monthlyOffer.price * MONTHS_PER_YEAR);
  return saving >= 0.01 ? saving : null;
}

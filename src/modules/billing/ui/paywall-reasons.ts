import type { PaywallReason } from '@/lib/navigation';
import type { PaidTier } from '@/lib/services';

export const PAYWALL_REASONS: Record<PaywallReason, { offeredTier: PaidTier; glyph: string }> = {
  'trial-used': { offeredTier: 'plus', glyph: '聊' },
  'minutes-used': { offeredTier: 'ultimate', glyph: '聊' },
  lesson: { offeredTier: 'plus', glyph: '课' },
  'practice-test': { offeredTier: 'ultimate', glyph: '考' },
  upgrade: { offeredTier: 'ultimate', glyph: '学' },
};

/** A deep link can carry any `parameter`; an unknown one gets the general title. */
export function parsePaywallReason(parameter: unknown): PaywallReason {
  const reasons = Object.keys(PAYWALL_REASONS) as PaywallReason[];
  return reasons.find((reason) => reason === parameter) ?? 'upgrade';
}

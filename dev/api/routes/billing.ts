import type { Schemas } from '@/lib/api/client';

import type { Handlers } from '../handlers';

export const SAMPLE_ENTITLEMENT: Schemas['Entitlement'] = {
  tier: 'plus',
  period: 'yearly',
  expiresAt: '2099-01-31T12:00:00Z',
  renewsAs: { tier: 'plus', period: 'yearly' },
  resetsAt: '2098-02-28T12:00:00Z',
  secondsAllowance: 3600,
  secondsRemaining: 2520,
};

export const billingHandlers: Handlers = {
  'POST /billing/transactions': () => SAMPLE_ENTITLEMENT,
};

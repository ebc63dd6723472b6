import { hasErrorCode, type ApiClient } from '@/lib/api';
import type { Billing, PaidTier, Plan } from '@/lib/services';

import { deliverTransaction, deliverTransactions } from './delivery';
import { getEntitlementPlan, getPlanChange } from '../logic/plans';

export interface CheckoutContext {
  billing: Billing;
  api: ApiClient;
  userId: string;
}

export type CheckoutOutcome =
  | { status: 'activated'; source: 'purchase' | 'restore'; tier: PaidTier }
  // The store has not approved `plan` yet, or the server has not recorded it yet.
  | { status: 'pending' | 'undelivered'; plan: Plan }
  | { status: 'cancelled' | 'scheduled' | 'nothing-to-restore' };

export async function purchasePlan(
  { billing, api, userId }: CheckoutContext,
  plan: Plan,
): Promise<CheckoutOutcome> {
  const result = await billing.purchase(plan.tier, plan.period, userId);
  if (result.status === 'cancelled') return { status: 'cancelled' };
  if (result.status !== 'purchased') return { status: 'pending', plan };

  const entitlement = await deliverTransaction(api, result.transaction).catch((error: unknown) => {
    if (hasErrorCode(error, 'transaction_invalid', 'transaction_other_account')) throw error;
    return null;
  });
  if (!entitlement) return { status: 'undelivered', plan };

  const remainingChange = getPlanChange(getEntitlementPlan(entitlement), plan);
  if (remainingChange === 'none')
    return { status: 'activated', source: 'purchase', tier: plan.tier };
  if (remainingChange === 'deferred') return { status: 'scheduled' };
  // StoreKit can answer with an old unfinished transaction. It is finished now, so a retry buys.
  throw new Error(`the purchase of tier=${plan.tier} left the account at tier=${entitlement.tier}`);
}

export async function restorePurchases({
  billing,
  api,
}: CheckoutContext): Promise<CheckoutOutcome> {
  const transactions = await billing.restore();
  if (!transactions) return { status: 'cancelled' };

  const { entitlement, errors } = await deliverTransactions(api, transactions);
  const plan = getEntitlementPlan(entitlement);
  if (plan) return { status: 'activated', source: 'restore', tier: plan.tier };
  if (errors.length > 0) throw errors[0];
  return { status: 'nothing-to-restore' };
}

import { useMutation } from '@tanstack/react-query';

import { useApi, useUserId } from '@/data/account';
import { openSignIn } from '@/lib/navigation';
import { useServices, type Plan } from '@/lib/services';

import { purchasePlan, restorePurchases, type CheckoutOutcome } from './checkout';
import { useProfileRefresh } from './use-profile-refresh';
import { useTransactionDelivery } from './use-transaction-delivery';
import { isSamePlan } from '../logic/plans';

export type CheckoutRequest = { kind: 'purchase'; plan: Plan } | { kind: 'restore' };

export type CheckoutState =
  | CheckoutOutcome
  | { status: 'idle' }
  | { status: 'running'; kind: CheckoutRequest['kind'] }
  | { status: 'failed'; kind: CheckoutRequest['kind']; error: Error };

export interface Checkout {
  state: CheckoutState;
  /** Opens Sign in for a guest, who then returns to the Paywall. */
  start: (request: CheckoutRequest) => void;
}

export function useCheckout(currentPlan: Plan | null): Checkout {
  const { billing } = useServices();
  const api = useApi();
  const currentUserId = useUserId();
  const refreshProfile = useProfileRefresh();

  const mutation = useMutation({
    mutationFn({ request, userId }: { request: CheckoutRequest; userId: string }) {
      const context = { billing, api, userId };
      return request.kind === 'purchase'
        ? purchasePlan(context, request.plan)
        : restorePurchases(context);
    },
    // Awaited, so that whatever opened the Paywall is unlocked when the learner returns to it.
    onSuccess: ({ status }) =>
      status === 'activated' || status === 'scheduled' ? refreshProfile() : undefined,
    meta: { showsOwnError: true },
  });

  function getState(): CheckoutState {
    if (mutation.isIdle) return { status: 'idle' };
    const { kind } = mutation.variables.request;
    if (mutation.isPending) return { status: 'running', kind };
    if (mutation.isError) return { status: 'failed', kind, error: mutation.error };
    const outcome = mutation.data;
    const hasArrived = 'plan' in outcome && currentPlan && isSamePlan(currentPlan, outcome.plan);
    return hasArrived ? { status: 'activated', source: kind, tier: currentPlan.tier } : outcome;
  }

  const state = getState();
  useTransactionDelivery({ isPolling: 'plan' in state });

  return {
    state,
    start: (request) =>
      currentUserId ? mutation.mutate({ request, userId: currentUserId }) : openSignIn(),
  };
}

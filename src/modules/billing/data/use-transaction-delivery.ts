import { useQuery } from '@tanstack/react-query';

import { useAccountQueryKey, useApi, useUserId } from '@/data/account';
import { useServices } from '@/lib/services';

import { deliverTransactions } from './delivery';
import { useProfileRefresh } from './use-profile-refresh';

const POLL_INTERVAL_MS = 5_000;

/**
 * Delivers interrupted and later-approved purchases at launch, sign-in, foreground and reconnect.
 * `isPolling` adds an interval, for a screen that waits for one.
 */
export function useTransactionDelivery({ isPolling = false } = {}): void {
  const { billing } = useServices();
  const api = useApi();
  const refreshProfile = useProfileRefresh();

  useQuery({
    queryKey: useAccountQueryKey('transaction-delivery'),
    async queryFn() {
      const { entitlement } = await deliverTransactions(api, await billing.currentEntitlement());
      if (entitlement) await refreshProfile();
      return entitlement;
    },
    enabled: useUserId() !== null,
    staleTime: 0,
    refetchInterval: isPolling && POLL_INTERVAL_MS,
  });
}

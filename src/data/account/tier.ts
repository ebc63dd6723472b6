import type { Schemas } from '@/lib/api';
import { useNow } from '@/lib/use-now';

import { useProfile, useUserId } from './hooks';

export type Tier = Schemas['Tier'];
export type Entitlement = Schemas['Entitlement'];

/** Returns the paid entitlement of the stored profile until it expires, so it works offline. */
export function useActiveEntitlement(): Entitlement | null {
  const entitlement = useProfile().data?.entitlement;
  const now = useNow();
  return entitlement?.expiresAt && Date.parse(entitlement.expiresAt) > now ? entitlement : null;
}

/** Returns `free` for a guest, and while `useIsTierLoading` returns true. */
export function useTier(): Tier {
  return useActiveEntitlement()?.tier ?? 'free';
}

/** A locked screen waits while this is true, so that a subscriber is not sent to the Paywall. */
export function useIsTierLoading(): boolean {
  const { data, error } = useProfile();
  return useUserId() !== null && !data && !error;
}

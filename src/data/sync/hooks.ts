import { useEffect } from 'react';

import { useOwnerId } from '@/data/cards';
import { useRuntime } from '@/data/runtime-context';

export const PROGRESS_QUERY_SCOPE = 'progress';

/** Keeps sync from running while the component is mounted and `isPaused`, and then starts one. */
export function useSyncPause(isPaused = true): void {
  const { sync } = useRuntime();
  useEffect(() => (isPaused ? sync.pause() : undefined), [isPaused, sync]);
}

/** Returns the function to call after writing rows that sync. It is harmless for a guest. */
export function useRequestSync(): () => void {
  return useRuntime().sync.requestSync;
}

/** Returns a key for a query of the owner's rows. It is refetched after a sync, merge or reset. */
export function useProgressQueryKey(...key: (string | number)[]): (string | number)[] {
  return [PROGRESS_QUERY_SCOPE, useOwnerId(), ...key];
}

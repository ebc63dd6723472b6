import { useIsFocused } from 'expo-router';
import { useCallback, useSyncExternalStore } from 'react';

import type { StoredCard } from '@/data/cards';
import { useRuntime } from '@/data/runtime-context';

/** Like `useCards`, but a covered screen does not render again on each grade. */
export function useFocusedCards(): ReadonlyMap<string, StoredCard> {
  const { store } = useRuntime().cards;
  const isFocused = useIsFocused();
  const subscribe = useCallback(
    (listener: () => void) => (isFocused ? store.subscribe(listener) : () => undefined),
    [isFocused, store],
  );
  return useSyncExternalStore(subscribe, () => store.getState().cardsByWordId);
}

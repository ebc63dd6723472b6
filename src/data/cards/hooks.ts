import { useMutation } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useCallback, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useRuntime } from '@/data/runtime-context';
import { triggerHaptic } from '@/lib/haptics';
import { showToast } from '@/lib/toast';

import type { StoredCard } from './types';

/** Returns the current owner's id: an account's id, or `guest`. */
export function useOwnerId(): string {
  return useStore(useRuntime().cards.store, (state) => state.ownerId);
}

/** Returns the cards of the words in study. A covered screen catches up when it is focused. */
export function useCards(): ReadonlyMap<string, StoredCard> {
  const { store } = useRuntime().cards;
  const isFocused = useIsFocused();
  // Every visited tab stays mounted, and would scan all cards again on each grade.
  const subscribe = useCallback(
    (listener: () => void) =>
      store.subscribe((state, previousState) => {
        if (isFocused || state.ownerId !== previousState.ownerId) listener();
      }),
    [isFocused, store],
  );
  return useSyncExternalStore(subscribe, () => store.getState().cardsByWordId);
}

export function useCard(wordId: string): StoredCard | undefined {
  return useStore(useRuntime().cards.store, (state) => state.cardsByWordId.get(wordId));
}

/** Returns the mutation that puts words into study and confirms it with a toast. */
export function useAddWords() {
  const { t } = useTranslation();
  const { cards } = useRuntime();
  return useMutation({
    mutationFn: (wordIds: readonly string[]) => cards.addWords(wordIds),
    onSuccess(count) {
      triggerHaptic('success');
      showToast(count > 0 ? t('common.wordsAdded', { count }) : t('common.wordsAlreadyAdded'));
    },
  });
}

/** Returns the number of words in study. Unlike `useCards`, it does not change on a grade. */
export function useCardCount(): number {
  return useStore(useRuntime().cards.store, (state) => state.cardsByWordId.size);
}

import { useMutation, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useMemo } from 'react';

import { useCards } from '@/data/cards';
import type { ReviewMode } from '@/data/cards/review-types';
import { createListWordIdsQuery } from '@/data/dictionary';
import { useRuntime } from '@/data/runtime-context';
import { useServices } from '@/lib/services';
import { useSettings } from '@/lib/settings';
import { useNow } from '@/lib/use-now';

import { buildQueue, type ReviewQueue } from '../logic/queue';

const FIRST_LIST_ID = 'hsk3-1';

export interface LiveQueue extends ReviewQueue {
  /** False while no word is in study. */
  hasCards: boolean;
  /** The time for which the queue was built. */
  now: number;
}

/** Returns the current queue. `includesWord` must keep its identity between renders. */
export function useQueue(includesWord?: (wordId: string) => boolean): LiveQueue {
  const cards = useCards();
  const now = useNow();
  const dailyNewWordCap = useSettings((settings) => settings.dailyNewWordCap);
  return useMemo(
    () => ({
      ...buildQueue(cards.values(), { now, dailyNewWordCap, includesWord }),
      hasCards: cards.size > 0,
      now,
    }),
    [cards, dailyNewWordCap, includesWord, now],
  );
}

export function openSession(mode: ReviewMode): void {
  router.push({ pathname: '/practice/session', params: { mode } });
}

/** Returns the mutation that puts HSK 1 into study and opens its first flashcards. */
export function useStartFirstList() {
  const { cards } = useRuntime();
  const { readContent } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn() {
      const wordIdsByListId = await queryClient.fetchQuery(createListWordIdsQuery(readContent));
      await cards.addWords(wordIdsByListId[FIRST_LIST_ID] ?? []);
    },
    onSuccess: () => openSession('flashcard'),
  });
}

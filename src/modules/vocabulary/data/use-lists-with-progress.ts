import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useCards } from '@/data/cards';
import { catalog, createListWordIdsQuery } from '@/data/dictionary';
import { useServices } from '@/lib/services';

import type { ListWithProgress } from '../logic/list-shortcuts';
import { calculateListProgress } from '../logic/study-status';

/** Returns every list with its progress. It never suspends: progress is zero while loading. */
export function useListsWithProgress(): ListWithProgress[] {
  const { data: wordIdsByListId } = useQuery(createListWordIdsQuery(useServices().readContent));
  const cards = useCards();
  return useMemo(
    () =>
      catalog.lists.map((list) => ({
        list,
        progress: {
          ...calculateListProgress(wordIdsByListId?.[list.id] ?? [], cards),
          wordCount: list.wordCount,
        },
      })),
    [cards, wordIdsByListId],
  );
}

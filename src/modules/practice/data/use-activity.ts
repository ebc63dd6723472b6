import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { useCards, useOwnerId } from '@/data/cards';
import { countRowsByRange } from '@/data/count-rows';
import { useRuntime } from '@/data/runtime-context';
import { useProgressQueryKey } from '@/data/sync';
import { getCalendarDay, type TimeRange } from '@/lib/calendar-day';
import type { SqlExecutor } from '@/lib/database/database';
import { useNow } from '@/lib/use-now';

import { countStreakDays } from './streak';

/** Reads the current owner's rows, and reads them again after a sync, a lesson or a grade. */
function useActivityQuery<Data>(
  key: string,
  read: (executor: SqlExecutor, ownerId: string) => Promise<Data>,
): Data | undefined {
  const { database } = useRuntime();
  const ownerId = useOwnerId();
  const cards = useCards();
  const previousCards = useRef(cards);

  const { data, refetch } = useQuery({
    queryKey: useProgressQueryKey('activity', key),
    queryFn: () => read(database, ownerId),
    staleTime: 0,
  });

  useEffect(() => {
    if (previousCards.current === cards) return;
    previousCards.current = cards;
    void refetch();
  }, [cards, refetch]);

  return data;
}

/** Returns the number of consecutive days with a review or a lesson, or undefined while it is read. */
export function useStreak(): number | undefined {
  const today = getCalendarDay(useNow());
  return useActivityQuery(`streak-${today.start}`, (executor, ownerId) =>
    countStreakDays(executor, ownerId, today.start),
  );
}

/** Returns the number of reviews on each of `days`, or undefined while they are read. */
export function useReviewCounts(days: readonly TimeRange[]): number[] | undefined {
  return useActivityQuery(`reviews-${JSON.stringify(days)}`, (executor, ownerId) =>
    countRowsByRange(executor, 'review_logs', ownerId, days),
  );
}

/** Returns the number of finished lessons on each of `days`, or undefined while they are read. */
export function useLessonCounts(days: readonly TimeRange[]): number[] | undefined {
  return useActivityQuery(`lessons-${JSON.stringify(days)}`, (executor, ownerId) =>
    countRowsByRange(executor, 'lesson_completions', ownerId, days),
  );
}

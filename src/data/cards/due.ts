import { getCalendarDay } from '@/lib/calendar-day';

import type { ReviewCard } from './types';

export const MILLISECONDS_PER_DAY = 86_400_000;

export function getLastReviewTime({ dueAt, intervalDays }: ReviewCard): number {
  return dueAt - Math.round(intervalDays * MILLISECONDS_PER_DAY);
}

/**
 * Returns the test for a reviewed card being due at `now`. A card due later today counts from
 * midnight, unless it was reviewed today: a 10-minute interval still takes 10 minutes.
 */
export function createDuePredicate(now: number): (card: ReviewCard) => boolean {
  const today = getCalendarDay(now);
  return (card) =>
    card.state !== 'new' &&
    (card.dueAt <= now || (card.dueAt < today.end && getLastReviewTime(card) < today.start));
}

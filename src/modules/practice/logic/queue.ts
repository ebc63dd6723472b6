import { createDuePredicate, getLastReviewTime } from '@/data/cards/due';
import type { StoredCard } from '@/data/cards/types';
import { getCalendarDay, isInRange } from '@/lib/calendar-day';

export interface ReviewQueue {
  /** Due cards, most overdue first, then the new cards that the cap allows, oldest first. */
  wordIds: string[];
  /** How many of `wordIds` are new cards. */
  newCount: number;
  /** How many more first reviews the daily cap allows today. */
  remainingCap: number;
  /** Cards that were reviewed today and are not due again. */
  doneCount: number;
  /** When the next card outside `wordIds` comes due, or null if there is none. */
  nextDueAt: number | null;
}

interface QueueOptions {
  now: number;
  dailyNewWordCap: number;
  /** Restricts the queue, such as to one list. The cap still counts every first review. */
  includesWord?: (wordId: string) => boolean;
}

export function buildQueue(
  cards: Iterable<StoredCard>,
  { now, dailyNewWordCap, includesWord = () => true }: QueueOptions,
): ReviewQueue {
  const today = getCalendarDay(now);
  const isDue = createDuePredicate(now);
  const dueCards: StoredCard[] = [];
  const newCards: StoredCard[] = [];
  let firstReviewCount = 0;
  let doneCount = 0;
  let nextDueAt = Infinity;

  for (const card of cards) {
    if (card.firstReviewedAt !== null && isInRange(card.firstReviewedAt, today)) {
      firstReviewCount += 1;
    }
    if (!includesWord(card.wordId)) continue;
    if (card.state === 'new') newCards.push(card);
    else if (isDue(card)) dueCards.push(card);
    else {
      nextDueAt = Math.min(nextDueAt, card.dueAt);
      if (isInRange(getLastReviewTime(card), today)) doneCount += 1;
    }
  }

  const remainingCap = Math.max(0, dailyNewWordCap - firstReviewCount);
  if (newCards.length > remainingCap) nextDueAt = Math.min(nextDueAt, today.end);
  dueCards.sort((first, second) => first.dueAt - second.dueAt);
  newCards.sort((first, second) => first.addedAt - second.addedAt);
  const allowedNewCards = newCards.slice(0, remainingCap);
  return {
    wordIds: [...dueCards, ...allowedNewCards].map((card) => card.wordId),
    newCount: allowedNewCards.length,
    remainingCap,
    doneCount,
    nextDueAt: Number.isFinite(nextDueAt) ? nextDueAt : null,
  };
}

const SECONDS_PER_CARD = 12;

export function estimateMinutes(cardCount: number): number {
  return Math.ceil((cardCount * SECONDS_PER_CARD) / 60);
}

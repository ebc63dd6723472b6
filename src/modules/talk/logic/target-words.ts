import type { StoredCard } from '@/data/cards/types';

const MAXIMUM_TARGET_WORD_COUNT = 5;

/** Returns the words to steer a talk toward: the longest overdue, then the most recently begun. */
export function selectTargetWordIds(cards: Iterable<StoredCard>, now: number): string[] {
  const dueCards: StoredCard[] = [];
  const otherCards: StoredCard[] = [];
  for (const card of cards) {
    (card.state !== 'new' && card.dueAt <= now ? dueCards : otherCards).push(card);
  }
  const getStartTime = (card: StoredCard): number => card.firstReviewedAt ?? card.addedAt;

  return [
    ...dueCards.sort((first, second) => first.dueAt - second.dueAt),
    ...otherCards.sort((first, second) => getStartTime(second) - getStartTime(first)),
  ]
    .slice(0, MAXIMUM_TARGET_WORD_COUNT)
    .map((card) => card.wordId);
}

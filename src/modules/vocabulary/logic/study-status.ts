import { createDuePredicate } from '@/data/cards/due';
import type { ReviewCard } from '@/data/cards/types';

/** `new` is a word that is not in study, and `queued` one that is in study but never reviewed. */
export type StudyStatus = 'new' | 'queued' | 'learning' | 'due' | 'learned';

export const WORD_FILTERS = ['all', 'new', 'learning', 'learned', 'spoken'] as const;
export type WordFilter = (typeof WORD_FILTERS)[number];

type CardsByWordId = ReadonlyMap<string, Pick<ReviewCard, 'state'>>;

const FILTERS_BY_STATE = {
  new: 'new',
  learning: 'learning',
  relearning: 'learning',
  review: 'learned',
} as const satisfies Record<ReviewCard['state'], WordFilter>;

export function getStudyStatus(card: ReviewCard | undefined, now: number): StudyStatus {
  if (!card) return 'new';
  if (card.state === 'new') return 'queued';
  return createDuePredicate(now)(card) ? 'due' : FILTERS_BY_STATE[card.state];
}

export function filterWordIds(
  wordIds: readonly string[],
  filter: WordFilter,
  cards: CardsByWordId,
  spokenWordIds: ReadonlySet<string>,
): readonly string[] {
  if (filter === 'all') return wordIds;
  if (filter === 'spoken') return wordIds.filter((wordId) => spokenWordIds.has(wordId));
  return wordIds.filter((wordId) => FILTERS_BY_STATE[cards.get(wordId)?.state ?? 'new'] === filter);
}

export interface ListProgress {
  wordCount: number;
  /** The words that have a card, the learned ones included. */
  inStudyCount: number;
  learnedCount: number;
  /** From 0 to 1, in whole percents. It is 0 or 1 only when no word or every word is learned. */
  learnedShare: number;
}

function calculateShare(count: number, total: number): number {
  if (count === 0) return 0;
  return Math.max(1, Math.floor((count * 100) / total)) / 100;
}

export function calculateListProgress(
  wordIds: readonly string[],
  cards: CardsByWordId,
): ListProgress {
  const listCards = wordIds.flatMap((wordId) => cards.get(wordId) ?? []);
  const learnedCount = listCards.filter((card) => card.state === 'review').length;
  return {
    wordCount: wordIds.length,
    inStudyCount: listCards.length,
    learnedCount,
    learnedShare: calculateShare(learnedCount, wordIds.length),
  };
}

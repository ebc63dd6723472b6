import type { StoredCard } from '@/data/cards/types';
import { HSK3_LEVELS } from '@/data/dictionary/types';

type Cards = ReadonlyMap<string, StoredCard>;

export interface NewWordOffer {
  listId: string;
  wordIds: string[];
}

interface OfferOptions {
  wordIdsByListId: Record<string, string[]>;
  /** The list being practiced. Without it, the offer follows the learner's level. */
  listId?: string;
  maximumCount: number;
}

/** Returns the HSK 3.0 lists, starting at the level with the most words in study. */
function rankLevelLists(cards: Cards, wordIdsByListId: Record<string, string[]>): string[] {
  const listIds = HSK3_LEVELS.map((level) => `hsk3-${level}`);
  const cardCounts = listIds.map(
    (listId) => (wordIdsByListId[listId] ?? []).filter((wordId) => cards.has(wordId)).length,
  );
  const startIndex = cardCounts.indexOf(Math.max(...cardCounts));
  return [...listIds.slice(startIndex), ...listIds.slice(0, startIndex)];
}

/** Returns words to add to study, or null when `maximumCount` is 0 or no word is left. */
export function findNewWordOffer(
  cards: Cards,
  { wordIdsByListId, listId, maximumCount }: OfferOptions,
): NewWordOffer | null {
  for (const candidateId of listId ? [listId] : rankLevelLists(cards, wordIdsByListId)) {
    const wordIds = (wordIdsByListId[candidateId] ?? [])
      .filter((wordId) => !cards.has(wordId))
      .slice(0, maximumCount);
    if (wordIds.length > 0) return { listId: candidateId, wordIds };
  }
  return null;
}

/** Returns the reviewed words, shortest interval first, for practice outside the schedule. */
export function rankWeakestWords(
  cards: Cards,
  includesWord: (wordId: string) => boolean,
): string[] {
  return [...cards.values()]
    .filter((card) => card.state !== 'new' && includesWord(card.wordId))
    .sort((first, second) => first.intervalDays - second.intervalDays)
    .map((card) => card.wordId);
}

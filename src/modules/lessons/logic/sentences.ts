import type { Dictionary, Example, Word } from '@/data/dictionary/types';
import { createQuestion } from '@/data/quiz/questions';
import { shuffleItems, type Random } from '@/lib/random';
import { joinTokens, type TextToken } from '@/lib/text-token';

import type { FillStep, OrderStep } from './steps';

const MINIMUM_TILE_COUNT = 3;
const MAXIMUM_TILE_COUNT = 6;

/**
 * Returns the words that the learner puts in order. The first word is given, because many
 * sentences are equally right with either the time or the subject first.
 */
export function getMovableTokens({ tokens }: Example): TextToken[] {
  return tokens.slice(1).filter((token) => token.pinyin !== '');
}

export function isOrderCorrect(example: Example, tiles: readonly TextToken[]): boolean {
  return joinTokens(tiles) === joinTokens(getMovableTokens(example));
}

/** Returns the movable words in an order that is not the answer. */
export function shuffleTiles(example: Example, random: Random): TextToken[] {
  const tiles = shuffleItems(getMovableTokens(example), random);
  return isOrderCorrect(example, tiles) ? [...tiles.slice(1), ...tiles.slice(0, 1)] : tiles;
}

/** Returns null unless `example` is a single short clause. */
export function createOrderStep(word: Word, example: Example, random: Random): OrderStep | null {
  const isSingleClause = example.tokens.slice(0, -1).every((token) => token.pinyin !== '');
  const tileCount = getMovableTokens(example).length;
  if (!isSingleClause || tileCount < MINIMUM_TILE_COUNT || tileCount > MAXIMUM_TILE_COUNT) {
    return null;
  }
  return { kind: 'order', word, example, tiles: shuffleTiles(example, random) };
}

/** Returns null unless `word` is a whole token of `example` and appears nowhere else in it. */
export function createFillStep(
  word: Word,
  example: Example,
  random: Random,
  dictionary: Dictionary,
): FillStep | null {
  const blankIndex = example.tokens.findIndex((token) => token.wordId === word.id);
  const occurrenceCount = joinTokens(example.tokens).split(word.simplified).length - 1;
  if (blankIndex < 0 || occurrenceCount !== 1) return null;
  const question = createQuestion({ dictionary, word, direction: 'meaning-to-hanzi', random });
  return { kind: 'fill', question, example, blankIndex };
}

import type { Word } from '@/data/dictionary/types';
import { shuffleItems, type Random } from '@/lib/random';

import { canPracticeTones, getSpokenSyllables } from './spoken-syllables';

export const ROUND_WORD_COUNT = 10;
/** With fewer words in study than this, the first words of the syllabus fill the pool. */
const MINIMUM_POOL_SIZE = 60;
const BEGINNER_WORD_COUNT = 300;

export interface WordResult {
  word: Word;
  verdict: 'correct' | 'incorrect' | 'unsure' | 'skipped';
}

/** Interjections and particles have no stable tone when said alone. */
function isRoundWord(word: Word): boolean {
  const [mainPartOfSpeech] = word.partsOfSpeech;
  return (
    mainPartOfSpeech !== 'interjection' && mainPartOfSpeech !== 'particle' && canPracticeTones(word)
  );
}

function getTonePattern(word: Word): string {
  return getSpokenSyllables(word)
    .map(({ tone }) => tone)
    .join('');
}

/** Picks a round from `words`, in syllabus order, with as many tone patterns as possible. */
export function selectRoundWords(
  words: readonly Word[],
  isInStudy: (wordId: string) => boolean,
  random: Random,
): Word[] {
  const studiedWords = words.filter((word) => isInStudy(word.id) && isRoundWord(word));
  const beginnerWords = words
    .slice(0, BEGINNER_WORD_COUNT)
    .filter((word) => !isInStudy(word.id) && isRoundWord(word));
  const fillerCount = Math.max(0, MINIMUM_POOL_SIZE - studiedWords.length);
  const pool = [
    ...shuffleItems(studiedWords, random),
    ...shuffleItems(beginnerWords, random).slice(0, fillerCount),
  ];

  const countsByPattern = new Map<string, number>();
  const rankedWords = pool.map((word) => {
    const pattern = getTonePattern(word);
    const rank = countsByPattern.get(pattern) ?? 0;
    countsByPattern.set(pattern, rank + 1);
    return { word, rank };
  });
  return rankedWords
    .sort((first, second) => first.rank - second.rank)
    .slice(0, ROUND_WORD_COUNT)
    .map(({ word }) => word)
    .sort((first, second) => first.syllables.length - second.syllables.length);
}

import type { Word } from '@/data/dictionary/types';
import { extractUniqueCharacters } from '@/lib/han-characters';
import { shuffleItems, type Random } from '@/lib/random';

import { isFlawless, type WritingAttempt } from './writing-attempt';

const ROUND_WORD_COUNT = 3;
const MAXIMUM_ROUND_WORD_LENGTH = 2;
const BEGINNER_WORD_COUNT = 300;

export interface WritingStep {
  wordId: string;
  character: string;
  stage: 'outline' | 'memory';
}

export interface WritingResult {
  step: WritingStep;
  /** Null when the step was skipped. */
  attempt: WritingAttempt | null;
}

/** Each character is written over its outline, then from memory. */
export function createWritingSteps(words: readonly Word[]): WritingStep[] {
  return words.flatMap((word) =>
    extractUniqueCharacters(word.simplified).flatMap((character) =>
      (['outline', 'memory'] as const).map((stage) => ({ wordId: word.id, character, stage })),
    ),
  );
}

/** Picks short words that are in study, and fills up with the first of `words`, in syllabus order. */
export function selectRoundWords(
  words: readonly Word[],
  isInStudy: (wordId: string) => boolean,
  random: Random,
): Word[] {
  const studiedWords = words.filter((word) => isInStudy(word.id));
  const beginnerWords = words.slice(0, BEGINNER_WORD_COUNT).filter((word) => !isInStudy(word.id));
  return [...shuffleItems(studiedWords, random), ...shuffleItems(beginnerWords, random)]
    .filter((word) => word.simplified.length <= MAXIMUM_ROUND_WORD_LENGTH)
    .slice(0, ROUND_WORD_COUNT);
}

export function summarizeResults(results: readonly WritingResult[]) {
  const memoryResults = results.filter(({ step }) => step.stage === 'memory');
  const flawedResults = memoryResults.filter(({ attempt }) => !attempt || !isFlawless(attempt));
  const attempts = results.flatMap(({ attempt }) => attempt ?? []);
  return {
    characterCount: memoryResults.length,
    flawlessCount: memoryResults.length - flawedResults.length,
    strokeCount: attempts.reduce((sum, attempt) => sum + attempt.completedStrokeCount, 0),
    missCount: attempts.reduce((sum, attempt) => sum + attempt.totalMissCount, 0),
    wordIdsToRepeat: [...new Set(flawedResults.map(({ step }) => step.wordId))],
  };
}

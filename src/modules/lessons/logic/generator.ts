import type { Dictionary, Example, Word } from '@/data/dictionary/types';
import { getAmbiguityKeys } from '@/data/quiz/ambiguity';
import { createQuestion, QUIZ_DIRECTIONS } from '@/data/quiz/questions';
import { shuffleItems, type Random } from '@/lib/random';

import { createFillStep, createOrderStep } from './sentences';
import type { ExerciseStep, MatchingStep, QuestionStep, Step } from './steps';

const MAXIMUM_BATCH_SIZE = 4;
const MINIMUM_PAIR_COUNT = 3;
const MAXIMUM_PAIR_COUNT = 4;

export interface LessonSources {
  dictionary: Dictionary;
  examplesByWordId: ReadonlyMap<string, Example[]>;
  random: Random;
}

/** Splits `words` in order into batches whose sizes differ by at most one. */
function splitIntoBatches(words: readonly Word[]): Word[][] {
  const batchCount = Math.ceil(words.length / MAXIMUM_BATCH_SIZE);
  const getBoundary = (index: number): number => Math.round((index * words.length) / batchCount);
  return Array.from({ length: batchCount }, (_, index) =>
    words.slice(getBoundary(index), getBoundary(index + 1)),
  );
}

/** Pairs the first `candidates` that share neither a headword nor a sense. */
function createMatchingStep(candidates: readonly Word[], random: Random): MatchingStep | null {
  const words: Word[] = [];
  for (const candidate of candidates) {
    const usedKeys = new Set(getAmbiguityKeys(words, false));
    const isDistinct = getAmbiguityKeys([candidate], false).every((key) => !usedKeys.has(key));
    if (isDistinct && words.length < MAXIMUM_PAIR_COUNT) words.push(candidate);
  }
  if (words.length < MINIMUM_PAIR_COUNT) return null;
  return {
    kind: 'matching',
    words: shuffleItems(words, random),
    meanings: shuffleItems(words, random),
  };
}

function createQuestionSteps(
  batch: readonly Word[],
  { dictionary, random }: LessonSources,
): QuestionStep[] {
  const directions = shuffleItems(QUIZ_DIRECTIONS, random);
  return shuffleItems(batch, random).map((word, index) => {
    const direction = directions[index] ?? 'hanzi-to-meaning';
    return { kind: 'question', question: createQuestion({ dictionary, word, direction, random }) };
  });
}

/** Alternates between filling and ordering, and uses the other where no example suits. */
function createSentenceStep(
  batch: readonly Word[],
  batchIndex: number,
  { dictionary, examplesByWordId, random }: LessonSources,
): ExerciseStep | null {
  const factories =
    batchIndex % 2 === 0 ? [createFillStep, createOrderStep] : [createOrderStep, createFillStep];
  for (const createStep of factories) {
    for (const word of shuffleItems(batch, random)) {
      const [example] = examplesByWordId.get(word.id) ?? [];
      const step = example && createStep(word, example, random, dictionary);
      if (step) return step;
    }
  }
  return null;
}

/** Returns a lesson's steps: each batch of words is taught, then matched, asked and used. */
export function generateSteps(words: readonly Word[], sources: LessonSources): Step[] {
  const batches = splitIntoBatches(words);
  return batches.flatMap((batch, batchIndex) => {
    const earlierWords = shuffleItems(batches.slice(0, batchIndex).flat(), sources.random);
    const steps: (Step | null)[] = [
      ...batch.map((word): Step => {
        const [example = null] = sources.examplesByWordId.get(word.id) ?? [];
        return { kind: 'teach', word, example };
      }),
      createMatchingStep([...batch, ...earlierWords], sources.random),
      ...createQuestionSteps(batch, sources),
      createSentenceStep(batch, batchIndex, sources),
    ];
    return steps.filter((step) => step !== null);
  });
}

import type { QuizQuestion } from '@/data/quiz/questions';
import { shuffleItems, type Random } from '@/lib/random';

import { shuffleTiles } from './sentences';
import type { Step } from './steps';

/** One pass through a lesson. It is finished when `currentIndex` is past the last step. */
export interface Attempt {
  steps: Step[];
  currentIndex: number;
  /** The steps from this index on repeat missed ones. */
  firstRetryIndex: number;
  missedWordIds: string[];
}

export function createAttempt(steps: Step[]): Attempt {
  return { steps, currentIndex: 0, firstRetryIndex: steps.length, missedWordIds: [] };
}

function shuffleOptions(question: QuizQuestion, random: Random): QuizQuestion {
  return { ...question, options: shuffleItems(question.options, random) };
}

/** Reorders the choices, so that remembering a position does not answer the retry. */
function createRetryStep(step: Step, random: Random): Step {
  switch (step.kind) {
    case 'question':
    case 'fill':
      return { ...step, question: shuffleOptions(step.question, random) };
    case 'matching':
      return { ...step, meanings: shuffleItems(step.meanings, random) };
    case 'order':
      return { ...step, tiles: shuffleTiles(step.example, random) };
    case 'teach':
      return step;
  }
}

/** Moves to the next step. A step with `missedWordIds` is appended again. */
export function completeStep(
  attempt: Attempt,
  missedWordIds: readonly string[],
  random: Random,
): Attempt {
  const step = attempt.steps[attempt.currentIndex];
  if (!step) return attempt;
  const retrySteps = missedWordIds.length > 0 ? [createRetryStep(step, random)] : [];
  return {
    ...attempt,
    steps: [...attempt.steps, ...retrySteps],
    currentIndex: attempt.currentIndex + 1,
    missedWordIds: [...new Set([...attempt.missedWordIds, ...missedWordIds])],
  };
}

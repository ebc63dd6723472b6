import { MILLISECONDS_PER_DAY } from '@/data/cards/due';
import { Grade } from '@/data/cards/review-types';
import type { CardState, ReviewCard } from '@/data/cards/types';

const MINUTES_PER_DAY = 1440;
const AGAIN_INTERVAL_DAYS = 10 / MINUTES_PER_DAY;
/** The intervals of Good, indexed by `reps` before the review. */
const INITIAL_INTERVALS_DAYS = [1, 3];
const MAXIMUM_INTERVAL_DAYS = 36_500;
const HARD_MULTIPLIER = 1.2;
const EASY_MULTIPLIER = 1.3;
const MINIMUM_EASE_FACTOR = 1.3;
const MAXIMUM_EASE_FACTOR = 3;
const REPS_TO_GRADUATE = 2;

const EASE_CHANGES: Record<Grade, number> = {
  [Grade.Again]: -0.2,
  [Grade.Hard]: -0.15,
  [Grade.Good]: 0,
  [Grade.Easy]: 0.15,
};

function calculateIntervals(card: ReviewCard): Record<Grade, number> {
  const hardDays = Math.max(card.intervalDays, AGAIN_INTERVAL_DAYS) * HARD_MULTIPLIER;
  // A long run of Hard grades can outgrow the initial intervals.
  const goodDays = Math.max(
    INITIAL_INTERVALS_DAYS[card.reps] ?? card.intervalDays * card.easeFactor,
    hardDays,
  );
  return {
    [Grade.Again]: AGAIN_INTERVAL_DAYS,
    [Grade.Hard]: hardDays,
    [Grade.Good]: goodDays,
    [Grade.Easy]: goodDays * EASY_MULTIPLIER,
  };
}

function calculateEaseFactor(easeFactor: number, grade: Grade): number {
  // Rounding keeps floating-point error from accumulating over many reviews.
  const changedFactor = Number((easeFactor + EASE_CHANGES[grade]).toFixed(10));
  return Math.min(MAXIMUM_EASE_FACTOR, Math.max(MINIMUM_EASE_FACTOR, changedFactor));
}

function calculateReps(reps: number, grade: Grade): number {
  if (grade === Grade.Again) return 0;
  return grade === Grade.Hard ? reps : reps + 1;
}

function getNextState(state: CardState, nextReps: number): CardState {
  if (nextReps >= REPS_TO_GRADUATE) return 'review';
  return state === 'review' || state === 'relearning' ? 'relearning' : 'learning';
}

/** Returns `card` after a review with `grade` at `now` (epoch milliseconds): an SM-2 variant. */
export function scheduleCard(card: ReviewCard, grade: Grade, now: number): ReviewCard {
  const intervalDays = Math.min(calculateIntervals(card)[grade], MAXIMUM_INTERVAL_DAYS);
  const reps = calculateReps(card.reps, grade);
  return {
    ...card,
    state: getNextState(card.state, reps),
    easeFactor: calculateEaseFactor(card.easeFactor, grade),
    intervalDays,
    reps,
    lapses: grade === Grade.Again ? card.lapses + 1 : card.lapses,
    dueAt: now + Math.round(intervalDays * MILLISECONDS_PER_DAY),
    updatedAt: now,
  };
}

import type { MissReason, StrokeVerdict } from './stroke-matching';

const MISS_COUNT_FOR_HINT = 3;

/** The progress of writing one character once. */
export interface WritingAttempt {
  completedStrokeCount: number;
  /** Misses on the current stroke. */
  currentMissCount: number;
  totalMissCount: number;
  lastMissReason: MissReason | null;
  isHintShown: boolean;
  hasUsedHint: boolean;
}

export const NEW_ATTEMPT: WritingAttempt = {
  completedStrokeCount: 0,
  currentMissCount: 0,
  totalMissCount: 0,
  lastMissReason: null,
  isHintShown: false,
  hasUsedHint: false,
};

export function showHint(attempt: WritingAttempt): WritingAttempt {
  return { ...attempt, isHintShown: true, hasUsedHint: true };
}

export function applyVerdict(attempt: WritingAttempt, verdict: StrokeVerdict): WritingAttempt {
  if (verdict === 'correct') {
    return {
      ...attempt,
      completedStrokeCount: attempt.completedStrokeCount + 1,
      currentMissCount: 0,
      lastMissReason: null,
      isHintShown: false,
    };
  }
  const missedAttempt = {
    ...attempt,
    currentMissCount: attempt.currentMissCount + 1,
    totalMissCount: attempt.totalMissCount + 1,
    lastMissReason: verdict,
  };
  return missedAttempt.currentMissCount >= MISS_COUNT_FOR_HINT
    ? showHint(missedAttempt)
    : missedAttempt;
}

export function isFlawless({ totalMissCount, hasUsedHint }: WritingAttempt): boolean {
  return totalMissCount === 0 && !hasUsedHint;
}

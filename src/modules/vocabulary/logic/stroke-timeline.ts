import { calculatePathLength } from '@/data/strokes/geometry';
import type { Stroke } from '@/data/strokes/types';

const BASE_DURATION_MS = 220;
const DURATION_PER_UNIT_MS = 0.45;

export function calculateStrokeDurationMs(stroke: Stroke): number {
  return Math.round(BASE_DURATION_MS + calculatePathLength(stroke.median) * DURATION_PER_UNIT_MS);
}

/** One stroke of a word. `strokeNumber` counts from 1 within its character. */
export interface TimelineStep {
  characterIndex: number;
  strokeNumber: number;
  strokeCount: number;
  durationMs: number;
}

/** Returns the strokes of all characters as one sequence. A character without data adds none. */
export function createTimeline(strokeLists: readonly (Stroke[] | null)[]): TimelineStep[] {
  return strokeLists.flatMap((strokes, characterIndex) =>
    (strokes ?? []).map((stroke, index, allStrokes) => ({
      characterIndex,
      strokeNumber: index + 1,
      strokeCount: allStrokes.length,
      durationMs: calculateStrokeDurationMs(stroke),
    })),
  );
}

/** Returns how many strokes of a character are complete while `step` is being drawn. */
export function countCompletedStrokes(
  step: TimelineStep | undefined,
  characterIndex: number,
): number {
  if (!step || characterIndex < step.characterIndex) return Infinity;
  return characterIndex === step.characterIndex ? step.strokeNumber - 1 : 0;
}

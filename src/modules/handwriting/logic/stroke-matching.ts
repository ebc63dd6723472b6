import { calculateDistance, calculatePathLength } from '@/data/strokes/geometry';
import type { Point, Stroke } from '@/data/strokes/types';

import {
  calculateCentroid,
  calculateMeanDistance,
  normalizePoints,
  resamplePoints,
} from './polyline';

export type MissReason = 'order' | 'direction' | 'position' | 'shape';
export type StrokeVerdict = 'correct' | MissReason;

const SAMPLE_COUNT = 16;

// Lengths are in grid units, 1,024 to a side. Raising any of these limits is more lenient.
const MAXIMUM_CENTROID_OFFSET = 190;
/** In mean radii. A straight stroke that is turned by 30 degrees is at 0.52. */
const MAXIMUM_SHAPE_DISTANCE = 0.5;
/** A fingertip cannot aim a dot as well as a line. */
const MAXIMUM_DOT_SHAPE_DISTANCE = 0.85;
const MAXIMUM_DOT_LENGTH = 170;
const MAXIMUM_LENGTH_RATIO = 1.7;
/** Added to both lengths before they are compared, which forgives more on short strokes. */
const LENGTH_TOLERANCE = 60;
/** How much closer another stroke must be to the drawing than the expected one, to be meant. */
const OTHER_STROKE_MARGIN = 12;

interface Comparison {
  hasShape: boolean;
  isInPosition: boolean;
  distance: number;
}

function compareLines(drawnSamples: Point[], median: readonly Point[]): Comparison {
  const medianSamples = resamplePoints(median, SAMPLE_COUNT);
  const medianLength = calculatePathLength(medianSamples);
  const lengthRatio =
    (calculatePathLength(drawnSamples) + LENGTH_TOLERANCE) / (medianLength + LENGTH_TOLERANCE);
  const shapeDistance = calculateMeanDistance(
    normalizePoints(drawnSamples),
    normalizePoints(medianSamples),
  );
  const maximumShapeDistance =
    medianLength < MAXIMUM_DOT_LENGTH ? MAXIMUM_DOT_SHAPE_DISTANCE : MAXIMUM_SHAPE_DISTANCE;
  const centroidOffset = calculateDistance(
    calculateCentroid(drawnSamples),
    calculateCentroid(medianSamples),
  );

  return {
    hasShape:
      shapeDistance <= maximumShapeDistance &&
      Math.max(lengthRatio, 1 / lengthRatio) <= MAXIMUM_LENGTH_RATIO,
    isInPosition: centroidOffset <= MAXIMUM_CENTROID_OFFSET,
    distance: calculateMeanDistance(drawnSamples, medianSamples),
  };
}

function isMatch({ hasShape, isInPosition }: Comparison): boolean {
  return hasShape && isInPosition;
}

/** Checks `drawnPoints` against the stroke at `expectedIndex`, and names what is wrong. */
export function matchStroke(
  drawnPoints: readonly Point[],
  strokes: readonly Stroke[],
  expectedIndex: number,
): StrokeVerdict {
  const [expectedStroke, ...laterStrokes] = strokes.slice(expectedIndex);
  if (!expectedStroke) {
    throw new RangeError(`expectedIndex must be below ${strokes.length}, got ${expectedIndex}`);
  }
  const samples = resamplePoints(drawnPoints, SAMPLE_COUNT);
  const forward = compareLines(samples, expectedStroke.median);
  const backward = compareLines([...samples].reverse(), expectedStroke.median);
  const expectedDistance = Math.min(
    ...[forward, backward].filter(isMatch).map(({ distance }) => distance),
  );

  const isLaterStroke = laterStrokes
    .map(({ median }) => compareLines(samples, median))
    .some((later) => isMatch(later) && later.distance + OTHER_STROKE_MARGIN < expectedDistance);
  if (isLaterStroke) return 'order';
  if (isMatch(forward)) return 'correct';
  if (isMatch(backward)) return 'direction';
  return forward.hasShape ? 'position' : 'shape';
}

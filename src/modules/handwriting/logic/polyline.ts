import { calculateDistance, calculatePathLength } from '@/data/strokes/geometry';
import type { Point } from '@/data/strokes/types';
import { calculateMean } from '@/lib/statistics';

/** Returns `count` evenly spaced points along `points`, so that drawing speed has no effect. */
export function resamplePoints(points: readonly Point[], count: number): Point[] {
  const spacing = calculatePathLength(points) / (count - 1);
  const samples: Point[] = [];
  let coveredLength = 0;

  points.forEach((end, index) => {
    const start = points[index - 1] ?? end;
    const segmentLength = calculateDistance(start, end);
    while (samples.length < count - 1 && samples.length * spacing < coveredLength + segmentLength) {
      const ratio = (samples.length * spacing - coveredLength) / segmentLength;
      samples.push([
        start[0] + (end[0] - start[0]) * ratio,
        start[1] + (end[1] - start[1]) * ratio,
      ]);
    }
    coveredLength += segmentLength;
  });
  while (samples.length < count) samples.push(points.at(-1) ?? [0, 0]);
  return samples;
}

export function calculateCentroid(points: readonly Point[]): Point {
  return [calculateMean(points.map(([x]) => x)), calculateMean(points.map(([, y]) => y))];
}

/** Returns the mean distance between corresponding points of two lines of equal point count. */
export function calculateMeanDistance(first: readonly Point[], second: readonly Point[]): number {
  return calculateMean(
    first.map((point, index) => calculateDistance(point, second[index] ?? point)),
  );
}

/** Centers `points` on the origin and scales them to a mean radius of 1, leaving only the shape. */
export function normalizePoints(points: readonly Point[]): Point[] {
  const centroid = calculateCentroid(points);
  const radius = calculateMean(points.map((point) => calculateDistance(point, centroid))) || 1;
  return points.map(([x, y]) => [(x - centroid[0]) / radius, (y - centroid[1]) / radius]);
}

import type { Point } from './types';

export function calculateDistance([firstX, firstY]: Point, [secondX, secondY]: Point): number {
  return Math.hypot(firstX - secondX, firstY - secondY);
}

export function calculatePathLength(points: readonly Point[]): number {
  return points.reduce(
    (length, point, index) => length + calculateDistance(point, points[index - 1] ?? point),
    0,
  );
}

/** Returns the SVG path of the line through `points`. */
export function formatPath(points: readonly Point[]): string {
  return `M${points.map((point) => point.join(' ')).join('L')}`;
}

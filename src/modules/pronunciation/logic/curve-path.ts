import { LEVEL_RANGE } from './pitch-curves';

export interface Bounds {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface CurvePath {
  /** SVG path data. */
  data: string;
  length: number;
}

export function getLevelY(level: number, { y, height }: Bounds): number {
  const { minimum, maximum } = LEVEL_RANGE;
  return y + (height * (maximum - level)) / (maximum - minimum);
}

/** Spreads two or more `levels` over the width of `bounds`. */
export function buildCurvePath(levels: readonly number[], bounds: Bounds): CurvePath {
  const step = bounds.width / (levels.length - 1);
  const yValues = levels.map((level) => getLevelY(level, bounds));
  const points = yValues.map(
    (y, index) => `${(bounds.x + index * step).toFixed(1)} ${y.toFixed(1)}`,
  );
  const length = yValues
    .slice(1)
    .reduce((sum, y, index) => sum + Math.hypot(step, y - (yValues[index] ?? y)), 0);
  return { data: `M${points.join('L')}`, length };
}

export interface ChartPoint {
  x: number;
  y: number;
}

/** A change of 0.1 should look small, so the vertical axis spans at least this many levels. */
const MINIMUM_LEVEL_SPAN = 0.6;

/** Spreads two or more `levels` evenly over a box, with the highest at the top. */
export function calculateChartPoints(
  levels: number[],
  { width, height }: { width: number; height: number },
): ChartPoint[] {
  const lowestLevel = Math.min(...levels);
  const highestLevel = Math.max(...levels);
  const span = Math.max(highestLevel - lowestLevel, MINIMUM_LEVEL_SPAN);
  const topLevel = (lowestLevel + highestLevel + span) / 2;
  return levels.map((level, index) => ({
    x: (index / (levels.length - 1)) * width,
    y: ((topLevel - level) / span) * height,
  }));
}

import type { TextHighlight } from '@/components';

/** Gives each of `ranges` the same emphasis. */
export function createHighlights(
  ranges: readonly { start: number; end: number }[] | undefined,
  color: TextHighlight['color'],
  background?: TextHighlight['background'],
): TextHighlight[] {
  return (ranges ?? []).map((range) => ({ ...range, color, background }));
}

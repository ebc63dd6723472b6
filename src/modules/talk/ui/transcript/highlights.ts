import type { TextHighlight } from '@/components';

/** Gives each of `ranges` the same emphasis. */
export function createHighlights(
  ranges: readonly { start: number; end: number }[] | undefined,
  kind: TextHighlight['kind'],
  color: TextHighlight['color'],
): TextHighlight[] {
  return (ranges ?? []).map((range) => ({ ...range, kind, color }));
}

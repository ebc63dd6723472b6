import { loadContent, type ReadContent } from '@/data/dictionary/loaders';

import type { Stroke, StrokeShard } from './types';

const SHARD_COUNT = 96;

export const STROKE_LICENSE_NAME = 'stroke-license';

export function getShardName(character: string): string {
  return `strokes-${(character.codePointAt(0) ?? 0) % SHARD_COUNT}`;
}

export function listShardNames(): string[] {
  return Array.from({ length: SHARD_COUNT }, (_, index) => `strokes-${index}`);
}

/** Returns the strokes of `character` in writing order, or null when it has no stroke data. */
export async function loadStrokes(
  readContent: ReadContent,
  character: string,
): Promise<Stroke[] | null> {
  const shard = await loadContent<StrokeShard>(readContent, getShardName(character));
  return shard[character] ?? null;
}

import { useQueries, useSuspenseQuery } from '@tanstack/react-query';

import { createContentQuery, loadContent, type ReadContent } from '@/data/dictionary';
import { useServices } from '@/lib/services';

import { loadStrokes, STROKE_LICENSE_NAME } from './loaders';
import type { Stroke } from './types';

const STROKE_CACHE_TIME_MS = 5 * 60_000;

export function createStrokesQuery(readContent: ReadContent, character: string) {
  return {
    ...createContentQuery(['strokes', character], () => loadStrokes(readContent, character)),
    gcTime: STROKE_CACHE_TIME_MS,
  };
}

/** Returns the strokes of each character (null when it has none), or undefined while loading. */
export function useStrokes(characters: readonly string[]): (Stroke[] | null)[] | undefined {
  const { readContent } = useServices();
  const results = useQueries({
    queries: characters.map((character) => createStrokesQuery(readContent, character)),
  });
  if (results.some((result) => result.isPending)) return undefined;
  return results.map((result) => result.data ?? null);
}

/** Returns the text of the Arphic Public License. It suspends until the file is read. */
export function useStrokeLicense(): string {
  const { readContent } = useServices();
  return useSuspenseQuery(
    createContentQuery([STROKE_LICENSE_NAME], () =>
      loadContent<string>(readContent, STROKE_LICENSE_NAME),
    ),
  ).data;
}

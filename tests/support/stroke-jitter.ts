import { loadDictionary } from '@/data/dictionary/loaders';
import { loadStrokes } from '@/data/strokes/loaders';
import type { Point, Stroke } from '@/data/strokes/types';
import { extractUniqueCharacters } from '@/lib/han-characters';
import { shuffleItems, type Random } from '@/lib/random';
import { calculateCentroid, resamplePoints } from '@/modules/handwriting/logic/polyline';

import { readContent } from './read-content';

/** Returns the strokes of `count` random characters of the dictionary. */
export async function sampleCharacters(count: number, random: Random): Promise<Stroke[][]> {
  const { words } = await loadDictionary(readContent, 'en');
  const allCharacters = extractUniqueCharacters(words.map((word) => word.simplified).join(''));
  const characters = shuffleItems(allCharacters, random).slice(0, count);
  return Promise.all(
    characters.map(async (character) => (await loadStrokes(readContent, character)) ?? []),
  );
}

/**
 * Imitates a finger: the stroke is shifted by up to 45 of 1,024 units on each axis, turned by up to
 * 10 degrees, scaled by up to 15%, cut by up to 10% at each end, and each point shakes by up to 8.
 */
export function jitterStroke(median: Point[], random: Random): Point[] {
  const drawUniform = (limit: number): number => (random() * 2 - 1) * limit;
  const [centerX, centerY] = calculateCentroid(median);
  const [shiftX, shiftY] = [drawUniform(45), drawUniform(45)];
  const angle = drawUniform((10 * Math.PI) / 180);
  const scale = 1 + drawUniform(0.15);
  const [cosine, sine] = [Math.cos(angle) * scale, Math.sin(angle) * scale];

  return resamplePoints(median, 31)
    .slice(Math.floor(random() * 4), 31 - Math.floor(random() * 4))
    .map(([x, y]) => [
      centerX + (x - centerX) * cosine - (y - centerY) * sine + shiftX + drawUniform(8),
      centerY + (x - centerX) * sine + (y - centerY) * cosine + shiftY + drawUniform(8),
    ]);
}

import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { getShardName, listShardNames, STROKE_LICENSE_NAME } from '@/data/strokes/loaders';
import type { Point, Stroke, StrokeShard } from '@/data/strokes/types';

import type { ContentFiles } from './output';
import { getHanCharacters } from './pinyin-alignment';
import { createListSchema, type ContentSource } from './table';
import type { WordRow } from './words';

const PACKAGE_DIRECTORY = path.dirname(require.resolve('hanzi-writer-data/package.json'));

/** In hanzi-writer-data, y grows upwards and this is the top edge. */
const SOURCE_TOP_EDGE = 900;

const overrideSchema = z.object({
  character: z.string().length(1),
  /** The package's stroke numbers, from 1, in the correct order. */
  stroke_order: createListSchema(z.string().transform(Number)),
});

interface SourceCharacter {
  strokes: string[];
  medians: Point[][];
}

function convertOutline(outline: string): string {
  return outline
    .replace(/(-?[\d.]+) (-?[\d.]+)/g, (_, x, y) => `${x} ${SOURCE_TOP_EDGE - Number(y)}`)
    .replace(/ ?([A-Z]) ?/g, '$1');
}

function readPackageStrokes(character: string): Stroke[] | null {
  const filePath = path.join(PACKAGE_DIRECTORY, `${character}.json`);
  if (!existsSync(filePath)) return null;
  const { strokes, medians } = JSON.parse(readFileSync(filePath, 'utf8')) as SourceCharacter;
  return strokes.map((outline, index) => ({
    outline: convertOutline(outline),
    median: (medians[index] ?? []).map(([x, y]) => [x, SOURCE_TOP_EDGE - y]),
  }));
}

function applyOverrides(source: ContentSource, strokesByCharacter: Map<string, Stroke[]>): void {
  const overrides = source.readTable('stroke-overrides.tsv', overrideSchema);
  source.reportDuplicates(overrides, 'character');
  for (const override of overrides) {
    const strokes = strokesByCharacter.get(override.character);
    if (!strokes) {
      source.reportFault(override, `character ${override.character} is in no word`);
      continue;
    }
    const reorderedStrokes = override.stroke_order.flatMap((number) => strokes[number - 1] ?? []);
    const isPermutation =
      override.stroke_order.length === strokes.length &&
      new Set(reorderedStrokes).size === strokes.length;
    if (isPermutation) strokesByCharacter.set(override.character, reorderedStrokes);
    else source.reportFault(override, `stroke_order must list 1 to ${strokes.length} once each`);
  }
}

/** Returns the strokes of every character of `words`, in the order of the PRC standard. */
export function readStrokes(source: ContentSource, words: WordRow[]): Map<string, Stroke[]> {
  const strokesByCharacter = new Map<string, Stroke[]>();
  for (const word of words) {
    for (const character of new Set(getHanCharacters(word.simplified))) {
      const strokes = strokesByCharacter.get(character) ?? readPackageStrokes(character);
      if (strokes) strokesByCharacter.set(character, strokes);
      else source.reportFault(word, `${character} has no stroke data`);
    }
  }
  applyOverrides(source, strokesByCharacter);
  return strokesByCharacter;
}

export function buildStrokeFiles(strokesByCharacter: Map<string, Stroke[]>): ContentFiles {
  const shards = new Map(listShardNames().map((name): [string, StrokeShard] => [name, {}]));
  for (const [character, strokes] of strokesByCharacter) {
    const shard = shards.get(getShardName(character));
    if (shard) shard[character] = strokes;
  }
  return {
    ...Object.fromEntries(shards),
    [STROKE_LICENSE_NAME]: readFileSync(path.join(PACKAGE_DIRECTORY, 'ARPHICPL.TXT'), 'utf8'),
  };
}

import type { Word } from '@/data/dictionary/types';

/** Reduces a sense to its core, so that `to help (someone)` equals `help`. */
function normalizeSense(sense: string): string {
  const lowercaseSense = sense.toLowerCase().trim();
  const core = lowercaseSense.replace(/\([^)]*\)/g, '').trim();
  return core.replace(/^(to be|to|an?|the) /, '') || lowercaseSense;
}

/** Tones are ignored, because sandhi makes words such as 起码 and 骑马 sound the same. */
function normalizeReading(pinyin: string): string {
  return pinyin
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z]/g, '');
}

/**
 * Returns keys that two options of one question must not share. `homographs` are all the entries
 * of one headword, since the characters alone do not tell which of them is meant.
 */
export function getAmbiguityKeys(homographs: readonly Word[], includesReadings: boolean): string[] {
  return homographs.flatMap(({ simplified, meaning, pinyin }) => [
    `headword:${simplified}`,
    ...meaning.split(';').map((sense) => `sense:${normalizeSense(sense)}`),
    ...(includesReadings ? pinyin.split('/') : []).map(
      (reading) => `reading:${normalizeReading(reading)}`,
    ),
  ]);
}

import { getHanviet } from 'hanviet-pinyin-words';

import type { ContentFiles } from './output';
import { getHanCharacters } from './pinyin-alignment';
import type { WordRow } from './words';

const UNKNOWN_READING = '_';

/** The package lists citation tones, not the tones that 一 and 不 take inside a word. */
const CITATION_SYLLABLES: Record<string, string> = { 一: 'yi1', 不: 'bu4' };

function findCharacterReading(character: string, syllable: string): string {
  const citationSyllable = CITATION_SYLLABLES[character] ?? syllable.replace('v', 'u:');
  return getHanviet(character, [citationSyllable]).replace(/, | \| /g, '/');
}

/** Returns the Sino-Vietnamese reading, with `/` between alternatives, or null if incomplete. */
export function findHanVietReading(traditional: string, numberedPinyin: string): string | null {
  const syllables = numberedPinyin.split(' ');
  const readings = getHanCharacters(traditional).map((character, index) =>
    findCharacterReading(character, syllables[index] ?? ''),
  );
  return readings.includes(UNKNOWN_READING) ? null : readings.join(' ');
}

export function buildHanVietFiles(words: WordRow[]): ContentFiles {
  const entries = words.flatMap((word) => {
    const reading = findHanVietReading(word.traditional, word.pinyin_numbered);
    return reading ? [[word.word_id, reading]] : [];
  });
  return { 'han-viet': Object.fromEntries(entries) };
}

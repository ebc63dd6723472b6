import { getHanviet } from 'hanviet-pinyin-words';

import type { ContentFiles } from './output';
import { getHanCharacters } from './pinyin-alignment';
import type { WordRow } from './words';

const UNKNOWN_READING = '_';

/** The package lists citation tones, not the tones that 一 and 不 take inside a word. */
const CITATION_SYLLABLES: Record<string, string> = { 一: 'yi1', 不: 'bu4' };

type HanVietSource = Pick<WordRow, 'traditional' | 'pinyin_numbered' | 'meaning_vi'>;

function findAlternatives(character: string, syllable: string): string[] {
  const citationSyllable = CITATION_SYLLABLES[character] ?? syllable.replace('v', 'u:');
  return getHanviet(character, [citationSyllable]).split(/, | \| /);
}

function listCombinations([alternatives, ...laterAlternatives]: string[][]): string[] {
  if (!alternatives || laterAlternatives.length === 0) return alternatives ?? [];
  const endings = listCombinations(laterAlternatives);
  return alternatives.flatMap((reading) => endings.map((ending) => `${reading} ${ending}`));
}

/**
 * Returns the Sino-Vietnamese reading, or null if a character has none. Alternatives are joined by
 * `/`, unless the word's meaning is one of them: 銀行 is ngân hàng, not ngân hạng.
 */
export function findHanVietReading(word: HanVietSource): string | null {
  const syllables = word.pinyin_numbered.split(' ');
  const alternativesByCharacter = getHanCharacters(word.traditional).map((character, index) =>
    findAlternatives(character, syllables[index] ?? ''),
  );
  if (alternativesByCharacter.flat().includes(UNKNOWN_READING)) return null;

  const senses = word.meaning_vi.toLowerCase().split(/ ?[;,(] ?/);
  return (
    listCombinations(alternativesByCharacter).find((reading) => senses.includes(reading)) ??
    alternativesByCharacter.map((alternatives) => alternatives.join('/')).join(' ')
  );
}

export function buildHanVietFiles(words: WordRow[]): ContentFiles {
  const entries = words.flatMap((word) => {
    const reading = findHanVietReading(word);
    return reading ? [[word.word_id, reading]] : [];
  });
  return { 'han-viet': Object.fromEntries(entries) };
}

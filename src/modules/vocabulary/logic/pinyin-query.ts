import type { Word } from '@/data/dictionary/types';
import { ERHUA_SYLLABLE, getTone } from '@/lib/pinyin';

const TONE_MARKS = '\u0304\u0301\u030c\u0300';
const NEUTRAL_TONE = 5;
const LETTER_PATTERN = /([a-z])([\u0300-\u030c]?)([0-5]?)([\s'’‘.,!?·…-]*)/g;
const PINYIN_PATTERN = new RegExp(`^(?:${LETTER_PATTERN.source})+$`);

interface QueryLetter {
  /** ü is `v`. */
  letter: string;
  /** The tone that the learner gave this letter's syllable, by a mark or a digit. */
  tone: number | undefined;
  endsSyllable: boolean;
}

export interface PinyinQuery {
  /** Without tones and separators, and with `u` for ü. */
  spelling: string;
  letters: QueryLetter[];
}

function parseTone(mark: string, digit: string): number | undefined {
  if (digit) return Number(digit) || NEUTRAL_TONE;
  return mark ? TONE_MARKS.indexOf(mark) + 1 : undefined;
}

/** Reads lowercase `text` as pinyin with marks, digits or no tones. Returns null for other text. */
export function parsePinyinQuery(text: string): PinyinQuery | null {
  const decomposed = text
    .normalize('NFD')
    .replace(/u[\u0308:]/g, 'v')
    // Many keyboards offer a breve where pinyin has a caron.
    .replace(/\u0306/g, '\u030c')
    // After these initials ü is written u.
    .replace(/([jqxy])v/g, '$1u');
  if (!PINYIN_PATTERN.test(decomposed)) return null;

  const matches = [...decomposed.matchAll(LETTER_PATTERN)];
  return {
    spelling: matches.map(([, letter]) => (letter === 'v' ? 'u' : letter)).join(''),
    letters: matches.map(([, letter = '', mark = '', digit = '', separator]) => ({
      letter,
      tone: parseTone(mark, digit),
      endsSyllable: Boolean(digit || separator),
    })),
  };
}

/** Returns the word's pinyin in the form of `PinyinQuery.spelling`. */
export function getSpelling({ syllables }: Word): string {
  return syllables.join('').replace(/\d/g, '').replace(/v/g, 'u');
}

/** Inside a word, a learner may type the citation tone or the spoken one. */
function isToneAccepted({ simplified, syllables }: Word, index: number, tone: number): boolean {
  const listedTone = getTone(syllables[index] ?? '');
  if (tone === listedTone) return true;
  if (syllables.length === 1) return false;
  const precedesThirdTone = getTone(syllables[index + 1] ?? '') === 3;
  return (
    listedTone === NEUTRAL_TONE ||
    (tone === NEUTRAL_TONE && index > 0) ||
    simplified[index] === '一' ||
    simplified[index] === '不' ||
    (listedTone === 3 && tone === 2 && precedesThirdTone)
  );
}

/** `exact` covers the rest of the word, `syllables` whole ones, and `letters` ends inside one. */
export type PinyinMatch = 'exact' | 'syllables' | 'letters';

/** Compares the query with the word's syllables from `startIndex` on. */
export function matchPinyin(query: PinyinQuery, word: Word, startIndex = 0): PinyinMatch | null {
  let offset = 0;
  for (const [index, syllable] of word.syllables.entries()) {
    if (index < startIndex) continue;
    if (offset === query.letters.length) return 'syllables';
    const letterCount = syllable.length - 1;
    const letters = query.letters.slice(offset, offset + letterCount);
    // In `nar3` the digit follows the erhua but belongs to the syllable before it.
    const isErhua = syllable === ERHUA_SYLLABLE && letters[0]?.tone !== NEUTRAL_TONE;
    const isCompatible = letters.every(
      ({ letter, tone, endsSyllable }, letterIndex) =>
        (letter === syllable[letterIndex] || (letter === 'u' && syllable[letterIndex] === 'v')) &&
        (!endsSyllable || letterIndex === letterCount - 1) &&
        (tone === undefined || isToneAccepted(word, isErhua ? index - 1 : index, tone)),
    );
    if (!isCompatible) return null;
    if (letters.length < letterCount) return 'letters';
    offset += letterCount;
  }
  return offset === query.letters.length ? 'exact' : null;
}

/** Returns whether the query is whole syllables after the word's first, as `xue` is in 大学. */
export function matchesLaterSyllables(query: PinyinQuery, word: Word): boolean {
  return word.syllables.some((_, index) => {
    const match = index > 0 && matchPinyin(query, word, index);
    return match === 'exact' || match === 'syllables';
  });
}

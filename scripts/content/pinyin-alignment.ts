import { pinyin as getPinyin } from 'pinyin-pro';

const TONE_MARKS = '\u0304\u0301\u030c\u0300';

/** Readings in the official lists that pinyin-pro lacks. */
const ADDITIONAL_READINGS: Record<string, string[]> = { 儿: ['r'], 嗯: ['ng', 'en'] };

const readingsByCharacter = new Map<string, string[]>();

export function getHanCharacters(text: string): string[] {
  return text.match(/\p{sc=Han}/gu) ?? [];
}

function getTonelessReadings(character: string): string[] {
  let readings = readingsByCharacter.get(character);
  if (!readings) {
    readings = [
      ...getPinyin(character, { multiple: true, toneType: 'none', v: true, type: 'array' }),
      ...(ADDITIONAL_READINGS[character] ?? []),
    ].sort((first, second) => second.length - first.length);
    readingsByCharacter.set(character, readings);
  }
  return readings;
}

/** A pinyin letter with its tone (0 when unmarked) and the index of its space-separated word. */
interface Letter {
  letter: string;
  tone: number;
  wordIndex: number;
}

function parseLetters(pinyin: string): Letter[] {
  const decomposed = pinyin.toLowerCase().normalize('NFD').replaceAll('u\u0308', 'v');
  return decomposed.split(' ').flatMap((word, wordIndex) =>
    [...word.matchAll(/([a-z])(\p{M}?)/gu)].map(([, letter = '', mark]) => ({
      letter,
      tone: mark ? TONE_MARKS.indexOf(mark) + 1 : 0,
      wordIndex,
    })),
  );
}

export interface AlignedSyllable {
  /** Numbered pinyin, such as `dian4`. */
  syllable: string;
  wordIndex: number;
}

function alignLetters(characters: string[], letters: Letter[]): AlignedSyllable[] | null {
  const [character, ...laterCharacters] = characters;
  if (character === undefined) return letters.length === 0 ? [] : null;

  for (const reading of getTonelessReadings(character)) {
    const candidate = letters.slice(0, reading.length);
    const wordIndex = candidate[0]?.wordIndex ?? 0;
    const isMatch =
      candidate.map(({ letter }) => letter).join('') === reading &&
      candidate.at(-1)?.wordIndex === wordIndex;
    const laterSyllables = isMatch && alignLetters(laterCharacters, letters.slice(reading.length));
    if (laterSyllables) {
      const tone = candidate.find((letter) => letter.tone > 0)?.tone ?? 5;
      return [{ syllable: `${reading}${tone}`, wordIndex }, ...laterSyllables];
    }
  }
  return null;
}

/** Returns one syllable per Han character of `hanzi`, or null when `pinyin` does not fit them. */
export function alignPinyin(hanzi: string, pinyin: string): AlignedSyllable[] | null {
  return alignLetters(getHanCharacters(hanzi), parseLetters(pinyin));
}

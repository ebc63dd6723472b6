import { pinyin as getPinyin } from 'pinyin-pro';

const TONE_MARKS = '\u0304\u0301\u030c\u0300';
const NEUTRAL_TONE = 5;

/** Readings in the official lists that pinyin-pro lacks, and the sandhi of 一 and 不. */
const ADDITIONAL_SYLLABLES: Record<string, string[]> = {
  儿: ['r5'],
  嗯: ['ng5', 'en5'],
  一: ['yi2', 'yi4'],
  不: ['bu2'],
};

const syllablesByCharacter = new Map<string, string[]>();

export function getHanCharacters(text: string): string[] {
  return text.match(/\p{sc=Han}/gu) ?? [];
}

/** Returns the numbered readings of `character`, longest first. */
function getKnownSyllables(character: string): string[] {
  let syllables = syllablesByCharacter.get(character);
  if (!syllables) {
    syllables = [
      ...getPinyin(character, { multiple: true, toneType: 'num', v: true, type: 'array' }),
      ...(ADDITIONAL_SYLLABLES[character] ?? []),
    ].sort((first, second) => second.length - first.length);
    syllablesByCharacter.set(character, syllables);
  }
  return syllables;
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

  for (const knownSyllable of getKnownSyllables(character)) {
    const reading = knownSyllable.slice(0, -1);
    const candidate = letters.slice(0, reading.length);
    const wordIndex = candidate[0]?.wordIndex ?? 0;
    const tone = candidate.find((letter) => letter.tone > 0)?.tone ?? NEUTRAL_TONE;
    const syllable = `${reading}${tone}`;
    const isMatch =
      // Any syllable can weaken to the neutral tone.
      (syllable === knownSyllable || tone === NEUTRAL_TONE) &&
      candidate.map(({ letter }) => letter).join('') === reading &&
      candidate.at(-1)?.wordIndex === wordIndex;
    const laterSyllables = isMatch && alignLetters(laterCharacters, letters.slice(reading.length));
    if (laterSyllables) return [{ syllable, wordIndex }, ...laterSyllables];
  }
  return null;
}

/** Returns one syllable per Han character of `hanzi`, or null when `pinyin` does not fit them. */
export function alignPinyin(hanzi: string, pinyin: string): AlignedSyllable[] | null {
  return alignLetters(getHanCharacters(hanzi), parseLetters(pinyin));
}

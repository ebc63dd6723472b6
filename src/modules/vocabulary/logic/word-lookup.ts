import type { Word } from '@/data/dictionary/types';
import { extractHanCharacters } from '@/lib/han-characters';

/** Returns the other words that contain `character`, lowest level first. */
export function findWordsWithCharacter(
  words: readonly Word[],
  character: string,
  excludedWordId?: string,
): Word[] {
  return words.filter((word) => word.id !== excludedWordId && word.simplified.includes(character));
}

/** Returns the nouns of each measure word. Those whose main measure word it is come first. */
export function groupNounsByClassifier(words: readonly Word[]): ReadonlyMap<string, Word[]> {
  const nounsByClassifierId = new Map<string, Word[]>();
  const addNoun = (noun: Word, classifierIds: string[]): void => {
    for (const classifierId of classifierIds) {
      const nouns = nounsByClassifierId.get(classifierId);
      if (nouns) nouns.push(noun);
      else nounsByClassifierId.set(classifierId, [noun]);
    }
  };
  words.forEach((word) => addNoun(word, word.classifierWordIds.slice(0, 1)));
  words.forEach((word) => addNoun(word, word.classifierWordIds.slice(1)));
  return nounsByClassifierId;
}

/** A part of a text. `words` is empty for a character that is not a word by itself. */
export interface TextPart {
  text: string;
  words: Word[];
}

/** Splits the Han characters of `text` into dictionary words, longest first, without repeats. */
export function splitIntoWords(words: readonly Word[], text: string): TextPart[] {
  const candidates = words.filter(
    (word) => text.includes(word.simplified) || text.includes(word.traditional),
  );
  const partsByText = new Map<string, TextPart>();
  let remainder = extractHanCharacters(text).join('');
  while (remainder !== '') {
    const matches = candidates.filter(
      (word) => remainder.startsWith(word.simplified) || remainder.startsWith(word.traditional),
    );
    const length = Math.max(1, ...matches.map((word) => word.simplified.length));
    const partText = remainder.slice(0, length);
    const partWords = matches.filter((word) => word.simplified.length === length);
    partsByText.set(partText, { text: partText, words: partWords });
    remainder = remainder.slice(length);
  }
  return [...partsByText.values()];
}

/** Returns the `homographs` whose reading is part of `pinyin`, or all of them if none is. */
export function selectByReading(homographs: Word[], pinyin: string): Word[] {
  const matches = homographs.filter((word) =>
    pinyin.toLowerCase().includes(word.pinyin.toLowerCase()),
  );
  return matches.length > 0 ? matches : homographs;
}

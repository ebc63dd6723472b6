import type { Language } from '@/lib/i18n/languages';

import type {
  Dictionary,
  Example,
  ExampleRecord,
  Word,
  WordAttributes,
  WordFile,
  WordRecord,
} from './types';

export type ReadContent = (name: string) => Promise<string>;

/** Parses a content file. The content build has validated it, so the type is trusted. */
export async function loadContent<Content>(
  readContent: ReadContent,
  name: string,
): Promise<Content> {
  return JSON.parse(await readContent(name)) as Content;
}

function createWord(record: WordRecord, attributes: WordAttributes, meaning: string): Word {
  return {
    id: record[0],
    simplified: record[1],
    traditional: record[2],
    pinyin: record[3],
    syllables: record[4],
    hsk2Level: attributes[0],
    hsk3Level: attributes[1],
    partsOfSpeech: attributes[2],
    classifierWordIds: attributes[3],
    meaning,
  };
}

export async function loadDictionary(
  readContent: ReadContent,
  language: Language,
): Promise<Dictionary> {
  const [{ attributes, records }, meanings] = await Promise.all([
    loadContent<WordFile>(readContent, 'words'),
    loadContent<string[]>(readContent, `meanings-${language}`),
  ]);
  const words = records.map((record, index) =>
    createWord(record, attributes[record[5]] as WordAttributes, meanings[index] ?? ''),
  );
  return { words, wordsById: new Map(words.map((word) => [word.id, word])) };
}

/** Returns the examples of each word that has any. */
export async function loadExamples(
  readContent: ReadContent,
  language: Language,
): Promise<ReadonlyMap<string, Example[]>> {
  const [records, translations] = await Promise.all([
    loadContent<ExampleRecord[]>(readContent, 'examples'),
    loadContent<string[]>(readContent, `translations-${language}`),
  ]);
  const examplesByWordId = new Map<string, Example[]>();
  records.forEach(([id, wordId, tokenRecords], index) => {
    const tokens = tokenRecords.map(([text, pinyin, tokenWordId]) => ({
      text,
      pinyin,
      wordId: tokenWordId,
    }));
    const example = { id, wordId, tokens, translation: translations[index] ?? '' };
    examplesByWordId.set(wordId, [...(examplesByWordId.get(wordId) ?? []), example]);
  });
  return examplesByWordId;
}

/** Returns the words of `wordIds` in that order, without ids that this release does not know. */
export function getWords(dictionary: Dictionary, wordIds: readonly string[]): Word[] {
  return wordIds.flatMap((wordId) => dictionary.wordsById.get(wordId) ?? []);
}

import { z } from 'zod';

import type { ExampleRecord } from '@/data/dictionary/types';
import { LANGUAGES } from '@/lib/i18n/languages';
import type { TextToken } from '@/lib/text-token';

import type { ContentFiles } from './output';
import { alignPinyin, getHanCharacters, type AlignedSyllable } from './pinyin-alignment';
import { createLocalizedColumns, identifier, type ContentSource, type Located } from './table';
import type { WordRow } from './words';

const exampleSchema = z.object({
  example_id: identifier,
  word_id: identifier,
  hanzi: z.string().min(1),
  pinyin: z.string().min(1),
  ...createLocalizedColumns('translation'),
});

export type ExampleRow = Located<z.infer<typeof exampleSchema>>;

interface Sentence {
  hanzi: string;
  pinyin: string;
}

interface Segment {
  text: string;
  pinyin: string;
  syllables: string[];
}

/** Cuts the sentence into the words that its pinyin marks with spaces, and punctuation. */
function splitSentence(example: Sentence, syllables: AlignedSyllable[]): Segment[] {
  const pinyinWords = example.pinyin.split(' ');
  const remainingSyllables = [...syllables];
  const segments: Segment[] = [];
  let previousWordIndex: number | undefined;

  for (const character of example.hanzi) {
    const aligned = getHanCharacters(character).length ? remainingSyllables.shift() : undefined;
    const currentSegment = segments.at(-1);
    if (!aligned) {
      segments.push({ text: character, pinyin: '', syllables: [] });
    } else if (currentSegment && aligned.wordIndex === previousWordIndex) {
      currentSegment.text += character;
      currentSegment.syllables.push(aligned.syllable);
    } else {
      const pinyin = pinyinWords[aligned.wordIndex] ?? '';
      segments.push({ text: character, pinyin, syllables: [aligned.syllable] });
    }
    previousWordIndex = aligned?.wordIndex;
  }
  return segments;
}

/** Chooses among `homographs`: the example's own word, the same reading, then the same letters. */
function selectWordId(segment: Segment, homographs: WordRow[], ownWordId: string): string | null {
  const reading = segment.syllables.join(' ');
  const removeTones = (numberedPinyin: string): string => numberedPinyin.replace(/\d/g, '');
  const sameLetters = homographs.filter(
    (word) => removeTones(word.pinyin_numbered) === removeTones(reading),
  );
  const sameReading = sameLetters.filter((word) => word.pinyin_numbered === reading);
  const candidates = sameReading.length > 0 ? sameReading : sameLetters;
  return (candidates.find((word) => word.word_id === ownWordId) ?? candidates[0])?.word_id ?? null;
}

export function readExamples(source: ContentSource, words: WordRow[]): ExampleRow[] {
  const examples = source.readTable('examples', exampleSchema);
  source.reportDuplicates(examples, 'example_id');

  const wordsById = new Map(words.map((word) => [word.word_id, word]));
  for (const example of examples) {
    const word = wordsById.get(example.word_id);
    if (!word) {
      source.reportFault(example, `word_id ${example.word_id} is unknown`);
    } else if (!word.simplified.split('……').every((part) => example.hanzi.includes(part))) {
      source.reportFault(example, `hanzi does not contain ${word.simplified}`);
    }
    if (!alignPinyin(example.hanzi, example.pinyin)) {
      source.reportFault(example, `pinyin ${example.pinyin} does not fit ${example.hanzi}`);
    }
  }
  return examples;
}

/** Returns a function that splits a sentence into tokens. Homographs resolve to `ownWordId`. */
export function createTokenizer(words: WordRow[]) {
  const wordsByText = new Map<string, WordRow[]>();
  for (const word of words) {
    wordsByText.set(word.simplified, [...(wordsByText.get(word.simplified) ?? []), word]);
  }

  return (sentence: Sentence, ownWordId = ''): TextToken[] =>
    splitSentence(sentence, alignPinyin(sentence.hanzi, sentence.pinyin) ?? []).map((segment) => ({
      text: segment.text,
      pinyin: segment.pinyin,
      wordId: selectWordId(segment, wordsByText.get(segment.text) ?? [], ownWordId),
    }));
}

export function buildExampleFiles(examples: ExampleRow[], words: WordRow[]): ContentFiles {
  const tokenizeSentence = createTokenizer(words);
  const records = examples.map((example): ExampleRecord => [
    example.example_id,
    example.word_id,
    tokenizeSentence(example, example.word_id).map((token) => [
      token.text,
      token.pinyin,
      token.wordId,
    ]),
  ]);

  const files: ContentFiles = { examples: records };
  for (const language of LANGUAGES) {
    files[`translations-${language}`] = examples.map((row) => row[`translation_${language}`]);
  }
  return files;
}

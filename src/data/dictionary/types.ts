import type { LocalizedText } from '@/lib/i18n/languages';
import type { TextToken } from '@/lib/text-token';

export const HSK2_LEVELS = ['1', '2', '3', '4', '5', '6'] as const;
export const HSK3_LEVELS = [...HSK2_LEVELS, '7-9'] as const;
export const PARTS_OF_SPEECH = [
  'noun',
  'verb',
  'adjective',
  'adverb',
  'pronoun',
  'numeral',
  'classifier',
  'quantity',
  'preposition',
  'conjunction',
  'particle',
  'interjection',
  'onomatopoeia',
  'prefix',
  'suffix',
] as const;

export type Hsk2Level = (typeof HSK2_LEVELS)[number];
export type Hsk3Level = (typeof HSK3_LEVELS)[number];
export type PartOfSpeech = (typeof PARTS_OF_SPEECH)[number];

export interface Word {
  id: string;
  simplified: string;
  traditional: string;
  pinyin: string;
  /** Numbered pinyin, one item per character. */
  syllables: string[];
  hsk2Level: Hsk2Level | null;
  hsk3Level: Hsk3Level | null;
  partsOfSpeech: readonly PartOfSpeech[];
  classifierWordIds: readonly string[];
  /** In the meaning language. Senses are separated by `; `. */
  meaning: string;
}

export interface Dictionary {
  /** In syllabus order, so lower levels come first. */
  words: Word[];
  wordsById: ReadonlyMap<string, Word>;
}

export interface Example {
  id: string;
  wordId: string;
  tokens: TextToken[];
  /** In the meaning language. */
  translation: string;
}

/** `id` is `hsk2-4`, `hsk3-7-9`, `topic-food` or `measure`. */
export interface WordList {
  id: string;
  kind: 'hsk2' | 'hsk3' | 'topic' | 'measure';
  title: LocalizedText;
  glyph: string;
  wordCount: number;
}

export interface Scenario {
  id: string;
  icon: string;
  title: LocalizedText;
  goal: LocalizedText;
}

/** The small part of the content that is in the bundle, and so is available at once. */
export interface Catalog {
  lists: WordList[];
  scenarios: Scenario[];
}

export type WordAttributes = [
  hsk2Level: Hsk2Level | null,
  hsk3Level: Hsk3Level | null,
  partsOfSpeech: PartOfSpeech[],
  classifierWordIds: string[],
];

export type WordRecord = [
  id: string,
  simplified: string,
  traditional: string,
  pinyin: string,
  syllables: string[],
  attributesIndex: number,
];

/** The `words` content file. Tuples and shared attributes keep it small and quick to parse. */
export interface WordFile {
  attributes: WordAttributes[];
  records: WordRecord[];
}

/** A row of the `examples` content file. */
export type ExampleRecord = [
  id: string,
  wordId: string,
  tokens: [text: string, pinyin: string, wordId: string | null][],
];

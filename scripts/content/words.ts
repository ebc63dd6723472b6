import { z } from 'zod';

import {
  HSK2_LEVELS,
  HSK3_LEVELS,
  PARTS_OF_SPEECH,
  type WordAttributes,
  type WordFile,
  type WordRecord,
} from '@/data/dictionary/types';
import { LANGUAGES } from '@/lib/i18n/languages';

import type { ContentFiles } from './output';
import { alignPinyin } from './pinyin-alignment';
import {
  createListSchema,
  createLocalizedColumns,
  identifier,
  type ContentSource,
  type Located,
} from './table';

/** A measure word of neither list sorts after level 7–9. */
const UNLISTED_RANK = '10';

const emptyAsNull = z.literal('').transform(() => null);

const wordSchema = z.object({
  word_id: identifier,
  simplified: z.string().min(1),
  traditional: z.string().min(1),
  pinyin: z.string().min(1),
  pinyin_numbered: z.string().min(1),
  hsk2_level: z.enum(HSK2_LEVELS).or(emptyAsNull),
  hsk3_level: z.enum(HSK3_LEVELS).or(emptyAsNull),
  part_of_speech: createListSchema(z.enum(PARTS_OF_SPEECH)),
  classifier_word_ids: createListSchema(identifier),
  topic_ids: createListSchema(identifier),
  subtopic_id: identifier,
  ...createLocalizedColumns('meaning'),
});

export type WordRow = Located<z.infer<typeof wordSchema>>;

/** Returns the word's lowest level in the 2025 syllabus, or else in HSK 2.0, as a number. */
export function getLevelRank(word: WordRow): number {
  return Number.parseInt(word.hsk3_level ?? word.hsk2_level ?? UNLISTED_RANK, 10);
}

function checkSpelling(source: ContentSource, word: WordRow): void {
  const [firstReading = ''] = word.pinyin.split('/');
  const syllables = alignPinyin(word.simplified, firstReading)?.map(({ syllable }) => syllable);
  if (!syllables) {
    source.reportFault(word, `pinyin ${word.pinyin} does not fit ${word.simplified}`);
  } else if (syllables.join(' ') !== word.pinyin_numbered) {
    source.reportFault(word, `pinyin_numbered must be ${syllables.join(' ')}`);
  }
  if ([...word.traditional].length !== [...word.simplified].length) {
    source.reportFault(word, `traditional ${word.traditional} does not fit ${word.simplified}`);
  }
}

/** Returns the words with the lower levels first. */
export function readWords(source: ContentSource): WordRow[] {
  const words = source.readTable('words', wordSchema);
  source.reportDuplicates(words, 'word_id');

  const classifierIds = new Set(
    words.filter((word) => word.part_of_speech.includes('classifier')).map((word) => word.word_id),
  );
  for (const word of words) {
    checkSpelling(source, word);
    // Nouns need a few measure words, such as 杯, that neither list has.
    if (!word.hsk2_level && !word.hsk3_level && !classifierIds.has(word.word_id)) {
      source.reportFault(word, 'the word has no level');
    }
    for (const wordId of word.classifier_word_ids.filter((id) => !classifierIds.has(id))) {
      source.reportFault(word, `classifier_word_ids: ${wordId} is not a classifier`);
    }
  }
  return words.sort((first, second) => getLevelRank(first) - getLevelRank(second));
}

function buildWordFile(words: WordRow[]): WordFile {
  const attributes: WordAttributes[] = [];
  const indexesByJson = new Map<string, number>();

  function getAttributesIndex(word: WordRow): number {
    const item: WordAttributes = [
      word.hsk2_level,
      word.hsk3_level,
      word.part_of_speech,
      word.classifier_word_ids,
    ];
    const json = JSON.stringify(item);
    const index = indexesByJson.get(json) ?? attributes.push(item) - 1;
    indexesByJson.set(json, index);
    return index;
  }

  const records = words.map((word): WordRecord => [
    word.word_id,
    word.simplified,
    word.traditional,
    word.pinyin,
    word.pinyin_numbered.split(' '),
    getAttributesIndex(word),
  ]);
  return { attributes, records };
}

export function buildWordFiles(words: WordRow[]): ContentFiles {
  const files: ContentFiles = { words: buildWordFile(words) };
  for (const language of LANGUAGES) {
    files[`meanings-${language}`] = words.map((word) => word[`meaning_${language}`]);
  }
  return files;
}

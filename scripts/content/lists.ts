import { z } from 'zod';

import { formatLevelName } from '@/data/dictionary/level-name';
import { HSK2_LEVELS, HSK3_LEVELS, type Hsk3Level, type WordList } from '@/data/dictionary/types';
import type { LocalizedText } from '@/lib/i18n/languages';

import {
  createLocalizedColumns,
  getLocalizedText,
  identifier,
  mapLanguages,
  type ContentSource,
} from './table';
import type { WordRow } from './words';

const topicSchema = z.object({
  topic_id: identifier,
  glyph: z.string().length(1),
  ...createLocalizedColumns('title'),
});

const LEVEL_GLYPHS: Record<Hsk3Level, string> = {
  1: '一',
  2: '二',
  3: '三',
  4: '四',
  5: '五',
  6: '六',
  '7-9': '高',
};

const MEASURE_LIST_TITLE: LocalizedText = {
  en: 'Measure words',
  es: 'Clasificadores',
  vi: 'Lượng từ',
  th: 'ลักษณนาม',
  id: 'Kata penggolong',
};

export interface ListWithWords {
  list: WordList;
  wordIds: string[];
}

function createList(fields: Omit<WordList, 'wordCount'>, words: WordRow[]): ListWithWords {
  return {
    list: { ...fields, wordCount: words.length },
    wordIds: words.map((word) => word.word_id),
  };
}

function createLevelList(kind: 'hsk2' | 'hsk3', level: Hsk3Level, words: WordRow[]): ListWithWords {
  const title = mapLanguages(() => `HSK ${formatLevelName(level)}`);
  const levelWords = words
    .filter((word) => word[`${kind}_level`] === level)
    .sort((first, second) => (first.pinyin_numbered < second.pinyin_numbered ? -1 : 1));
  return createList(
    { id: `${kind}-${level}`, kind, title, glyph: LEVEL_GLYPHS[level] },
    levelWords,
  );
}

/** Returns the measure words, starting with those that count the most nouns. */
function selectClassifiers(words: WordRow[]): WordRow[] {
  const nounCounts = new Map<string, number>();
  for (const classifierId of words.flatMap((word) => word.classifier_word_ids)) {
    nounCounts.set(classifierId, (nounCounts.get(classifierId) ?? 0) + 1);
  }
  const getNounCount = (word: WordRow): number => nounCounts.get(word.word_id) ?? 0;
  return words
    .filter((word) => word.part_of_speech.includes('classifier'))
    .sort((first, second) => getNounCount(second) - getNounCount(first));
}

export function readLists(source: ContentSource, words: WordRow[]): ListWithWords[] {
  const topics = source.readTable('topics.tsv', topicSchema);
  source.reportDuplicates(topics, 'topic_id');

  const topicIds = new Set(topics.map((topic) => topic.topic_id));
  for (const word of words) {
    for (const topicId of word.topic_ids.filter((id) => !topicIds.has(id))) {
      source.reportFault(word, `topic_ids: ${topicId} is unknown`);
    }
  }

  return [
    ...HSK2_LEVELS.map((level) => createLevelList('hsk2', level, words)),
    ...HSK3_LEVELS.map((level) => createLevelList('hsk3', level, words)),
    ...topics.map((topic) =>
      createList(
        {
          id: `topic-${topic.topic_id}`,
          kind: 'topic',
          title: getLocalizedText(topic, 'title'),
          glyph: topic.glyph,
        },
        words.filter((word) => word.topic_ids.includes(topic.topic_id)),
      ),
    ),
    createList(
      { id: 'measure', kind: 'measure', title: MEASURE_LIST_TITLE, glyph: '量' },
      selectClassifiers(words),
    ),
  ];
}

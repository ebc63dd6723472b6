import { z } from 'zod';

import { HSK3_LEVELS, type Hsk3Level } from '@/data/dictionary/types';
import type { Course, LessonContent } from '@/data/lessons/types';
import { LANGUAGES, type Language } from '@/lib/i18n/languages';

import { createTokenizer } from './examples';
import type { ContentFiles } from './output';
import { alignPinyin } from './pinyin-alignment';
import {
  createListSchema,
  createLocalizedColumns,
  identifier,
  type ContentSource,
  type Located,
} from './table';
import type { WordRow } from './words';

const MINIMUM_WORD_COUNT = 10;
const MAXIMUM_WORD_COUNT = 20;
const FREE_LESSON_COUNT = 3;
const PREVIEW_WORD_COUNT = 4;
const LEVELS_WITH_NOTES: Hsk3Level[] = ['1', '2', '3'];

const unitSchema = z.object({ unit_id: identifier, ...createLocalizedColumns('title') });

const lessonSchema = z.object({
  // The server stores at most 64 characters.
  lesson_id: identifier.max(64),
  unit_id: identifier,
  glyph: z.string().length(1),
  word_ids: createListSchema(identifier),
  ...createLocalizedColumns('title'),
});

const noteSchema = z.object({
  lesson_id: identifier,
  pattern: z.string().min(1),
  ...createLocalizedColumns('explanation'),
  hanzi: z.string().min(1),
  pinyin: z.string().min(1),
  ...createLocalizedColumns('translation'),
});

type LessonRow = Located<z.infer<typeof lessonSchema>> & { level: Hsk3Level; isFree: boolean };

export interface LessonTables {
  units: Located<z.infer<typeof unitSchema>>[];
  lessons: LessonRow[];
  notes: Located<z.infer<typeof noteSchema>>[];
}

function readLevel(source: ContentSource, level: Hsk3Level): LessonRow[] {
  const rows = source.readTable(`lessons/levels/hsk3-${level}.tsv`, lessonSchema);
  for (const language of LANGUAGES) source.reportDuplicates(rows, `title_${language}`);
  return rows.map((row, index) => ({ ...row, level, isFree: index < FREE_LESSON_COUNT }));
}

/** Checks that every HSK 3.0 word is in exactly one lesson, which is of its level. */
function checkWords(source: ContentSource, lessons: LessonRow[], words: WordRow[]): void {
  const levelsByWordId = new Map(words.map((word) => [word.word_id, word.hsk3_level]));
  for (const lesson of lessons) {
    const wordCount = lesson.word_ids.length;
    if (wordCount < MINIMUM_WORD_COUNT || wordCount > MAXIMUM_WORD_COUNT) {
      const range = `${MINIMUM_WORD_COUNT} to ${MAXIMUM_WORD_COUNT}`;
      source.reportFault(lesson, `word_ids: expected ${range} words, got ${wordCount}`);
    }
    for (const wordId of lesson.word_ids.filter((id) => levelsByWordId.get(id) !== lesson.level)) {
      source.reportFault(lesson, `word_ids: ${wordId} is not a word of level ${lesson.level}`);
    }
  }

  const usages = lessons.flatMap(({ word_ids, location }) =>
    word_ids.map((word_id) => ({ word_id, location })),
  );
  source.reportDuplicates(usages, 'word_id');
  const usedWordIds = new Set(usages.map((usage) => usage.word_id));
  for (const word of words.filter((row) => row.hsk3_level && !usedWordIds.has(row.word_id))) {
    source.reportFault(word, `word_id ${word.word_id} is in no lesson`);
  }
}

function checkUnits(source: ContentSource, { units, lessons }: LessonTables): void {
  source.reportDuplicates(units, 'unit_id');
  const unitIds = new Set(units.map((unit) => unit.unit_id));
  const firstLessons = lessons.filter(
    (lesson, index) => lesson.unit_id !== lessons[index - 1]?.unit_id,
  );
  // A duplicate here is a unit whose lessons are not adjacent.
  source.reportDuplicates(firstLessons, 'unit_id');
  for (const lesson of firstLessons.filter((row) => !unitIds.has(row.unit_id))) {
    source.reportFault(lesson, `unit_id ${lesson.unit_id} is unknown`);
  }
}

function checkNotes(source: ContentSource, { notes, lessons }: LessonTables): void {
  source.reportDuplicates(notes, 'lesson_id');
  for (const note of notes) {
    if (!lessons.some((lesson) => lesson.lesson_id === note.lesson_id)) {
      source.reportFault(note, `lesson_id ${note.lesson_id} is unknown`);
    }
    if (!alignPinyin(note.hanzi, note.pinyin)) {
      source.reportFault(note, `pinyin ${note.pinyin} does not fit ${note.hanzi}`);
    }
  }
  for (const lesson of lessons.filter(({ level }) => LEVELS_WITH_NOTES.includes(level))) {
    if (!notes.some((note) => note.lesson_id === lesson.lesson_id)) {
      source.reportFault(lesson, `lesson_id ${lesson.lesson_id} has no row in notes.tsv`);
    }
  }
}

function checkSubtopics(source: ContentSource, words: WordRow[]): void {
  const subtopics = source.readTable('subtopics.tsv', z.object({ subtopic_id: identifier }));
  const subtopicIds = new Set(subtopics.map((subtopic) => subtopic.subtopic_id));
  for (const word of words.filter((row) => !subtopicIds.has(row.subtopic_id))) {
    source.reportFault(word, `subtopic_id ${word.subtopic_id} is unknown`);
  }
}

export function readLessons(source: ContentSource, words: WordRow[]): LessonTables {
  const tables = {
    units: source.readTable('lessons/units.tsv', unitSchema),
    lessons: HSK3_LEVELS.flatMap((level) => readLevel(source, level)),
    notes: source.readTable('lessons/notes.tsv', noteSchema),
  };
  source.reportDuplicates(tables.lessons, 'lesson_id');
  checkWords(source, tables.lessons, words);
  checkUnits(source, tables);
  checkNotes(source, tables);
  checkSubtopics(source, words);
  return tables;
}

export function buildLessonFiles(
  { units, lessons, notes }: LessonTables,
  words: WordRow[],
): ContentFiles {
  const textsByWordId = new Map(words.map((word) => [word.word_id, word.simplified]));
  const notesByLessonId = new Map(notes.map((note) => [note.lesson_id, note]));
  const tokenizeSentence = createTokenizer(words);

  const buildCourse = (language: Language): Course => ({
    unitTitles: Object.fromEntries(units.map((unit) => [unit.unit_id, unit[`title_${language}`]])),
    lessons: lessons.map((lesson) => ({
      id: lesson.lesson_id,
      level: lesson.level,
      unitId: lesson.unit_id,
      glyph: lesson.glyph,
      title: lesson[`title_${language}`],
      preview: lesson.word_ids
        .slice(0, PREVIEW_WORD_COUNT)
        .flatMap((wordId) => textsByWordId.get(wordId) ?? []),
      wordCount: lesson.word_ids.length,
      isFree: lesson.isFree,
    })),
  });

  function buildLessonContent(lesson: LessonRow, language: Language): LessonContent {
    const note = notesByLessonId.get(lesson.lesson_id);
    if (!note) return { wordIds: lesson.word_ids, note: null };
    return {
      wordIds: lesson.word_ids,
      note: {
        pattern: note.pattern,
        explanation: note[`explanation_${language}`],
        tokens: tokenizeSentence(note),
        translation: note[`translation_${language}`],
      },
    };
  }

  const files: ContentFiles = {};
  for (const language of LANGUAGES) {
    files[`course-${language}`] = buildCourse(language);
    files[`lessons-${language}`] = Object.fromEntries(
      lessons.map((lesson) => [lesson.lesson_id, buildLessonContent(lesson, language)]),
    );
  }
  return files;
}

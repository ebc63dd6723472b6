import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { HSK3_LEVELS } from '@/data/dictionary/types';

import { buildLessonFiles, readLessons } from './lessons';
import { ContentSource } from './table';
import { readWords } from './words';
import { CONTENT_DIRECTORY } from '../lib/paths';

const LEVEL_FILE = 'lessons/levels/hsk3-1.tsv';
const words = readWords(new ContentSource(CONTENT_DIRECTORY));

let directory;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'lessons-'));
  for (const name of ['lessons', 'subtopics.tsv']) {
    cpSync(path.join(CONTENT_DIRECTORY, name), path.join(directory, name), { recursive: true });
  }
});

afterEach(() => rmSync(directory, { recursive: true }));

function readFaultsAfterEdit(fileName, pattern, replacement) {
  const filePath = path.join(directory, fileName);
  writeFileSync(filePath, readFileSync(filePath, 'utf8').replace(pattern, replacement));
  const source = new ContentSource(directory);
  readLessons(source, words);
  return source.faults.join('\n');
}

test.each([
  ['a missing word', 'ni3hao3,', '', /words\/.+tsv:\d+: word_id ni3hao3 is in no lesson/],
  ['a repeated word', 'yi1,', 'yi1,ni3hao3,', /1\.tsv:4: word_id ni3hao3 is also at .+1\.tsv:2/],
  ['a word of another level', 'ni3hao3', 'ka1fei1', /tsv:2: .+ka1fei1 is not a word of level 1/],
  ['too few words', /ni3hao3(,[^,]+){2},/, '', /tsv:2: .+expected 10 to 20 words, got 9/],
  ['a repeated id', '1-names', '1-hello', /tsv:3: lesson_id 1-hello is also at/],
  ['a repeated title', 'Numbers', 'Saying hello', /tsv:4: title_en Saying hello is also at/],
  ['an unknown unit', '1-first-words', '1-other', /tsv:2: unit_id 1-other is unknown/],
  ['a split unit', '1-first-words', '1-daily-life', /tsv:9: unit_id 1-daily-life is also at/],
  ['a missing note', '1-hello', '1-hi', /tsv:2: lesson_id 1-hi has no row in notes/],
])('%s is reported with its file and line', (_name, pattern, replacement, expectedFault) => {
  expect(readFaultsAfterEdit(LEVEL_FILE, pattern, replacement)).toMatch(expectedFault);
});

test('a note whose pinyin does not fit is reported', () => {
  expect(readFaultsAfterEdit('lessons/notes.tsv', 'hǎo ma', 'hǎo')).toMatch(
    /notes\.tsv:2: pinyin nǐ\shǎo does not fit/,
  );
});

test.each(HSK3_LEVELS)('only the first three lessons of level %s are free', (level) => {
  const files = buildLessonFiles(readLessons(new ContentSource(directory), words), words);
  const lessons = files['course-en'].lessons.filter((lesson) => lesson.level === level);

  expect(lessons.filter((lesson) => lesson.isFree)).toEqual(lessons.slice(0, 3));
});

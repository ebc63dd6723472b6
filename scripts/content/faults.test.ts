import { appendFileSync, cpSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { compileContent } from './compile';
import { readExamples } from './examples';
import { readStrokes } from './strokes';
import { ContentSource } from './table';
import { readWords } from './words';
import { CONTENT_DIRECTORY } from '../lib/paths';

const WORD = {
  word_id: 'shu1',
  simplified: '书',
  traditional: '書',
  pinyin: 'shū',
  pinyin_numbered: 'shu1',
  hsk2_level: '1',
  hsk3_level: '1',
  part_of_speech: 'noun',
  classifier_word_ids: '',
  topic_ids: 'school',
  subtopic_id: 'supplies',
  meaning_en: 'book',
  meaning_es: 'libro',
  meaning_vi: 'sách',
  meaning_th: 'หนังสือ',
  meaning_id: 'buku',
};
const EXAMPLE = {
  example_id: 'shu1-e1',
  word_id: 'shu1',
  hanzi: '我看书。',
  pinyin: 'wǒ kàn shū',
  translation_en: 'I read.',
  translation_es: 'Leo.',
  translation_vi: 'Tôi đọc sách.',
  translation_th: 'ฉันอ่านหนังสือ',
  translation_id: 'Saya membaca.',
};
const OVERRIDE = { character: '书', stroke_order: '1,2,3,4' };

let directory;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'content-'));
});

afterEach(() => rmSync(directory, { recursive: true }));

function writeTable(name, rows) {
  const filePath = path.join(directory, name);
  const lines = [Object.keys(rows[0]), ...rows.map(Object.values)];
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, lines.map((cells) => `${cells.join('\t')}\n`).join(''));
}

/** Each table has a valid row on line 2. `word` and `example` change a second row, on line 3. */
function collectFaults({ word = {}, example = {}, override = {} }) {
  writeTable('words/a.tsv', [WORD, { ...WORD, word_id: 'shu1-2', ...word }]);
  writeTable('examples/a.tsv', [EXAMPLE, { ...EXAMPLE, example_id: 'shu1-e2', ...example }]);
  writeTable('stroke-overrides.tsv', [{ ...OVERRIDE, ...override }]);
  const source = new ContentSource(directory);
  const words = readWords(source);
  readExamples(source, words);
  readStrokes(source, words);
  return source.faults;
}

test('valid tables have no faults', () => {
  expect(collectFaults({})).toEqual([]);
});

test.each([
  [{ meaning_es: '' }, 'meaning_es: is missing'],
  [{ meaning_th: 'book' }, 'meaning_th: is not in the script of th'],
  [{ meaning_vi: 'หนังสือ' }, 'meaning_vi: is not in the script of vi'],
  [{ meaning_en: 'книга' }, 'meaning_en: is not in the script of en'],
  [{ meaning_id: '书' }, 'meaning_id: is not in the script of id'],
  [{ word_id: 'shu1' }, 'word_id shu1 is also at content/words/a.tsv:2'],
  [{ pinyin: 'shī' }, 'pinyin shī does not fit 书'],
  [{ pinyin: 'shù', pinyin_numbered: 'shu4' }, 'pinyin shù does not fit 书'],
  [{ pinyin: 'shūběn' }, 'pinyin shūběn does not fit 书'],
  [{ pinyin_numbered: 'shu2' }, 'pinyin_numbered must be shu1'],
  [{ traditional: '書本' }, 'traditional 書本 does not fit 书'],
  [{ hsk2_level: '', hsk3_level: '' }, 'the word has no level'],
  [{ classifier_word_ids: 'shu1' }, 'classifier_word_ids: shu1 is not a classifier'],
  [{ simplified: '龘', pinyin: 'dá', pinyin_numbered: 'da2' }, '龘 has no stroke data'],
  [{ meaning_en: 'book\tvolume' }, 'expected 16 cells, got 17'],
])('a word with %j is refused with its file and line', (word, message) => {
  expect(collectFaults({ word })).toEqual([`content/words/a.tsv:3: ${message}`]);
});

test.each([
  [{ hanzi: '我看。', pinyin: 'wǒ kàn' }, 'hanzi does not contain 书'],
  [{ pinyin: 'wǒ shū' }, 'pinyin wǒ shū does not fit 我看书。'],
  [{ pinyin: 'wō kàn shū' }, 'pinyin wō kàn shū does not fit 我看书。'],
  [{ word_id: 'ben3' }, 'word_id ben3 is unknown'],
  [{ example_id: 'shu1-e1' }, 'example_id shu1-e1 is also at content/examples/a.tsv:2'],
  [{ translation_id: '' }, 'translation_id: is missing'],
])('an example with %j is refused with its file and line', (example, message) => {
  expect(collectFaults({ example })).toEqual([`content/examples/a.tsv:3: ${message}`]);
});

test.each(['1,2,3', '1,2,3,3', '1,2,3,5', '1,2,3,4,4'])(
  'the stroke order %s is refused for a character of four strokes',
  (strokeOrder) => {
    expect(collectFaults({ override: { stroke_order: strokeOrder } })).toEqual([
      'content/stroke-overrides.tsv:2: stroke_order must list 1 to 4 once each',
    ]);
  },
);

test('the build reports faults from all tables together', () => {
  cpSync(CONTENT_DIRECTORY, directory, { recursive: true });
  writeTable('words/z.tsv', [{ ...WORD, word_id: 'extra', topic_ids: 'absent' }]);
  writeTable('examples/z.tsv', [{ ...EXAMPLE, example_id: 'extra', pinyin: 'wǒ' }]);
  appendFileSync(path.join(directory, 'stroke-overrides.tsv'), '龘\t1\n');

  const { faults } = compileContent(directory);

  expect([...new Set(faults.map((fault) => fault.split(':')[0]))].sort()).toEqual([
    'content/examples/z.tsv',
    'content/stroke-overrides.tsv',
    'content/words/z.tsv',
  ]);
});

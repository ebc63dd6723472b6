import { readContent } from '@tests/support/read-content';
import fc from 'fast-check';

import { loadDictionary } from '@/data/dictionary/loaders';
import { LANGUAGES } from '@/lib/i18n/languages';

import { createSearchIndex, extendSearchIndex, searchWords } from './search';

const indexes = {};

beforeAll(async () => {
  for (const language of LANGUAGES) {
    indexes[language] = createSearchIndex((await loadDictionary(readContent, language)).words);
  }
});

function searchHanzi(query, language = 'en') {
  return searchWords(indexes[language], query).map((word) => word.simplified);
}

test.each([
  ['女', ['nv3', 'nü', 'nu', 'NǙ', 'nu:3', 'nu\u0308\u030c']],
  [
    '学校',
    ['学校', '學校', 'xue xiao', 'xue2xiao4', 'ｘｕｅｘｉａｏ', ' XuéXiào ', 'xvexiao', '学 校。'],
  ],
  ['女儿', ["nv'er", 'nǚ’ér', 'nv3 er2']],
  ['哪儿', ['nǎr', 'na3r', 'nar3', 'năr']],
  ['你好', ['ni3hao3', 'ni2hao3', 'nihao!']],
  ['一起', ['yi1qi3', 'yìqǐ']],
  ['学生', ['xue2sheng1', 'xue2sheng5', 'xuesheng']],
  ['谁', ['shei', 'shéi']],
])('%s is the first result for %j', (expected, queries) => {
  expect(queries.map((query) => searchHanzi(query)[0])).toEqual(queries.map(() => expected));
});

test.each([
  ['en', 'School', '学校'],
  ['en', 'listen', '听'],
  ['en', 'to listen', '听'],
  ['vi', 'truong hoc', '学校'],
  ['vi', 'trường học', '学校'],
  ['vi', 'dien thoai', '电话'],
  ['es', 'telefono', '电话'],
  ['th', 'โรงเรียน', '学校'],
  ['id', 'sekolah', '学校'],
])('in %s, the meaning %s finds %s first', (language, query, expected) => {
  expect(searchHanzi(query, language)[0]).toBe(expected);
});

test('typed accents put the meanings that have them first', () => {
  expect(searchHanzi('bán', 'vi')[0]).toBe('卖');
});

test('a tone excludes other tones', () => {
  expect(searchHanzi('mai3')).toContain('买');
  expect(searchHanzi('mai3')).not.toContain('卖');
});

test('ü excludes u', () => {
  expect(searchHanzi('lv4')).not.toContain('路');
});

test('a separator excludes a syllable that spans it', () => {
  expect(searchHanzi('xian')).toContain('先');
  expect(searchHanzi("xi'an")).not.toContain('先');
});

test('a later syllable finds its word, after the words that start with it', () => {
  const results = searchHanzi('xue');

  expect(results.indexOf('大学')).toBeGreaterThan(results.indexOf('学校'));
});

test('a variant reading finds its word', () => {
  expect(searchHanzi('shui')).toContain('谁');
});

test('an exact match precedes a lower-level word that contains it', () => {
  const results = searchHanzi('电');

  expect(results[0]).toBe('电');
  expect(results).toContain('电脑');
});

test('equal matches are ordered by level', () => {
  const levels = searchWords(indexes.en, '学')
    .slice(1)
    .map((word) => Number.parseInt(word.hsk3Level ?? word.hsk2Level));

  expect(levels).toEqual([...levels].sort());
});

test('a sentence finds the words in it', () => {
  expect(searchHanzi('我喜欢学校。')).toEqual(['我', '喜欢', '学校']);
});

test.each(['', '   ', '.*', '(', ';', '\u0301', '🙂', 'qwxz'])('%j finds nothing', (query) => {
  expect(searchHanzi(query)).toEqual([]);
});

test('any word is found by each form of its characters and pinyin', () => {
  const { words } = indexes.en;
  fc.assert(
    fc.property(fc.nat(words.length - 1), (wordIndex) => {
      const word = words[wordIndex];
      const [pinyin] = word.pinyin.split('/');
      for (const query of [word.simplified, word.traditional, pinyin, word.syllables.join('')]) {
        expect(searchWords(indexes.en, query)).toContain(word);
      }
    }),
    { seed: 1, numRuns: 50 },
  );
});

test('an index built in batches equals one built at once', () => {
  const words = indexes.en.words.slice(0, 50);
  const index = createSearchIndex(words, 0);

  extendSearchIndex(index, 20);
  expect(index.entries).toHaveLength(20);
  extendSearchIndex(index, Infinity);

  expect(index).toEqual(createSearchIndex(words));
});

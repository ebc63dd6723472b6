import catalog from '@generated/catalog.json';
import { readContent } from '@tests/support/read-content';

import { loadContent, loadDictionary, loadExamples } from '@/data/dictionary/loaders';
import { loadStrokes } from '@/data/strokes/loaders';
import { GRID_SIZE } from '@/data/strokes/types';
import { LANGUAGES } from '@/lib/i18n/languages';

import { findHanVietReading } from './han-viet';

let words;
let examples;

beforeAll(async () => {
  ({ words } = await loadDictionary(readContent, 'en'));
  examples = await loadExamples(readContent, 'en');
});

function findWords(simplified) {
  return words.filter((word) => word.simplified === simplified);
}

function getWordCounts(kind) {
  return catalog.lists.filter((list) => list.kind === kind).map((list) => list.wordCount);
}

describe('lists', () => {
  test('HSK 3.0 has every word of the 2025 syllabus', () => {
    expect(getWordCounts('hsk3')).toEqual([300, 200, 500, 1000, 1600, 1800, 5600]);
  });

  test('HSK 2.0 has about 5,000 words, of which 147 are not in HSK 3.0', () => {
    expect(getWordCounts('hsk2')).toEqual([150, 149, 300, 603, 1305, 2500]);
    expect(words.filter((word) => word.hsk2Level && !word.hsk3Level)).toHaveLength(147);
  });

  test('at least 24 topics span the levels up to 7–9', async () => {
    const wordIdsByListId = await loadContent(readContent, 'lists');
    const levelsByWordId = new Map(words.map((word) => [word.id, word.hsk3Level]));
    const spanningTopics = catalog.lists.filter((list) => {
      const levels = new Set(wordIdsByListId[list.id].map((id) => levelsByWordId.get(id)));
      return list.kind === 'topic' && levels.has('7-9') && levels.size >= 5;
    });

    expect(spanningTopics.length).toBeGreaterThanOrEqual(24);
  });
});

describe('words', () => {
  test.each(LANGUAGES)('every word has a meaning in %s', async (language) => {
    const dictionary = await loadDictionary(readContent, language);

    expect(dictionary.words.filter((word) => word.meaning === '')).toEqual([]);
  });

  test.each([
    ['也', 'yě', /^also/],
    ['都', 'dōu', /^all/],
    ['听', 'tīng', /^to listen/],
    ['桌子', 'zhuōzi', /^table/],
    ['哪儿', 'nǎr', /^where/],
  ])('%s is read %s and has its exam sense first', (simplified, pinyin, meaning) => {
    expect(findWords(simplified)[0]).toMatchObject({
      pinyin,
      meaning: expect.stringMatching(meaning),
    });
  });

  test.each([
    ['头发', '頭髮'],
    ['发现', '發現'],
  ])('the traditional form of %s is %s', (simplified, traditional) => {
    expect(findWords(simplified).map((word) => word.traditional)).toEqual([traditional]);
  });

  test('对 is one word in HSK 2.0 level 2, with both of its senses', () => {
    const matches = findWords('对').filter((word) => word.hsk2Level === '2');

    expect(matches.map((word) => word.meaning)).toEqual([expect.stringMatching(/correct.*; to/)]);
  });
});

describe('examples', () => {
  test('at least 95% of the words of levels 1 to 4 have one', () => {
    const isLowerLevel = (level) => level !== null && Number.parseInt(level) <= 4;
    const lowerWords = words.filter((w) => isLowerLevel(w.hsk2Level) || isLowerLevel(w.hsk3Level));
    const coveredWords = lowerWords.filter((word) => examples.has(word.id));

    expect(coveredWords.length / lowerWords.length).toBeGreaterThanOrEqual(0.95);
  });

  test('every measure word has one', () => {
    const classifiers = words.filter((word) => word.partsOfSpeech.includes('classifier'));

    expect(classifiers.filter((word) => !examples.has(word.id))).toEqual([]);
  });
});

describe('strokes', () => {
  const getHeight = ({ median }) => Math.abs(median.at(-1)[1] - median[0][1]);

  test('y grows downwards: the first stroke of 三 is at the top', async () => {
    const [topY, middleY, bottomY] = (await loadStrokes(readContent, '三')).map(
      ({ median }) => median[0][1],
    );

    expect([0, topY, middleY, bottomY, GRID_SIZE]).toEqual(
      [0, topY, middleY, bottomY, GRID_SIZE].sort((first, second) => first - second),
    );
  });

  test('the vertical stroke of 盖 comes before its third horizontal one', async () => {
    const strokes = await loadStrokes(readContent, '盖');

    expect(getHeight(strokes[4])).toBeGreaterThan(getHeight(strokes[5]));
  });

  test('the long turning stroke of 肠 comes before its two falling ones', async () => {
    const heights = (await loadStrokes(readContent, '肠')).slice(4).map(getHeight);

    expect(heights[0]).toBe(Math.max(...heights));
  });

  test('a character outside the lists has none', async () => {
    expect(await loadStrokes(readContent, '龘')).toBeNull();
  });
});

describe('Hán-Việt', () => {
  const findReading = (traditional, pinyin, meaning = '') =>
    findHanVietReading({ traditional, pinyin_numbered: pinyin, meaning_vi: meaning });

  test.each([
    ['學校', 'xue2 xiao4', 'học hiệu'],
    ['女兒', 'nv3 er2', 'nữ nhi'],
    ['桌子', 'zhuo1 zi5', 'trác tử'],
    ['不是', 'bu2 shi4', 'bất thị'],
    ['一起', 'yi4 qi3', 'nhất khởi'],
    ['判斷', 'pan4 duan4', 'phán đoạn/đoán'],
  ])('%s (%s) is %s', (traditional, numberedPinyin, expected) => {
    expect(findReading(traditional, numberedPinyin)).toBe(expected);
  });

  test('the meaning chooses among alternatives', () => {
    expect(findReading('銀行', 'yin2 hang2', 'ngân hàng (nơi gửi tiền)')).toBe('ngân hàng');
  });

  test('a word with an unknown character reading has none', () => {
    expect(findReading('銀行', 'yin2 ma1')).toBeNull();
  });
});

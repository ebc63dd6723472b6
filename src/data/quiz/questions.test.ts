import { readContent } from '@tests/support/read-content';

import { loadDictionary } from '@/data/dictionary/loaders';
import { LANGUAGES } from '@/lib/i18n/languages';
import { createRandom } from '@/lib/random';

import { createQuestion, QUIZ_DIRECTIONS } from './questions';

function createWord([simplified, pinyin, meaning, hsk3Level = '1', hsk2Level = null]) {
  return {
    id: simplified + pinyin,
    simplified,
    pinyin,
    meaning,
    hsk3Level,
    hsk2Level,
    partsOfSpeech: [],
  };
}

const FILLER_ROWS = [
  ['苹果树', 'píngguǒshù', 'apple tree', '6'],
  ['火车站', 'huǒchēzhàn', 'station', '6'],
  ['图书馆', 'túshūguǎn', 'library', '6'],
];

/** Returns every distractor offered for the first row. The fillers are the last resort. */
function collectDistractors(rows, direction, standard) {
  const words = [...rows, ...FILLER_ROWS].map(createWord);
  const dictionary = { words, wordsById: new Map() };
  const options = Array.from({ length: 20 }, (_, seed) =>
    createQuestion({ dictionary, word: words[0], direction, standard, random: createRandom(seed) }),
  ).flatMap((question) => question.options);
  return new Set(options.filter((word) => word !== words[0]).map((word) => word.simplified));
}

const FILLERS = new Set(FILLER_ROWS.map(([simplified]) => simplified));

test.each([
  [
    'a homophone',
    'audio-to-hanzi',
    [
      ['他', 'tā', 'he'],
      ['她', 'tā', 'she'],
      ['它', 'tā', 'it'],
    ],
  ],
  [
    'a homophone by sandhi',
    'audio-to-hanzi',
    [
      ['起码', 'qǐmǎ', 'at least'],
      ['骑马', 'qí mǎ', 'to ride'],
    ],
  ],
  [
    'a homophone by a second reading',
    'audio-to-hanzi',
    [
      ['常', 'cháng', 'often'],
      ['长', 'zhǎng', 'to grow'],
      ['长', 'cháng', 'long'],
    ],
  ],
  [
    'a shared sense',
    'meaning-to-hanzi',
    [
      ['帮忙', 'bāngmáng', 'to do a favor; to help (out)'],
      ['帮助', 'bāngzhù', 'Help'],
    ],
  ],
  [
    'a sense of another reading',
    'hanzi-to-meaning',
    [
      ['还', 'hái', 'still'],
      ['还', 'huán', 'to return'],
      ['归', 'guī', 'to return'],
    ],
  ],
])('%s is never offered', (_name, direction, rows) => {
  expect(collectDistractors(rows, direction)).toEqual(FILLERS);
});

test('a homophone may be offered in a question without audio', () => {
  const rows = [
    ['他', 'tā', 'he'],
    ['她', 'tā', 'she'],
  ];

  expect(collectDistractors(rows, 'meaning-to-hanzi')).toContain('她');
});

test.each([
  ['hsk3', '二三四'],
  ['hsk2', '五六七'],
])('distractors have the same length and %s level', (standard, expected) => {
  const rows = [
    ['一', 'yī', 'one', '1', '2'],
    ['学校', 'xuéxiào', 'school', '1', '2'],
    ...[...'二三四'].map((hanzi) => [hanzi, hanzi, hanzi, '1', '1']),
    ...[...'五六七'].map((hanzi) => [hanzi, hanzi, hanzi, '2', '2']),
  ];

  expect(collectDistractors(rows, 'hanzi-to-meaning', standard)).toEqual(new Set(expected));
});

test.each(LANGUAGES)(
  'bundled words get four options with no common sense in %s',
  async (language) => {
    const dictionary = await loadDictionary(readContent, language);
    const random = createRandom(1);
    const sampledWords = dictionary.words.filter((_, index) => index % 23 === 0);

    const ambiguousWords = sampledWords.filter((word, index) => {
      const direction = QUIZ_DIRECTIONS[index % 3];
      const { options } = createQuestion({ dictionary, word, direction, random });
      const senses = options.flatMap((option) => [...new Set(option.meaning.split('; '))]);
      return (
        options.length !== 4 || !options.includes(word) || new Set(senses).size < senses.length
      );
    });

    expect(ambiguousWords).toEqual([]);
  },
);

test('a seed repeats its question, and the answer takes every index', async () => {
  const dictionary = await loadDictionary(readContent, 'en');
  const [word] = dictionary.words;
  const getOptions = (seed) =>
    createQuestion({ dictionary, word, direction: 'audio-to-hanzi', random: createRandom(seed) })
      .options;

  const answerIndexes = Array.from({ length: 40 }, (_, seed) => getOptions(seed).indexOf(word));

  expect(getOptions(7)).toEqual(getOptions(7));
  expect(new Set(answerIndexes)).toEqual(new Set([0, 1, 2, 3]));
});

import { readContent } from '@tests/support/read-content';

import { loadDictionary } from '@/data/dictionary/loaders';
import { createRandom } from '@/lib/random';

import { generateQuestions } from './generator';
import { findLevel, TEST_LEVELS } from './levels';
import { isListening } from './scoring';

let dictionary;

beforeAll(async () => {
  dictionary = await loadDictionary(readContent, 'en');
});

function generateTest(level, { seed = 1, includesListening = true } = {}) {
  return generateQuestions({ dictionary, level, includesListening, random: createRandom(seed) });
}

describe.each(TEST_LEVELS)('$id', (level) => {
  test('asks about distinct words of the level', () => {
    for (const seed of [1, 2, 3]) {
      const words = generateTest(level, { seed }).map(({ wordId }) =>
        dictionary.wordsById.get(wordId),
      );

      expect(new Set(words.map((word) => word.simplified)).size).toBe(level.questionCount);
      expect(new Set(words.map((word) => word[`${level.standard}Level`]))).toEqual(
        new Set([level.hskLevel]),
      );
    }
  });

  test('offers the answer among four distinct options', () => {
    for (const { wordId, optionWordIds } of generateTest(level)) {
      expect(new Set(optionWordIds).size).toBe(4);
      expect(optionWordIds).toContain(wordId);
    }
  });
});

test('listening comes first, then the two reading directions', () => {
  expect(generateTest(findLevel('hsk3-1')).map(({ direction }) => direction)).toEqual([
    ...Array(8).fill('audio-to-hanzi'),
    ...Array(6).fill('hanzi-to-meaning'),
    ...Array(6).fill('meaning-to-hanzi'),
  ]);
});

test('a test without listening has the same number of questions', () => {
  const questions = generateTest(findLevel('hsk2-3'), { includesListening: false });

  expect(questions).toHaveLength(32);
  expect(questions.filter(isListening)).toEqual([]);
});

test('another seed draws other words', () => {
  const getWordIds = (seed) =>
    generateTest(findLevel('hsk3-1'), { seed }).map(({ wordId }) => wordId);

  expect(getWordIds(1).sort()).not.toEqual(getWordIds(2).sort());
});

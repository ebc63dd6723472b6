import { readContent } from '@tests/support/read-content';

import { getWords, loadContent, loadDictionary, loadExamples } from '@/data/dictionary/loaders';
import { createRandom } from '@/lib/random';
import { joinTokens } from '@/lib/text-token';

import { generateSteps } from './generator';
import { getMovableTokens, isOrderCorrect } from './sentences';

let dictionary;
let lessons;

function getSteps(kind) {
  return lessons.flatMap(({ steps }) => steps).filter((step) => step.kind === kind);
}

function getTestedWords(step) {
  return step.words ?? [step.question?.word ?? step.word];
}

beforeAll(async () => {
  dictionary = await loadDictionary(readContent, 'en');
  const sources = {
    dictionary,
    examplesByWordId: await loadExamples(readContent, 'en'),
    random: createRandom(1),
  };
  const contents = await loadContent(readContent, 'lessons-en');
  lessons = Object.entries(contents).map(([id, { wordIds }]) => ({
    id,
    wordIds,
    steps: generateSteps(getWords(dictionary, wordIds), sources),
  }));
});

test('every HSK 3.0 word is taught once and asked once', () => {
  const expectedIds = dictionary.words.filter((word) => word.hsk3Level).map((word) => word.id);

  const taughtIds = getSteps('teach').map((step) => step.word.id);
  const askedIds = getSteps('question').map((step) => step.question.word.id);

  expect(taughtIds.sort()).toEqual(expectedIds.sort());
  expect(askedIds.sort()).toEqual(expectedIds);
});

test('no exercise tests a word before it is taught', () => {
  const untaughtWords = lessons.flatMap(({ steps }) =>
    steps.flatMap((step, index) => {
      const taughtWords = steps.slice(0, index + 1).filter(({ kind }) => kind === 'teach');
      return getTestedWords(step).filter((word) => !taughtWords.some((s) => s.word === word));
    }),
  );

  expect(untaughtWords).toEqual([]);
});

test('at most four words are taught in a row', () => {
  const kindSequences = lessons.map(({ steps }) => steps.map(({ kind }) => kind).join());

  expect(kindSequences.filter((sequence) => /(teach,){5}/.test(sequence))).toEqual([]);
});

test('every lesson has matching pairs and all three quiz directions', () => {
  const incompleteLessons = lessons.filter(({ steps }) => {
    const questions = steps.filter(({ kind }) => kind === 'question');
    const directions = new Set(questions.map(({ question }) => question.direction));
    return directions.size < 3 || !steps.some(({ kind }) => kind === 'matching');
  });

  expect(incompleteLessons.map(({ id }) => id)).toEqual([]);
});

test('every lesson of levels 1 to 4 has a sentence exercise', () => {
  const incompleteLessons = lessons.filter(
    ({ id, steps }) => id < '5' && !steps.some(({ kind }) => kind === 'fill' || kind === 'order'),
  );

  expect(incompleteLessons.map(({ id }) => id)).toEqual([]);
});

test('no two words of a matching exercise share a sense or a headword', () => {
  const ambiguousSteps = getSteps('matching').filter(({ words }) => {
    const keys = words.flatMap((word) => [word.simplified, ...new Set(word.meaning.split('; '))]);
    return new Set(keys).size < keys.length;
  });

  expect(ambiguousSteps).toEqual([]);
});

test('a sentence to fill hides its word everywhere', () => {
  const revealingSteps = getSteps('fill').filter(({ example, blankIndex, question }) => {
    const visibleTokens = example.tokens.filter((_, index) => index !== blankIndex);
    return visibleTokens.some((token) => token.text.includes(question.word.simplified));
  });

  expect(getSteps('fill').length).toBeGreaterThan(100);
  expect(revealingSteps).toEqual([]);
});

test('a sentence to order offers exactly its words, never in the right order', () => {
  const steps = getSteps('order');
  const sortCharacters = (tokens) => [...joinTokens(tokens)].sort().join('');

  expect(steps.length).toBeGreaterThan(100);
  expect(steps.filter(({ example, tiles }) => isOrderCorrect(example, tiles))).toEqual([]);
  expect(steps.map(({ tiles }) => sortCharacters(tiles))).toEqual(
    steps.map(({ example }) => sortCharacters(getMovableTokens(example))),
  );
});

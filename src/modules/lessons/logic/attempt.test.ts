import { createRandom } from '@/lib/random';

import { completeStep, createAttempt } from './attempt';

const random = createRandom(1);

function createQuestionStep(wordId) {
  const options = [wordId, 'x', 'y', 'z'].map((id) => ({ id }));
  return { kind: 'question', question: { word: options[0], options } };
}

function playAttempt(...misses) {
  const attempt = createAttempt(['a', 'b'].map(createQuestionStep));
  return misses.reduce((current, wordIds) => completeStep(current, wordIds, random), attempt);
}

test('an attempt without a miss ends after its last step', () => {
  const { steps, currentIndex, missedWordIds } = playAttempt([], []);

  expect([steps.length, currentIndex, missedWordIds]).toEqual([2, 2, []]);
});

test('a missed step returns at the end until it is answered correctly', () => {
  const { steps, currentIndex } = playAttempt(['a'], [], ['a'], []);

  expect(steps.map((step) => step.question.word.id)).toEqual(['a', 'b', 'a', 'a']);
  expect(currentIndex).toBe(4);
});

test('a word that is missed twice counts once', () => {
  expect(playAttempt(['a'], [], ['a'], []).missedWordIds).toEqual(['a']);
});

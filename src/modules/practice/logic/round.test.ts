import { Grade } from '@/data/cards/review-types';

import { roundInterval } from './interval';
import { selectDirection } from './quiz-direction';
import { addAnswer, advanceRound, createRound, endRound, summarizeRound } from './round';

function answerCard(round, grade, { now, dueAt }) {
  const wordId = round.wordIds[round.currentIndex];
  return advanceRound(addAnswer(round, { wordId, grade, dueAt }), now);
}

const missedRound = answerCard(createRound(['a', 'b', 'c'], 'flashcard', true), Grade.Again, {
  now: 0,
  dueAt: 600,
});

test('a missed card does not return before it is due', () => {
  const round = answerCard(missedRound, Grade.Good, { now: 599, dueAt: 9000 });

  expect(round.wordIds).toEqual(['a', 'b', 'c']);
});

test('a missed card returns once when it is due', () => {
  const dueRound = answerCard(missedRound, Grade.Good, { now: 600, dueAt: 9000 });
  const round = answerCard(dueRound, Grade.Good, { now: 610, dueAt: 9000 });

  expect(round.wordIds).toEqual(['a', 'b', 'a', 'c']);
});

test('the summary counts a returning card once, and each of its answers', () => {
  const dueRound = answerCard(missedRound, Grade.Hard, { now: 600, dueAt: 9000 });
  const round = endRound(answerCard(dueRound, Grade.Again, { now: 610, dueAt: 9000 }));

  expect(summarizeRound(round)).toEqual({ cardCount: 2, accuracy: 1 / 3, missedWordIds: ['a'] });
});

test('a quiz rotates through three directions, or two without audio', () => {
  const getDirections = (allowsAudio) =>
    new Set([4, 5, 6].map((number) => selectDirection(number, allowsAudio)));

  expect(getDirections(true).size).toBe(3);
  expect(getDirections(false)).toEqual(new Set(['hanzi-to-meaning', 'meaning-to-hanzi']));
});

test.each([
  [1 / 86_400, 1, 'minutes'],
  [10 / 1440, 10, 'minutes'],
  [59.7 / 1440, 1, 'hours'],
  [0.99, 1, 'days'],
  [1.3, 1.3, 'days'],
  [14.196, 14, 'days'],
  [45, 1.5, 'months'],
  [36_500, 100, 'years'],
])('an interval of %d days is shown as %d %s', (intervalDays, value, unit) => {
  expect(roundInterval(intervalDays)).toEqual({ value, unit });
});

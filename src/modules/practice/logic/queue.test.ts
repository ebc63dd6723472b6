import { Grade } from '@/data/cards/review-types';
import { createCard } from '@/data/cards/types';

import { buildQueue } from './queue';
import { scheduleCard } from './scheduler';
import { findNewWordOffer, rankWeakestWords } from './suggestions';

const getMarchTime = (day, hour, minute = 0) => new Date(2026, 2, day, hour, minute).getTime();
const NOW = getMarchTime(18, 9);

const createNewCard = (wordId, addedAt = 0) => createCard(wordId, 'guest', addedAt);
const createNewCards = (count) =>
  Array.from({ length: count }, (_, index) => createNewCard(`new-${index}`, index));
const indexCards = (cards) => new Map(cards.map((card) => [card.wordId, card]));

function createReviewedCard(wordId, grade, reviewedAt) {
  return { ...scheduleCard(createNewCard(wordId), grade, reviewedAt), firstReviewedAt: reviewedAt };
}

function getQueue(cards, options = {}) {
  return buildQueue(cards, { now: NOW, dailyNewWordCap: 5, ...options });
}

test('overdue cards come first, then new cards in the order added', () => {
  const cards = [
    createNewCard('added-last', 2),
    createReviewedCard('due-yesterday', Grade.Good, getMarchTime(16, 9)),
    createNewCard('added-first', 1),
    createReviewedCard('due-last-week', Grade.Good, getMarchTime(10, 9)),
  ];

  expect(getQueue(cards).wordIds).toEqual([
    'due-last-week',
    'due-yesterday',
    'added-first',
    'added-last',
  ]);
});

test('a card due this evening is in the queue in the morning', () => {
  const card = createReviewedCard('word', Grade.Good, getMarchTime(17, 21));

  expect(getQueue([card]).wordIds).toEqual(['word']);
});

test('a card graded Again waits its 10 minutes', () => {
  const card = createReviewedCard('word', Grade.Again, NOW);

  expect(getQueue([card], { now: getMarchTime(18, 9, 9) })).toMatchObject({
    wordIds: [],
    doneCount: 1,
    nextDueAt: getMarchTime(18, 9, 10),
  });
  expect(getQueue([card], { now: getMarchTime(18, 9, 10) }).wordIds).toEqual(['word']);
});

test('the cap counts first reviews of today, not additions', () => {
  const cards = [
    ...createNewCards(10),
    createReviewedCard('today', Grade.Good, getMarchTime(18, 0)),
    createReviewedCard('yesterday', Grade.Easy, getMarchTime(17, 23, 59)),
  ];

  expect(getQueue(cards)).toMatchObject({ newCount: 4, remainingCap: 4 });
});

test('new cards beyond the cap are due at midnight', () => {
  const reviewedCards = createNewCards(7).map((card) =>
    createReviewedCard(`${card.wordId}-reviewed`, Grade.Good, NOW),
  );

  expect(getQueue([...reviewedCards, ...createNewCards(3)])).toMatchObject({
    wordIds: [],
    remainingCap: 0,
    nextDueAt: getMarchTime(19, 0),
  });
});

test('a list shares the cap with words outside it', () => {
  const cards = [...createNewCards(10), createReviewedCard('other', Grade.Good, NOW)];

  const queue = getQueue(cards, { includesWord: (wordId) => wordId.startsWith('new') });

  expect(queue).toMatchObject({ newCount: 4, doneCount: 0 });
});

test('a new card added under a faster clock is available at once', () => {
  expect(getQueue([createNewCard('word', getMarchTime(20, 0))]).wordIds).toEqual(['word']);
});

describe('the offer of new words', () => {
  const wordIdsByListId = {
    'hsk3-1': ['a', 'b'],
    'hsk3-2': ['c', 'd'],
    'hsk3-3': ['e'],
    measure: ['d'],
  };

  test.each([
    ['starts at HSK 1', [], undefined, { listId: 'hsk3-1', wordIds: ['a'] }],
    ['stays at the level in study', ['c'], undefined, { listId: 'hsk3-2', wordIds: ['d'] }],
    ['moves up from a finished level', ['c', 'd'], undefined, { listId: 'hsk3-3', wordIds: ['e'] }],
    ['keeps to the list being practiced', [], 'measure', { listId: 'measure', wordIds: ['d'] }],
    ['is null for a list that is fully in study', ['d'], 'measure', null],
  ])('%s', (_name, wordIds, listId, expected) => {
    const cards = indexCards(wordIds.map((wordId) => createNewCard(wordId)));

    expect(findNewWordOffer(cards, { wordIdsByListId, listId, maximumCount: 1 })).toEqual(expected);
  });
});

test('extra practice takes reviewed words, shortest interval first', () => {
  const cards = indexCards([
    createReviewedCard('easy', Grade.Easy, NOW),
    createNewCard('new'),
    createReviewedCard('missed', Grade.Again, NOW),
  ]);

  expect(rankWeakestWords(cards, () => true)).toEqual(['missed', 'easy']);
});

import { createCard } from '@/data/cards/types';

import { selectTargetWordIds } from './target-words';

const NOW = 1000;

function createTestCard(wordId, fields) {
  return { ...createCard(wordId, 'guest', 0), ...fields };
}

test('due words come before recently added ones', () => {
  const cards = [
    createTestCard('added', { addedAt: 999 }),
    createTestCard('due', { state: 'review', dueAt: 900 }),
  ];

  expect(selectTargetWordIds(cards, NOW)).toEqual(['due', 'added']);
});

test('the five most recently added words are chosen', () => {
  const cards = [1, 2, 3, 4, 5, 6, 7].map((addedAt) => createTestCard(`w${addedAt}`, { addedAt }));

  expect(selectTargetWordIds(cards, NOW)).toEqual(['w7', 'w6', 'w5', 'w4', 'w3']);
});

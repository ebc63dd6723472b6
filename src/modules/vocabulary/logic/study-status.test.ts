import { createCard } from '@/data/cards/types';

import { selectShortcuts } from './list-shortcuts';
import { calculateListProgress, filterWordIds, getStudyStatus } from './study-status';

const NOW = new Date(2027, 0, 10, 12).getTime();
const DAY_MS = 86_400_000;

function createCards(statesByWordId) {
  return new Map(Object.entries(statesByWordId).map(([wordId, state]) => [wordId, { state }]));
}

test.each([
  ['new', NOW, 'queued'],
  ['learning', NOW + DAY_MS, 'learning'],
  ['relearning', NOW + DAY_MS, 'learning'],
  ['review', NOW + DAY_MS, 'learned'],
  ['review', NOW, 'due'],
])('a %s card due at %d is %s', (state, dueAt, expected) => {
  const card = { ...createCard('a', 'guest', NOW), state, dueAt, intervalDays: 1 };

  expect(getStudyStatus(card, NOW)).toBe(expected);
});

test.each([
  ['all', ['a', 'b', 'c', 'd', 'e']],
  ['new', ['a', 'e']],
  ['learning', ['b', 'c']],
  ['learned', ['d']],
  ['spoken', ['e']],
])('the filter %s keeps %j', (filter, expected) => {
  const cards = createCards({ a: 'new', b: 'learning', c: 'relearning', d: 'review' });

  expect(filterWordIds([...'abcde'], filter, cards, new Set('ez'))).toEqual(expected);
});

test.each([
  [0, 0],
  [1, 0.01],
  [999, 0.99],
  [1000, 1],
])('%d learned words of 1,000 are a share of %d', (learnedCount, expected) => {
  const wordIds = Array.from({ length: 1000 }, (_, index) => String(index));
  const cards = new Map(wordIds.slice(0, learnedCount).map((id) => [id, { state: 'review' }]));

  expect(calculateListProgress(wordIds, cards).learnedShare).toBe(expected);
});

describe('shortcuts', () => {
  function selectShortcutIds(progressByListId) {
    const lists = ['hsk2-1', 'hsk3-1', 'hsk3-2', 'topic-people', 'topic-food'].map((id) => ({
      list: { id, kind: id.split('-')[0] },
      progress: { wordCount: 10, inStudyCount: 0, learnedShare: 0, ...progressByListId[id] },
    }));
    return selectShortcuts(lists).map(({ list }) => list.id);
  }

  test('a new learner gets the first level and topic', () => {
    expect(selectShortcutIds({})).toEqual(['hsk3-1', 'topic-people']);
  });

  test('the lists in study come first', () => {
    expect(
      selectShortcutIds({
        'hsk2-1': { inStudyCount: 10 },
        'hsk3-1': { inStudyCount: 5 },
        'topic-food': { inStudyCount: 2 },
      }),
    ).toEqual(['hsk2-1', 'topic-food']);
  });

  test('a finished level gives way to the next one of its standard', () => {
    const [levelId] = selectShortcutIds({
      'hsk2-1': { inStudyCount: 9, learnedShare: 0.9 },
      'hsk3-1': { inStudyCount: 10, learnedShare: 1 },
    });

    expect(levelId).toBe('hsk3-2');
  });
});

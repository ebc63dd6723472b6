import { openSqlConnection } from '@tests/support/sql-connection';

import { createCardStore } from '@/data/cards/card-store';
import { selectCards } from '@/data/cards/card-table';
import { Grade } from '@/data/cards/review-types';
import { saveReview, undoReview } from '@/data/cards/reviews';
import { createStampClock } from '@/data/cards/stamp-clock';
import { countRowsByRange } from '@/data/count-rows';
import { createDatabase, MIGRATIONS } from '@/lib/database';

import { countStreakDays } from './streak';
import { scheduleCard } from '../logic/scheduler';

const NOW = new Date(2026, 2, 18, 9).getTime();
let database;
let cards;

const getCard = () => cards.store.getState().cardsByWordId.get('ni3');
const selectLogs = () => database.select('SELECT * FROM review_logs');

function gradeWord({ reviewedAt = NOW, ownerId = 'guest' } = {}) {
  const review = { logId: `log-${reviewedAt}`, wordId: 'ni3', grade: Grade.Good, mode: 'quiz' };
  return saveReview(cards, { ...review, ownerId, reviewedAt }, scheduleCard);
}

beforeEach(async () => {
  database = await createDatabase(await openSqlConnection(), MIGRATIONS);
  cards = createCardStore(
    database,
    createStampClock(() => NOW),
    'guest',
  );
  await cards.addWords(['ni3']);
});

test('a grade stores the card and its log', async () => {
  await gradeWord();

  expect(await selectCards(database, 'guest')).toMatchObject([{ reps: 1, isDirty: true }]);
  expect(await selectLogs()).toMatchObject([
    { word_id: 'ni3', grade: 3, mode: 'quiz', reviewed_at: NOW, is_dirty: 1 },
  ]);
});

test('a failed card write stores no log', async () => {
  await database.run(
    "CREATE TRIGGER reject_cards BEFORE INSERT ON cards BEGIN SELECT RAISE(ABORT, 'disk full'); END",
  );

  await expect(gradeWord()).rejects.toThrow('disk full');

  expect(await selectLogs()).toEqual([]);
  expect(getCard().state).toBe('new');
});

test('a second review keeps the time of the first', async () => {
  await gradeWord();
  await gradeWord({ reviewedAt: NOW + 1 });

  expect(getCard()).toMatchObject({ reps: 2, firstReviewedAt: NOW });
});

test('a grade is stamped after a version from a faster clock', async () => {
  await cards.writeCards('guest', async () => [{ ...getCard(), updatedAt: NOW + 5000 }]);

  await gradeWord();

  expect(getCard().updatedAt).toBe(NOW + 5001);
});

test('undo restores the card and deletes the log', async () => {
  const originalCard = getCard();

  expect(await undoReview(cards, await gradeWord())).toBe(true);

  expect(await selectCards(database, 'guest')).toEqual([originalCard]);
  expect(await selectLogs()).toEqual([]);
});

test.each([
  ['its log was sent', () => database.run('UPDATE review_logs SET is_dirty = 0')],
  ['its card was sent', () => database.run('UPDATE cards SET is_dirty = 0')],
  ['its word was removed', () => cards.removeWord('ni3')],
])('undo changes nothing after %s', async (_name, changeRows) => {
  const review = await gradeWord();
  await changeRows();

  expect(await undoReview(cards, review)).toBe(false);

  expect(await selectCards(database, 'guest')).toMatchObject([{ reps: 1 }]);
  expect(await selectLogs()).toHaveLength(1);
});

test('a range counts the reviews from its start up to its end', async () => {
  for (const reviewedAt of [NOW, NOW + 1, NOW + 2]) await gradeWord({ reviewedAt });
  const ranges = [
    { start: NOW, end: NOW + 2 },
    { start: 0, end: NOW },
  ];

  expect(await countRowsByRange(database, 'review_logs', 'guest', ranges)).toEqual([2, 0]);
});

describe('the streak', () => {
  test.each([
    ['is 0 without reviews', [], 0],
    ['includes today', [0, 1, 2], 3],
    ['lasts while today has no review yet', [1, 2], 2],
    ['stops at a missed day', [0, 2, 3], 1],
    ['is lost after a whole day without a review', [2, 3], 0],
    ['can be longer than one query', [...Array(70).keys()], 70],
  ])('%s', async (_name, dayOffsets, expected) => {
    for (const daysAgo of dayOffsets) {
      await gradeWord({ reviewedAt: new Date(2026, 2, 18 - daysAgo).getTime() });
    }

    expect(await countStreakDays(database, 'guest', NOW)).toBe(expected);
  });

  test('continues through a day that has only a finished lesson', async () => {
    for (const day of [16, 18]) await gradeWord({ reviewedAt: new Date(2026, 2, day).getTime() });
    await database.run(
      "INSERT INTO lesson_completions VALUES ('id', 'guest', '1-hello', 9, 12, ?, 1)",
      [new Date(2026, 2, 17).getTime()],
    );

    expect(await countStreakDays(database, 'guest', NOW)).toBe(3);
  });

  test('ignores the logs of another owner', async () => {
    await gradeWord({ ownerId: 'account' });

    expect(await countStreakDays(database, 'guest', NOW)).toBe(0);
  });
});

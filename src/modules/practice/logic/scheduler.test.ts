import fc from 'fast-check';

import { Grade } from '@/data/cards/review-types';
import { createCard } from '@/data/cards/types';

import { scheduleCard } from './scheduler';

const { Again, Hard, Good, Easy } = Grade;
const GRADES = [Again, Hard, Good, Easy];
const NOW = Date.UTC(2026, 2, 10, 9);
const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

function applyGrades(grades) {
  return grades.reduce(
    (card, grade) => scheduleCard(card, grade, NOW),
    createCard('ni3', 'guest', 0),
  );
}

describe('examples', () => {
  test.each([
    ['Again', [Again], 10 / 1440, 2.3, 0, 'learning'],
    ['Hard', [Hard], 12 / 1440, 2.35, 0, 'learning'],
    ['Good', [Good], 1, 2.5, 1, 'learning'],
    ['Good twice', [Good, Good], 3, 2.5, 2, 'review'],
    ['Good three times', [Good, Good, Good], 7.5, 2.5, 3, 'review'],
    ['Easy', [Easy], 1.3, 2.65, 1, 'learning'],
    ['Easy twice', [Easy, Easy], 3.9, 2.8, 2, 'review'],
    ['Easy three times', [Easy, Easy, Easy], 14.196, 2.95, 3, 'review'],
    ['Hard in review', [Good, Good, Hard], 3.6, 2.35, 2, 'review'],
    ['Again in review', [Good, Good, Again], 10 / 1440, 2.3, 0, 'relearning'],
    ['one Good after a lapse', [Good, Good, Again, Good], 1, 2.3, 1, 'relearning'],
    ['two Goods after a lapse', [Good, Good, Again, Good, Good], 3, 2.3, 2, 'review'],
  ])('%s', (_name, grades, intervalDays, easeFactor, reps, state) => {
    expect(applyGrades(grades)).toMatchObject({
      intervalDays: expect.closeTo(intervalDays, 9),
      easeFactor,
      reps,
      state,
    });
  });

  test('a new card is due in exactly 1 day after Good, and 10 minutes after Again', () => {
    expect(applyGrades([Good]).dueAt).toBe(NOW + DAY_MS);
    expect(applyGrades([Again]).dueAt).toBe(NOW + 10 * MINUTE_MS);
  });

  test('Good uses the Hard interval after a long run of Hard grades', () => {
    const hardRun = Array(30).fill(Hard);

    const { intervalDays } = applyGrades([...hardRun, Good]);

    expect(intervalDays).toBeGreaterThan(1);
    expect(intervalDays).toBe(applyGrades([...hardRun, Hard]).intervalDays);
  });

  test('the interval stops at 36,500 days', () => {
    expect(applyGrades(Array(20).fill(Easy)).intervalDays).toBe(36_500);
  });
});

describe('for any review history', () => {
  const histories = fc.array(fc.constantFrom(...GRADES), {
    minLength: 1,
    maxLength: 80,
    size: 'max',
  });
  const checkProperty = (assertion) => fc.assert(fc.property(histories, assertion), { seed: 1 });

  test('Again ≤ Hard ≤ Good ≤ Easy', () => {
    checkProperty((history) => {
      const dueTimes = GRADES.map((grade) => applyGrades([...history, grade]).dueAt);
      expect(dueTimes).toEqual([...dueTimes].sort((first, second) => first - second));
    });
  });

  test('the ease stays from 1.3 to 3', () => {
    checkProperty((history) => {
      expect(applyGrades(history).easeFactor).toBeGreaterThanOrEqual(1.3);
      expect(applyGrades(history).easeFactor).toBeLessThanOrEqual(3);
    });
  });

  test('dueAt is now plus the interval, in whole milliseconds', () => {
    checkProperty((history) => {
      const { dueAt, intervalDays } = applyGrades(history);
      expect(Number.isSafeInteger(dueAt)).toBe(true);
      expect(Math.abs(dueAt - NOW - intervalDays * DAY_MS)).toBeLessThan(1);
    });
  });

  test('lapses counts the Again grades', () => {
    checkProperty((history) => {
      expect(applyGrades(history).lapses).toBe(history.filter((grade) => grade === Again).length);
    });
  });

  test('the input card is not changed', () => {
    checkProperty((history) => {
      const card = applyGrades(history);
      GRADES.forEach((grade) => scheduleCard(card, grade, NOW + DAY_MS));
      expect(card).toEqual(applyGrades(history));
    });
  });
});

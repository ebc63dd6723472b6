import { createCard } from '@/data/cards/types';

import { getCalendarMonth } from './calendar';
import { buildForecast } from './forecast';

const NOW = new Date(2026, 2, 31, 9).getTime();

test('the forecast puts overdue cards on today and leaves out new and later cards', () => {
  const createDueCard = (dueDate, state = 'review') => ({
    ...createCard('word', 'guest', dueDate.getTime()),
    state,
  });
  const cards = [
    createDueCard(new Date(2026, 1, 1)),
    createDueCard(new Date(2026, 2, 31, 23, 59)),
    createDueCard(new Date(2026, 2, 31), 'new'),
    createDueCard(new Date(2026, 3, 1)),
    createDueCard(new Date(2026, 3, 6, 23, 59)),
    createDueCard(new Date(2026, 3, 7)),
  ];

  expect(buildForecast(cards, NOW).map(({ dueCount }) => dueCount)).toEqual([2, 1, 0, 0, 0, 0, 1]);
});

test.each([
  ['en', 0, new Date(2026, 2, 1), 35],
  ['es', 0, new Date(2026, 1, 23), 42],
  ['en', -1, new Date(2026, 1, 1), 28],
])(
  'the %s calendar at month offset %d has whole weeks',
  (language, monthOffset, firstDate, dayCount) => {
    const { days } = getCalendarMonth(NOW, monthOffset, language);

    expect(days[0].start).toBe(firstDate.getTime());
    expect(days).toHaveLength(dayCount);
  },
);

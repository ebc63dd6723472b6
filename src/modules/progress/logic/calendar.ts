import dayjs from 'dayjs';

import { getCalendarDay, type TimeRange } from '@/lib/calendar-day';
import type { Language } from '@/lib/i18n/languages';

export const DAYS_PER_WEEK = 7;

/** 0 is Sunday. Hermes has no `Intl.Locale` week data. */
const FIRST_WEEKDAYS: Record<Language, number> = { en: 0, es: 1, vi: 1, th: 0, id: 0 };

export interface CalendarMonth {
  range: TimeRange;
  /** Whole weeks, so it can begin and end with days of the adjacent months. */
  days: TimeRange[];
}

/** Returns the month that is `monthOffset` months after the one containing `now`. */
export function getCalendarMonth(
  now: number,
  monthOffset: number,
  language: Language,
): CalendarMonth {
  const firstDay = dayjs(now).startOf('month').add(monthOffset, 'month');
  const leadingDayCount =
    (firstDay.day() - FIRST_WEEKDAYS[language] + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const weekCount = Math.ceil((leadingDayCount + firstDay.daysInMonth()) / DAYS_PER_WEEK);
  const start = firstDay.startOf('day').valueOf();
  return {
    range: { start, end: firstDay.add(1, 'month').startOf('day').valueOf() },
    days: Array.from({ length: weekCount * DAYS_PER_WEEK }, (_, index) =>
      getCalendarDay(start, index - leadingDayCount),
    ),
  };
}

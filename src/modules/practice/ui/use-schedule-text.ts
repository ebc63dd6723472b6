import { useTranslation } from 'react-i18next';

import { MILLISECONDS_PER_DAY } from '@/data/cards/due';
import { getCalendarDay } from '@/lib/calendar-day';

import { roundInterval } from '../logic/interval';

interface ScheduleText {
  /** Returns a short form, such as `10 min` or `1.3 d`. */
  formatInterval: (intervalDays: number) => string;
  /** Returns a phrase such as `Next card in 10 min` or `Next card tomorrow`. */
  describeNextCard: (nextDueAt: number, now: number) => string;
}

export function useScheduleText(): ScheduleText {
  const { t } = useTranslation();

  function formatInterval(intervalDays: number): string {
    const { unit, value } = roundInterval(intervalDays);
    return t(`practice.interval.${unit}`, { value });
  }

  function describeNextCard(nextDueAt: number, now: number): string {
    const dayOffset = Math.round(
      (getCalendarDay(nextDueAt).start - getCalendarDay(now).start) / MILLISECONDS_PER_DAY,
    );
    if (dayOffset === 1) return t('practice.nextCardTomorrow');
    const interval = formatInterval(dayOffset || (nextDueAt - now) / MILLISECONDS_PER_DAY);
    return t('practice.nextCardIn', { interval });
  }

  return { formatInterval, describeNextCard };
}

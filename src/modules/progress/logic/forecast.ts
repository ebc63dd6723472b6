import type { ReviewCard } from '@/data/cards/types';
import { getCalendarDay, type TimeRange } from '@/lib/calendar-day';

const FORECAST_DAY_COUNT = 7;

export interface ForecastDay {
  day: TimeRange;
  dueCount: number;
}

/** Counts the reviews due on each of seven days from today. Today includes overdue cards. */
export function buildForecast(cards: Iterable<ReviewCard>, now: number): ForecastDay[] {
  const forecast = Array.from({ length: FORECAST_DAY_COUNT }, (_, dayOffset) => ({
    day: getCalendarDay(now, dayOffset),
    dueCount: 0,
  }));
  for (const card of cards) {
    const forecastDay = forecast.find(({ day }) => card.dueAt < day.end);
    if (forecastDay && card.state !== 'new') forecastDay.dueCount += 1;
  }
  return forecast;
}

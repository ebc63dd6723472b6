export interface RoundedInterval {
  unit: 'minutes' | 'hours' | 'days' | 'months' | 'years';
  value: number;
}

const DAYS_PER_MONTH = 30;
const DAYS_PER_YEAR = 365;

/** Keeps one decimal below 10, so that Good (1 day) and Easy (1.3 days) read differently. */
function roundForDisplay(value: number): number {
  return value < 10 ? Math.round(value * 10) / 10 : Math.round(value);
}

/** Expresses `intervalDays` in the largest unit that gives a value of at least 1. */
export function roundInterval(intervalDays: number): RoundedInterval {
  const minutes = Math.max(1, Math.round(intervalDays * 24 * 60));
  const hours = Math.round(intervalDays * 24);
  if (minutes < 60) return { unit: 'minutes', value: minutes };
  if (hours < 24) return { unit: 'hours', value: hours };
  if (intervalDays < DAYS_PER_MONTH) return { unit: 'days', value: roundForDisplay(intervalDays) };
  if (intervalDays < DAYS_PER_YEAR) {
    return { unit: 'months', value: roundForDisplay(intervalDays / DAYS_PER_MONTH) };
  }
  return { unit: 'years', value: roundForDisplay(intervalDays / DAYS_PER_YEAR) };
}

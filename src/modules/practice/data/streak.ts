import { countReviews } from '@/data/cards/reviews';
import { getCalendarDay } from '@/lib/calendar-day';
import type { SqlExecutor } from '@/lib/database/database';

const DAYS_PER_QUERY = 32;

/** Counts the consecutive days with a review. A today without one does not yet break the run. */
export async function countStreakDays(
  executor: SqlExecutor,
  ownerId: string,
  now: number,
): Promise<number> {
  const [todayCount] = await countReviews(executor, ownerId, [getCalendarDay(now)], 1);
  for (let pastDayCount = 0; ; pastDayCount += DAYS_PER_QUERY) {
    const days = Array.from({ length: DAYS_PER_QUERY }, (_, index) =>
      getCalendarDay(now, -1 - pastDayCount - index),
    );
    const gapIndex = (await countReviews(executor, ownerId, days, 1)).indexOf(0);
    if (gapIndex >= 0) return pastDayCount + gapIndex + (todayCount ? 1 : 0);
  }
}

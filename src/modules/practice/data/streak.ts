import { countRowsByRange } from '@/data/count-rows';
import { getCalendarDay, type TimeRange } from '@/lib/calendar-day';
import type { SqlExecutor } from '@/lib/database/database';

const DAYS_PER_QUERY = 32;

/** Returns, for each of `days`, whether it has a review or a finished lesson. */
async function checkActivity(
  executor: SqlExecutor,
  ownerId: string,
  days: readonly TimeRange[],
): Promise<boolean[]> {
  const reviewCounts = await countRowsByRange(executor, 'review_logs', ownerId, days, 1);
  const lessonCounts = await countRowsByRange(executor, 'lesson_completions', ownerId, days, 1);
  return days.map((_, index) => reviewCounts[index] !== 0 || lessonCounts[index] !== 0);
}

/** Counts the consecutive active days. An inactive today does not yet break the run. */
export async function countStreakDays(
  executor: SqlExecutor,
  ownerId: string,
  now: number,
): Promise<number> {
  const [isTodayActive] = await checkActivity(executor, ownerId, [getCalendarDay(now)]);
  for (let pastDayCount = 0; ; pastDayCount += DAYS_PER_QUERY) {
    const days = Array.from({ length: DAYS_PER_QUERY }, (_, index) =>
      getCalendarDay(now, -1 - pastDayCount - index),
    );
    const gapIndex = (await checkActivity(executor, ownerId, days)).indexOf(false);
    if (gapIndex >= 0) return pastDayCount + gapIndex + (isTodayActive ? 1 : 0);
  }
}

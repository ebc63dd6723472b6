import type { TimeRange } from '@/lib/calendar-day';
import type { SqlExecutor } from '@/lib/database/database';

/** Returns the owner's number of finished lessons in each of `ranges`. */
export async function countCompletions(
  executor: SqlExecutor,
  ownerId: string,
  ranges: readonly TimeRange[],
): Promise<number[]> {
  const rows = await executor.select<{ completionCount: number }>(
    `SELECT (
       SELECT count(*) FROM lesson_completions
       WHERE owner_id = ? AND completed_at >= value ->> 'start' AND completed_at < value ->> 'end'
     ) AS completionCount
     FROM json_each(?) ORDER BY key`,
    [ownerId, JSON.stringify(ranges)],
  );
  return rows.map((row) => row.completionCount);
}

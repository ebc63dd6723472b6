import type { TimeRange } from '@/lib/calendar-day';
import type { SqlExecutor } from '@/lib/database/database';

/** Each column is indexed together with `owner_id`. */
const TIME_COLUMNS = { review_logs: 'reviewed_at', lesson_completions: 'completed_at' };

/** Returns the owner's number of rows of `table` in each of `ranges`, up to `maximumCount`. */
export async function countRowsByRange(
  executor: SqlExecutor,
  table: keyof typeof TIME_COLUMNS,
  ownerId: string,
  ranges: readonly TimeRange[],
  maximumCount = Number.MAX_SAFE_INTEGER,
): Promise<number[]> {
  const column = TIME_COLUMNS[table];
  const rows = await executor.select<{ rowCount: number }>(
    `SELECT (
       SELECT count(*) FROM (
         SELECT 1 FROM ${table}
         WHERE owner_id = ? AND ${column} >= value ->> 'start' AND ${column} < value ->> 'end'
         LIMIT ?
       )
     ) AS rowCount
     FROM json_each(?) ORDER BY key`,
    [ownerId, maximumCount, JSON.stringify(ranges)],
  );
  return rows.map((row) => row.rowCount);
}

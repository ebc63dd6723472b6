import { parseAttemptRow, type TestAttemptRow } from '@/data/sync/steps/test-attempt-step';
import type { Database, SqlExecutor } from '@/lib/database';

import type { TestAttempt, UnfinishedTest } from '../logic/types';

/** Returns the owner's attempts, newest first. */
export async function selectAttempts(
  executor: SqlExecutor,
  ownerId: string,
): Promise<TestAttempt[]> {
  const rows = await executor.select<TestAttemptRow>(
    `SELECT id, level, score, total, answers_json AS answers, duration_seconds AS durationSeconds,
       taken_at AS takenAt
     FROM test_attempts WHERE owner_id = ? ORDER BY taken_at DESC`,
    [ownerId],
  );
  return rows.map(parseAttemptRow);
}

export async function selectUnfinishedTest(
  executor: SqlExecutor,
  ownerId: string,
): Promise<UnfinishedTest | null> {
  const [row] = await executor.select<{ test_json: string }>(
    'SELECT test_json FROM unfinished_tests WHERE owner_id = ?',
    [ownerId],
  );
  return row ? (JSON.parse(row.test_json) as UnfinishedTest) : null;
}

/** Does nothing when the owner already has an unfinished test. */
export function insertUnfinishedTest(
  executor: SqlExecutor,
  ownerId: string,
  test: UnfinishedTest,
): Promise<void> {
  return executor.run('INSERT OR IGNORE INTO unfinished_tests VALUES (?, ?)', [
    ownerId,
    JSON.stringify(test),
  ]);
}

/** Does nothing once the test is submitted or discarded. */
export function updateUnfinishedTest(
  executor: SqlExecutor,
  ownerId: string,
  test: UnfinishedTest,
): Promise<void> {
  return executor.run('UPDATE unfinished_tests SET test_json = ? WHERE owner_id = ?', [
    JSON.stringify(test),
    ownerId,
  ]);
}

export function deleteUnfinishedTest(executor: SqlExecutor, ownerId: string): Promise<void> {
  return executor.run('DELETE FROM unfinished_tests WHERE owner_id = ?', [ownerId]);
}

/** Replaces the unfinished test with `attempt`, atomically. Repeating the call changes nothing. */
export function saveAttempt(
  database: Database,
  ownerId: string,
  { id, level, score, total, answers, durationSeconds, takenAt }: TestAttempt,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await transaction.run(
      `INSERT OR IGNORE INTO test_attempts
         (id, owner_id, level, score, total, answers_json, duration_seconds, taken_at, is_dirty)
       VALUES (?, ?, ?, ?, ?, ?, ?, ?, 1)`,
      [id, ownerId, level, score, total, JSON.stringify(answers), durationSeconds, takenAt],
    );
    await deleteUnfinishedTest(transaction, ownerId);
  });
}

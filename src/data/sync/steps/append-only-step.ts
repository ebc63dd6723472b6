import type { Schemas } from '@/lib/api/client';
import type { SqlExecutor } from '@/lib/database';

import { BATCH_SIZE, pullPages, uploadBatches } from '../paging';
import type { SyncContext, SyncStep } from '../types';

interface AppendOnlyOptions<Row> {
  /** It has the columns `owner_id` and `is_dirty`, and the primary key `(id, owner_id)`. */
  table: string;
  /** The column of each field of the API's row. */
  columns: Record<keyof Row, string>;
  /** The most rows in one upload. Lower it for large rows. */
  batchSize?: number;
  uploadRows(context: SyncContext, rows: Row[]): Promise<Schemas['BatchReceipt']>;
  pullPage(
    context: SyncContext,
    query: { cursor: number; resetEpoch: number },
  ): Promise<{ rows: Row[]; cursor: number; hasMore: boolean }>;
}

export interface AppendOnlyStep<Row> extends SyncStep {
  selectPendingRows(executor: SqlExecutor, ownerId: string, limit: number): Promise<Row[]>;
  markRowsSent(executor: SqlExecutor, ownerId: string, rows: Row[]): Promise<void>;
}

/** Creates the step for rows that never change, and so are only deduplicated by id. */
export function createAppendOnlyStep<Row extends { id: string }>({
  table,
  columns,
  batchSize = BATCH_SIZE,
  uploadRows,
  pullPage,
}: AppendOnlyOptions<Row>): AppendOnlyStep<Row> {
  const entries = Object.entries<string>(columns);
  const columnList = entries.map(([, column]) => column).join(', ');
  const fieldList = entries.map(([field, column]) => `${column} AS ${field}`).join(', ');
  const jsonFieldList = entries.map(([field]) => `value ->> '${field}'`).join(', ');
  const insertSql = `INSERT OR IGNORE INTO ${table} (${columnList}, owner_id, is_dirty)`;
  const pendingSql = `FROM ${table} WHERE owner_id = ? AND is_dirty`;

  function selectPendingRows(
    executor: SqlExecutor,
    ownerId: string,
    limit: number,
  ): Promise<Row[]> {
    return executor.select<Row>(`SELECT ${fieldList} ${pendingSql} LIMIT ?`, [ownerId, limit]);
  }

  function markRowsSent(executor: SqlExecutor, ownerId: string, rows: Row[]): Promise<void> {
    return executor.run(
      `UPDATE ${table} SET is_dirty = 0 WHERE (id, owner_id) IN (SELECT value, ? FROM json_each(?))`,
      [ownerId, JSON.stringify(rows.map((row) => row.id))],
    );
  }

  function uploadPendingRows(context: SyncContext): Promise<void> {
    return uploadBatches(
      context,
      (transaction) => selectPendingRows(transaction, context.userId, batchSize),
      async (rows) => {
        context.recordReceipt(table, await uploadRows(context, rows));
        await context.runTransaction((transaction) =>
          markRowsSent(transaction, context.userId, rows),
        );
      },
    );
  }

  function pullNewRows(context: SyncContext): Promise<void> {
    return pullPages(
      context,
      table,
      (query) => pullPage(context, query),
      (page) =>
        context.runTransaction((transaction) =>
          transaction.run(`${insertSql} SELECT ${jsonFieldList}, ?, 0 FROM json_each(?)`, [
            context.userId,
            JSON.stringify(page.rows),
          ]),
        ),
    );
  }

  return {
    tables: [table],
    selectPendingRows,
    markRowsSent,
    copyGuestRows: (transaction, { sourceOwnerId, targetOwnerId }) =>
      transaction.run(`${insertSql} SELECT ${columnList}, ?, 1 FROM ${table} WHERE owner_id = ?`, [
        targetOwnerId,
        sourceOwnerId,
      ]),
    async countPending(executor, ownerId) {
      const sql = `SELECT count(*) AS rowCount ${pendingSql}`;
      const [row] = await executor.select<{ rowCount: number }>(sql, [ownerId]);
      return row?.rowCount ?? 0;
    },
    async run(context) {
      await uploadPendingRows(context);
      await pullNewRows(context);
    },
  };
}

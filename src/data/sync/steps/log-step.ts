import { getResponseData, type Schemas } from '@/lib/api/client';

import { BATCH_SIZE, pullPages, uploadBatches } from '../paging';
import type { SyncContext, SyncStep } from '../types';

const INSERT_SQL = `
  INSERT OR IGNORE INTO review_logs (id, owner_id, word_id, grade, mode, reviewed_at, is_dirty)`;

function uploadLogs(context: SyncContext): Promise<void> {
  const { api, userId, resetEpoch } = context;
  return uploadBatches(
    context,
    (transaction) =>
      transaction.select<Schemas['ReviewLog']>(
        `SELECT id, word_id AS wordId, grade, mode, reviewed_at AS reviewedAt
         FROM review_logs INDEXED BY dirty_review_logs WHERE owner_id = ? AND is_dirty LIMIT ?`,
        [userId, BATCH_SIZE],
      ),
    async (logs) => {
      const receipt = await getResponseData(api.POST('/sync/logs', { body: { resetEpoch, logs } }));
      context.reportRejections('logs', receipt.rejections);
      await context.runTransaction((transaction) =>
        transaction.run(
          `UPDATE review_logs SET is_dirty = 0
           WHERE (id, owner_id) IN (SELECT value, ? FROM json_each(?))`,
          [userId, JSON.stringify(logs.map((log) => log.id))],
        ),
      );
    },
  );
}

function pullLogs(context: SyncContext): Promise<void> {
  return pullPages(context, 'logs', async (query) => {
    const page = await getResponseData(context.api.GET('/sync/logs', { params: { query } }));
    await context.runTransaction((transaction) =>
      transaction.run(
        `${INSERT_SQL}
         SELECT value ->> 'id', ?, value ->> 'wordId', value ->> 'grade', value ->> 'mode',
           value ->> 'reviewedAt', 0
         FROM json_each(?)`,
        [context.userId, JSON.stringify(page.logs)],
      ),
    );
    return page;
  });
}

export const logStep: SyncStep = {
  tables: ['review_logs'],
  copyGuestRows: (transaction, { sourceOwnerId, targetOwnerId }) =>
    transaction.run(
      `${INSERT_SQL}
       SELECT id, ?, word_id, grade, mode, reviewed_at, 1 FROM review_logs WHERE owner_id = ?`,
      [targetOwnerId, sourceOwnerId],
    ),
  async countPending(executor, ownerId) {
    const [row] = await executor.select<{ rowCount: number }>(
      `SELECT count(*) AS rowCount FROM review_logs INDEXED BY dirty_review_logs
       WHERE owner_id = ? AND is_dirty`,
      [ownerId],
    );
    return row?.rowCount ?? 0;
  },
  async run(context) {
    await uploadLogs(context);
    await pullLogs(context);
  },
};

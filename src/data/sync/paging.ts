import { readOwnerValue, writeOwnerValue, type SqlExecutor } from '@/lib/database';

import type { SyncContext } from './types';

/** The server's limit for one upload. */
export const BATCH_SIZE = 2000;

const CURSORS_NAME = 'sync-cursors';

type Cursors = Partial<Record<string, number>>;

/** Uploads what `selectBatch` returns until it is empty. `uploadBatch` marks the rows as sent. */
export async function uploadBatches<Row>(
  context: SyncContext,
  selectBatch: (transaction: SqlExecutor) => Promise<Row[]>,
  uploadBatch: (rows: Row[]) => Promise<void>,
): Promise<void> {
  let rows = await context.runTransaction(selectBatch);
  while (rows.length > 0) {
    await uploadBatch(rows);
    rows = await context.runTransaction(selectBatch);
  }
}

/** Pulls the pages after the cursor of `table`. `pullPage` stores one, and may get it twice. */
export async function pullPages(
  { userId, resetEpoch, revision, runTransaction }: SyncContext,
  table: string,
  pullPage: (query: {
    cursor: number;
    resetEpoch: number;
  }) => Promise<{ cursor: number; hasMore: boolean }>,
): Promise<void> {
  const cursors = await runTransaction((transaction) =>
    readOwnerValue<Cursors>(transaction, userId, CURSORS_NAME),
  );
  const cursor = cursors?.[table] ?? 0;
  let page = { cursor, hasMore: cursor < revision };
  while (page.hasMore) {
    page = await pullPage({ cursor: page.cursor, resetEpoch });
    await runTransaction((transaction) =>
      writeOwnerValue(transaction, userId, CURSORS_NAME, { ...cursors, [table]: page.cursor }),
    );
  }
}

/** Records that `tables` hold every row up to `revision`. */
export async function advanceCursors(
  { userId, runTransaction }: SyncContext,
  tables: readonly string[],
  revision: number,
): Promise<void> {
  await runTransaction(async (transaction) => {
    const cursors = (await readOwnerValue<Cursors>(transaction, userId, CURSORS_NAME)) ?? {};
    for (const table of tables) cursors[table] = Math.max(cursors[table] ?? 0, revision);
    await writeOwnerValue(transaction, userId, CURSORS_NAME, cursors);
  });
}

export function clearCursors(executor: SqlExecutor, ownerId: string): Promise<void> {
  return writeOwnerValue(executor, ownerId, CURSORS_NAME, {});
}

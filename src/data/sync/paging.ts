import { readOwnerValue, writeOwnerValue, type SqlExecutor } from '@/lib/database';

import type { Cursors, SyncContext } from './types';

/** The server's limit for one upload. */
export const BATCH_SIZE = 2000;

const CURSORS_NAME = 'sync-cursors';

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

export async function readCursors(executor: SqlExecutor, ownerId: string): Promise<Cursors> {
  return (await readOwnerValue<Cursors>(executor, ownerId, CURSORS_NAME)) ?? {};
}

/** Records that `tables` hold every row up to `revision`. */
export async function advanceCursors(
  transaction: SqlExecutor,
  ownerId: string,
  tables: readonly string[],
  revision: number,
): Promise<void> {
  const cursors = await readCursors(transaction, ownerId);
  for (const table of tables) cursors[table] = Math.max(cursors[table] ?? 0, revision);
  await writeOwnerValue(transaction, ownerId, CURSORS_NAME, cursors);
}

/** Pulls the pages after the cursor of `table`. `storePage` may get the same page twice. */
export async function pullPages<Page extends { cursor: number; hasMore: boolean }>(
  { userId, resetEpoch, revision, cursors, runTransaction }: SyncContext,
  table: string,
  fetchPage: (query: { cursor: number; resetEpoch: number }) => Promise<Page>,
  storePage: (page: Page) => Promise<void>,
): Promise<void> {
  const cursor = cursors[table] ?? 0;
  let nextPage = cursor < revision ? fetchPage({ cursor, resetEpoch }) : null;
  while (nextPage) {
    const page: Page = await nextPage;
    // The next page loads while this one is stored. Its failure is thrown by the next iteration.
    nextPage = page.hasMore ? fetchPage({ cursor: page.cursor, resetEpoch }) : null;
    nextPage?.catch(() => undefined);
    await storePage(page);
    await runTransaction((transaction) =>
      advanceCursors(transaction, userId, [table], page.cursor),
    );
  }
}

export function clearCursors(executor: SqlExecutor, ownerId: string): Promise<void> {
  return writeOwnerValue(executor, ownerId, CURSORS_NAME, {});
}

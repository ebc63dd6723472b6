/** Moves and deletes the rows of a whole owner: at sign-in, at a reset and at account deletion. */
import { GUEST_OWNER_ID } from '@/data/cards/types';
import { readOwnerValue, writeOwnerValue, type SqlExecutor } from '@/lib/database';

import { clearCursors } from './paging';
import { SYNC_STEPS, SYNCED_TABLES } from './steps';
import type { GuestCopy } from './types';

const RESET_EPOCH_NAME = 'reset-epoch';

/**
 * Holds a second copy of the guest's rows from sign-in to the next sync. If the account was reset
 * since this device last saw it, that sync empties the account's rows and restores this copy.
 */
function getBackupOwnerId(userId: string): string {
  return `${GUEST_OWNER_ID}:${userId}`;
}

async function copyGuestRows(transaction: SqlExecutor, copy: GuestCopy): Promise<void> {
  for (const step of SYNC_STEPS) await step.copyGuestRows(transaction, copy);
}

export async function deleteProgress(transaction: SqlExecutor, ownerId: string): Promise<void> {
  for (const table of [...SYNCED_TABLES, 'unfinished_lessons']) {
    await transaction.run(`DELETE FROM ${table} WHERE owner_id = ?`, [ownerId]);
  }
}

/** Gives the guest's rows to `userId`, so that no other account can get them. */
export async function claimGuestRows(
  transaction: SqlExecutor,
  userId: string,
  mergeId: number,
): Promise<void> {
  const hasSyncedBefore = (await readOwnerValue(transaction, userId, RESET_EPOCH_NAME)) !== null;
  for (const targetOwnerId of hasSyncedBefore ? [userId, getBackupOwnerId(userId)] : [userId]) {
    await copyGuestRows(transaction, { sourceOwnerId: GUEST_OWNER_ID, targetOwnerId, mergeId });
  }
  await transaction.run(
    'UPDATE OR REPLACE unfinished_lessons SET owner_id = ? WHERE owner_id = ?',
    [userId, GUEST_OWNER_ID],
  );
  await deleteProgress(transaction, GUEST_OWNER_ID);
}

/** Adopts the account's `resetEpoch`. Returns true if that deleted the rows of an older one. */
export async function adoptResetEpoch(
  transaction: SqlExecutor,
  { userId, resetEpoch, mergeId }: { userId: string; resetEpoch: number; mergeId: number },
): Promise<boolean> {
  const backupOwnerId = getBackupOwnerId(userId);
  const localEpoch = await readOwnerValue<number>(transaction, userId, RESET_EPOCH_NAME);
  const isReset = localEpoch !== null && localEpoch !== resetEpoch;
  if (isReset) {
    await deleteProgress(transaction, userId);
    await clearCursors(transaction, userId);
    await copyGuestRows(transaction, {
      sourceOwnerId: backupOwnerId,
      targetOwnerId: userId,
      mergeId,
    });
  }
  await deleteProgress(transaction, backupOwnerId);
  if (localEpoch !== resetEpoch) {
    await writeOwnerValue(transaction, userId, RESET_EPOCH_NAME, resetEpoch);
  }
  return isReset;
}

/** Deletes the account's rows from every table, also those that do not sync. */
export async function deleteAccountRows(transaction: SqlExecutor, userId: string): Promise<void> {
  const tables = await transaction.select<{ name: string }>(
    `SELECT tables.name FROM sqlite_master AS tables, pragma_table_info(tables.name) AS columns
     WHERE tables.type = 'table' AND columns.name = 'owner_id'`,
  );
  for (const { name } of tables) {
    await transaction.run(`DELETE FROM ${name} WHERE owner_id IN (?, ?)`, [
      userId,
      getBackupOwnerId(userId),
    ]);
  }
}

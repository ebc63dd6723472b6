/**
 * Deletes an account. A marker is stored first, so that the device is cleared even if the app is
 * killed or the server's answer is lost: the rows go as soon as the marked account is signed out.
 */
import { getResponseData, type ApiClient } from '@/lib/api/client';
import { writeOwnerValue, type Database, type SqlExecutor } from '@/lib/database';

import { deleteAccountRows } from './owner-rows';

const MARKER_NAME = 'deletion-requested';

export async function requestDeletion(
  database: Database,
  api: ApiClient,
  userId: string,
): Promise<void> {
  await writeOwnerValue(database, userId, MARKER_NAME, true);
  await getResponseData(api.DELETE('/account'));
}

/** Call this when the server has shown that the account still exists. */
export function clearDeletionMarker(executor: SqlExecutor, userId: string): Promise<void> {
  return executor.run('DELETE FROM owner_values WHERE owner_id = ? AND name = ?', [
    userId,
    MARKER_NAME,
  ]);
}

export async function deleteMarkedAccounts(
  transaction: SqlExecutor,
  currentUserId: string | null,
): Promise<void> {
  const accounts = await transaction.select<{ userId: string }>(
    'SELECT owner_id AS userId FROM owner_values WHERE name = ? AND owner_id IS NOT ?',
    [MARKER_NAME, currentUserId],
  );
  for (const { userId } of accounts) await deleteAccountRows(transaction, userId);
}

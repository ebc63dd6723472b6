import type { CardStore } from '@/data/cards/card-store';
import { getResponseData, type ApiClient, type Schemas } from '@/lib/api/client';
import { readOwnerValue, writeOwnerValue, type Database, type SqlExecutor } from '@/lib/database';

import { clearDeletionMarker } from './account-deletion';
import { calibrateClock } from './clock-offset';
import { adoptResetEpoch } from './owner-rows';
import { advanceCursors, readCursors } from './paging';
import { SYNC_STEPS, SYNCED_TABLES } from './steps';
import type { SyncContext } from './types';

const SYNCED_AT_NAME = 'synced-at';

export interface RunOptions {
  userId: string;
  api: ApiClient;
  database: Database;
  cards: CardStore;
  /** Throws once the run must stop. It is called at the start of each transaction. */
  assertActive: () => void;
  reportError: (error: unknown) => void;
}

function guardWork<Result>(
  assertActive: RunOptions['assertActive'],
  work: (transaction: SqlExecutor) => Promise<Result>,
): typeof work {
  return (transaction) => {
    assertActive();
    return work(transaction);
  };
}

/** Reads the server's clock and reset epoch, and brings the device in line. */
export async function fetchSyncState(options: RunOptions): Promise<Schemas['SyncState']> {
  const { userId, api, database, cards, assertActive } = options;
  const { clock } = cards;
  const sentAt = clock.getDeviceTime();
  const state = await getResponseData(api.GET('/sync/state'));
  const { serverTime, resetEpoch } = state;
  const sample = { serverTime, sentAt, receivedAt: clock.getDeviceTime() };

  const hasChangedCards = await database.runTransaction(
    guardWork(assertActive, async (transaction) => {
      await clearDeletionMarker(transaction, userId);
      const isRestamped = await calibrateClock(transaction, clock, sample);
      const mergeId = clock.createStamp();
      return (await adoptResetEpoch(transaction, { userId, resetEpoch, mergeId })) || isRestamped;
    }),
  );
  if (hasChangedCards) await cards.reloadCards();
  return state;
}

export async function runSync(options: RunOptions): Promise<void> {
  const { userId, api, database, cards, assertActive, reportError } = options;
  const { resetEpoch, revision } = await fetchSyncState(options);
  // It follows this run's uploads for as long as no other device writes, so they are never pulled.
  let knownRevision = revision;
  const context: SyncContext = {
    userId,
    api,
    resetEpoch,
    revision,
    cursors: await readCursors(database, userId),
    runTransaction: (work) => database.runTransaction(guardWork(assertActive, work)),
    async writeCards(work) {
      await cards.writeCards(userId, guardWork(assertActive, work));
    },
    recordReceipt(table, receipt) {
      if (receipt.previousRevision === knownRevision) knownRevision = receipt.revision;
      if (receipt.rejections.length === 0) return;
      reportError(new Error(`server rejected ${table}: ${JSON.stringify(receipt.rejections[0])}`));
    },
  };
  for (const step of SYNC_STEPS) await step.run(context);
  await context.runTransaction(async (transaction) => {
    await advanceCursors(transaction, userId, SYNCED_TABLES, knownRevision);
    await writeOwnerValue(transaction, userId, SYNCED_AT_NAME, cards.clock.getDeviceTime());
  });
}

export interface SyncSummary {
  /** The device's time at the end of the last complete sync. */
  syncedAt: number | null;
  pendingCount: number;
}

export async function readSyncSummary(database: Database, userId: string): Promise<SyncSummary> {
  const counts = await Promise.all(SYNC_STEPS.map((step) => step.countPending(database, userId)));
  return {
    syncedAt: await readOwnerValue<number>(database, userId, SYNCED_AT_NAME),
    pendingCount: counts.reduce((sum, count) => sum + count, 0),
  };
}

import type { CardStore } from '@/data/cards/card-store';
import { getResponseData, type ApiClient } from '@/lib/api/client';
import { readOwnerValue, writeOwnerValue, type Database, type SqlExecutor } from '@/lib/database';

import { clearDeletionMarker } from './account-deletion';
import { calibrateClock } from './clock-offset';
import { adoptResetEpoch } from './owner-rows';
import { SYNC_STEPS } from './steps';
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

/** Reads the server's clock and reset epoch, brings the device in line, and returns the epoch. */
export async function fetchResetEpoch(options: RunOptions): Promise<number> {
  const { userId, api, database, cards, assertActive } = options;
  const { clock } = cards;
  const sentAt = clock.getDeviceTime();
  const { serverTime, resetEpoch } = await getResponseData(api.GET('/sync/state'));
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
  return resetEpoch;
}

export async function runSync(options: RunOptions): Promise<void> {
  const { userId, api, database, cards, assertActive, reportError } = options;
  const context: SyncContext = {
    userId,
    api,
    resetEpoch: await fetchResetEpoch(options),
    runTransaction: (work) => database.runTransaction(guardWork(assertActive, work)),
    async writeCards(work) {
      await cards.writeCards(userId, guardWork(assertActive, work));
    },
    reportRejections(stepName, [firstRejection]) {
      if (!firstRejection) return;
      reportError(new Error(`server rejected ${stepName}: ${JSON.stringify(firstRejection)}`));
    },
  };
  for (const step of SYNC_STEPS) await step.run(context);
  await context.runTransaction((transaction) =>
    writeOwnerValue(transaction, userId, SYNCED_AT_NAME, cards.clock.getDeviceTime()),
  );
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

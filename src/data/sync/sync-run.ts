import type { CardStore } from '@/data/cards/card-store';
import { getResponseData, type ApiClient, type Schemas } from '@/lib/api/client';
import { readOwnerValue, writeOwnerValue, type Database, type SqlExecutor } from '@/lib/database';

import { clearDeletionMarker } from './account-deletion';
import { calibrateClock, getClockOrigin, hasClockChanged } from './clock-offset';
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

/** What a complete sync established. The next one starts from it instead of `GET /sync/state`. */
export interface SyncCheckpoint {
  resetEpoch: number;
  /** The device holds every row up to this revision. */
  revision: number;
  /** The result of `getClockOrigin` when the clock was calibrated. */
  clockOrigin: number;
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

/** Runs each step. `isConfirmed` is true if the last receipt shows no write that the device lacks. */
async function runSteps(
  { userId, api, database, cards, assertActive, reportError }: RunOptions,
  { resetEpoch, revision }: Pick<SyncCheckpoint, 'resetEpoch' | 'revision'>,
): Promise<{ revision: number; isConfirmed: boolean }> {
  // The revision follows the uploads for as long as no other device writes, so none is pulled.
  const result = { revision, isConfirmed: false };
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
    recordReceipt(batchName, receipt) {
      result.isConfirmed = receipt.previousRevision === result.revision;
      if (result.isConfirmed) result.revision = receipt.revision;
      if (receipt.rejections.length === 0) return;
      reportError(
        new Error(`server rejected ${batchName}: ${JSON.stringify(receipt.rejections[0])}`),
      );
    },
  };
  for (const step of SYNC_STEPS) await step.run(context);
  await context.runTransaction((transaction) =>
    advanceCursors(transaction, userId, SYNCED_TABLES, result.revision),
  );
  return result;
}

async function exchangeRows(
  options: RunOptions,
  checkpoint: SyncCheckpoint | null,
): Promise<SyncCheckpoint> {
  const { clock } = options.cards;
  if (checkpoint && !hasClockChanged(clock, checkpoint.clockOrigin)) {
    const { revision, isConfirmed } = await runSteps(options, checkpoint);
    if (isConfirmed) return { ...checkpoint, revision };
  }
  const clockOrigin = getClockOrigin(clock);
  const state = await fetchSyncState(options);
  const { revision } = await runSteps(options, state);
  return { resetEpoch: state.resetEpoch, revision, clockOrigin };
}

/** Syncs once, from the previous sync's `checkpoint` if there is one, and returns the next. */
export async function runSync(
  options: RunOptions,
  checkpoint: SyncCheckpoint | null,
): Promise<SyncCheckpoint> {
  const { userId, database, cards, assertActive } = options;
  const nextCheckpoint = await exchangeRows(options, checkpoint);
  await database.runTransaction(
    guardWork(assertActive, (transaction) =>
      writeOwnerValue(transaction, userId, SYNCED_AT_NAME, cards.clock.getDeviceTime()),
    ),
  );
  return nextCheckpoint;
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

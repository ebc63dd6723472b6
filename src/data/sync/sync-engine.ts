import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Session } from '@/data/account/session';
import type { CardStore } from '@/data/cards/card-store';
import { GUEST_OWNER_ID } from '@/data/cards/types';
import { getResponseData, type ApiClient } from '@/lib/api/client';
import { ApiError, hasErrorCode } from '@/lib/api/errors';
import type { Database } from '@/lib/database';

import { deleteMarkedAccounts, requestDeletion } from './account-deletion';
import { adoptResetEpoch, claimGuestRows, deleteProgress } from './owner-rows';
import { fetchSyncState, runSync, type RunOptions, type SyncCheckpoint } from './sync-run';

export interface SyncState {
  isSyncing: boolean;
  /** Why the current account's last sync failed, or null. */
  error: unknown;
  /** Rises with each `requestSync` call. */
  requestCount: number;
  /** Rises whenever a sync, a sign-in or a reset may have changed the owner's rows. */
  dataVersion: number;
}

export interface SyncEngine {
  store: StoreApi<SyncState>;
  /** Loads the session's owner. An account first takes over the guest's rows. */
  activateOwner(): Promise<void>;
  /** Syncs once, after any sync in progress. It does nothing for a guest or while paused. */
  synchronize(): Promise<void>;
  /** Asks the scheduler for a sync, with retries. */
  requestSync: () => void;
  /** Stops syncing, also mid-run, until the returned function is called. */
  pause: () => () => void;
  /** Deletes the owner's progress. For an account it needs the server, and reaches every device. */
  resetProgress: () => Promise<void>;
  /** Deletes the account on the server, signs out, and clears its rows from this device. */
  deleteAccount: () => Promise<void>;
}

interface SyncEngineOptions {
  database: Database;
  session: Session;
  cards: CardStore;
  createAccountApi: (userId: string) => ApiClient;
  reportError: (error: unknown) => void;
}

class SyncInterruptedError extends Error {}

export function createSyncEngine(options: SyncEngineOptions): SyncEngine {
  const { database, session, cards, createAccountApi, reportError } = options;
  const store = createStore<SyncState>(() => ({
    isSyncing: false,
    error: null,
    requestCount: 0,
    dataVersion: 0,
  }));
  let pauseCount = 0;
  /** Rises at each pause and change of owner, which ends the run that began before it. */
  let generation = 0;
  /** Null unless the last operation was a complete sync of the current account. */
  let checkpoint: SyncCheckpoint | null = null;
  let queueTail: Promise<unknown> = Promise.resolve();

  const getUserId = (): string | null => session.store.getState().userId;
  const requestSync = (): void =>
    store.setState(({ requestCount }) => ({ requestCount: requestCount + 1 }));
  const publishChange = (): void =>
    store.setState(({ dataVersion }) => ({ dataVersion: dataVersion + 1 }));

  function enqueue(operation: () => Promise<void>): Promise<void> {
    const result = queueTail.then(operation).finally(publishChange);
    queueTail = result.catch(() => undefined);
    return result;
  }

  function createRunOptions(userId: string): RunOptions {
    const runGeneration = generation;
    function assertActive(): void {
      if (generation !== runGeneration) {
        throw new SyncInterruptedError('sync was paused, or its account signed out');
      }
    }
    return { userId, api: createAccountApi(userId), database, cards, assertActive, reportError };
  }

  async function synchronize(): Promise<void> {
    const userId = getUserId();
    if (userId === null || pauseCount > 0) return;
    const runOptions = createRunOptions(userId);
    const previousCheckpoint = checkpoint;
    checkpoint = null;
    store.setState({ isSyncing: true });
    try {
      const nextCheckpoint = await runSync(runOptions, previousCheckpoint).catch(
        (error: unknown) => {
          // Another device reset the account. The second run adopts the new epoch.
          if (hasErrorCode(error, 'progress_reset')) return runSync(runOptions, null);
          throw error;
        },
      );
      store.setState({ error: null });
      runOptions.assertActive();
      checkpoint = nextCheckpoint;
    } catch (error) {
      if (error instanceof SyncInterruptedError || getUserId() !== userId) return;
      store.setState({ error });
      throw error;
    } finally {
      store.setState({ isSyncing: false });
    }
  }

  async function resetAccount(userId: string): Promise<void> {
    checkpoint = null;
    const runOptions = createRunOptions(userId);
    const body = { resetEpoch: (await fetchSyncState(runOptions)).resetEpoch };
    const { resetEpoch } = await getResponseData(runOptions.api.POST('/sync/reset', { body }));
    await database.runTransaction((transaction) =>
      adoptResetEpoch(transaction, { userId, resetEpoch, mergeId: cards.clock.createStamp() }),
    );
  }

  return {
    store,
    requestSync,
    synchronize: () => enqueue(synchronize),
    async activateOwner() {
      const userId = getUserId();
      generation += 1;
      checkpoint = null;
      store.setState({ error: null });
      // The database runs these in order, and nothing can be written between them.
      await Promise.all([
        database.runTransaction(async (transaction) => {
          await deleteMarkedAccounts(transaction, userId);
          if (userId !== null) await claimGuestRows(transaction, userId, cards.clock.createStamp());
        }),
        cards.loadOwner(userId ?? GUEST_OWNER_ID),
      ]);
      publishChange();
    },
    pause() {
      pauseCount += 1;
      generation += 1;
      return () => {
        pauseCount -= 1;
        if (pauseCount === 0) requestSync();
      };
    },
    deleteAccount() {
      const userId = getUserId();
      return enqueue(async () => {
        if (userId === null) throw new ApiError('not_authenticated');
        checkpoint = null;
        await requestDeletion(database, createAccountApi(userId), userId);
        if (getUserId() === userId) await session.signOut();
      });
    },
    resetProgress() {
      const userId = getUserId();
      return enqueue(async () => {
        if (userId !== null) await resetAccount(userId);
        else await database.runTransaction((executor) => deleteProgress(executor, GUEST_OWNER_ID));
        await cards.reloadCards();
      });
    },
  };
}

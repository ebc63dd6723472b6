import type { Runtime } from '@/data/runtime';
import { readSyncSummary } from '@/data/sync/sync-run';
import { ApiError } from '@/lib/api/errors';
import type { Connectivity } from '@/lib/services/types';

import { calculateRetryDelay } from '../logic/backoff';

const EDIT_DELAY_MS = 2_000;

interface SchedulerOptions {
  runtime: Pick<Runtime, 'database' | 'session' | 'cards' | 'sync'>;
  connectivity: Connectivity;
  reportError: (error: unknown) => void;
}

/**
 * Syncs now, on request, at sign-in, on reconnect and shortly after a card changes, and retries a
 * failure with backoff. Returns the function that stops it.
 */
export function startSyncScheduler({
  runtime: { database, session, cards, sync },
  connectivity,
  reportError,
}: SchedulerOptions): () => void {
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let editTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isRunning = false;
  let isRequested = false;
  let isStopped = false;
  let wasOnline = connectivity.isOnline();

  function startSync(): void {
    isRequested = isRunning;
    if (isRunning || isStopped || !connectivity.isOnline()) return;
    if (session.store.getState().userId === null) return;
    clearTimeout(retryTimer);
    isRunning = true;
    void sync
      .synchronize()
      .then(() => (failureCount = 0), scheduleRetry)
      .finally(() => {
        isRunning = false;
        if (isRequested) startSync();
      });
  }

  function scheduleRetry(error: unknown): void {
    if (!(error instanceof ApiError)) reportError(error);
    if (isStopped) return;
    failureCount += 1;
    retryTimer = setTimeout(startSync, calculateRetryDelay(failureCount, Math.random()));
  }

  async function syncPendingEdits(): Promise<void> {
    const { userId } = session.store.getState();
    if (userId === null || failureCount > 0) return;
    // A sync changes cards too, but leaves nothing pending.
    if ((await readSyncSummary(database, userId)).pendingCount > 0) startSync();
  }

  const subscriptions = [
    sync.store.subscribe((state, previousState) => {
      if (state.requestCount !== previousState.requestCount) startSync();
    }),
    session.store.subscribe((state, previousState) => {
      if (state.userId !== previousState.userId) startSync();
    }),
    connectivity.subscribe(() => {
      if (!wasOnline) startSync();
      wasOnline = connectivity.isOnline();
    }),
    cards.store.subscribe(() => {
      clearTimeout(editTimer);
      editTimer = setTimeout(() => void syncPendingEdits().catch(reportError), EDIT_DELAY_MS);
    }),
  ];
  startSync();

  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    clearTimeout(editTimer);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}

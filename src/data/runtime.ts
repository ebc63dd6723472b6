import { createApiClient, type ApiClient } from '@/lib/api/client';
import { createDatabase, MIGRATIONS, type Database } from '@/lib/database';
import type { PlatformServices } from '@/lib/services/types';

import { restoreSession, type Session } from './account/session';
import { createCardStore, type CardStore } from './cards/card-store';
import { createStampClock } from './cards/stamp-clock';
import { GUEST_OWNER_ID } from './cards/types';
import { restoreClockOffset } from './sync/clock-offset';
import { createSyncEngine, type SyncEngine } from './sync/sync-engine';

/** The long-lived objects of one running app. It has no React dependency. */
export interface Runtime {
  database: Database;
  session: Session;
  cards: CardStore;
  sync: SyncEngine;
  /** For routes that need no account. */
  publicApi: ApiClient;
  createAccountApi: (userId: string | null, timeoutMs?: number) => ApiClient;
}

interface RuntimeOptions {
  services: Pick<PlatformServices, 'openDatabase' | 'tokenStore' | 'transport'>;
  appVersion: string;
  reportError: (error: unknown) => void;
  getDeviceTime?: () => number;
}

export async function createRuntime({
  services: { openDatabase, tokenStore, transport },
  appVersion,
  reportError,
  getDeviceTime,
}: RuntimeOptions): Promise<Runtime> {
  const publicApi = createApiClient({ transport, appVersion });
  const [database, session] = await Promise.all([
    openDatabase().then((connection) => createDatabase(connection, MIGRATIONS)),
    restoreSession(tokenStore, publicApi),
  ]);

  const createAccountApi: Runtime['createAccountApi'] = (userId, timeoutMs) => {
    const credentials = session.createCredentials(userId);
    return createApiClient({ transport, appVersion, credentials, timeoutMs });
  };

  const clock = createStampClock(getDeviceTime);
  await restoreClockOffset(database, clock);
  const cards = createCardStore(database, clock, GUEST_OWNER_ID);
  const sync = createSyncEngine({ database, session, cards, createAccountApi, reportError });
  await sync.activateOwner();
  session.store.subscribe((state, previousState) => {
    if (state.userId !== previousState.userId) sync.activateOwner().catch(reportError);
  });

  return { database, session, cards, sync, publicApi, createAccountApi };
}

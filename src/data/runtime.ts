import { createApiClient, type ApiClient } from '@/lib/api/client';
import { createDatabase, MIGRATIONS, type Database } from '@/lib/database';
import type { PlatformServices } from '@/lib/services/types';

import { restoreSession, type Session } from './account/session';
import { createCardStore, type CardStore } from './cards/card-store';
import { createStampClock } from './cards/stamp-clock';
import { GUEST_OWNER_ID } from './cards/types';

/** The long-lived objects of one running app. It has no React dependency. */
export interface Runtime {
  database: Database;
  session: Session;
  cards: CardStore;
  /** For routes that need no account. */
  publicApi: ApiClient;
  createAccountApi: (userId: string | null, timeoutMs?: number) => ApiClient;
}

interface RuntimeOptions {
  services: Pick<PlatformServices, 'openDatabase' | 'tokenStore' | 'transport'>;
  appVersion: string;
  reportError: (error: unknown) => void;
}

export async function createRuntime({
  services: { openDatabase, tokenStore, transport },
  appVersion,
  reportError,
}: RuntimeOptions): Promise<Runtime> {
  const publicApi = createApiClient({ transport, appVersion });
  const [database, session] = await Promise.all([
    openDatabase().then((connection) => createDatabase(connection, MIGRATIONS)),
    restoreSession(tokenStore, publicApi),
  ]);

  const getOwnerId = (): string => session.store.getState().userId ?? GUEST_OWNER_ID;
  const cards = createCardStore(database, createStampClock(), getOwnerId());
  await cards.loadOwner(getOwnerId());
  session.store.subscribe((state, previousState) => {
    if (state.userId !== previousState.userId) cards.loadOwner(getOwnerId()).catch(reportError);
  });

  return {
    database,
    session,
    cards,
    publicApi,
    createAccountApi(userId, timeoutMs) {
      const credentials = session.createCredentials(userId);
      return createApiClient({ transport, appVersion, credentials, timeoutMs });
    },
  };
}

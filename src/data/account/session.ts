import { createStore, type StoreApi } from 'zustand/vanilla';

import { getResponseData, type ApiClient, type Credentials, type Schemas } from '@/lib/api/client';
import { ApiError, hasErrorCode } from '@/lib/api/errors';
import type { TokenStore } from '@/lib/services/types';

/** An upload that outlives its token fails as a network error, so tokens are replaced early. */
const REFRESH_MARGIN_MS = 60_000;

/** `expiresAt` is the access token's expiry by the device clock. */
type StoredTokens = Schemas['SessionTokens'] & { expiresAt: number };

export interface SessionState {
  /** Null for a guest. */
  userId: string | null;
  /** True after the server rejected the refresh token, until the next sign-in. */
  isExpired: boolean;
}

export interface Session {
  store: StoreApi<SessionState>;
  start(tokens: Schemas['SessionTokens']): Promise<void>;
  /** Forgets the tokens at once, and asks the server to revoke them if it can be reached. */
  signOut(): Promise<void>;
  /** Returns credentials that never act for an account other than `userId`. */
  createCredentials(userId: string | null): Credentials;
}

export async function restoreSession(tokenStore: TokenStore, api: ApiClient): Promise<Session> {
  let tokens = JSON.parse((await tokenStore.read()) ?? 'null') as StoredTokens | null;
  let pendingRefresh: Promise<void> | null = null;
  const store = createStore<SessionState>(() => ({
    userId: tokens?.userId ?? null,
    isExpired: false,
  }));

  async function saveTokens(newTokens: Schemas['SessionTokens']): Promise<void> {
    tokens = { ...newTokens, expiresAt: Date.now() + newTokens.expiresInSeconds * 1000 };
    await tokenStore.write(JSON.stringify(tokens));
    store.setState({ userId: tokens?.userId ?? null, isExpired: false });
  }

  async function clearTokens({ isExpired }: { isExpired: boolean }): Promise<void> {
    tokens = null;
    store.setState({ userId: null, isExpired });
    await tokenStore.clear();
  }

  async function refreshTokens({ refreshToken }: StoredTokens): Promise<void> {
    const isStillCurrent = (): boolean => tokens?.refreshToken === refreshToken;
    try {
      const newTokens = await getResponseData(
        api.POST('/auth/refresh', { body: { refreshToken } }),
      );
      if (isStillCurrent()) await saveTokens(newTokens);
    } catch (error) {
      if (hasErrorCode(error, 'session_expired') && isStillCurrent()) {
        await clearTokens({ isExpired: true });
      }
      throw error;
    }
  }

  function requireTokens(userId: string | null): StoredTokens {
    if (!tokens || tokens.userId !== userId) throw new ApiError('not_authenticated');
    return tokens;
  }

  async function getAccessToken(userId: string | null, rejectedToken?: string): Promise<string> {
    const current = requireTokens(userId);
    const isExpiring = current.expiresAt - Date.now() < REFRESH_MARGIN_MS;
    if (isExpiring || current.accessToken === rejectedToken) {
      pendingRefresh ??= refreshTokens(current).finally(() => (pendingRefresh = null));
      await pendingRefresh;
    }
    return requireTokens(userId).accessToken;
  }

  return {
    store,
    start: saveTokens,
    async signOut() {
      const refreshToken = tokens?.refreshToken;
      await clearTokens({ isExpired: false });
      if (!refreshToken) return;
      // Offline, the server's copy lapses with the refresh token's lifetime.
      api.POST('/auth/sign-out', { body: { refreshToken } }).catch(() => undefined);
    },
    createCredentials: (userId) => ({
      getAccessToken: () => getAccessToken(userId),
      replaceAccessToken: (rejectedToken) => getAccessToken(userId, rejectedToken),
    }),
  };
}

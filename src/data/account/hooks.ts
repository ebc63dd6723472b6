import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '@/data/runtime-context';
import { getResponseData, type ApiClient, type Schemas } from '@/lib/api';
import { readOwnerValue, writeOwnerValue } from '@/lib/database';

export type Profile = Schemas['Profile'];

/** Returns the signed-in account's id, or null for a guest. */
export function useUserId(): string | null {
  return useStore(useRuntime().session.store, (state) => state.userId);
}

/** Returns a client for the current account. It refuses to send after that account signs out. */
export function useApi(timeoutMs?: number): ApiClient {
  const { createAccountApi } = useRuntime();
  const userId = useUserId();
  return useMemo(() => createAccountApi(userId, timeoutMs), [createAccountApi, userId, timeoutMs]);
}

/** Returns a query key under the current account. Such queries are dropped at sign-out. */
export function useAccountQueryKey(...key: string[]): (string | null)[] {
  return ['account', useUserId(), ...key];
}

/** Returns the function that refetches the current account's query `name`, or all of them. */
export function useAccountRefresh(): (name?: string) => Promise<void> {
  const queryClient = useQueryClient();
  const userId = useUserId();
  return useCallback(
    (name) => queryClient.invalidateQueries({ queryKey: ['account', userId, name ?? []].flat() }),
    [queryClient, userId],
  );
}

export interface StoredQuery<Data> {
  /** The server's latest answer, else the copy on this device. Undefined for a guest. */
  data: Data | undefined;
  error: Error | null;
  refetch: () => void;
}

/** Fetches account data and keeps a copy in the database, so that it is there offline. */
export function useStoredAccountQuery<Data>(
  name: string,
  fetchData: (api: ApiClient) => Promise<Data>,
): StoredQuery<Data> {
  const { database } = useRuntime();
  const userId = useUserId();
  const api = useApi();

  const storedQuery = useQuery({
    queryKey: useAccountQueryKey('stored', name),
    queryFn: () => readOwnerValue<Data>(database, userId ?? '', name),
    enabled: userId !== null,
    staleTime: Infinity,
  });
  const serverQuery = useQuery({
    queryKey: useAccountQueryKey(name),
    queryFn: async ({ signal }) => {
      const data = await fetchData(api);
      // Sign-out and account deletion abort the query, and nothing may be stored after them.
      if (!signal.aborted) await writeOwnerValue(database, userId ?? '', name, data);
      return data;
    },
    enabled: userId !== null,
  });

  return {
    data: serverQuery.data ?? storedQuery.data ?? undefined,
    error: serverQuery.error,
    refetch: () => void serverQuery.refetch(),
  };
}

export function useProfile(): StoredQuery<Profile> {
  return useStoredAccountQuery('profile', (api) => getResponseData(api.GET('/me')));
}

/** Returns the ids of the words that the learner has said in a talk. */
export function useSpokenWordIds(): ReadonlySet<string> {
  const { data } = useStoredAccountQuery('spoken-words', (api) =>
    getResponseData(api.GET('/spoken-words')),
  );
  return useMemo(() => new Set(data?.wordIds), [data]);
}

import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useOwnerId } from '@/data/cards';
import { useRuntime } from '@/data/runtime-context';
import { useProgressQueryKey, useRequestSync } from '@/data/sync';

import {
  deleteUnfinishedTest,
  insertUnfinishedTest,
  saveAttempt,
  selectAttempts,
  selectUnfinishedTest,
  updateUnfinishedTest,
} from './tables';
import type { UnfinishedTest } from '../logic/types';
import { createAttempt } from '../logic/unfinished-test';

function useTestStorage() {
  return {
    database: useRuntime().database,
    ownerId: useOwnerId(),
    queryClient: useQueryClient(),
    attemptsKey: useProgressQueryKey('test-attempts'),
    unfinishedKey: useProgressQueryKey('unfinished-test'),
  };
}

/** Returns the query of the owner's attempts, newest first. */
export function useAttempts() {
  const { database, ownerId, attemptsKey } = useTestStorage();
  return useQuery({ queryKey: attemptsKey, queryFn: () => selectAttempts(database, ownerId) });
}

/** Returns the query of the owner's unfinished test, whose data is null without one. */
export function useUnfinishedTest() {
  const { database, ownerId, unfinishedKey } = useTestStorage();
  return useQuery({
    queryKey: unfinishedKey,
    queryFn: () => selectUnfinishedTest(database, ownerId),
    staleTime: Infinity,
  });
}

/** Returns the function that stores a new unfinished test. */
export function useInsertTest(): (test: UnfinishedTest) => Promise<void> {
  const { database, ownerId, queryClient, unfinishedKey } = useTestStorage();
  return async (test) => {
    await insertUnfinishedTest(database, ownerId, test);
    await queryClient.invalidateQueries({ queryKey: unfinishedKey });
  };
}

/** Returns the function that changes the unfinished test: in the cache at once, then on disk. */
export function useUpdateTest(): (update: (test: UnfinishedTest) => UnfinishedTest) => void {
  const { database, ownerId, queryClient, unfinishedKey } = useTestStorage();
  const { mutate } = useMutation({
    mutationFn: (test: UnfinishedTest) => updateUnfinishedTest(database, ownerId, test),
  });
  return (update) => {
    const test = queryClient.setQueryData<UnfinishedTest | null>(
      unfinishedKey,
      (cachedTest) => cachedTest && update(cachedTest),
    );
    if (test) mutate(test);
  };
}

export function useDiscardTest() {
  const { database, ownerId, queryClient, unfinishedKey } = useTestStorage();
  return useMutation({
    mutationFn: () => deleteUnfinishedTest(database, ownerId),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: unfinishedKey }),
  });
}

export function useSubmitTest() {
  const { database, ownerId, queryClient, attemptsKey, unfinishedKey } = useTestStorage();
  const requestSync = useRequestSync();
  return useMutation({
    async mutationFn() {
      const test = queryClient.getQueryData<UnfinishedTest | null>(unfinishedKey);
      if (test) await saveAttempt(database, ownerId, createAttempt(test, Date.now()));
    },
    async onSuccess() {
      requestSync();
      // The attempt must be in the cache before the test leaves it, or the introduction shows.
      await queryClient.invalidateQueries({ queryKey: attemptsKey });
      await queryClient.invalidateQueries({ queryKey: unfinishedKey });
    },
  });
}

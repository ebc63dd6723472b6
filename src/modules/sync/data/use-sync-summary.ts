import { useQuery } from '@tanstack/react-query';

import { useOwnerId } from '@/data/cards';
import { useRuntime } from '@/data/runtime-context';
import { useProgressQueryKey } from '@/data/sync';
import { readSyncSummary, type SyncSummary } from '@/data/sync/sync-run';

/** Returns the last sync and the unsent changes, as of mounting or the end of a sync. */
export function useSyncSummary(): SyncSummary | undefined {
  const { database } = useRuntime();
  const ownerId = useOwnerId();
  return useQuery({
    queryKey: useProgressQueryKey('sync-summary'),
    queryFn: () => readSyncSummary(database, ownerId),
    staleTime: 0,
    gcTime: 0,
  }).data;
}

import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useRuntime } from '@/data/runtime-context';
import { PROGRESS_QUERY_SCOPE } from '@/data/sync';
import { reportError } from '@/lib/monitoring';
import { useServices } from '@/lib/services';

import { startSyncScheduler } from './sync-scheduler';

/** Runs sync in the background for as long as the app is up, and refreshes what it changes. */
export function useSyncEffects(): void {
  const runtime = useRuntime();
  const { connectivity } = useServices();
  const queryClient = useQueryClient();
  const { sync } = runtime;

  useEffect(
    () =>
      sync.store.subscribe((state, previousState) => {
        if (state.dataVersion === previousState.dataVersion) return;
        void queryClient.invalidateQueries({ queryKey: [PROGRESS_QUERY_SCOPE] });
      }),
    [queryClient, sync],
  );

  useEffect(
    () => startSyncScheduler({ runtime, connectivity, reportError }),
    [connectivity, runtime],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') sync.requestSync();
    });
    return () => subscription.remove();
  }, [sync]);
}

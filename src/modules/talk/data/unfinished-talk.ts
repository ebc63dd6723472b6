import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useUserId } from '@/data/account';
import { useRuntime } from '@/data/runtime-context';
import { readOwnerValue, writeOwnerValue } from '@/lib/database';
import { reportError } from '@/lib/monitoring';

const VALUE_NAME = 'unfinished-talk-id';

export function openTalk(talkId: string): void {
  router.navigate({ pathname: '/talks/[talkId]', params: { talkId } });
}

/** Remembers `talkId` while `isActive`, and forgets it once it is false. Null changes nothing. */
export function useUnfinishedTalkRecord(talkId: string, isActive: boolean | null): void {
  const { database } = useRuntime();
  const userId = useUserId();

  useEffect(() => {
    if (userId === null || isActive === null) return;
    database
      .runTransaction(async (transaction) => {
        const isRemembered = (await readOwnerValue(transaction, userId, VALUE_NAME)) === talkId;
        if (isRemembered === isActive) return;
        await writeOwnerValue(transaction, userId, VALUE_NAME, isActive ? talkId : null);
      })
      .catch(reportError);
  }, [database, isActive, talkId, userId]);
}

/** At launch, opens the talk that was interrupted: its recap, or the talk itself if it still runs. */
export function useUnfinishedTalkRecovery(): void {
  const { database } = useRuntime();
  const userId = useUserId();

  const recoverTalk = useEffectEvent(async () => {
    const talkId = userId && (await readOwnerValue<string>(database, userId, VALUE_NAME));
    if (talkId) openTalk(talkId);
  });
  useEffect(() => {
    recoverTalk().catch(reportError);
  }, []);
}

import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';

import { useApi, type Profile } from '@/data/account';
import { getErrorMessage, getResponseData, hasErrorCode } from '@/lib/api';
import { useMeaningLanguage } from '@/lib/i18n';
import { reportError } from '@/lib/monitoring';
import { openPaywall } from '@/lib/navigation';
import { updateSettings, useSettings } from '@/lib/settings';
import { showToast } from '@/lib/toast';
import { useMicrophoneRequest } from '@/modules/microphone';

import { useTalkResultsRefresh, useTalkUpdate } from './queries';
import { MODEL_CALL_TIMEOUT_MS } from './talk-api';
import { openTalk } from './unfinished-talk';

/** What the learner must confirm before the talk can start. */
type Confirmation = { kind: 'recording-notice' } | { kind: 'other-talk'; talkId: string };

interface TalkStartOptions {
  profile: Profile;
  scenarioId: string;
  targetWordIds: string[];
}

/** Starts a talk through its gates: minutes, microphone, recording notice and other open talk. */
export function useTalkStart({ profile, scenarioId, targetWordIds }: TalkStartOptions) {
  const api = useApi(MODEL_CALL_TIMEOUT_MS);
  const meaningLanguage = useMeaningLanguage();
  const requestMicrophone = useMicrophoneRequest('talk');
  const updateTalk = useTalkUpdate();
  const refreshTalkResults = useTalkResultsRefresh();
  const [confirmation, setConfirmation] = useState<Confirmation | null>(null);
  /** Kept until a start succeeds, so that a retry after a lost response gets the same talk. */
  const clientIdRef = useRef<string | null>(null);

  function offerUpgrade(): void {
    openPaywall(profile.entitlement.tier === 'free' ? 'trial-used' : 'minutes-used');
  }

  function handleStartError(error: Error): void {
    const isOutOfMinutes = hasErrorCode(error, 'subscription_required', 'allowance_exhausted');
    if (hasErrorCode(error, 'talk_already_active') && error.body?.activeTalkId) {
      setConfirmation({ kind: 'other-talk', talkId: error.body.activeTalkId });
    } else if (isOutOfMinutes && profile.entitlement.tier !== 'ultimate') {
      offerUpgrade();
    } else {
      showToast(getErrorMessage(error), 'error');
    }
  }

  const start = useMutation({
    async mutationFn(otherTalkId?: string) {
      if (otherTalkId) {
        await getResponseData(
          api.POST('/talks/{id}/end', { params: { path: { id: otherTalkId } } }),
        );
      }
      const clientId = (clientIdRef.current ??= randomUUID());
      const englishHelp = useSettings.getState().isEnglishHelpOn;
      const body = { clientId, scenarioId, targetWordIds, englishHelp, meaningLanguage };
      return getResponseData(api.POST('/talks', { body }));
    },
    onSuccess(talk) {
      clientIdRef.current = null;
      updateTalk(talk.id, talk);
      openTalk(talk.id);
    },
    onError: handleStartError,
    onSettled: refreshTalkResults,
    meta: { showsOwnError: true },
  });

  async function requestStart(): Promise<void> {
    if (!profile.nextTalk) return offerUpgrade();
    if (!(await requestMicrophone())) return;
    const hasSeenNotice = useSettings.getState().recordingNoticeUserIds.includes(profile.id);
    if (hasSeenNotice) start.mutate(undefined);
    else setConfirmation({ kind: 'recording-notice' });
  }

  function confirmStart(): void {
    if (confirmation?.kind === 'recording-notice') {
      const { recordingNoticeUserIds } = useSettings.getState();
      updateSettings({ recordingNoticeUserIds: [...recordingNoticeUserIds, profile.id] });
    }
    setConfirmation(null);
    start.mutate(confirmation?.kind === 'other-talk' ? confirmation.talkId : undefined);
  }

  return {
    isStarting: start.isPending,
    confirmationKind: confirmation?.kind,
    requestStart: () => void requestStart().catch(reportError),
    confirmStart,
    cancelStart: () => setConfirmation(null),
  };
}

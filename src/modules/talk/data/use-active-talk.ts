import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { usePlayback } from '@/lib/audio';
import { useServices } from '@/lib/services';
import { showToast } from '@/lib/toast';
import { useHoldToRecord } from '@/modules/microphone';

import { useTalkApi } from './talk-api';
import { createTalkSession } from './talk-session';
import { getTalkPhase } from '../logic/talk-phase';
import type { TalkDetail } from '../logic/types';

/** Just under the server's limit of 60 s, since stopping the recorder takes a moment. */
const MAXIMUM_CLIP_DURATION_MS = 59_000;

/** Runs `talk` for as long as the component is mounted, and connects it to the microphone. */
export function useActiveTalk(talk: TalkDetail, onFinished: (talk: TalkDetail | null) => void) {
  const { t } = useTranslation();
  const services = useServices();
  const api = useTalkApi(talk.id);
  const [session] = useState(() => createTalkSession({ talk, api, services, onFinished }));
  useEffect(() => session.start(), [session]);

  // The countdown is left out, so that only the header renders every second.
  const state = useStore(
    session.store,
    useShallow(({ secondsLeft, ...otherState }) => ({
      ...otherState,
      isTimeUp: secondsLeft === 0,
    })),
  );

  const recording = useHoldToRecord({
    maximumDurationMs: MAXIMUM_CLIP_DURATION_MS,
    onClip: session.sendClip,
    onPermissionLost() {
      showToast(t('talk.microphoneRevoked'), 'error');
      session.endTalk();
    },
  });

  // At zero, a last answer still gets its reply, and a failed one gives its seconds back.
  const isUploading = state.pendingTurns.some((turn) => !turn.error);
  const handleTimeUp = useEffectEvent(() => {
    if (recording.isRecording) recording.sendRecording();
    else if (!recording.isBusy && !isUploading) session.endTalk();
  });
  useEffect(() => {
    if (state.isTimeUp) handleTimeUp();
  }, [state.isTimeUp, recording.isBusy, isUploading]);

  const replyUrl = (state.pendingTurns.at(-1) ?? state.turns.at(-1))?.reply?.audioUrl;
  const isTutorSpeaking = usePlayback(({ playback }) =>
    Boolean(replyUrl && playback?.sourceId.startsWith(replyUrl)),
  );
  const phase = getTalkPhase(state, { isRecording: recording.isRecording, isTutorSpeaking });

  return { session, state, phase, recording };
}

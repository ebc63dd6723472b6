import { createStore, type StoreApi } from 'zustand/vanilla';

import { playAudio, stopAudio } from '@/lib/audio';
import type { PlatformServices } from '@/lib/services';
import { useSettings } from '@/lib/settings';

import type { TalkApi } from './talk-api';
import { createTalkClock } from './talk-clock';
import { connectTalkSocket } from './talk-socket';
import { createTurnQueue, type TurnQueue } from './turn-queue';
import type { TalkDetail, TalkState } from '../logic/types';

interface TalkSessionOptions {
  talk: TalkDetail;
  api: TalkApi;
  services: PlatformServices;
  /** Receives the ended talk, or null when the server could not be reached. */
  onFinished: (talk: TalkDetail | null) => void;
}

/** One active talk: its clock, socket and turns, from the opening line to the goodbye. */
export interface TalkSession extends Pick<TurnQueue, 'sendClip' | 'resendTurn'> {
  store: StoreApi<TalkState>;
  /** Returns the function that stops the session. */
  start(): () => void;
  endTalk: () => void;
}

export function createTalkSession(options: TalkSessionOptions): TalkSession {
  const { talk, api, services } = options;
  let isRunning = false;
  let replyPlayback = Promise.resolve();

  const store = createStore<TalkState>(() => ({
    turns: talk.turns,
    pendingTurns: [],
    rejectedOutcome: null,
    failedTurnCount: talk.failedTurnCount,
    level: talk.levelEnd,
    secondsLeft: talk.secondsRemaining,
    isReconnecting: false,
    isEnding: false,
  }));

  const clock = createTalkClock({
    store,
    sendHeartbeat: api.sendHeartbeat,
    onTalkClosed: () => void endTalk(),
    onConnectionLost: () => finishSession(null),
  });

  const turnQueue = createTurnQueue({
    store,
    uploadClip: (turnId, clip) =>
      api.uploadTurn({ turnId, clip, englishHelp: useSettings.getState().isEnglishHelpOn }),
    onSecondsRemaining: (secondsRemaining) => clock.synchronize(secondsRemaining),
    onReply: playReply,
  });

  function playReply(audioUrl: string): void {
    if (isRunning) replyPlayback = playAudio(services, { uri: audioUrl });
  }

  function finishSession(endedTalk: TalkDetail | null): void {
    if (isRunning) options.onFinished(endedTalk);
  }

  async function endTalk(): Promise<void> {
    if (store.getState().isEnding) return;
    store.setState({ isEnding: true });
    // The request goes first, since it stops the charge. The server lets a running turn finish.
    const endedTalk = await api.endTalk().catch(() => null);

    const lastTurn = endedTalk?.turns.at(-1);
    if (lastTurn?.kind === 'goodbye') {
      await turnQueue.waitUntilIdle();
      const isNewTurn = !store.getState().turns.some((turn) => turn.id === lastTurn.id);
      turnQueue.applyStoredTurns([lastTurn]);
      if (isNewTurn) playReply(lastTurn.reply.audioUrl);
      await replyPlayback;
    }
    finishSession(endedTalk);
  }

  function refetchTurns(): void {
    // After a failure the socket is about to drop too, and its next reconnect refetches.
    api.fetchTalk().then(
      ({ turns }) => turnQueue.applyStoredTurns(turns),
      () => undefined,
    );
  }

  return {
    store,
    sendClip: turnQueue.sendClip,
    resendTurn: turnQueue.resendTurn,
    endTalk: () => void endTalk(),
    start() {
      isRunning = true;
      const stopClock = clock.start();
      const closeSocket = connectTalkSocket({
        transport: services.transport,
        createSocketUrl: api.createSocketUrl,
        onEvent: turnQueue.applyEvent,
        onReconnect: refetchTurns,
      });
      const lastTurn = talk.turns.at(-1);
      if (lastTurn) playReply(lastTurn.reply.audioUrl);

      return () => {
        isRunning = false;
        stopClock();
        closeSocket();
        stopAudio(services);
        turnQueue.releaseClips();
      };
    },
  };
}

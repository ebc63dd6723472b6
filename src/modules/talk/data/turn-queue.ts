import { randomUUID } from 'expo-crypto';
import type { StoreApi } from 'zustand/vanilla';

import type { Schemas } from '@/lib/api/client';
import { ApiError } from '@/lib/api/errors';
import type { RecordedClip } from '@/lib/services/types';

import type { PendingTurn, TalkState, Turn } from '../logic/types';

interface TurnQueueOptions {
  store: StoreApi<TalkState>;
  uploadClip: (turnId: string, clip: Blob) => Promise<Schemas['TurnResult']>;
  onSecondsRemaining: (secondsRemaining: number) => void;
  /** Called once for each turn, as soon as its reply can be played. */
  onReply: (audioUrl: string) => void;
}

/** Uploads answers one at a time, and moves each from `pendingTurns` to `turns`. */
export interface TurnQueue {
  sendClip: (clip: RecordedClip) => void;
  resendTurn: (turnId: string) => void;
  applyEvent: (event: Schemas['TalkEvent']) => void;
  /** Takes over the server's `turns`, which may include one whose response was lost. */
  applyStoredTurns(turns: Turn[]): void;
  waitUntilIdle(): Promise<void>;
  releaseClips(): void;
}

export function createTurnQueue(options: TurnQueueOptions): TurnQueue {
  const { store } = options;
  const clipsByTurnId = new Map<string, RecordedClip>();
  let lastUpload = Promise.resolve();

  const findPendingTurn = (turnId: string): PendingTurn | undefined =>
    store.getState().pendingTurns.find((turn) => turn.id === turnId);

  function updatePendingTurn(turnId: string, changes: Partial<PendingTurn>): void {
    store.setState(({ pendingTurns }) => ({
      pendingTurns: pendingTurns.map((turn) =>
        turn.id === turnId ? { ...turn, ...changes } : turn,
      ),
    }));
  }

  function removePendingTurn(turnId: string): void {
    clipsByTurnId.get(turnId)?.release();
    clipsByTurnId.delete(turnId);
    store.setState(({ pendingTurns }) => ({
      pendingTurns: pendingTurns.filter((turn) => turn.id !== turnId),
    }));
  }

  function addTurn(turn: Turn): void {
    if (store.getState().turns.some(({ id }) => id === turn.id)) return;
    const pendingTurn = findPendingTurn(turn.id);
    // The socket's URL is kept, since it identifies the audio that may still be playing.
    const reply = { ...turn.reply, ...pendingTurn?.reply };
    store.setState(({ turns, level }) => ({
      turns: [...turns, { ...turn, reply }].sort(
        (first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt),
      ),
      level: turn.answer?.level?.value ?? level,
    }));
    removePendingTurn(turn.id);
    if (pendingTurn && !pendingTurn.reply) options.onReply(reply.audioUrl);
  }

  async function uploadTurn(turnId: string): Promise<void> {
    const clip = clipsByTurnId.get(turnId);
    if (!clip) return;
    try {
      const { outcome, turn, talk } = await options.uploadClip(turnId, clip.file);
      if (turn) addTurn(turn);
      else removePendingTurn(turnId);
      const rejectedOutcome = outcome === 'answered' ? null : outcome;
      store.setState({ rejectedOutcome, failedTurnCount: talk.failedTurnCount });
      options.onSecondsRemaining(talk.secondsRemaining);
    } catch (cause) {
      const error = cause instanceof ApiError ? cause : new ApiError('invalid_response');
      updatePendingTurn(turnId, { error, reply: null });
      store.setState(({ failedTurnCount }) => ({ failedTurnCount: failedTurnCount + 1 }));
      const secondsRemaining = error.body?.secondsRemaining;
      if (secondsRemaining !== undefined) options.onSecondsRemaining(secondsRemaining);
    }
  }

  function enqueueUpload(turnId: string): void {
    lastUpload = lastUpload.then(() => uploadTurn(turnId));
  }

  return {
    sendClip(clip) {
      const failedTurns = store.getState().pendingTurns.filter((turn) => turn.error);
      failedTurns.forEach((turn) => removePendingTurn(turn.id));

      const id = randomUUID();
      clipsByTurnId.set(id, clip);
      store.setState(({ pendingTurns }) => ({
        pendingTurns: [...pendingTurns, { id, transcript: null, reply: null, error: null }],
        rejectedOutcome: null,
      }));
      enqueueUpload(id);
    },
    resendTurn(turnId) {
      updatePendingTurn(turnId, { error: null });
      enqueueUpload(turnId);
    },
    applyEvent(event) {
      const pendingTurn = findPendingTurn(event.turnId);
      if (event.type === 'transcript') {
        updatePendingTurn(event.turnId, { transcript: event.tokens });
      } else if (pendingTurn && !pendingTurn.reply && !pendingTurn.error) {
        updatePendingTurn(event.turnId, { reply: event.reply });
        options.onReply(event.reply.audioUrl);
      }
    },
    applyStoredTurns: (turns) => turns.forEach(addTurn),
    waitUntilIdle: () => lastUpload,
    releaseClips: () => [...clipsByTurnId.keys()].forEach(removePendingTurn),
  };
}

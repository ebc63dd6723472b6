import type { StoreApi } from 'zustand/vanilla';

import { hasErrorCode } from '@/lib/api/errors';

import type { Talk, TalkState } from '../logic/types';

const TICK_INTERVAL_MS = 250;
const HEARTBEAT_INTERVAL_MS = 5000;
const CONNECTION_TIMEOUT_MS = 20_000;
/** The server reports whole seconds, so following smaller differences would make it stutter. */
const DRIFT_TOLERANCE_MS = 1500;

interface TalkClockOptions {
  store: StoreApi<TalkState>;
  sendHeartbeat: () => Promise<Talk>;
  /** The server has ended the talk, for example at another device's request. */
  onTalkClosed: () => void;
  onConnectionLost: () => void;
}

export interface TalkClock {
  /** Starts the countdown and the heartbeats, and returns the function that stops them. */
  start(): () => void;
  /** Follows the server's count, which includes refunds. It also proves that the server answers. */
  synchronize(secondsRemaining: number): void;
}

export function createTalkClock(options: TalkClockOptions): TalkClock {
  const { store } = options;
  let lastContactAt = Date.now();
  let deadline = lastContactAt + store.getState().secondsLeft * 1000;

  function updateCountdown(): void {
    const secondsLeft = Math.max(0, Math.ceil((deadline - Date.now()) / 1000));
    if (secondsLeft !== store.getState().secondsLeft) store.setState({ secondsLeft });
  }

  function synchronize(secondsRemaining: number): void {
    lastContactAt = Date.now();
    const serverDeadline = lastContactAt + secondsRemaining * 1000;
    if (Math.abs(serverDeadline - deadline) > DRIFT_TOLERANCE_MS) deadline = serverDeadline;
    if (store.getState().isReconnecting) store.setState({ isReconnecting: false });
    updateCountdown();
  }

  async function exchangeHeartbeat(): Promise<void> {
    try {
      const talk = await options.sendHeartbeat();
      if (talk.status === 'active') synchronize(talk.secondsRemaining);
      else options.onTalkClosed();
    } catch (error) {
      const isTimedOut = Date.now() - lastContactAt > CONNECTION_TIMEOUT_MS;
      if (isTimedOut || hasErrorCode(error, 'not_found')) options.onConnectionLost();
      else store.setState({ isReconnecting: true });
    }
  }

  return {
    synchronize,
    start() {
      const tickTimer = setInterval(updateCountdown, TICK_INTERVAL_MS);
      const heartbeatTimer = setInterval(() => void exchangeHeartbeat(), HEARTBEAT_INTERVAL_MS);
      // A resumed talk may already be close to its heartbeat timeout.
      void exchangeHeartbeat();
      return () => {
        clearInterval(tickTimer);
        clearInterval(heartbeatTimer);
      };
    },
  };
}

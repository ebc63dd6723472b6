import type { Schemas } from '@/lib/api/client';
import type { ApiTransport, Socket } from '@/lib/services/types';

const RECONNECT_DELAY_MS = 3000;

interface TalkSocketOptions {
  transport: ApiTransport;
  createSocketUrl: () => Promise<string>;
  onEvent: (event: Schemas['TalkEvent']) => void;
  /** Events may have been missed while the socket was down. */
  onReconnect: () => void;
}

/** Keeps a talk's socket open, with a new ticket for each attempt. Returns the closing function. */
export function connectTalkSocket(options: TalkSocketOptions): () => void {
  let socket: Socket | undefined;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let isClosed = false;

  function scheduleReconnect(): void {
    if (!isClosed) reconnectTimer = setTimeout(() => openSocket(true), RECONNECT_DELAY_MS);
  }

  function openSocket(isReconnect: boolean): void {
    options.createSocketUrl().then((url) => {
      if (isClosed) return;
      socket = options.transport.openSocket(url, {
        onOpen: () => isReconnect && options.onReconnect(),
        onMessage: (data) => options.onEvent(JSON.parse(data) as Schemas['TalkEvent']),
        onClose: scheduleReconnect,
      });
    }, scheduleReconnect);
  }

  openSocket(false);
  return function closeSocket() {
    isClosed = true;
    clearTimeout(reconnectTimer);
    socket?.close();
  };
}

import type { ApiTransport } from '@/lib/services';

export function createTransport(baseUrl: string): ApiTransport {
  return {
    baseUrl,
    fetch: (request, init) => fetch(request, init),
    openSocket(url, listeners) {
      const socket = new WebSocket(url);
      socket.onopen = () => listeners.onOpen();
      socket.onmessage = (event: MessageEvent<string>) => listeners.onMessage(event.data);
      socket.onclose = () => listeners.onClose();
      return socket;
    },
  };
}

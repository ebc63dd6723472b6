/** An in-memory server: the real routes with canned responses and no business rules. */
import type { ErrorBody } from '@/lib/api/errors';
import type { ApiTransport, SocketListeners } from '@/lib/services/types';

import type { Handlers, ReceivedRequest } from './handlers';
import { accountHandlers } from './routes/account';
import { billingHandlers } from './routes/billing';
import { mediaHandlers } from './routes/media';
import { pronunciationHandlers } from './routes/pronunciation';
import { syncHandlers } from './routes/sync';
import { talkHandlers } from './routes/talks';

const DEFAULT_HANDLERS: Handlers = {
  ...accountHandlers,
  ...billingHandlers,
  ...mediaHandlers,
  ...pronunciationHandlers,
  ...syncHandlers,
  ...talkHandlers,
};

export interface InMemoryApi extends ApiTransport {
  /** Every request so far, oldest first. */
  requests: ReceivedRequest[];
  /** Replaces the canned responses of the given routes. */
  setHandlers(handlers: Handlers): void;
  /** Delivers `event` to every open socket. */
  sendEvent(event: object): void;
}

export function createErrorResponse(status: number, body: Omit<ErrorBody, 'message'>): Response {
  return Response.json({ message: body.code, ...body }, { status });
}

function matchesRoute(route: string, method: string, pathname: string): boolean {
  return new RegExp(`^${route.replace(/\{\w+\}/g, '[^/]+')}$`).test(`${method} ${pathname}`);
}

export function createInMemoryApi(): InMemoryApi {
  const handlers = { ...DEFAULT_HANDLERS };
  const requests: ReceivedRequest[] = [];
  const sockets = new Set<SocketListeners>();

  return {
    baseUrl: 'http://localhost',
    requests,
    setHandlers: (newHandlers) => Object.assign(handlers, newHandlers),
    sendEvent: (event) => sockets.forEach((socket) => socket.onMessage(JSON.stringify(event))),
    openSocket(_url, listeners) {
      sockets.add(listeners);
      void Promise.resolve().then(() => listeners.onOpen());
      return { close: () => sockets.delete(listeners) };
    },
    async fetch(request) {
      const url = new URL(request.url);
      const match = Object.entries(handlers).find(([route]) =>
        matchesRoute(route, request.method, url.pathname),
      );
      if (!match) return createErrorResponse(404, { code: 'not_found' });

      const [route, handler] = match;
      const isJson = request.headers.get('Content-Type') === 'application/json';
      const body: unknown = isJson ? await request.json() : undefined;
      const received = { route, url, headers: request.headers, body };
      requests.push(received);

      const result = await handler(received as never);
      if (result instanceof Response) return result;
      return result === undefined ? new Response(null, { status: 204 }) : Response.json(result);
    },
  };
}

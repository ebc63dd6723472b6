import type { Handlers } from '../handlers';

export const syncHandlers: Handlers = {
  'GET /sync/state': () => ({ resetEpoch: 0, serverTime: Date.now() }),
  'POST /sync/reset': ({ body }) => ({ resetEpoch: body.resetEpoch + 1, serverTime: Date.now() }),
  'GET /sync/cards': () => ({ cards: [], cursor: 0, hasMore: false }),
  'PUT /sync/cards': () => ({ cards: [], rejections: [] }),
  'GET /sync/logs': () => ({ logs: [], cursor: 0, hasMore: false }),
  'POST /sync/logs': () => ({ rejections: [] }),
  'DELETE /account': () => undefined,
};

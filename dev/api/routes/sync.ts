import type { Handlers } from '../handlers';

export const SAMPLE_RECEIPT = { rejections: [], previousRevision: 0, revision: 0 };

export const syncHandlers: Handlers = {
  'GET /sync/state': () => ({ resetEpoch: 0, revision: 1, serverTime: Date.now() }),
  'POST /sync/reset': ({ body }) => ({
    resetEpoch: body.resetEpoch + 1,
    revision: 1,
    serverTime: Date.now(),
  }),
  'GET /sync/cards': () => ({ cards: [], cursor: 0, hasMore: false }),
  'PUT /sync/cards': () => ({ ...SAMPLE_RECEIPT, cards: [] }),
  'GET /sync/logs': () => ({ logs: [], cursor: 0, hasMore: false }),
  'POST /sync/logs': () => SAMPLE_RECEIPT,
  'GET /sync/lessons': () => ({ completions: [], cursor: 0, hasMore: false }),
  'POST /sync/lessons': () => SAMPLE_RECEIPT,
  'GET /sync/test-attempts': () => ({ attempts: [], cursor: 0, hasMore: false }),
  'POST /sync/test-attempts': () => SAMPLE_RECEIPT,
  'DELETE /account': () => undefined,
};

import { getResponseData, type Schemas } from '@/lib/api/client';

import { createAppendOnlyStep } from './append-only-step';

export const logStep = createAppendOnlyStep<Schemas['ReviewLog']>({
  table: 'review_logs',
  columns: { id: 'id', wordId: 'word_id', grade: 'grade', mode: 'mode', reviewedAt: 'reviewed_at' },
  uploadRows: ({ api, resetEpoch }, logs) =>
    getResponseData(api.POST('/sync/logs', { body: { resetEpoch, logs } })),
  async pullPage({ api }, query) {
    const page = await getResponseData(api.GET('/sync/logs', { params: { query } }));
    return { ...page, rows: page.logs };
  },
});

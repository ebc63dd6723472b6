import { getResponseData, type Schemas } from '@/lib/api/client';

import type { SyncStep } from '../types';
import { createAppendOnlyStep } from './append-only-step';

type TestAttempt = Schemas['TestAttempt'];

/** An attempt as the device stores it, with `answers` as JSON text. */
export type TestAttemptRow = Omit<TestAttempt, 'answers'> & { answers: string };

export function parseAttemptRow(row: TestAttemptRow): TestAttempt {
  return { ...row, answers: JSON.parse(row.answers) as TestAttempt['answers'] };
}

const appendOnlyStep = createAppendOnlyStep<TestAttemptRow>({
  table: 'test_attempts',
  columns: {
    id: 'id',
    level: 'level',
    score: 'score',
    total: 'total',
    answers: 'answers_json',
    durationSeconds: 'duration_seconds',
    takenAt: 'taken_at',
  },
  // An attempt takes up to 6 kB, and a request body at most 1 MB.
  batchSize: 100,
  uploadRows: ({ api, resetEpoch }, rows) =>
    getResponseData(
      api.POST('/sync/test-attempts', {
        body: { resetEpoch, attempts: rows.map(parseAttemptRow) },
      }),
    ),
  async pullPage({ api }, query) {
    const page = await getResponseData(api.GET('/sync/test-attempts', { params: { query } }));
    const rows = page.attempts.map((attempt) => ({
      ...attempt,
      answers: JSON.stringify(attempt.answers),
    }));
    return { ...page, rows };
  },
});

/** `unfinished_tests` never leaves the device. It is listed so that a reset deletes it too. */
export const testAttemptStep: SyncStep = {
  ...appendOnlyStep,
  tables: [...appendOnlyStep.tables, 'unfinished_tests'],
};

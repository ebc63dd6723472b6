import { getResponseData, type Schemas } from '@/lib/api/client';

import { createAppendOnlyStep } from './append-only-step';

export const lessonStep = createAppendOnlyStep<Schemas['LessonCompletion']>({
  table: 'lesson_completions',
  columns: {
    id: 'id',
    lessonId: 'lesson_id',
    correctCount: 'correct_count',
    wordCount: 'word_count',
    completedAt: 'completed_at',
  },
  uploadRows: ({ api, resetEpoch }, completions) =>
    getResponseData(api.POST('/sync/lessons', { body: { resetEpoch, completions } })),
  async pullPage({ api }, query) {
    const page = await getResponseData(api.GET('/sync/lessons', { params: { query } }));
    return { ...page, rows: page.completions };
  },
});

import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useOwnerId } from '@/data/cards';
import { useRuntime } from '@/data/runtime-context';
import { useProgressQueryKey } from '@/data/sync';
import { useMeaningLanguage } from '@/lib/i18n';

import type { Attempt } from '../logic/attempt';

function useAttemptStorage(lessonId: string) {
  const language = useMeaningLanguage();
  return {
    database: useRuntime().database,
    ownerId: useOwnerId(),
    language,
    queryKey: useProgressQueryKey('unfinished-lesson', lessonId, language),
  };
}

/**
 * Returns the query of the lesson's stored attempt. Its steps contain meanings, so the data is
 * null also when it was stored in another meaning language.
 */
export function useUnfinishedAttempt(lessonId: string) {
  const { database, ownerId, language, queryKey } = useAttemptStorage(lessonId);
  return useQuery({
    queryKey,
    async queryFn() {
      const [row] = await database.select<{ attempt_json: string }>(
        `SELECT attempt_json FROM unfinished_lessons
         WHERE owner_id = ? AND lesson_id = ? AND meaning_language = ?`,
        [ownerId, lessonId, language],
      );
      return row ? (JSON.parse(row.attempt_json) as Attempt) : null;
    },
  });
}

/** Returns the function that replaces the lesson's stored attempt. */
export function useSaveUnfinishedAttempt(lessonId: string): (attempt: Attempt) => void {
  const { database, ownerId, language, queryKey } = useAttemptStorage(lessonId);
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (attempt: Attempt) =>
      database.run('INSERT OR REPLACE INTO unfinished_lessons VALUES (?, ?, ?, ?)', [
        ownerId,
        lessonId,
        language,
        JSON.stringify(attempt),
      ]),
    onSuccess: (_result, attempt) => queryClient.setQueryData(queryKey, attempt),
  }).mutate;
}

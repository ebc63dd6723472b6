import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useOwnerId } from '@/data/cards';
import { useRuntime } from '@/data/runtime-context';
import { useProgressQueryKey, useRequestSync } from '@/data/sync';

import { summarizeCompletions, type Completion } from '../logic/progress';

export function useLessonProgress() {
  const { database } = useRuntime();
  const ownerId = useOwnerId();
  return useQuery({
    queryKey: useProgressQueryKey('lessons'),
    queryFn: () =>
      database.select<Completion>(
        `SELECT lesson_id AS lessonId, correct_count AS correctCount, word_count AS wordCount,
           completed_at AS completedAt
         FROM lesson_completions WHERE owner_id = ?`,
        [ownerId],
      ),
    select: summarizeCompletions,
  });
}

interface LessonResult {
  /** Saving the same id again changes nothing. */
  completionId: string;
  lessonId: string;
  wordIds: string[];
  correctCount: number;
}

/** Returns the mutation that puts a lesson's words into study and records its completion. */
export function useSaveLessonResult() {
  const { cards, database } = useRuntime();
  const ownerId = useOwnerId();
  const queryClient = useQueryClient();
  // The result also changes the streak, the calendar and the unfinished attempt.
  const queryKey = useProgressQueryKey();
  const requestSync = useRequestSync();
  return useMutation({
    async mutationFn({ completionId, lessonId, wordIds, correctCount }: LessonResult) {
      await cards.addWords(wordIds);
      await database.runTransaction(async (transaction) => {
        await transaction.run(
          `INSERT OR IGNORE INTO lesson_completions
           (id, owner_id, lesson_id, correct_count, word_count, completed_at, is_dirty)
         VALUES (?, ?, ?, ?, ?, ?, 1)`,
          [
            completionId,
            ownerId,
            lessonId,
            correctCount,
            wordIds.length,
            cards.clock.createStamp(),
          ],
        );
        await transaction.run(
          'DELETE FROM unfinished_lessons WHERE owner_id = ? AND lesson_id = ?',
          [ownerId, lessonId],
        );
      });
    },
    meta: { showsOwnError: true },
    onSuccess() {
      requestSync();
      return queryClient.invalidateQueries({ queryKey });
    },
  });
}

import type { Hsk3Level } from '@/data/dictionary/types';
import type { Lesson } from '@/data/lessons/types';

export interface Score {
  /** The words that were never missed. */
  correctCount: number;
  wordCount: number;
}

export interface Completion extends Score {
  lessonId: string;
  completedAt: number;
}

/** The best score and the latest completion time of each completed lesson, by lesson id. */
export type Progress = ReadonlyMap<string, Completion>;

function calculateAccuracy({ correctCount, wordCount }: Score): number {
  return correctCount / wordCount;
}

export function summarizeCompletions(completions: readonly Completion[]): Progress {
  const progress = new Map<string, Completion>();
  for (const completion of completions) {
    const previous = progress.get(completion.lessonId) ?? completion;
    const best =
      calculateAccuracy(completion) > calculateAccuracy(previous) ? completion : previous;
    const completedAt = Math.max(completion.completedAt, previous.completedAt);
    progress.set(completion.lessonId, { ...best, completedAt });
  }
  return progress;
}

/** Returns the first unfinished lesson after the latest completed one, or else any before it. */
export function findNextLesson(lessons: readonly Lesson[], progress: Progress): Lesson | undefined {
  const times = lessons.map((lesson) => progress.get(lesson.id)?.completedAt ?? -Infinity);
  const latestIndex = times.indexOf(Math.max(...times));
  return [...lessons.slice(latestIndex), ...lessons].find((lesson) => !progress.has(lesson.id));
}

/** Like `findNextLesson`, but without any completion it starts at `studiedLevel`. */
export function recommendLesson(
  lessons: readonly Lesson[],
  progress: Progress,
  studiedLevel: Hsk3Level,
): Lesson | undefined {
  if (progress.size > 0) return findNextLesson(lessons, progress);
  return lessons.find((lesson) => lesson.level === studiedLevel);
}

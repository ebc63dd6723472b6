import type { Lesson } from '@/data/lessons/types';

import type { Progress } from './progress';

export interface Unit {
  id: string;
  /** Its position in the level, from 1. */
  number: number;
  lessons: Lesson[];
  completedCount: number;
}

export function groupIntoUnits(lessons: readonly Lesson[], progress: Progress): Unit[] {
  const unitIds = [...new Set(lessons.map((lesson) => lesson.unitId))];
  return unitIds.map((id, index) => {
    const unitLessons = lessons.filter((lesson) => lesson.unitId === id);
    const completedCount = unitLessons.filter((lesson) => progress.has(lesson.id)).length;
    return { id, number: index + 1, lessons: unitLessons, completedCount };
  });
}

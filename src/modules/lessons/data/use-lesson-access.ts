import { router } from 'expo-router';

import { useIsTierLoading, useTier } from '@/data/account';
import type { Lesson } from '@/data/lessons/types';
import { openPaywall } from '@/lib/navigation';

export function useLessonAccess() {
  const tier = useTier();
  const isTierLoading = useIsTierLoading();

  const isUnlocked = (lesson: Lesson): boolean => lesson.isFree || tier !== 'free';
  /** While the tier loads, a paid lesson is neither locked nor unlocked. */
  const isLocked = (lesson: Lesson): boolean => !isUnlocked(lesson) && !isTierLoading;

  function openLesson(lesson: Lesson, method: 'push' | 'replace' = 'push'): void {
    if (isLocked(lesson)) openPaywall('lesson');
    else router[method]({ pathname: '/lessons/[lessonId]', params: { lessonId: lesson.id } });
  }

  return { isUnlocked, isLocked, openLesson };
}

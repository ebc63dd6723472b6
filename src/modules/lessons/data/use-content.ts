import { useSuspenseQuery } from '@tanstack/react-query';

import { createContentQuery, loadContent } from '@/data/dictionary';
import type { Course, LessonContent } from '@/data/lessons/types';
import { useInterfaceLanguage, useMeaningLanguage } from '@/lib/i18n';
import { useServices } from '@/lib/services';

/** Returns the query options of the course, for a screen that must not suspend. */
export function useCourseQueryOptions() {
  const { readContent } = useServices();
  const name = `course-${useInterfaceLanguage()}`;
  return createContentQuery([name], () => loadContent<Course>(readContent, name));
}

/** Returns the lessons and units in the interface language. It suspends until the file is read. */
export function useCourse(): Course {
  return useSuspenseQuery(useCourseQueryOptions()).data;
}

/** Returns a lesson's words and note in the meaning language. It suspends like `useCourse`. */
export function useLessonContent(lessonId: string): LessonContent {
  const { readContent } = useServices();
  const name = `lessons-${useMeaningLanguage()}`;
  const query = createContentQuery([name], () =>
    loadContent<Record<string, LessonContent>>(readContent, name),
  );
  return useSuspenseQuery(query).data[lessonId] ?? { wordIds: [], note: null };
}

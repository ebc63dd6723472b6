import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { SectionTitle } from '@/components';

import { useCourseQueryOptions } from '../data/use-content';
import { useLessonProgress } from '../data/use-progress';
import { findNextLesson } from '../logic/progress';
import { LessonCard } from './list/LessonCard';

/** Home's link to the next lesson. It is absent once every lesson is done. */
export function NextLessonCard() {
  const { t } = useTranslation();
  const course = useQuery(useCourseQueryOptions()).data;
  const progress = useLessonProgress().data;
  const lesson = course && progress && findNextLesson(course.lessons, progress);
  if (!lesson) return null;

  return (
    <>
      <SectionTitle
        title={t('lessons.next')}
        action={{ label: t('common.seeAll'), onPress: () => router.navigate('/lessons') }}
      />
      <LessonCard lesson={lesson} isNext />
    </>
  );
}

import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { SectionTitle } from '@/components';
import { useStudiedLevel } from '@/modules/vocabulary';

import { useCourseQueryOptions } from '../data/use-content';
import { useLessonProgress } from '../data/use-progress';
import { recommendLesson } from '../logic/progress';
import { LessonCard } from './list/LessonCard';

/** Home's link to the next lesson. It is absent once every lesson is done. */
export function NextLessonCard() {
  const { t } = useTranslation();
  const course = useQuery(useCourseQueryOptions()).data;
  const progress = useLessonProgress().data;
  const studiedLevel = useStudiedLevel();
  const lesson =
    course && progress && studiedLevel && recommendLesson(course.lessons, progress, studiedLevel);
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

import { useTranslation } from 'react-i18next';

import { Button, ErrorView, Screen, ScreenHeader } from '@/components';
import type { Word } from '@/data/dictionary';
import type { Lesson } from '@/data/lessons/types';
import { useFormatters } from '@/lib/i18n';
import { closeScreen } from '@/lib/navigation';
import { ExerciseSummary } from '@/modules/practice';

import { useCourse } from '../data/use-content';
import { useLessonAccess } from '../data/use-lesson-access';
import { useLessonProgress } from '../data/use-progress';
import { findNextLesson } from '../logic/progress';

interface LessonSummaryProps {
  lesson: Lesson;
  words: Word[];
  missedWordIds: string[];
  isSaved: boolean;
  saveError: Error | null;
  onRetrySave: () => void;
}

export function LessonSummary({
  lesson,
  words,
  missedWordIds,
  isSaved,
  saveError,
  onRetrySave,
}: LessonSummaryProps) {
  const { t } = useTranslation();
  const { formatNumber, formatPercent } = useFormatters();
  const { isLocked, openLesson } = useLessonAccess();
  const { lessons } = useCourse();
  const progress = useLessonProgress().data;
  const nextLesson = progress && findNextLesson(lessons, progress);
  const missedWords = words.filter((word) => missedWordIds.includes(word.id));
  const hasMisses = missedWords.length > 0;
  const accuracy = (words.length - missedWords.length) / words.length;

  if (saveError) {
    return (
      <Screen header={<ScreenHeader exit="close" />}>
        <ErrorView error={saveError} onRetry={onRetrySave} />
      </Screen>
    );
  }

  return (
    <Screen
      testID="lesson-summary"
      header={<ScreenHeader exit="close" title={lesson.title} />}
      footer={
        <>
          {nextLesson && (
            <Button
              label={t('lessons.next')}
              icon={isLocked(nextLesson) ? 'lock' : undefined}
              isDisabled={!isSaved}
              onPress={() => openLesson(nextLesson, 'replace')}
              testID="open-next-lesson"
            />
          )}
          <Button
            label={t('common.done')}
            variant={nextLesson ? 'outline' : 'primary'}
            isDisabled={!isSaved}
            onPress={closeScreen}
            testID="finish-lesson"
          />
        </>
      }
    >
      <ExerciseSummary
        accuracy={accuracy}
        title={t('lessons.summary.title')}
        message={t('lessons.summary.message')}
        statistics={[
          { value: formatNumber(words.length), label: t('lessons.summary.studied') },
          {
            value: formatPercent(accuracy),
            label: t('lessons.summary.firstTry'),
            testID: 'accuracy',
          },
        ]}
        wordsTitle={t(hasMisses ? 'practice.summary.missedWords' : 'lessons.summary.words')}
        words={hasMisses ? missedWords : words}
      />
    </Screen>
  );
}

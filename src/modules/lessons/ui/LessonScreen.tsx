import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NotFoundView, Screen, ScreenHeader, Skeleton, StateView } from '@/components';
import { useOwnerId } from '@/data/cards';
import type { Lesson } from '@/data/lessons/types';
import { openPaywall } from '@/lib/navigation';

import { LessonPlayer } from './LessonPlayer';
import { useCourse } from '../data/use-content';
import { useLessonAccess } from '../data/use-lesson-access';

function LockedView({ lesson }: { lesson: Lesson }) {
  const { t } = useTranslation();
  return (
    <StateView
      icon="lock"
      accent="premium"
      title={lesson.title}
      message={t('lessons.lockedMessage')}
      action={{
        label: t('lessons.unlock'),
        variant: 'premium',
        onPress: () => openPaywall('lesson'),
      }}
      testID="lesson-locked"
    />
  );
}

function UnlockedLesson({ lesson }: { lesson: Lesson }) {
  // An attempt must not outlive its owner: an expired session would save it as the guest's.
  return <LessonPlayer key={useOwnerId()} lesson={lesson} />;
}

function LessonGate({ lesson }: { lesson: Lesson }) {
  const access = useLessonAccess();
  // A subscription that expires during the lesson does not end it.
  const [wasUnlocked, setWasUnlocked] = useState(false);
  if (!wasUnlocked && access.isUnlocked(lesson)) setWasUnlocked(true);
  // It stays true through a sign-in on the Paywall, which therefore opens only once.
  const [wasLocked, setWasLocked] = useState(false);
  if (!wasLocked && !wasUnlocked && access.isLocked(lesson)) setWasLocked(true);

  useEffect(() => {
    if (wasLocked) openPaywall('lesson');
  }, [wasLocked]);

  if (wasUnlocked) return <UnlockedLesson lesson={lesson} />;
  return (
    <Screen header={<ScreenHeader exit="close" />}>
      {wasLocked ? <LockedView lesson={lesson} /> : <Skeleton heights={[68, 240, 120]} />}
    </Screen>
  );
}

export function LessonScreen() {
  const { lessonId } = useLocalSearchParams<{ lessonId: string }>();
  const lesson = useCourse().lessons.find(({ id }) => id === lessonId);
  if (lesson) return <LessonGate key={lesson.id} lesson={lesson} />;
  return (
    <Screen header={<ScreenHeader exit="close" />}>
      <NotFoundView />
    </Screen>
  );
}

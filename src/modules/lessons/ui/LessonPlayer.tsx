import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LeaveGuard } from '@/components';
import { getWords, useDictionary, useExamples } from '@/data/dictionary';
import type { Lesson } from '@/data/lessons/types';

import { LessonIntro } from './LessonIntro';
import { LessonSummary } from './LessonSummary';
import { useLessonContent } from '../data/use-content';
import { useSaveLessonResult } from '../data/use-progress';
import { useSaveUnfinishedAttempt } from '../data/use-unfinished-attempt';
import { completeStep, createAttempt, type Attempt } from '../logic/attempt';
import { generateSteps } from '../logic/generator';
import { FillView } from './steps/FillView';
import { MatchingView } from './steps/MatchingView';
import { OrderView } from './steps/OrderView';
import { QuestionView } from './steps/QuestionView';
import { TeachView } from './steps/TeachView';

export function LessonPlayer({ lesson }: { lesson: Lesson }) {
  const { t } = useTranslation();
  const { wordIds, note } = useLessonContent(lesson.id);
  const dictionary = useDictionary();
  const examplesByWordId = useExamples();
  const saveMutation = useSaveLessonResult();
  const saveUnfinishedAttempt = useSaveUnfinishedAttempt(lesson.id);
  const [completionId] = useState(() => randomUUID());
  const [attempt, setAttempt] = useState<Attempt | null>(null);
  const [isAudioSkipped, setIsAudioSkipped] = useState(false);
  const words = getWords(dictionary, wordIds);

  function startLesson(): void {
    const steps = generateSteps(words, { dictionary, examplesByWordId, random: Math.random });
    setAttempt(createAttempt(steps));
  }

  function saveResult({ missedWordIds }: Attempt): void {
    const correctCount = wordIds.filter((wordId) => !missedWordIds.includes(wordId)).length;
    saveMutation.mutate({ completionId, lessonId: lesson.id, wordIds, correctCount });
  }

  function advanceAttempt(currentAttempt: Attempt, missedWordIds: string[]): void {
    const nextAttempt = completeStep(currentAttempt, missedWordIds, Math.random);
    setAttempt(nextAttempt);
    if (nextAttempt.currentIndex === nextAttempt.steps.length) saveResult(nextAttempt);
    else saveUnfinishedAttempt(nextAttempt);
  }

  function renderAttempt(currentAttempt: Attempt) {
    const key = currentAttempt.currentIndex;
    const step = currentAttempt.steps[key];
    const stepProps = {
      attempt: currentAttempt,
      onComplete: (missedWordIds: string[]) => advanceAttempt(currentAttempt, missedWordIds),
    };
    switch (step?.kind) {
      case 'teach':
        return <TeachView key={key} step={step} {...stepProps} />;
      case 'matching':
        return <MatchingView key={key} step={step} {...stepProps} />;
      case 'fill':
        return <FillView key={key} step={step} {...stepProps} />;
      case 'order':
        return <OrderView key={key} step={step} {...stepProps} />;
      case 'question':
        return (
          <QuestionView
            key={key}
            step={step}
            isAudioSkipped={isAudioSkipped}
            onSkipAudio={() => setIsAudioSkipped(true)}
            {...stepProps}
          />
        );
      case undefined:
        return (
          <LessonSummary
            lesson={lesson}
            words={words}
            missedWordIds={currentAttempt.missedWordIds}
            isSaved={saveMutation.isSuccess}
            saveError={saveMutation.error}
            onRetrySave={() => saveResult(currentAttempt)}
          />
        );
    }
  }

  if (!attempt) {
    return (
      <LessonIntro
        lesson={lesson}
        words={words}
        note={note}
        onStart={startLesson}
        onResume={setAttempt}
      />
    );
  }
  return (
    <>
      {renderAttempt(attempt)}
      <LeaveGuard
        isActive={!saveMutation.isSuccess}
        title={t('lessons.leave.title')}
        message={t('lessons.leave.message')}
        leaveLabel={t('lessons.leave.confirm')}
        stayLabel={t('lessons.leave.cancel')}
      />
    </>
  );
}

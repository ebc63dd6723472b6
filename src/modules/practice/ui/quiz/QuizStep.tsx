import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components';
import { useCard } from '@/data/cards';
import { Grade } from '@/data/cards/review-types';
import { useDictionary, type Word } from '@/data/dictionary';
import { createQuestion, type QuizDirection } from '@/data/quiz/questions';
import { createRandom } from '@/lib/random';

import type { RoundControls } from '../../data/use-round';
import { useIsAudioAvailable } from '../../data/use-word-audio';
import { selectDirection } from '../../logic/quiz-direction';
import { RoundHeader } from '../RoundHeader';
import { useScheduleText } from '../use-schedule-text';
import { AnswerFeedback } from './AnswerFeedback';
import { QuizOptions } from './QuizOptions';
import { QuizPrompt } from './QuizPrompt';

interface Selection {
  index: number;
  wordId: string;
  /** Kept, so that a change of connectivity cannot replace an answered question. */
  direction: QuizDirection;
}

export function QuizStep({ word, controls }: { word: Word; controls: RoundControls }) {
  const { t } = useTranslation();
  const { formatInterval } = useScheduleText();
  const dictionary = useDictionary();
  const card = useCard(word.id);
  const isAudioAvailable = useIsAudioAvailable();
  const [seed] = useState(Date.now);
  const [isAudioSkipped, setIsAudioSkipped] = useState(false);
  const [lastSelection, setLastSelection] = useState<Selection | null>(null);

  const { currentIndex, answers, isScheduled } = controls.round;
  const answer = answers[currentIndex];
  const selection = lastSelection?.index === currentIndex ? lastSelection : null;
  const allowsAudio = !isAudioSkipped && isAudioAvailable(word.id);
  const direction = selection?.direction ?? selectDirection(seed + currentIndex, allowsAudio);
  const question = useMemo(
    () =>
      createQuestion({ dictionary, word, direction, random: createRandom(seed + currentIndex) }),
    [currentIndex, dictionary, direction, seed, word],
  );

  function selectOption(wordId: string): void {
    const isAccepted = controls.submitGrade(wordId === word.id ? Grade.Good : Grade.Again);
    if (isAccepted) setLastSelection({ index: currentIndex, wordId, direction });
  }

  const note =
    card && isScheduled
      ? t('practice.quiz.returnsIn', { interval: formatInterval(card.intervalDays) })
      : undefined;

  return (
    <Screen
      testID="quiz-screen"
      header={<RoundHeader controls={controls} />}
      footer={
        answer && (
          <AnswerFeedback
            isCorrect={answer.grade !== Grade.Again}
            word={word}
            note={note}
            onContinue={controls.advance}
          />
        )
      }
    >
      <QuizPrompt
        key={currentIndex}
        question={question}
        onSkipAudio={selection ? undefined : () => setIsAudioSkipped(true)}
      />
      <QuizOptions
        question={question}
        selectedWordId={selection?.wordId ?? null}
        isRevealed={answer !== undefined}
        onSelect={selectOption}
      />
    </Screen>
  );
}

import { useState } from 'react';

import type { QuizQuestion } from '@/data/quiz/questions';
import { AnswerFeedback, QuizOptions, QuizPrompt, useIsAudioAvailable } from '@/modules/practice';

import { StepScreen, type StepProps } from './StepScreen';
import type { QuestionStep } from '../../logic/steps';

interface QuestionViewProps extends StepProps<QuestionStep> {
  isAudioSkipped: boolean;
  onSkipAudio: () => void;
}

interface Answer {
  wordId: string;
  /** Kept, so that a change of connectivity cannot replace an answered question. */
  question: QuizQuestion;
}

/** A four-option question. One whose audio cannot play is asked by its meaning instead. */
export function QuestionView({
  step,
  attempt,
  onComplete,
  isAudioSkipped,
  onSkipAudio,
}: QuestionViewProps) {
  const isAudioAvailable = useIsAudioAvailable();
  const [answer, setAnswer] = useState<Answer | null>(null);
  const { word, direction } = step.question;
  const isReplaced =
    direction === 'audio-to-hanzi' && (isAudioSkipped || !isAudioAvailable(word.id));
  const question = answer?.question ?? {
    ...step.question,
    direction: isReplaced ? 'meaning-to-hanzi' : direction,
  };
  const isCorrect = answer?.wordId === word.id;

  return (
    <StepScreen
      attempt={attempt}
      testID="step-question"
      footer={
        answer && (
          <AnswerFeedback
            isCorrect={isCorrect}
            word={word}
            onContinue={() => onComplete(isCorrect ? [] : [word.id])}
          />
        )
      }
    >
      <QuizPrompt question={question} onSkipAudio={answer ? undefined : onSkipAudio} />
      <QuizOptions
        question={question}
        selectedWordId={answer?.wordId ?? null}
        isRevealed={answer !== null}
        onSelect={(wordId) => setAnswer({ wordId, question })}
      />
    </StepScreen>
  );
}

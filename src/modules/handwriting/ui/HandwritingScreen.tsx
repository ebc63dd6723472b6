import { Stack, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { ExerciseHeader, NotFoundView, Screen } from '@/components';
import { useCards } from '@/data/cards';
import { getWords, useDictionary } from '@/data/dictionary';
import { closeScreen } from '@/lib/navigation';

import { WritingExercise } from './WritingExercise';
import { WritingSummary } from './WritingSummary';
import {
  createWritingSteps,
  selectRoundWords,
  type WritingResult,
  type WritingStep,
} from '../logic/writing-steps';

/** Writes the word `wordId`, or without it a round of words from study. */
export function HandwritingScreen() {
  const { wordId } = useLocalSearchParams<{ wordId?: string }>();
  const dictionary = useDictionary();
  const cards = useCards();

  function createSteps(): WritingStep[] {
    return createWritingSteps(
      wordId
        ? getWords(dictionary, [wordId])
        : selectRoundWords(dictionary.words, (id) => cards.has(id), Math.random),
    );
  }

  const [steps, setSteps] = useState(createSteps);
  const [results, setResults] = useState<WritingResult[]>([]);
  const step = steps[results.length];
  const word = step && dictionary.wordsById.get(step.wordId);

  function restartRound(): void {
    setSteps(createSteps());
    setResults([]);
  }

  if (steps.length === 0) {
    return (
      <Screen>
        <NotFoundView />
      </Screen>
    );
  }
  if (!step || !word) return <WritingSummary results={results} onRestart={restartRound} />;
  return (
    <>
      {/* A stroke from left to right must not be taken for the back gesture. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <WritingExercise
        key={results.length}
        header={
          <ExerciseHeader
            position={results.length + 1}
            total={steps.length}
            onClose={closeScreen}
          />
        }
        step={step}
        word={word}
        onFinish={(attempt) => setResults([...results, { step, attempt }])}
      />
    </>
  );
}

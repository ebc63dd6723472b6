import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState, type ComponentProps } from 'react';

import { NotFoundView, Screen, ScreenHeader } from '@/components';
import { useOwnerId } from '@/data/cards';
import type { ReviewMode } from '@/data/cards/review-types';
import { findList, useDictionary, useListWordIds, type WordList } from '@/data/dictionary';
import { useRuntime } from '@/data/runtime-context';
import { useSyncPause } from '@/data/sync';
import { shuffleItems } from '@/lib/random';
import { useSettings } from '@/lib/settings';

import { EmptyQueue } from './EmptyQueue';
import { useRound } from '../data/use-round';
import { buildQueue } from '../logic/queue';
import { createRound, ROUND_SIZES, type Round } from '../logic/round';
import { FlashcardStep } from './flashcard/FlashcardStep';
import { QuizStep } from './quiz/QuizStep';
import { RoundSummary } from './RoundSummary';

interface ActiveRoundProps extends Omit<ComponentProps<typeof RoundSummary>, 'controls'> {
  initialRound: Round;
  mode: ReviewMode;
}

function ActiveRound({ initialRound, mode, ...summaryProps }: ActiveRoundProps) {
  const controls = useRound(initialRound, mode);
  const { wordIds, currentIndex } = controls.round;
  const word = useDictionary().wordsById.get(wordIds[currentIndex] ?? '');
  // A log that has been sent cannot be undone.
  useSyncPause(word !== undefined || controls.undo !== null);

  if (!word) return <RoundSummary controls={controls} {...summaryProps} />;
  const Step = mode === 'quiz' ? QuizStep : FlashcardStep;
  return <Step word={word} controls={controls} />;
}

interface SessionProps {
  mode: ReviewMode;
  list: WordList | undefined;
  /** Makes the first round extra practice of these words instead of the due ones. */
  extraWordIds: string[] | undefined;
}

function Session({ mode, list, extraWordIds }: SessionProps) {
  const { cards } = useRuntime();
  const { wordsById } = useDictionary();
  const wordIdsByListId = useListWordIds();
  const includesWord = useMemo(() => {
    // A card can come from a device whose release has words that this one lacks.
    const wordIds = list ? new Set(wordIdsByListId[list.id]) : wordsById;
    return (wordId: string) => wordIds.has(wordId);
  }, [list, wordIdsByListId, wordsById]);

  function createDueRound(): Round {
    const { wordIds } = buildQueue(cards.store.getState().cardsByWordId.values(), {
      now: Date.now(),
      dailyNewWordCap: useSettings.getState().dailyNewWordCap,
      includesWord,
    });
    return createRound(wordIds, mode, true);
  }

  const [round, setRound] = useState(() =>
    extraWordIds
      ? createRound([...new Set(extraWordIds)].filter(includesWord), mode, false)
      : createDueRound(),
  );
  const [roundNumber, setRoundNumber] = useState(1);

  function startRound(nextRound: Round): void {
    setRound(nextRound);
    setRoundNumber((number) => number + 1);
  }

  const sharedProps = {
    includesWord,
    onStartDueRound: () => startRound(createDueRound()),
    onStartExtraRound(wordIds: string[]) {
      const shuffledWordIds = shuffleItems(wordIds.slice(0, ROUND_SIZES[mode]), Math.random);
      startRound(createRound(shuffledWordIds, mode, false));
    },
  };
  if (round.wordIds.length === 0) return <EmptyQueue list={list} {...sharedProps} />;
  return <ActiveRound key={roundNumber} initialRound={round} mode={mode} {...sharedProps} />;
}

export function SessionScreen() {
  const parameters = useLocalSearchParams<{ mode?: string; listId?: string; wordIds?: string }>();
  const ownerId = useOwnerId();
  const mode = parameters.mode === 'quiz' ? 'quiz' : 'flashcard';
  const list = parameters.listId ? findList(parameters.listId) : undefined;

  if (parameters.listId && !list) {
    return (
      <Screen header={<ScreenHeader exit="close" />}>
        <NotFoundView />
      </Screen>
    );
  }
  // A round must not outlive its owner: an expired session would grade the guest's cards.
  return (
    <Session
      key={`${ownerId}/${mode}/${list?.id}/${parameters.wordIds}`}
      mode={mode}
      list={list}
      extraWordIds={parameters.wordIds?.toString().split(',')}
    />
  );
}

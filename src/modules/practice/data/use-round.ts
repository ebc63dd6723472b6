import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useOwnerId } from '@/data/cards';
import type { Grade, ReviewMode } from '@/data/cards/review-types';
import { saveReview, undoReview, type SavedReview } from '@/data/cards/reviews';
import { useRuntime } from '@/data/runtime-context';
import { reportError } from '@/lib/monitoring';
import { showToast } from '@/lib/toast';

import { addAnswer, advanceRound, endRound, type Round } from '../logic/round';
import { scheduleCard } from '../logic/scheduler';

interface RoundState {
  round: Round;
  /** The round before the last flashcard grade, with what that grade stored. */
  undoPoint?: { round: Round; review: SavedReview | null };
}

export interface RoundControls {
  round: Round;
  /**
   * Saves `grade` for the current card, or returns false while another grade is being saved.
   * A flashcard then advances; a quiz waits for `advance`.
   */
  submitGrade: (grade: Grade) => boolean;
  advance: () => void;
  end: () => void;
  /** Null when there is no grade to undo. */
  undo: (() => void) | null;
}

export function useRound(initialRound: Round, mode: ReviewMode): RoundControls {
  const { t } = useTranslation();
  const { cards } = useRuntime();
  const ownerId = useOwnerId();
  const [state, setState] = useState<RoundState>({ round: initialRound });
  const { round, undoPoint } = state;
  const handledState = useRef<RoundState | null>(null);

  /** Accepts one transition per state, so that a double tap cannot grade twice. */
  function startTransition(getNextState: () => RoundState | Promise<RoundState>): boolean {
    if (handledState.current === state) return false;
    handledState.current = state;
    Promise.resolve(getNextState()).then(setState, (error: unknown) => {
      handledState.current = null;
      reportError(error);
      showToast(t('practice.saveFailed'), 'error');
    });
    return true;
  }

  async function gradeCurrentCard(grade: Grade): Promise<RoundState> {
    const wordId = round.wordIds[round.currentIndex];
    if (wordId === undefined) return { ...state };
    const reviewedAt = Date.now();
    const request = { logId: randomUUID(), ownerId, wordId, grade, mode, reviewedAt };
    const review = round.isScheduled ? await saveReview(cards, request, scheduleCard) : null;
    const answeredRound = addAnswer(round, { wordId, grade, dueAt: review?.card.dueAt ?? null });
    if (mode === 'quiz') return { round: answeredRound };
    return { round: advanceRound(answeredRound, reviewedAt), undoPoint: { round, review } };
  }

  async function undoLastGrade(point: NonNullable<RoundState['undoPoint']>): Promise<RoundState> {
    if (!point.review || (await undoReview(cards, point.review))) return { round: point.round };
    showToast(t('practice.undoUnavailable'), 'error');
    return { round };
  }

  return {
    round,
    submitGrade: (grade) => startTransition(() => gradeCurrentCard(grade)),
    advance: () => startTransition(() => ({ round: advanceRound(round, Date.now()) })),
    end: () => startTransition(() => ({ round: endRound(round), undoPoint })),
    undo: undoPoint ? () => startTransition(() => undoLastGrade(undoPoint)) : null,
  };
}

import { Grade, type ReviewMode } from '@/data/cards/review-types';

/** The most cards that a round starts with. */
export const ROUND_SIZES: Record<ReviewMode, number> = { flashcard: 30, quiz: 10 };

export interface Answer {
  wordId: string;
  grade: Grade;
  /** The card's new due time. Null in a round that is not scheduled. */
  dueAt: number | null;
}

/** One run of cards, which ends in a summary. */
export interface Round {
  wordIds: readonly string[];
  /** False for extra practice, which writes no card and no log. */
  isScheduled: boolean;
  /** Equals the length of `wordIds` when the round is over. */
  currentIndex: number;
  /** In the order of `wordIds`. */
  answers: readonly Answer[];
}

export interface RoundSummary {
  cardCount: number;
  /** The share of answers other than Again, from 0 to 1. */
  accuracy: number;
  missedWordIds: string[];
}

export function createRound(
  wordIds: readonly string[],
  mode: ReviewMode,
  isScheduled: boolean,
): Round {
  return {
    wordIds: wordIds.slice(0, ROUND_SIZES[mode]),
    isScheduled,
    currentIndex: 0,
    answers: [],
  };
}

export function addAnswer(round: Round, answer: Answer): Round {
  return { ...round, answers: [...round.answers, answer] };
}

/** Moves to the next card. Cards of this round that are due again at `now` come first. */
export function advanceRound(round: Round, now: number): Round {
  const currentIndex = round.answers.length;
  const pendingWordIds = round.wordIds.slice(currentIndex);
  const latestAnswers = new Map(round.answers.map((answer) => [answer.wordId, answer]));
  const returningWordIds = [...latestAnswers.values()]
    .filter(
      ({ wordId, dueAt }) => dueAt !== null && dueAt <= now && !pendingWordIds.includes(wordId),
    )
    .map(({ wordId }) => wordId);
  return {
    ...round,
    currentIndex,
    wordIds: [...round.wordIds.slice(0, currentIndex), ...returningWordIds, ...pendingWordIds],
  };
}

export function endRound(round: Round): Round {
  const currentIndex = round.answers.length;
  return { ...round, currentIndex, wordIds: round.wordIds.slice(0, currentIndex) };
}

export function summarizeRound({ answers }: Round): RoundSummary {
  const misses = answers.filter((answer) => answer.grade === Grade.Again);
  return {
    cardCount: new Set(answers.map((answer) => answer.wordId)).size,
    accuracy: (answers.length - misses.length) / Math.max(1, answers.length),
    missedWordIds: [...new Set(misses.map((answer) => answer.wordId))],
  };
}

import type { Example, Word } from '@/data/dictionary/types';
import type { QuizQuestion } from '@/data/quiz/questions';
import type { TextToken } from '@/lib/text-token';

export interface TeachStep {
  kind: 'teach';
  word: Word;
  example: Example | null;
}

export interface QuestionStep {
  kind: 'question';
  question: QuizQuestion;
}

export interface MatchingStep {
  kind: 'matching';
  /** The order of the column of characters. */
  words: Word[];
  /** The same words, in the order of the column of meanings. */
  meanings: Word[];
}

export interface FillStep {
  kind: 'fill';
  question: QuizQuestion;
  example: Example;
  /** The index of the hidden token. */
  blankIndex: number;
}

export interface OrderStep {
  kind: 'order';
  word: Word;
  example: Example;
  /** The sentence's words after the first, shuffled. */
  tiles: TextToken[];
}

export type ExerciseStep = QuestionStep | MatchingStep | FillStep | OrderStep;
export type Step = TeachStep | ExerciseStep;

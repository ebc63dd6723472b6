import type { TestLevel } from './levels';
import { isCorrect } from './scoring';
import type { TestAttempt, TestQuestion, UnfinishedTest } from './types';

export function createTest(
  { id, level, questions }: { id: string; level: TestLevel; questions: TestQuestion[] },
  now: number,
): UnfinishedTest {
  const deadline = now + level.timeLimitSeconds * 1000;
  return { id, level: level.id, startedAt: now, deadline, questions, currentIndex: 0 };
}

/** Limits `now` to the test's interval, since it can be past the deadline or set back. */
function clampTime({ startedAt, deadline }: UnfinishedTest, now: number): number {
  return Math.min(Math.max(now, startedAt), deadline);
}

export function getRemainingSeconds(test: UnfinishedTest, now: number): number {
  return (test.deadline - clampTime(test, now)) / 1000;
}

export function countUnanswered({ questions }: UnfinishedTest): number {
  return questions.filter(({ selectedWordId }) => selectedWordId === null).length;
}

/** Sets the answer of the current question. From the deadline on, it returns `test` unchanged. */
export function selectAnswer(test: UnfinishedTest, wordId: string, now: number): UnfinishedTest {
  if (now >= test.deadline) return test;
  const questions = test.questions.map((question, index) =>
    index === test.currentIndex ? { ...question, selectedWordId: wordId } : question,
  );
  return { ...test, questions };
}

/** Scores `test`. One that is submitted after its deadline is dated at the deadline. */
export function createAttempt(test: UnfinishedTest, now: number): TestAttempt {
  const takenAt = clampTime(test, now);
  const answers = test.questions.map(({ wordId, direction, selectedWordId }) => ({
    wordId,
    direction,
    selectedWordId,
  }));
  return {
    id: test.id,
    level: test.level,
    score: answers.filter(isCorrect).length,
    total: answers.length,
    answers,
    durationSeconds: Math.floor((takenAt - test.startedAt) / 1000),
    takenAt,
  };
}

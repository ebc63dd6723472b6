import type { Schemas } from '@/lib/api/client';

export type TestAttempt = Schemas['TestAttempt'];
export type TestAnswer = Schemas['TestAnswer'];
export type SectionName = 'listening' | 'reading';

export interface TestQuestion extends TestAnswer {
  /** Four ids in display order, of which only `wordId` is correct. */
  optionWordIds: string[];
}

/** A test that has started and is not submitted. Times are epoch milliseconds on this device. */
export interface UnfinishedTest {
  /** Becomes the id of the attempt. */
  id: string;
  level: string;
  startedAt: number;
  deadline: number;
  questions: TestQuestion[];
  currentIndex: number;
}

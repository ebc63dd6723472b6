import type { SectionName, TestAnswer, TestAttempt } from './types';

export interface Section {
  name: SectionName;
  /** `index` is the question's index in the whole test. */
  entries: { index: number; answer: TestAnswer }[];
  score: number;
}

const SECTION_NAMES: SectionName[] = ['listening', 'reading'];

export function isCorrect({ wordId, selectedWordId }: TestAnswer): boolean {
  return selectedWordId === wordId;
}

export function getSectionName({ direction }: TestAnswer): SectionName {
  return direction === 'audio-to-hanzi' ? 'listening' : 'reading';
}

export function isListening(answer: TestAnswer): boolean {
  return getSectionName(answer) === 'listening';
}

/** Returns the sections that have at least one of `answers`. */
export function groupBySection(answers: readonly TestAnswer[]): Section[] {
  return SECTION_NAMES.flatMap((name) => {
    const entries = answers
      .map((answer, index) => ({ index, answer }))
      .filter(({ answer }) => getSectionName(answer) === name);
    const score = entries.filter(({ answer }) => isCorrect(answer)).length;
    return entries.length > 0 ? [{ name, entries, score }] : [];
  });
}

/** Returns the highest share of correct answers, or null. Reading-only attempts do not count. */
export function getBestRatio(attempts: readonly TestAttempt[], levelId: string): number | null {
  const ratios = attempts
    .filter(({ level, answers }) => level === levelId && answers.some(isListening))
    .map(({ score, total }) => score / total);
  return ratios.length > 0 ? Math.max(...ratios) : null;
}

export function getVerdict({ score, total }: TestAttempt): 'perfect' | 'high' | 'medium' | 'low' {
  if (score === total) return 'perfect';
  if (score >= 0.8 * total) return 'high';
  return score >= 0.6 * total ? 'medium' : 'low';
}

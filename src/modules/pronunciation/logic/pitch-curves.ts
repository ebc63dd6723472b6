/** Pitch curves as evenly spaced levels on Chao's scale, from 1 (low) to 5 (high). */
import type { Tone } from '@/lib/pinyin';
import { calculateMean } from '@/lib/statistics';

import { NEUTRAL_TONE } from './spoken-syllables';
import type { JudgedSyllable } from './verdicts';

export const LEVEL_RANGE = { minimum: 0.7, maximum: 5.3 };

const SEMITONES_PER_LEVEL = 2.3;
const POINT_COUNT = 24;

/** The control values of a cubic Bézier curve. */
type Shape = readonly [number, number, number, number];

const FINAL_SHAPES: Record<Tone, Shape> = {
  1: [4.8, 4.8, 4.8, 4.8],
  2: [2.6, 2.2, 3.2, 4.9],
  3: [2.6, 0.3, 0.5, 3.4],
  4: [5, 4.6, 3, 1.1],
  5: [3, 3, 3, 3],
};

/** Before another syllable, a third tone stays low and a fourth tone stops halfway. */
const NON_FINAL_SHAPES: Partial<Record<Tone, Shape>> = {
  3: [2.3, 1.5, 1.1, 1.1],
  4: [5, 4.7, 3.6, 2.3],
};

const NEUTRAL_SHAPES_BY_PREVIOUS_TONE: Partial<Record<Tone, Shape>> = {
  1: [2.8, 2.5, 2.2, 2],
  2: [3.6, 3.3, 3, 2.7],
  3: [3.4, 3.6, 3.8, 3.8],
  4: [1.7, 1.4, 1.2, 1.1],
};

function sampleShape([first, second, third, fourth]: Shape): number[] {
  return Array.from({ length: POINT_COUNT }, (_, index) => {
    const t = index / (POINT_COUNT - 1);
    const u = 1 - t;
    return u ** 3 * first + 3 * u ** 2 * t * second + 3 * u * t ** 2 * third + t ** 3 * fourth;
  });
}

export function getCitationCurve(tone: Tone): number[] {
  return sampleShape(FINAL_SHAPES[tone]);
}

/** Returns one curve per syllable of a word whose spoken tones are `tones`. */
export function getExpectedCurves(tones: readonly Tone[]): number[][] {
  return tones.map((tone, index) => {
    const previousTone = tones[index - 1];
    const neutralShape =
      tone === NEUTRAL_TONE && previousTone ? NEUTRAL_SHAPES_BY_PREVIOUS_TONE[previousTone] : null;
    const nonFinalShape = index < tones.length - 1 ? NON_FINAL_SHAPES[tone] : null;
    return sampleShape(neutralShape ?? nonFinalShape ?? FINAL_SHAPES[tone]);
  });
}

/**
 * Returns the learner's curves. One word does not reveal a voice's range, so all curves share the
 * offset that centers the correct syllables, or else all of them, on their expected curves.
 */
export function getLearnerCurves(syllables: readonly JudgedSyllable[]): number[][] {
  const expectedCurves = getExpectedCurves(syllables.map(({ tone }) => tone));
  const allSemitones = syllables.flatMap(({ semitones }) => semitones);
  const [lowest, highest] = [Math.min(...allSemitones), Math.max(...allSemitones)];
  const { minimum, maximum } = LEVEL_RANGE;
  const semitonesPerLevel = Math.max(SEMITONES_PER_LEVEL, (highest - lowest) / (maximum - minimum));

  const hasCorrectSyllable = syllables.some(({ verdict }) => verdict === 'correct');
  const offsets = syllables.flatMap(({ semitones, verdict }, index) =>
    semitones.length > 0 && (verdict === 'correct' || !hasCorrectSyllable)
      ? [calculateMean(expectedCurves[index] ?? []) - calculateMean(semitones) / semitonesPerLevel]
      : [],
  );
  const offset = Math.min(
    Math.max(calculateMean(offsets), minimum - lowest / semitonesPerLevel),
    maximum - highest / semitonesPerLevel,
  );
  return syllables.map(({ semitones }) =>
    semitones.map((value) => offset + value / semitonesPerLevel),
  );
}

import type { Tone } from '@/lib/pinyin';

import { hasSandhi, NEUTRAL_TONE, type SpokenSyllable } from './spoken-syllables';

type FullTone = Exclude<Tone, typeof NEUTRAL_TONE>;

export interface SyllableMeasurement {
  heardTone: FullTone | null;
  semitones: number[];
}

export type Verdict = 'correct' | 'incorrect' | 'unsure' | 'neutral';

export interface JudgedSyllable extends SpokenSyllable, SyllableMeasurement {
  verdict: Verdict;
}

export interface Tip {
  name: 'flat' | 'rising' | 'risingEarly' | 'dipping' | 'low' | 'lower' | 'falling' | 'sandhi';
  syllableText: string;
}

function getVerdict(expectedTone: Tone, heardTone: FullTone | null): Verdict {
  if (expectedTone === NEUTRAL_TONE) return 'neutral';
  if (heardTone === null) return 'unsure';
  return heardTone === expectedTone ? 'correct' : 'incorrect';
}

export function judgeSyllables(
  syllables: readonly SpokenSyllable[],
  measurements: readonly SyllableMeasurement[],
): JudgedSyllable[] {
  return syllables.map((syllable, index) => {
    const measurement = measurements[index] ?? { heardTone: null, semitones: [] };
    return {
      ...syllable,
      ...measurement,
      verdict: getVerdict(syllable.tone, measurement.heardTone),
    };
  });
}

export function getWordVerdict(syllables: readonly JudgedSyllable[]): Exclude<Verdict, 'neutral'> {
  if (syllables.some(({ verdict }) => verdict === 'incorrect')) return 'incorrect';
  return syllables.some(({ verdict }) => verdict === 'unsure') ? 'unsure' : 'correct';
}

function getTipName(syllable: JudgedSyllable, isFinal: boolean): Tip['name'] {
  const { tone, heardTone } = syllable;
  if (hasSandhi(syllable)) return 'sandhi';
  if (tone === 1) return 'flat';
  if (tone === 2) return heardTone === 3 ? 'risingEarly' : 'rising';
  if (tone === 4) return 'falling';
  if (!isFinal) return 'low';
  return heardTone === 2 ? 'lower' : 'dipping';
}

/** Returns the tip for the first incorrect syllable, or null when there is none. */
export function selectTip(syllables: readonly JudgedSyllable[]): Tip | null {
  const syllable = syllables.find(({ verdict }) => verdict === 'incorrect');
  if (!syllable) return null;
  return { name: getTipName(syllable, syllable === syllables.at(-1)), syllableText: syllable.text };
}

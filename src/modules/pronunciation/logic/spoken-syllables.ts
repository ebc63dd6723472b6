import { ERHUA_SYLLABLE, splitPinyin, type PinyinReading, type Tone } from '@/lib/pinyin';

export const NEUTRAL_TONE = 5;
const MAXIMUM_SYLLABLE_COUNT = 2;

export interface SpokenSyllable {
  /** As printed, with its tone mark and any erhua. */
  text: string;
  writtenTone: Tone;
  /** The tone after sandhi. */
  tone: Tone;
}

/** The printed pinyin already shows the sandhi of 一 and 不, so only third tones change here. */
export function getSpokenSyllables(word: PinyinReading): SpokenSyllable[] {
  const syllableCount = word.syllables.filter((syllable) => syllable !== ERHUA_SYLLABLE).length;
  const parts = splitPinyin(word).slice(0, syllableCount);
  return parts.map(({ text, tone }, index) => ({
    text: text.replace(/^[\s'-]+/, ''),
    writtenTone: tone,
    tone: tone === 3 && parts[index + 1]?.tone === 3 ? 2 : tone,
  }));
}

/** True for one word of one or two syllables that starts with a full tone. */
export function canPracticeTones(word: PinyinReading): boolean {
  const syllables = getSpokenSyllables(word);
  return (
    syllables.length <= MAXIMUM_SYLLABLE_COUNT &&
    syllables[0]?.tone !== NEUTRAL_TONE &&
    !word.pinyin.includes('…')
  );
}

export function hasSandhi({ tone, writtenTone }: SpokenSyllable): boolean {
  return tone !== writtenTone;
}

/** A listener may name the tone that was spoken, or the written one that sandhi changed. */
export function isAcceptedTone(syllable: SpokenSyllable, tone: Tone | undefined): boolean {
  return tone === syllable.tone || tone === syllable.writtenTone;
}

export type Tone = 1 | 2 | 3 | 4 | 5;

export interface PinyinReading {
  /** As printed, with tone marks: `diànnǎo`. */
  pinyin: string;
  /** One numbered syllable per character: `['dian4', 'nao3']`. Erhua is `r5`, and ü is `v`. */
  syllables: readonly string[];
}

export const ERHUA_SYLLABLE = 'r5';

export function getTone(syllable: string): Tone {
  return Number(syllable.at(-1)) as Tone;
}

/**
 * Splits the printed pinyin into one part per spoken syllable. A part keeps the separator before
 * it, erhua joins the previous part, and a variant reading after `/` is a last, neutral part.
 */
export function splitPinyin({ pinyin, syllables }: PinyinReading): { text: string; tone: Tone }[] {
  const parts: { text: string; tone: Tone }[] = [];
  let remainder = pinyin;
  for (const syllable of syllables) {
    const separatorLength = remainder.search(/[^\s'…-]/);
    const text = remainder.slice(0, separatorLength + syllable.length - 1);
    remainder = remainder.slice(text.length);
    const previousPart = parts.at(-1);
    if (syllable === ERHUA_SYLLABLE && previousPart) previousPart.text += text;
    else parts.push({ text, tone: getTone(syllable) });
  }
  return remainder ? [...parts, { text: remainder, tone: 5 }] : parts;
}

export type FontWeight = 400 | 500 | 600 | 700 | 800;
export type Script = 'latin' | 'thai' | 'han';

export const textVariants = {
  display: { size: 36, weight: 800 },
  title: { size: 26, weight: 800 },
  heading: { size: 22, weight: 800 },
  section: { size: 18, weight: 700 },
  cardTitle: { size: 16, weight: 600 },
  body: { size: 16, weight: 400 },
  label: { size: 14, weight: 600 },
  secondary: { size: 14, weight: 400 },
  overline: { size: 12, weight: 600 },
  caption: { size: 12, weight: 400 },
  hanziSentence: { size: 21, weight: 400 },
  hanziCard: { size: 92, weight: 400 },
} as const satisfies Record<string, { size: number; weight: FontWeight }>;

export type TextVariant = keyof typeof textVariants;

/** The bundled font file for each script and weight. The content build writes these files. */
export const fontFamilies: Record<Script, Record<FontWeight, string>> = {
  latin: {
    400: 'Inter_400Regular',
    500: 'Inter_500Medium',
    600: 'Inter_600SemiBold',
    700: 'Inter_700Bold',
    800: 'Inter_800ExtraBold',
  },
  thai: {
    400: 'NotoSansThai_400Regular',
    500: 'NotoSansThai_500Medium',
    600: 'NotoSansThai_600SemiBold',
    700: 'NotoSansThai_700Bold',
    800: 'NotoSansThai_700Bold',
  },
  han: {
    400: 'NotoSansSC_400Regular',
    500: 'NotoSansSC_400Regular',
    600: 'NotoSansSC_700Bold',
    700: 'NotoSansSC_700Bold',
    800: 'NotoSansSC_700Bold',
  },
};

export interface ScriptRun {
  script: Script;
  text: string;
}

const THAI_RANGE = '\\u0e00-\\u0e7f';
const HAN_RANGES = '\\u3000-\\u303f\\u3400-\\u9fff\\uff00-\\uffef';
const SCRIPT_RUN_PATTERN = new RegExp(
  `([${THAI_RANGE}]+)|([${HAN_RANGES}]+)|[^${THAI_RANGE}${HAN_RANGES}]+`,
  'g',
);

/** Splits `text` by script, because React Native has no fallback list for bundled fonts. */
export function splitByScript(text: string): ScriptRun[] {
  return [...text.matchAll(SCRIPT_RUN_PATTERN)].map(([run, thaiRun, hanRun]) => ({
    text: run,
    script: thaiRun ? 'thai' : hanRun ? 'han' : 'latin',
  }));
}

/** Thai stacks marks above and below its letters, so it needs taller lines. */
export function calculateLineHeight(fontSize: number, containsThai: boolean): number {
  const latinRatio = fontSize >= 22 ? 1.25 : 1.4;
  return Math.round(fontSize * (containsThai ? 1.55 : latinRatio));
}

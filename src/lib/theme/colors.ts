/** Fills that carry white text, and the text on them. They are the same in both schemes. */
const fixedColors = {
  primaryFill: '#047857',
  premiumFill: '#6D28D9',
  dangerFill: '#DC2626',
  progressFill: '#10B981',
  learnerBubble: '#2563EB',
  onFill: '#FFFFFF',
  onFillAccent: '#A7F3D0',
  onFillWarning: '#FCD34D',
  onFillTrack: 'rgba(255, 255, 255, 0.22)',
  fillOverlay: 'rgba(0, 0, 0, 0.16)',
  watermark: 'rgba(255, 255, 255, 0.07)',
  black: '#000000',
  scrim: 'rgba(0, 0, 0, 0.5)',
  transparent: 'transparent',
};

const lightColors = {
  ...fixedColors,
  background: '#F9FAFB',
  surface: '#FFFFFF',
  surfaceMuted: '#F0F2F5',
  surfaceRaised: '#FFFFFF',
  border: '#E5E7EB',
  borderStrong: '#858D9B',
  text: '#111827',
  textSecondary: '#4B5563',
  primary: '#047857',
  primarySubtle: '#E3F8EE',
  warning: '#92400E',
  warningSubtle: '#FEF5DC',
  danger: '#B91C1C',
  dangerSubtle: '#FEECEC',
  info: '#1D4ED8',
  infoSubtle: '#E6EFFE',
  premium: '#6D28D9',
  premiumSubtle: '#F0EBFE',
  pitchTarget: '#A7F3D0',
  tone1: '#DC2626',
  tone2: '#047857',
  tone3: '#2563EB',
  tone4: '#7C3AED',
  tone5: '#6B7280',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;
export type ColorScheme = 'light' | 'dark';

const darkColors: Colors = {
  ...fixedColors,
  background: '#0B1220',
  surface: '#172033',
  surfaceMuted: '#232E44',
  surfaceRaised: '#3A4760',
  border: '#2B364B',
  borderStrong: '#6B7890',
  text: '#F9FAFB',
  textSecondary: '#B6BDC9',
  primary: '#6EE7B7',
  primarySubtle: '#0C3B30',
  warning: '#FCD34D',
  warningSubtle: '#33280F',
  danger: '#F87171',
  dangerSubtle: '#3B1519',
  info: '#93C5FD',
  infoSubtle: '#14284B',
  premium: '#C4B5FD',
  premiumSubtle: '#2A1F4D',
  pitchTarget: '#11694F',
  tone1: '#F87171',
  tone2: '#6EE7B7',
  tone3: '#93C5FD',
  tone4: '#C4B5FD',
  tone5: '#9CA3AF',
};

export const colorsByScheme: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };

export const gradients = {
  hero: ['#05835E', '#064E3B'],
  premium: ['#4F46E5', '#6B3FA0'],
  advanced: ['#273449', '#0F172A'],
} as const;

export type GradientName = keyof typeof gradients;

/** A text color with the subtle fill that it is readable on. */
export const accents = {
  primary: { foreground: 'primary', background: 'primarySubtle' },
  warning: { foreground: 'warning', background: 'warningSubtle' },
  danger: { foreground: 'danger', background: 'dangerSubtle' },
  info: { foreground: 'info', background: 'infoSubtle' },
  premium: { foreground: 'premium', background: 'premiumSubtle' },
  neutral: { foreground: 'textSecondary', background: 'surfaceMuted' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Accent = keyof typeof accents;

/** Returns accents in rotation, to tell the items of a grid apart. */
export function getAccentByIndex(index: number): Accent {
  const rotation = ['primary', 'warning', 'info', 'premium'] as const;
  return rotation[index % rotation.length] ?? 'primary';
}

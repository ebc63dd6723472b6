import type { Language } from './languages';

export interface Formatters {
  formatNumber: (value: number) => string;
  /** Formats with one decimal, as spoken levels are shown. */
  formatLevel: (level: number) => string;
  /** Formats a `ratio` from 0 to 1, rounded down so that 100% means all. */
  formatPercent: (ratio: number) => string;
  formatDate: (time: number | string) => string;
  formatDateTime: (time: number | string) => string;
}

export function createFormatters(language: Language): Formatters {
  const numberFormat = new Intl.NumberFormat(language);
  const levelFormat = new Intl.NumberFormat(language, {
    minimumFractionDigits: 1,
    maximumFractionDigits: 1,
  });
  const percentFormat = new Intl.NumberFormat(language, { style: 'percent' });
  const dateFormat = new Intl.DateTimeFormat(language, { dateStyle: 'medium' });
  const dateTimeFormat = new Intl.DateTimeFormat(language, {
    dateStyle: 'medium',
    timeStyle: 'short',
  });
  return {
    formatNumber: (value) => numberFormat.format(value),
    formatLevel: (level) => levelFormat.format(level),
    // The epsilon keeps 0.29, which is 28.999… after multiplication, at 29%.
    formatPercent: (ratio) => percentFormat.format(Math.floor(ratio * 100 + 1e-9) / 100),
    formatDate: (time) => dateFormat.format(new Date(time)),
    formatDateTime: (time) => dateTimeFormat.format(new Date(time)),
  };
}

/** Formats `totalSeconds` as minutes and seconds, such as `7:05`. */
export function formatDuration(totalSeconds: number): string {
  const wholeSeconds = Math.max(0, Math.ceil(totalSeconds));
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}

export const LANGUAGES = ['en', 'es', 'vi', 'th', 'id'] as const;

export type Language = (typeof LANGUAGES)[number];
export type LocalizedText = Record<Language, string>;

/** Each language's name in that language. */
export const LANGUAGE_NAMES: LocalizedText = {
  en: 'English',
  es: 'Español',
  vi: 'Tiếng Việt',
  th: 'ไทย',
  id: 'Bahasa Indonesia',
};

/** Returns the first supported language among the device's `languageCodes`, or English. */
export function selectLanguage(languageCodes: (string | null)[]): Language {
  for (const languageCode of languageCodes) {
    // Android 14 and earlier report Indonesian by its obsolete code.
    const currentCode = languageCode === 'in' ? 'id' : languageCode;
    const language = LANGUAGES.find((candidate) => candidate === currentCode);
    if (language) return language;
  }
  return 'en';
}

import { useLocales } from 'expo-localization';

import { useSettings } from '@/lib/settings';

import { selectLanguage, type Language } from './languages';

export function useDeviceLanguage(): Language {
  return selectLanguage(useLocales().map((locale) => locale.languageCode));
}

/** Returns the language of labels and titles: the learner's choice, or else the device's. */
export function useInterfaceLanguage(): Language {
  const deviceLanguage = useDeviceLanguage();
  return useSettings((settings) => settings.interfaceLanguage) ?? deviceLanguage;
}

/** Returns the language of meanings, translations and explanations. */
export function useMeaningLanguage(): Language {
  const interfaceLanguage = useInterfaceLanguage();
  return useSettings((settings) => settings.meaningLanguage) ?? interfaceLanguage;
}

import { createFormatters, type Formatters } from './formatters';
import type { Language } from './languages';
import { useInterfaceLanguage } from './use-language';

// Intl formatters are slow to construct on Hermes, so list rows share one set per language.
const formattersByLanguage = new Map<Language, Formatters>();

export function useFormatters(): Formatters {
  const language = useInterfaceLanguage();
  const formatters = formattersByLanguage.get(language) ?? createFormatters(language);
  formattersByLanguage.set(language, formatters);
  return formatters;
}

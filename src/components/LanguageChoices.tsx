import { LANGUAGE_NAMES, LANGUAGES, type Language, type LocalizedText } from '@/lib/i18n';

import { ChoiceRow } from './ListRow';
import { RowGroup } from './RowGroup';

const GREETINGS: LocalizedText = {
  en: 'hello',
  es: 'hola',
  vi: 'xin chào',
  th: 'สวัสดี',
  id: 'halo',
};

interface LanguageChoicesProps {
  selectedLanguage: Language;
  onSelect: (language: Language) => void;
  /** `meaning` shows a sample meaning beside each language. */
  purpose: 'interface' | 'meaning';
}

export function LanguageChoices({ selectedLanguage, onSelect, purpose }: LanguageChoicesProps) {
  return (
    <RowGroup role="radiogroup">
      {LANGUAGES.map((language) => (
        <ChoiceRow
          key={language}
          label={LANGUAGE_NAMES[language]}
          detail={purpose === 'meaning' ? `你好 · ${GREETINGS[language]}` : undefined}
          isSelected={language === selectedLanguage}
          onPress={() => onSelect(language)}
          testID={`${purpose}-language-${language}`}
        />
      ))}
    </RowGroup>
  );
}

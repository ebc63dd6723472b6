import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  LANGUAGE_NAMES,
  useDeviceLanguage,
  useInterfaceLanguage,
  useMeaningLanguage,
  type Language,
} from '@/lib/i18n';
import { updateSettings } from '@/lib/settings';

import { LanguageChoices } from './LanguageChoices';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

/** A row that shows a language setting and opens a sheet to change it. */
export function LanguageRow({ purpose }: { purpose: 'interface' | 'meaning' }) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const deviceLanguage = useDeviceLanguage();
  const language = { interface: useInterfaceLanguage(), meaning: useMeaningLanguage() }[purpose];
  const title = t(`common.${purpose}Language`);

  function selectLanguage(newLanguage: Language): void {
    if (purpose === 'meaning') updateSettings({ meaningLanguage: newLanguage });
    // Choosing the device's language goes back to following the device.
    else updateSettings({ interfaceLanguage: newLanguage === deviceLanguage ? null : newLanguage });
    setIsSheetVisible(false);
  }

  return (
    <>
      <ListRow
        icon={purpose === 'interface' ? 'globe' : 'book-open'}
        accent={purpose === 'interface' ? 'primary' : 'info'}
        label={title}
        value={LANGUAGE_NAMES[language]}
        onPress={() => setIsSheetVisible(true)}
        testID={`${purpose}-language`}
      />
      <Sheet isVisible={isSheetVisible} title={title} onClose={() => setIsSheetVisible(false)}>
        <LanguageChoices purpose={purpose} selectedLanguage={language} onSelect={selectLanguage} />
      </Sheet>
    </>
  );
}

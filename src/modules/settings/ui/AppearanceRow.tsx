import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceRow, ListRow, RowGroup, Sheet } from '@/components';
import { updateSettings, useSettings, type Appearance } from '@/lib/settings';

const APPEARANCES: Appearance[] = ['system', 'light', 'dark'];

export function AppearanceRow() {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const currentAppearance = useSettings((settings) => settings.appearance);
  const title = t('settings.appearance.title');

  function selectAppearance(appearance: Appearance): void {
    updateSettings({ appearance });
    setIsSheetVisible(false);
  }

  return (
    <>
      <ListRow
        icon="moon"
        accent="premium"
        label={title}
        value={t(`settings.appearance.${currentAppearance}`)}
        onPress={() => setIsSheetVisible(true)}
        testID="appearance"
      />
      <Sheet isVisible={isSheetVisible} title={title} onClose={() => setIsSheetVisible(false)}>
        <RowGroup role="radiogroup">
          {APPEARANCES.map((appearance) => (
            <ChoiceRow
              key={appearance}
              label={t(`settings.appearance.${appearance}`)}
              isSelected={appearance === currentAppearance}
              onPress={() => selectAppearance(appearance)}
              testID={`appearance-${appearance}`}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}

import { useTranslation } from 'react-i18next';

import { LanguageRow, RowGroup, Screen, ScreenHeader } from '@/components';

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen testID="settings-screen" header={<ScreenHeader title={t('common.settings')} />}>
      <RowGroup>
        <LanguageRow purpose="interface" />
        <LanguageRow purpose="meaning" />
      </RowGroup>
    </Screen>
  );
}

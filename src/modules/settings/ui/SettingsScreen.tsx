import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { LanguageRow, ListRow, RowGroup, Screen, ScreenHeader, Text } from '@/components';
import { useUserId } from '@/data/account';
import { APP_VERSION } from '@/lib/app-version';
import { SubscriptionRow } from '@/modules/billing';
import { DailyCapRow, ReminderRows } from '@/modules/practice';
import { SyncRow } from '@/modules/sync';

import { DeleteAccountRow, ResetRow, SignOutRow } from './AccountActionRows';
import { AccountHero } from './AccountHero';
import { AppearanceRow } from './AppearanceRow';
import { ExportRow } from './ExportRow';

const ABOUT_PAGES = [
  { name: 'privacy', icon: 'lock' },
  { name: 'terms', icon: 'file-text' },
  { name: 'acknowledgements', icon: 'heart' },
] as const;

export function SettingsScreen() {
  const { t } = useTranslation();
  const isSignedIn = useUserId() !== null;
  return (
    <Screen testID="settings-screen" header={<ScreenHeader title={t('common.settings')} />}>
      <AccountHero />
      <RowGroup>
        <SubscriptionRow />
        {isSignedIn && <SyncRow />}
      </RowGroup>
      <RowGroup title={t('settings.groups.study')}>
        <DailyCapRow />
        <ReminderRows />
      </RowGroup>
      <RowGroup title={t('settings.groups.app')}>
        <LanguageRow purpose="interface" />
        <LanguageRow purpose="meaning" />
        <AppearanceRow />
        <ListRow
          icon="download"
          accent="warning"
          label={t('settings.offlineAudio')}
          onPress={() => router.push('/settings/offline-audio')}
          testID="open-offline-audio"
        />
      </RowGroup>
      <RowGroup title={t('settings.groups.data')}>
        <ExportRow />
        <ResetRow />
      </RowGroup>
      <RowGroup title={t('settings.groups.about')}>
        {ABOUT_PAGES.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            accent="neutral"
            label={t(`legal.${name}.title`)}
            onPress={() => router.push(`/settings/${name}`)}
            testID={`open-${name}`}
          />
        ))}
      </RowGroup>
      {isSignedIn && (
        <RowGroup title={t('settings.groups.account')}>
          <SignOutRow />
          <DeleteAccountRow />
        </RowGroup>
      )}
      <Text variant="caption" color="textSecondary" align="center" testID="app-version">
        {t('settings.version', { version: APP_VERSION })}
      </Text>
    </Screen>
  );
}

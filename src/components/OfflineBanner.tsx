import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '@/lib/services';
import { spacing } from '@/lib/theme';

import { Notice } from './Notice';

export function OfflineBanner() {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return (
    <View style={styles.banner}>
      <Notice icon="wifi-off" accent="neutral" message={t('common.offlineBanner')} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});

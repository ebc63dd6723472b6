import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Hero, IconButton, Text } from '@/components';
import { closeScreen, type PaywallReason } from '@/lib/navigation';
import { spacing } from '@/lib/theme';

import { PAYWALL_REASONS } from './paywall-reasons';

export function PaywallHero({ reason }: { reason: PaywallReason }) {
  const { t } = useTranslation();
  return (
    <Hero
      isFullBleed
      gradient="premium"
      watermark={PAYWALL_REASONS[reason].glyph}
      style={styles.hero}
    >
      <View style={styles.closeButton}>
        <IconButton
          icon="x"
          variant="onFill"
          label={t('common.close')}
          onPress={closeScreen}
          testID="close-screen"
        />
      </View>
      <Text variant="title" color="onFill" role="heading" style={styles.title}>
        {t(`billing.titles.${reason}`)}
      </Text>
    </Hero>
  );
}

const styles = StyleSheet.create({
  hero: { gap: 0 },
  closeButton: { marginLeft: -spacing.md },
  title: { maxWidth: 310 },
});

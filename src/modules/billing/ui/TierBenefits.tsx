import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Row, Text } from '@/components';
import type { PaidTier } from '@/lib/services';
import { spacing } from '@/lib/theme';

import { TIERS } from '../logic/plans';

export function TierBenefits({ tier }: { tier: PaidTier }) {
  const { t } = useTranslation();
  const { monthlyMinutes, talkMinutes, features } = TIERS[tier];
  return (
    <View style={styles.list}>
      <Row gap="sm" align="baseline">
        <Text variant="title" size={28}>
          {String(monthlyMinutes)}
        </Text>
        <Text variant="secondary" color="textSecondary" style={styles.label}>
          {t('billing.minutesPerMonth')}
        </Text>
      </Row>
      {features.map((feature) => (
        <Row key={feature} gap="sm">
          <Icon name="check" size={16} color="primary" />
          <Text variant="secondary" style={styles.label}>
            {t(`billing.features.${feature}`, { minutes: talkMinutes })}
          </Text>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.xs },
  label: { flex: 1 },
});

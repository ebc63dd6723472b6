import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Card, Celebration, Screen, Text } from '@/components';
import { triggerHaptic } from '@/lib/haptics';
import { closeScreen } from '@/lib/navigation';
import type { PaidTier } from '@/lib/services';
import { spacing } from '@/lib/theme';

import { TierBenefits } from './TierBenefits';
import { TIERS } from '../logic/plans';

interface ActivatedViewProps {
  tier: PaidTier;
  source: 'purchase' | 'restore';
}

export function ActivatedView({ tier, source }: ActivatedViewProps) {
  const { t } = useTranslation();
  useEffect(() => triggerHaptic('success'), []);

  return (
    <Screen
      testID="plan-activated"
      contentStyle={styles.content}
      footer={
        <Button
          variant="premium"
          label={t('common.continue')}
          onPress={closeScreen}
          testID="continue"
        />
      }
    >
      <Celebration icon="star" />
      <Text variant="title" role="heading" align="center" aria-live="polite">
        {t(`billing.activated.${source}`, { tier: TIERS[tier].name })}
      </Text>
      <Card>
        <TierBenefits tier={tier} />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', gap: spacing.xl },
});

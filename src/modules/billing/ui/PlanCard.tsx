import { useTranslation } from 'react-i18next';

import { Badge, Card, Icon, Row, Text } from '@/components';
import type { Offer, PaidTier } from '@/lib/services';
import { createStyles, shadows, spacing } from '@/lib/theme';

import { TierBenefits } from './TierBenefits';
import { TIERS } from '../logic/plans';

interface PlanCardProps {
  tier: PaidTier;
  /** Undefined when the store gives no price. */
  offer: Offer | undefined;
  isSelected: boolean;
  isCurrent: boolean;
  onPress: () => void;
}

export function PlanCard({ tier, offer, isSelected, isCurrent, onPress }: PlanCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      testID={`plan-${tier}`}
      style={[styles.card, isSelected && styles.selected]}
    >
      <Row wraps gap="xs" justify="space-between">
        <Row gap="sm">
          <Icon
            name={isSelected ? 'check-circle' : 'circle'}
            size={22}
            color={isSelected ? 'premium' : 'borderStrong'}
          />
          <Text variant="section">{TIERS[tier].name}</Text>
          {isCurrent && (
            <Badge accent="premium" label={t('billing.currentPlan')} testID="current-plan" />
          )}
        </Row>
        {offer && (
          <Row gap="xs" align="baseline">
            <Text weight={700}>{offer.displayPrice}</Text>
            <Text variant="secondary" color="textSecondary">
              {t(`billing.perPeriod.${offer.period}`)}
            </Text>
          </Row>
        )}
      </Row>
      <TierBenefits tier={tier} />
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  card: { gap: spacing.xs },
  selected: { boxShadow: `0 0 0 2px ${colors.premium}, ${shadows.raised}` },
}));

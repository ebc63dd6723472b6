import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '@/components';
import { triggerHaptic } from '@/lib/haptics';
import { useFormatters } from '@/lib/i18n';
import type { Offer, PaidTier, Plan } from '@/lib/services';
import { spacing } from '@/lib/theme';

import { PlanCard } from './PlanCard';
import { calculateYearlySaving, findOffer, isSamePlan, listTiers } from '../logic/plans';

interface PlanPickerProps {
  offers: Offer[];
  firstTier: PaidTier;
  selectedPlan: Plan;
  currentPlan: Plan | null;
  onSelect: (plan: Plan) => void;
}

export function PlanPicker({
  offers,
  firstTier,
  selectedPlan,
  currentPlan,
  onSelect,
}: PlanPickerProps) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const saving = calculateYearlySaving(offers, selectedPlan.tier);
  const yearlyLabel = saving
    ? t('billing.yearlyWithSaving', { percent: formatPercent(saving) })
    : t('billing.periods.yearly');

  function selectPlan(plan: Plan): void {
    triggerHaptic('selection');
    onSelect(plan);
  }

  return (
    <>
      {offers.length > 0 && (
        <SegmentedControl
          segments={[
            { value: 'monthly', label: t('billing.periods.monthly') },
            { value: 'yearly', label: yearlyLabel },
          ]}
          selectedValue={selectedPlan.period}
          onChange={(period) => selectPlan({ ...selectedPlan, period })}
        />
      )}
      <View role="radiogroup" aria-label={t('billing.plans')} style={styles.cards}>
        {listTiers(firstTier).map((tier) => {
          const plan = { ...selectedPlan, tier };
          return (
            <PlanCard
              key={tier}
              tier={tier}
              offer={findOffer(offers, plan)}
              isSelected={tier === selectedPlan.tier}
              isCurrent={currentPlan !== null && isSamePlan(currentPlan, plan)}
              onPress={() => selectPlan(plan)}
            />
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
});

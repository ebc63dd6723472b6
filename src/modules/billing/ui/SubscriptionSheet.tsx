import { useTranslation } from 'react-i18next';

import { Button, ProgressBar, Sheet, Text } from '@/components';
import type { Entitlement } from '@/data/account';
import { useFormatters } from '@/lib/i18n';
import { openPaywall } from '@/lib/navigation';
import type { Plan } from '@/lib/services';

import { ManageSubscriptionButton } from './ManageSubscriptionButton';
import { usePlanFormatter, useRenewalText } from './use-renewal-text';

interface SubscriptionSheetProps {
  plan: Plan;
  entitlement: Entitlement;
  isVisible: boolean;
  onClose: () => void;
}

export function SubscriptionSheet({
  plan,
  entitlement,
  isVisible,
  onClose,
}: SubscriptionSheetProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const formatPlan = usePlanFormatter();
  const renewalText = useRenewalText(entitlement);
  const { secondsRemaining, secondsAllowance, resetsAt, expiresAt, renewsAs } = entitlement;
  const isResetBeforeExpiry = resetsAt && expiresAt && Date.parse(resetsAt) < Date.parse(expiresAt);

  function changePlan(): void {
    onClose();
    openPaywall('upgrade');
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={formatPlan(plan)}
      onClose={onClose}
      testID="subscription-sheet"
      footer={
        <>
          <Button
            variant="premium"
            label={t('billing.actions.changePlan')}
            onPress={changePlan}
            testID="change-plan"
          />
          <ManageSubscriptionButton />
        </>
      }
    >
      <Text color="textSecondary">{renewalText}</Text>
      <Text variant="cardTitle">
        {t('billing.status.minutesLeft', {
          remaining: Math.floor(secondsRemaining / 60),
          total: secondsAllowance / 60,
        })}
      </Text>
      <ProgressBar progress={secondsRemaining / secondsAllowance} height={8} />
      {resetsAt && (renewsAs ?? isResetBeforeExpiry) && (
        <Text variant="secondary" color="textSecondary">
          {t('billing.status.resets', { date: formatDate(resetsAt) })}
        </Text>
      )}
    </Sheet>
  );
}

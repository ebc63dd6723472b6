import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components';
import { useActiveEntitlement, useIsTierLoading } from '@/data/account';
import { openPaywall } from '@/lib/navigation';

import { SubscriptionSheet } from './SubscriptionSheet';
import { useRenewalText } from './use-renewal-text';
import { getEntitlementPlan, TIERS } from '../logic/plans';

/** A row for Settings. It opens a subscriber's details, and the Paywall for anyone else. */
export function SubscriptionRow() {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const entitlement = useActiveEntitlement();
  const renewalText = useRenewalText(entitlement);
  const plan = getEntitlementPlan(entitlement);
  const isTierLoading = useIsTierLoading();
  const rowProps = { icon: 'star', accent: 'premium', label: t('billing.status.title') } as const;
  if (isTierLoading) return <ListRow {...rowProps} description={t('common.loading')} />;

  return (
    <>
      <ListRow
        {...rowProps}
        description={renewalText ?? t('billing.status.freeDescription')}
        value={plan ? TIERS[plan.tier].name : t('billing.status.free')}
        onPress={() => (plan ? setIsSheetVisible(true) : openPaywall('upgrade'))}
        testID="subscription-row"
      />
      {plan && entitlement && (
        <SubscriptionSheet
          plan={plan}
          entitlement={entitlement}
          isVisible={isSheetVisible}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </>
  );
}

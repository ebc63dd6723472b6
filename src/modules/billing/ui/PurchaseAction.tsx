import { useTranslation } from 'react-i18next';

import { Button, Text } from '@/components';
import { useUserId, type Entitlement } from '@/data/account';
import { useFormatters } from '@/lib/i18n';
import { useIsOnline, type Offer, type Plan } from '@/lib/services';

import { ManageSubscriptionButton } from './ManageSubscriptionButton';
import { useRenewalText } from './use-renewal-text';
import type { Checkout } from '../data/use-checkout';
import { getEntitlementPlan, getPlanChange, isSamePlan, TIERS } from '../logic/plans';

interface PurchaseActionProps {
  plan: Plan;
  offer: Offer | undefined;
  entitlement: Entitlement | null;
  checkout: Checkout;
}

/** The button for the selected `plan`, and the terms of pressing it. */
export function PurchaseAction({ plan, offer, entitlement, checkout }: PurchaseActionProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const isGuest = useUserId() === null;
  const isOnline = useIsOnline();
  const renewalText = useRenewalText(entitlement);
  const change = getPlanChange(getEntitlementPlan(entitlement), plan);
  const renewalPlan = getEntitlementPlan(entitlement?.renewsAs ?? null);
  const isScheduled = change === 'deferred' && renewalPlan && isSamePlan(renewalPlan, plan);

  if (change === 'none' || isScheduled || !offer) {
    if (!entitlement) return null;
    return (
      <>
        <ManageSubscriptionButton />
        <Text variant="caption" color="textSecondary" align="center">
          {renewalText}
        </Text>
      </>
    );
  }

  const { state } = checkout;
  const terms = [t(`billing.renewalTerms.${plan.period}`, { price: offer.displayPrice })];
  if (change === 'upgrade') terms.unshift(t('billing.startsNow'));
  if (change === 'deferred' && entitlement?.expiresAt) {
    terms.unshift(t('billing.startsOn', { date: formatDate(entitlement.expiresAt) }));
  }

  return (
    <>
      <Button
        variant="premium"
        label={t(`billing.actions.${isGuest ? 'signIn' : change}`, { tier: TIERS[plan.tier].name })}
        onPress={() => checkout.start({ kind: 'purchase', plan })}
        isLoading={state.status === 'running' && state.kind === 'purchase'}
        isDisabled={!isOnline || state.status === 'running' || state.status === 'undelivered'}
        testID="purchase"
      />
      <Text variant="caption" color="textSecondary" align="center">
        {terms.join(' ')}
      </Text>
    </>
  );
}

import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { Screen, Skeleton } from '@/components';
import { useActiveEntitlement, useIsTierLoading } from '@/data/account';
import type { Plan } from '@/lib/services';

import { ActivatedView } from './ActivatedView';
import { PAYWALL_REASONS, parsePaywallReason } from './paywall-reasons';
import { PaywallHero } from './PaywallHero';
import { PaywallLinks } from './PaywallLinks';
import { PaywallNotice } from './PaywallNotice';
import { PlanPicker } from './PlanPicker';
import { PurchaseAction } from './PurchaseAction';
import { useCheckout } from '../data/use-checkout';
import { useOffers } from '../data/use-offers';
import { findOffer, getDefaultPlan, getEntitlementPlan } from '../logic/plans';

export function PaywallScreen() {
  const reason = parsePaywallReason(useLocalSearchParams().reason);
  const { offeredTier } = PAYWALL_REASONS[reason];
  const offersQuery = useOffers();
  const offers = offersQuery.data ?? [];
  const entitlement = useActiveEntitlement();
  const isLoading = useIsTierLoading() || offersQuery.isPending;
  const currentPlan = getEntitlementPlan(entitlement);
  const checkout = useCheckout(currentPlan);
  const [chosenPlan, setChosenPlan] = useState<Plan | null>(null);
  const selectedPlan = chosenPlan ?? getDefaultPlan(offeredTier, currentPlan);

  const { state } = checkout;
  if (state.status === 'activated')
    return <ActivatedView tier={state.tier} source={state.source} />;

  const footer = (
    <>
      <PaywallNotice state={state} offers={offersQuery} />
      <PurchaseAction
        plan={selectedPlan}
        offer={findOffer(offers, selectedPlan)}
        entitlement={entitlement}
        checkout={checkout}
      />
      <PaywallLinks checkout={checkout} hasStore={offers.length > 0} />
    </>
  );

  return (
    <Screen
      testID="paywall-screen"
      heroGradient="premium"
      hero={<PaywallHero reason={reason} />}
      footer={!isLoading && footer}
    >
      {isLoading ? (
        <Skeleton heights={[44, 172, 148]} />
      ) : (
        <PlanPicker
          offers={offers}
          firstTier={offeredTier}
          selectedPlan={selectedPlan}
          currentPlan={currentPlan}
          onSelect={setChosenPlan}
        />
      )}
    </Screen>
  );
}

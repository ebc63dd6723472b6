import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { Screen, Skeleton } from '@/components';
import { useActiveEntitlement } from '@/data/account';
import type { Plan } from '@/lib/services';

import { useOffers } from '../data/use-offers';
import { getDefaultPlan, getEntitlementPlan } from '../logic/plans';
import { PAYWALL_REASONS, parsePaywallReason } from './paywall-reasons';
import { PaywallHero } from './PaywallHero';
import { PlanPicker } from './PlanPicker';

export function PaywallScreen() {
  const reason = parsePaywallReason(useLocalSearchParams().reason);
  const { offeredTier } = PAYWALL_REASONS[reason];
  const offers = useOffers();
  const currentPlan = getEntitlementPlan(useActiveEntitlement());
  const [chosenPlan, setChosenPlan] = useState<Plan | null>(null);
  const selectedPlan = chosenPlan ?? getDefaultPlan(offeredTier, currentPlan);

  return (
    <Screen testID="paywall-screen" hero={<PaywallHero reason={reason} />}>
      {offers.isPending ? (
        <Skeleton heights={[44, 172, 148]} />
      ) : (
        <PlanPicker
          offers={offers.data ?? []}
          firstTier={offeredTier}
          selectedPlan={selectedPlan}
          currentPlan={currentPlan}
          onSelect={setChosenPlan}
        />
      )}
    </Screen>
  );
}

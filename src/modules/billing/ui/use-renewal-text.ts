import { useTranslation } from 'react-i18next';

import type { Entitlement } from '@/data/account';
import { useFormatters } from '@/lib/i18n';
import type { Plan } from '@/lib/services';

import { getEntitlementPlan, isSamePlan, TIERS } from '../logic/plans';

/** Returns the function that names a plan, such as "Plus yearly". */
export function usePlanFormatter(): (plan: Plan) => string {
  const { t } = useTranslation();
  return ({ tier, period }) => t(`billing.planName.${period}`, { tier: TIERS[tier].name });
}

/** Returns what happens when the paid period ends, or undefined for the free tier. */
export function useRenewalText(entitlement: Entitlement | null): string | undefined {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const formatPlan = usePlanFormatter();
  const plan = getEntitlementPlan(entitlement);
  if (!plan || !entitlement?.expiresAt) return undefined;

  const date = formatDate(entitlement.expiresAt);
  const renewalPlan = getEntitlementPlan(entitlement.renewsAs);
  if (!renewalPlan) return t('billing.status.ends', { date });
  if (isSamePlan(renewalPlan, plan)) return t('billing.status.renews', { date });
  return t('billing.status.changes', { date, plan: formatPlan(renewalPlan) });
}

import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Button, Notice } from '@/components';
import { useUserId } from '@/data/account';
import { ApiError, getErrorMessage } from '@/lib/api';
import { openSignIn } from '@/lib/navigation';
import { useIsOnline, type Offer } from '@/lib/services';

import type { CheckoutState } from '../data/use-checkout';

const NOTICES = {
  pending: { icon: 'clock', accent: 'info' },
  undelivered: { icon: 'refresh-cw', accent: 'warning' },
  scheduled: { icon: 'calendar', accent: 'primary' },
  cancelled: { icon: 'info', accent: 'neutral' },
  'nothing-to-restore': { icon: 'info', accent: 'neutral' },
  'purchase-failed': { icon: 'alert-circle', accent: 'danger' },
  'restore-failed': { icon: 'alert-circle', accent: 'danger' },
  offline: { icon: 'wifi-off', accent: 'neutral' },
  'store-unavailable': { icon: 'alert-triangle', accent: 'warning' },
  unsupported: { icon: 'smartphone', accent: 'info' },
} as const;

function NamedNotice({ name, message }: { name: keyof typeof NOTICES; message?: string }) {
  const { t } = useTranslation();
  return (
    <Notice
      {...NOTICES[name]}
      message={message ?? t(`billing.notices.${name}`)}
      testID={`notice-${name}`}
    />
  );
}

interface PaywallNoticeProps {
  state: CheckoutState;
  offers: UseQueryResult<Offer[]>;
}

/** Shows the outcome of the last attempt, or the reason that none is possible. */
export function PaywallNotice({ state, offers }: PaywallNoticeProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isGuest = useUserId() === null;

  // A learner who may have paid is told about that purchase first.
  if ('plan' in state) return <NamedNotice name={state.status} />;
  if (offers.data?.length === 0) {
    return (
      <>
        <NamedNotice name="unsupported" />
        {isGuest && (
          <Button variant="premium" label={t('common.signIn')} onPress={() => openSignIn()} />
        )}
      </>
    );
  }
  if (!isOnline) return <NamedNotice name="offline" />;
  if (offers.isLoadingError) {
    return (
      <>
        <NamedNotice name="store-unavailable" />
        <Button
          variant="premium"
          icon="refresh-cw"
          label={t('common.retry')}
          onPress={() => void offers.refetch()}
          testID="retry"
        />
      </>
    );
  }
  switch (state.status) {
    case 'failed': {
      const message = state.error instanceof ApiError ? getErrorMessage(state.error) : undefined;
      return <NamedNotice name={`${state.kind}-failed`} message={message} />;
    }
    case 'cancelled':
    case 'scheduled':
    case 'nothing-to-restore':
      return <NamedNotice name={state.status} />;
    default:
      return null;
  }
}

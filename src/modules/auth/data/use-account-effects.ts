import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useApi, useUserId } from '@/data/account';
import { useRuntime } from '@/data/runtime-context';
import { useInterfaceLanguage, useMeaningLanguage } from '@/lib/i18n';
import { openSignIn } from '@/lib/navigation';
import { useIsOnline } from '@/lib/services';
import { showToast } from '@/lib/toast';

/** Opens Sign in when the session expires, and keeps the account's languages current. */
export function useAccountEffects(): void {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const api = useApi();
  const isSignedIn = useUserId() !== null;
  const isOnline = useIsOnline();
  const interfaceLanguage = useInterfaceLanguage();
  const meaningLanguage = useMeaningLanguage();

  useEffect(
    () =>
      session.store.subscribe((state, previousState) => {
        if (!state.isExpired || previousState.isExpired) return;
        showToast(t('errors.session_expired'), 'error');
        openSignIn();
      }),
    [session, t],
  );

  useEffect(() => {
    if (!isSignedIn || !isOnline) return;
    // The server needs these only for mail. A failure is repaired at the next launch or reconnect.
    api.PATCH('/me', { body: { interfaceLanguage, meaningLanguage } }).catch(() => undefined);
  }, [api, interfaceLanguage, isOnline, isSignedIn, meaningLanguage]);
}

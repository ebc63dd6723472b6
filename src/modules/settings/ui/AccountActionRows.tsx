import { useTranslation } from 'react-i18next';

import { useUserId } from '@/data/account';
import { useRuntime } from '@/data/runtime-context';
import { updateSettings, useSettings } from '@/lib/settings';
import { useSyncSummary } from '@/modules/sync';

import { ConfirmedActionRow } from './ConfirmedActionRow';

export function ResetRow() {
  const { t } = useTranslation();
  const { sync } = useRuntime();
  const isSignedIn = useUserId() !== null;
  return (
    <ConfirmedActionRow
      name="reset"
      icon="rotate-ccw"
      message={t(isSignedIn ? 'settings.reset.accountMessage' : 'settings.reset.guestMessage')}
      isDestructive
      needsConnection={isSignedIn}
      runAction={sync.resetProgress}
      testID="reset-progress"
    />
  );
}

export function SignOutRow() {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const count = useSyncSummary()?.pendingCount ?? 0;
  return (
    <ConfirmedActionRow
      name="signOut"
      icon="log-out"
      message={count > 0 ? t('settings.signOut.pending', { count }) : t('settings.signOut.message')}
      runAction={() => session.signOut()}
      testID="sign-out"
    />
  );
}

export function DeleteAccountRow() {
  const { t } = useTranslation();
  const { sync } = useRuntime();
  const userId = useUserId();

  async function deleteAccount(): Promise<void> {
    await sync.deleteAccount();
    const { recordingNoticeUserIds } = useSettings.getState();
    updateSettings({
      recordingNoticeUserIds: recordingNoticeUserIds.filter((id) => id !== userId),
    });
  }

  return (
    <ConfirmedActionRow
      name="deleteAccount"
      icon="trash-2"
      message={`${t('settings.deleteAccount.message')}\n\n${t('settings.deleteAccount.subscription')}`}
      isDestructive
      needsConnection
      runAction={deleteAccount}
      testID="delete-account"
    />
  );
}

import { useTranslation } from 'react-i18next';

import { ErrorView, Screen, Skeleton, TabHeader } from '@/components';
import { useProfile, useUserId } from '@/data/account';

import { SignInRequired } from '../SignInRequired';
import { Lobby } from './Lobby';

export function LobbyScreen() {
  const { t } = useTranslation();
  const isGuest = useUserId() === null;
  const { data: profile, error, refetch } = useProfile();
  if (profile) return <Lobby profile={profile} />;

  return (
    <Screen isTab header={<TabHeader title={t('common.tabs.talk')} />}>
      {isGuest && <SignInRequired />}
      {!isGuest && error && <ErrorView error={error} onRetry={refetch} />}
      {!isGuest && !error && <Skeleton heights={[160, 64, 64, 96, 60]} />}
    </Screen>
  );
}

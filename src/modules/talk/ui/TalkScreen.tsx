import { useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorView, NotFoundView, Screen, ScreenHeader, Skeleton, StateView } from '@/components';
import { useUserId } from '@/data/account';
import { hasErrorCode, isNetworkError } from '@/lib/api';

import { useTalkQuery, useTalkResultsRefresh } from '../data/queries';
import { useUnfinishedTalkRecord } from '../data/unfinished-talk';
import { ActiveTalk } from './active/ActiveTalk';
import { Recap } from './recap/Recap';
import { SignInRequired } from './SignInRequired';

function TalkPlaceholder({ error, onRetry }: { error: Error | null; onRetry: () => void }) {
  const { t } = useTranslation();
  if (useUserId() === null) return <SignInRequired />;
  if (!error) return <Skeleton heights={[170, 150, 150]} />;
  if (hasErrorCode(error, 'not_found')) return <NotFoundView />;
  if (!isNetworkError(error)) return <ErrorView error={error} onRetry={onRetry} />;
  return (
    <StateView
      icon="wifi-off"
      accent="neutral"
      title={t('recap.offlineTitle')}
      message={t('recap.offlineMessage')}
      action={{ label: t('common.retry'), icon: 'refresh-cw', onPress: onRetry, testID: 'retry' }}
      testID="recap-offline"
    />
  );
}

/** One talk: the conversation while it is active, and its recap afterwards. */
export function TalkScreen() {
  const { talkId } = useLocalSearchParams<{ talkId: string }>();
  const { talk, error, refetch, finishTalk } = useTalkQuery(talkId);

  const isUnknown = !talk && !hasErrorCode(error, 'not_found');
  const isActive = isUnknown ? null : talk?.status === 'active';
  useUnfinishedTalkRecord(talkId, isActive);

  const refreshTalkResults = useEffectEvent(useTalkResultsRefresh());
  useEffect(() => {
    if (isActive === false) refreshTalkResults();
  }, [isActive]);

  // The learner can go back during the goodbye, before the talk is stored as ended.
  const handleUnmount = useEffectEvent(() => {
    if (isActive) refreshTalkResults();
  });
  useEffect(() => () => handleUnmount(), []);

  if (talk?.status === 'active') return <ActiveTalk talk={talk} onFinished={finishTalk} />;
  if (talk) return <Recap talk={talk} />;
  return (
    <Screen header={<ScreenHeader exit="close" />}>
      <TalkPlaceholder error={error} onRetry={() => void refetch()} />
    </Screen>
  );
}

import { router } from 'expo-router';
import { Suspense, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ConfirmSheet,
  ListRow,
  Notice,
  RowGroup,
  Screen,
  Skeleton,
  TabHeader,
} from '@/components';
import type { Profile } from '@/data/account';
import { useCards } from '@/data/cards';
import { useFormatters } from '@/lib/i18n';
import { useIsOnline } from '@/lib/services';
import { useNow } from '@/lib/use-now';

import { AllowanceHero } from './AllowanceHero';
import { ScenarioPicker } from './ScenarioPicker';
import { TargetWordsCard } from './TargetWordsCard';
import { useTalkHistory } from '../../data/queries';
import { useTalkStart } from '../../data/use-talk-start';
import { selectTargetWordIds } from '../../logic/target-words';

const DEFAULT_SCENARIO_ID = 'free-talk';

export function Lobby({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatters();
  const isOnline = useIsOnline();
  const [scenarioId, setScenarioId] = useState(DEFAULT_SCENARIO_ID);
  const cards = useCards();
  const now = useNow();
  const targetWordIds = useMemo(() => selectTargetWordIds(cards.values(), now), [cards, now]);
  const talkCount = useTalkHistory().data?.pages[0]?.totalCount;
  const start = useTalkStart({ profile, scenarioId, targetWordIds });

  const { tier, resetsAt } = profile.entitlement;
  const hasNoMinutes = profile.nextTalk === null;

  return (
    <Screen
      isTab
      testID="lobby-screen"
      header={<TabHeader title={t('common.tabs.talk')} />}
      footer={
        <>
          {hasNoMinutes && resetsAt && (
            <Notice
              icon="clock"
              message={t('talk.minutesReturn', { date: formatDate(resetsAt) })}
            />
          )}
          {!isOnline && <Notice icon="wifi-off" message={t('talk.needsConnection')} />}
          <Button
            icon="mic"
            label={t('talk.start')}
            onPress={start.requestStart}
            isLoading={start.isStarting}
            isDisabled={!isOnline || (hasNoMinutes && tier === 'ultimate')}
            testID="start-talk"
          />
        </>
      }
    >
      <AllowanceHero profile={profile} />
      <ScenarioPicker selectedId={scenarioId} onSelect={setScenarioId} />
      {targetWordIds.length > 0 && (
        <Suspense fallback={<Skeleton heights={[100]} />}>
          <TargetWordsCard wordIds={targetWordIds} />
        </Suspense>
      )}
      <RowGroup>
        <ListRow
          icon="clock"
          accent="neutral"
          label={t('talk.history.title')}
          value={talkCount ? formatNumber(talkCount) : undefined}
          onPress={() => router.push('/talks')}
          testID="open-talk-history"
        />
      </RowGroup>
      {start.confirmationKind && (
        <ConfirmSheet
          isVisible
          title={t(`talk.${start.confirmationKind}.title`)}
          message={t(`talk.${start.confirmationKind}.message`)}
          confirmButton={{
            label: t(`talk.${start.confirmationKind}.confirm`),
            onPress: start.confirmStart,
          }}
          cancelLabel={t('common.notNow')}
          onCancel={start.cancelStart}
        />
      )}
    </Screen>
  );
}

import { Redirect, useLocalSearchParams } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NotFoundView, Screen, ScreenHeader, StateView } from '@/components';
import { openPaywall } from '@/lib/navigation';

import { useAttempts, useUnfinishedTest } from '../../data/queries';
import { useTestAccess } from '../../data/use-test-access';
import { findLevel, type TestLevel } from '../../logic/levels';
import { getAttemptPath } from '../paths';
import { PendingScreen } from '../PendingScreen';
import { useLevelTitle } from '../use-level-title';
import { TestIntro } from './TestIntro';
import { TestPlayer } from './TestPlayer';

function LockedScreen({ level }: { level: TestLevel }) {
  const { t } = useTranslation();
  const formatLevelTitle = useLevelTitle();
  return (
    <Screen header={<ScreenHeader />}>
      <StateView
        icon="lock"
        accent="premium"
        title={formatLevelTitle(level.id)}
        message={t('practiceTests.lockedMessage')}
        action={{
          label: t('practiceTests.unlock'),
          variant: 'premium',
          onPress: () => openPaywall('practice-test'),
          testID: 'unlock-tests',
        }}
        testID="test-locked"
      />
    </Screen>
  );
}

/** Opens the Paywall once, also when `isLocked` changes during a sign-in on it. */
function usePaywallOnce(isLocked: boolean): void {
  const hasOpenedRef = useRef(false);
  useEffect(() => {
    if (!isLocked || hasOpenedRef.current) return;
    hasOpenedRef.current = true;
    openPaywall('practice-test');
  }, [isLocked]);
}

function LevelTest({ level }: { level: TestLevel }) {
  const access = useTestAccess();
  const attemptsQuery = useAttempts();
  const testQuery = useUnfinishedTest();
  const { data: attempts } = attemptsQuery;
  const { data: test } = testQuery;

  const isRunning = test?.level === level.id;
  const [shownTestId, setShownTestId] = useState<string | null>(null);
  if (isRunning && shownTestId !== test.id) setShownTestId(test.id);
  usePaywallOnce(access === 'locked' && test !== undefined && shownTestId === null && !isRunning);

  // A subscription that expires during the test does not end it.
  if (isRunning) return <TestPlayer test={test} />;
  const submittedAttempt = attempts?.find(({ id }) => id === shownTestId);
  if (submittedAttempt) return <Redirect href={getAttemptPath(submittedAttempt.id)} />;
  if (!attempts || test === undefined || access === 'loading') {
    return <PendingScreen queries={[attemptsQuery, testQuery]} />;
  }
  if (access === 'locked') return <LockedScreen level={level} />;
  return <TestIntro level={level} attempts={attempts} otherTest={test} />;
}

export function TestScreen() {
  const level = findLevel(useLocalSearchParams<{ levelId: string }>().levelId);
  if (level) return <LevelTest key={level.id} level={level} />;
  return (
    <Screen header={<ScreenHeader />}>
      <NotFoundView />
    </Screen>
  );
}

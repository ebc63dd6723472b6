import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Hero, RowGroup, Screen, ScreenHeader, SegmentedControl, Text } from '@/components';
import { openPaywall } from '@/lib/navigation';

import { useAttempts, useUnfinishedTest } from '../../data/queries';
import { useTestAccess } from '../../data/use-test-access';
import { findLevel, STANDARD_NAMES, TEST_LEVELS, type Standard } from '../../logic/levels';
import { getBestRatio } from '../../logic/scoring';
import { AttemptList } from '../AttemptList';
import { getTestPath } from '../paths';
import { PendingScreen } from '../PendingScreen';
import { UnfinishedTestCard } from '../UnfinishedTestCard';
import { LevelRow } from './LevelRow';

const SEGMENTS = (['hsk2', 'hsk3'] as const).map((value) => ({
  value,
  label: STANDARD_NAMES[value],
}));

export function PracticeTestsScreen() {
  const { t } = useTranslation();
  const isLocked = useTestAccess() === 'locked';
  const attemptsQuery = useAttempts();
  const unfinishedTest = useUnfinishedTest().data;
  const [selectedStandard, setSelectedStandard] = useState<Standard | null>(null);

  const attempts = attemptsQuery.data;
  if (!attempts) return <PendingScreen queries={[attemptsQuery]} />;
  const standard = selectedStandard ?? findLevel(attempts[0]?.level ?? '')?.standard ?? 'hsk3';

  function openLevel(levelId: string): void {
    if (isLocked) openPaywall('practice-test');
    else router.push(getTestPath(levelId));
  }

  return (
    <Screen
      testID="practice-tests-screen"
      header={<ScreenHeader title={t('practice.tab.tests.title')} />}
      footer={
        isLocked && (
          <Button
            variant="premium"
            icon="unlock"
            label={t('practiceTests.unlock')}
            onPress={() => openPaywall('practice-test')}
            testID="unlock-tests"
          />
        )
      }
    >
      {unfinishedTest ? (
        <UnfinishedTestCard test={unfinishedTest} />
      ) : (
        <Hero gradient="premium" watermark="考" watermarkSize={150}>
          <Text variant="heading" color="onFill" role="heading">
            {t('practiceTests.picker.title')}
          </Text>
          <Text variant="secondary" color="onFill">
            {t(isLocked ? 'practiceTests.lockedMessage' : 'practiceTests.picker.message')}
          </Text>
        </Hero>
      )}
      <SegmentedControl
        segments={SEGMENTS}
        selectedValue={standard}
        onChange={setSelectedStandard}
      />
      <RowGroup>
        {TEST_LEVELS.filter((level) => level.standard === standard).map((level) => (
          <LevelRow
            key={level.id}
            level={level}
            bestRatio={getBestRatio(attempts, level.id)}
            isLocked={isLocked}
            onPress={() => openLevel(level.id)}
          />
        ))}
      </RowGroup>
      <AttemptList attempts={attempts} />
    </Screen>
  );
}

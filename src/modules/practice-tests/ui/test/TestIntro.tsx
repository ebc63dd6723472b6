import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  Hero,
  ListRow,
  Notice,
  RowGroup,
  Screen,
  ScreenHeader,
  StatTiles,
  Text,
  Toggle,
} from '@/components';
import { formatLevelName, useDictionary } from '@/data/dictionary';
import { formatDuration, useFormatters } from '@/lib/i18n';
import { useIsAudioAvailable } from '@/modules/practice';

import { useTestStart } from '../../data/use-test-start';
import { getLevelWords, STANDARD_NAMES, type TestLevel } from '../../logic/levels';
import { getBestRatio } from '../../logic/scoring';
import type { TestAttempt, UnfinishedTest } from '../../logic/types';
import { AttemptList } from '../AttemptList';
import { UnfinishedTestCard } from '../UnfinishedTestCard';

interface TestIntroProps {
  level: TestLevel;
  attempts: readonly TestAttempt[];
  /** An unfinished test of another level, which blocks the start. */
  otherTest: UnfinishedTest | null;
}

function IntroHero({ level, bestRatio }: { level: TestLevel; bestRatio: number | null }) {
  const { t } = useTranslation();
  const { formatNumber, formatPercent } = useFormatters();
  return (
    <Hero watermark="考" watermarkSize={150}>
      <View>
        <Text variant="overline" color="onFill">
          {STANDARD_NAMES[level.standard]}
        </Text>
        <Text variant="display" color="onFill" role="heading">
          {t('common.hskLevel', { level: formatLevelName(level.hskLevel) })}
        </Text>
      </View>
      <StatTiles
        statistics={[
          { value: formatNumber(level.questionCount), label: t('practiceTests.intro.questions') },
          { value: formatDuration(level.timeLimitSeconds), label: t('practiceTests.time') },
          {
            value: bestRatio === null ? '–' : formatPercent(bestRatio),
            label: t('practiceTests.best'),
          },
        ]}
      />
    </Hero>
  );
}

/** Offline, listening needs the whole level's audio: a partial cache holds mostly known words. */
function useIsListeningAvailable(level: TestLevel): boolean {
  const dictionary = useDictionary();
  const isAudioAvailable = useIsAudioAvailable();
  return useMemo(
    () => getLevelWords(dictionary, level).every(({ id }) => isAudioAvailable(id)),
    [dictionary, isAudioAvailable, level],
  );
}

export function TestIntro({ level, attempts, otherTest }: TestIntroProps) {
  const { t } = useTranslation();
  const { startTest, isPending, cachedCount, hasDownloadFailed } = useTestStart(level);
  const isListeningAvailable = useIsListeningAvailable(level);
  const [isListeningEnabled, setIsListeningEnabled] = useState(true);
  const includesListening = isListeningAvailable && isListeningEnabled;
  const listeningCount = includesListening ? level.listeningCount : 0;

  const footer = (
    <>
      {otherTest && <Notice icon="clock" message={t('practiceTests.intro.otherTest')} />}
      {isListeningAvailable && !isListeningEnabled && (
        <Notice icon="volume-x" message={t('practiceTests.intro.listeningOff')} />
      )}
      {includesListening && hasDownloadFailed && (
        <Notice
          icon="alert-triangle"
          message={t('practiceTests.intro.downloadFailed')}
          testID="audio-failed"
        />
      )}
      {includesListening && isPending && (
        <Notice
          accent="info"
          icon="download"
          message={t('practiceTests.intro.downloading', { cachedCount, total: listeningCount })}
          testID="audio-progress"
        />
      )}
      <Button
        icon="play"
        label={t('practiceTests.intro.start')}
        onPress={() => startTest(includesListening)}
        isLoading={isPending}
        isDisabled={otherTest !== null}
        testID="start-test"
      />
    </>
  );

  return (
    <Screen
      testID="test-intro"
      header={<ScreenHeader title={t('practiceTests.intro.title')} />}
      footer={footer}
    >
      {otherTest && <UnfinishedTestCard test={otherTest} />}
      <IntroHero level={level} bestRatio={getBestRatio(attempts, level.id)} />
      {!isListeningAvailable && (
        <Notice
          icon="wifi-off"
          message={t('practiceTests.intro.offline')}
          testID="listening-excluded"
        />
      )}
      <RowGroup>
        {isListeningAvailable && (
          <ListRow
            icon="headphones"
            accent="info"
            label={t('practiceTests.sections.listening')}
            description={t('practiceTests.intro.listening', { total: level.listeningCount })}
            control={
              !isPending && (
                <Toggle
                  label={t('practiceTests.sections.listening')}
                  isOn={isListeningEnabled}
                  onChange={setIsListeningEnabled}
                  testID="include-listening"
                />
              )
            }
          />
        )}
        <ListRow
          icon="book-open"
          label={t('practiceTests.sections.reading')}
          description={t('practiceTests.intro.reading', {
            total: level.questionCount - listeningCount,
          })}
        />
        <ListRow
          icon="clock"
          accent="warning"
          label={t('practiceTests.intro.clockTitle')}
          description={t('practiceTests.intro.clockMessage')}
        />
      </RowGroup>
      <Notice accent="neutral" icon="info" message={t('practiceTests.disclaimer')} />
      <AttemptList attempts={attempts.filter((attempt) => attempt.level === level.id)} />
    </Screen>
  );
}

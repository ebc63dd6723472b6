import { useTranslation } from 'react-i18next';

import { Button, Screen, ScreenHeader } from '@/components';
import { closeScreen } from '@/lib/navigation';
import { ExerciseSummary } from '@/modules/practice';

import type { ToneRound } from '../data/use-tone-round';
import type { WordResult } from '../logic/round';

interface RoundSummaryProps {
  round: ToneRound;
  exercise: 'say' | 'listen';
}

export function RoundSummary({ round: { results, restartRound }, exercise }: RoundSummaryProps) {
  const { t } = useTranslation();

  function getWords(...verdicts: WordResult['verdict'][]) {
    return results.filter(({ verdict }) => verdicts.includes(verdict)).map(({ word }) => word);
  }

  const wordsByStatistic = {
    correct: getWords('correct'),
    incorrect: getWords('incorrect'),
    unchecked: getWords('unsure', 'skipped'),
  };
  const accuracy = wordsByStatistic.correct.length / results.length;
  const isPerfect = accuracy === 1;
  const statistics = (['correct', 'incorrect', 'unchecked'] as const)
    .filter((name) => name !== 'unchecked' || wordsByStatistic.unchecked.length > 0)
    .map((name) => ({
      label: t(`pronunciation.summary.${name}`),
      value: String(wordsByStatistic[name].length),
      testID: `tones-${name}-count`,
    }));

  return (
    <Screen
      testID="tones-summary-screen"
      header={<ScreenHeader exit="close" />}
      footer={
        <>
          <Button
            label={t('pronunciation.summary.restart')}
            onPress={restartRound}
            testID="restart-round"
          />
          <Button variant="plain" label={t('common.done')} onPress={closeScreen} testID="done" />
        </>
      }
    >
      <ExerciseSummary
        accuracy={accuracy}
        title={t(isPerfect ? 'pronunciation.summary.perfectTitle' : 'pronunciation.summary.title')}
        message={t(`pronunciation.${exercise}.summaryMessage`)}
        statistics={statistics}
        wordsTitle={t('pronunciation.summary.wordsTitle')}
        words={wordsByStatistic.incorrect}
      />
    </Screen>
  );
}

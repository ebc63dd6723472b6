import { useTranslation } from 'react-i18next';

import { Button, Screen, ScreenHeader } from '@/components';
import { getWords, useDictionary } from '@/data/dictionary';
import { useFormatters } from '@/lib/i18n';
import { closeScreen } from '@/lib/navigation';

import { ExerciseSummary } from './ExerciseSummary';
import { UndoButton } from './UndoButton';
import { useScheduleText } from './use-schedule-text';
import { useStreakStatistic } from './use-streak-statistic';
import { useQueue } from '../data/use-queue';
import type { RoundControls } from '../data/use-round';
import { summarizeRound } from '../logic/round';

interface RoundSummaryProps {
  controls: RoundControls;
  includesWord: (wordId: string) => boolean;
  onStartDueRound: () => void;
  onStartExtraRound: (wordIds: string[]) => void;
}

export function RoundSummary({
  controls,
  includesWord,
  onStartDueRound,
  onStartExtraRound,
}: RoundSummaryProps) {
  const { t } = useTranslation();
  const { formatNumber, formatPercent } = useFormatters();
  const { describeNextCard } = useScheduleText();
  const dictionary = useDictionary();
  const streakStatistic = useStreakStatistic();
  const { wordIds: dueWordIds, nextDueAt, now } = useQueue(includesWord);
  const { cardCount, accuracy, missedWordIds } = summarizeRound(controls.round);
  const hasDueCards = dueWordIds.length > 0;
  const nextCardText =
    nextDueAt === null ? t('practice.nothingDue') : describeNextCard(nextDueAt, now);

  return (
    <Screen
      testID="summary-screen"
      header={
        <ScreenHeader
          exit="close"
          action={controls.undo && <UndoButton onUndo={controls.undo} />}
        />
      }
      footer={
        <>
          {hasDueCards ? (
            <Button
              label={t('practice.summary.keepGoing')}
              onPress={onStartDueRound}
              testID="keep-going"
            />
          ) : (
            <Button label={t('common.done')} onPress={closeScreen} testID="finish-practice" />
          )}
          {missedWordIds.length > 0 && (
            <Button
              variant="outline"
              icon="repeat"
              label={t('practice.summary.retryMissed')}
              onPress={() => onStartExtraRound(missedWordIds)}
              testID="retry-missed"
            />
          )}
        </>
      }
    >
      <ExerciseSummary
        accuracy={accuracy}
        title={t(hasDueCards ? 'practice.summary.roundTitle' : 'practice.summary.finishedTitle')}
        message={
          hasDueCards ? t('practice.summary.remaining', { count: dueWordIds.length }) : nextCardText
        }
        statistics={[
          {
            value: formatNumber(cardCount),
            label: t('practice.summary.reviewed', { count: cardCount }),
            testID: 'cards-reviewed',
          },
          {
            value: formatPercent(accuracy),
            label: t('practice.summary.accuracy'),
            testID: 'accuracy',
          },
          streakStatistic,
        ]}
        wordsTitle={t('practice.summary.missedWords')}
        words={getWords(dictionary, missedWordIds)}
      />
    </Screen>
  );
}

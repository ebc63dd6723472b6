import { useTranslation } from 'react-i18next';

import { Button, Screen } from '@/components';
import { getWords, useDictionary } from '@/data/dictionary';
import { closeScreen } from '@/lib/navigation';
import { ExerciseSummary } from '@/modules/practice';

import { summarizeResults, type WritingResult } from '../logic/writing-steps';

interface WritingSummaryProps {
  results: WritingResult[];
  onRestart: () => void;
}

export function WritingSummary({ results, onRestart }: WritingSummaryProps) {
  const { t } = useTranslation();
  const dictionary = useDictionary();
  const summary = summarizeResults(results);
  const isAllFlawless = summary.wordIdsToRepeat.length === 0;

  return (
    <Screen
      footer={
        <>
          <Button label={t('common.done')} onPress={closeScreen} testID="close-summary" />
          <Button variant="plain" label={t('handwriting.summary.again')} onPress={onRestart} />
        </>
      }
    >
      <ExerciseSummary
        accuracy={summary.flawlessCount / summary.characterCount}
        title={t('handwriting.summary.title')}
        message={t(`handwriting.summary.${isAllFlawless ? 'flawlessMessage' : 'message'}`)}
        statistics={[
          {
            value: `${summary.flawlessCount}/${summary.characterCount}`,
            label: t('handwriting.summary.fromMemory'),
            testID: 'from-memory',
          },
          { value: String(summary.strokeCount), label: t('handwriting.summary.strokes') },
          { value: String(summary.missCount), label: t('handwriting.summary.misses') },
        ]}
        wordsTitle={t('handwriting.summary.wordsToRepeat')}
        words={getWords(dictionary, summary.wordIdsToRepeat)}
      />
    </Screen>
  );
}

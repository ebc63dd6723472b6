import { useTranslation } from 'react-i18next';

import { Card, Notice, Text } from '@/components';
import { useDictionary } from '@/data/dictionary';
import { WordSummary } from '@/modules/practice';

import { getSectionName } from '../../logic/scoring';
import type { TestAnswer } from '../../logic/types';

export function MistakeCard({ answer, index }: { answer: TestAnswer; index: number }) {
  const { t } = useTranslation();
  const { wordsById } = useDictionary();
  const word = wordsById.get(answer.wordId);
  // An attempt can come from a device whose release has words that this one lacks.
  if (!word) return null;
  const selectedWord = wordsById.get(answer.selectedWordId ?? '');
  const questionLabel = t('practiceTests.result.question', { number: index + 1 });

  return (
    <Card testID={`mistake-${word.id}`}>
      <Text variant="overline" color="textSecondary">
        {`${questionLabel} · ${t(`practiceTests.sections.${getSectionName(answer)}`)}`}
      </Text>
      <WordSummary word={word} />
      {selectedWord && (
        <Notice
          icon="x-circle"
          message={t('practiceTests.result.selected', {
            answer: `${selectedWord.simplified} ${selectedWord.pinyin} · ${selectedWord.meaning}`,
          })}
        />
      )}
      {answer.selectedWordId === null && (
        <Notice accent="neutral" icon="minus-circle" message={t('practiceTests.result.skipped')} />
      )}
    </Card>
  );
}

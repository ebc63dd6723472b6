import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListRow, RowGroup, SectionTitle } from '@/components';
import { useFormatters } from '@/lib/i18n';

import { getAttemptPath } from './paths';
import { useLevelTitle } from './use-level-title';
import { isListening } from '../logic/scoring';
import type { TestAttempt } from '../logic/types';

const INITIAL_ROW_COUNT = 5;
const PAGE_SIZE = 20;

/** Past attempts, each of which opens its result. Renders nothing without any. */
export function AttemptList({ attempts }: { attempts: readonly TestAttempt[] }) {
  const { t } = useTranslation();
  const formatLevelTitle = useLevelTitle();
  const { formatDateTime } = useFormatters();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  if (attempts.length === 0) return null;

  function formatDescription({ takenAt, answers }: TestAttempt): string {
    const date = formatDateTime(takenAt);
    return answers.some(isListening) ? date : `${date} · ${t('practiceTests.readingOnly')}`;
  }

  return (
    <>
      <SectionTitle title={t('practiceTests.pastAttempts')} />
      <RowGroup testID="past-attempts">
        {attempts.slice(0, rowCount).map((attempt) => (
          <ListRow
            key={attempt.id}
            label={formatLevelTitle(attempt.level)}
            description={formatDescription(attempt)}
            value={`${attempt.score}/${attempt.total}`}
            onPress={() => router.push(getAttemptPath(attempt.id))}
            testID="attempt-row"
          />
        ))}
      </RowGroup>
      {attempts.length > rowCount && (
        <Button
          variant="plain"
          label={t('practiceTests.showMore')}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
          testID="show-more-attempts"
        />
      )}
    </>
  );
}

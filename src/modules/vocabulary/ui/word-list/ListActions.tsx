import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, ConfirmSheet, IconButton, ListRow, Row, RowGroup, Sheet } from '@/components';
import { useAddWords } from '@/data/cards';
import { useSettings } from '@/lib/settings';

/** Words leave study one at a time, so adding more than this many asks first. */
const MAXIMUM_UNCONFIRMED_COUNT = 500;

const PRACTICE_MODES = [
  { mode: 'flashcard', icon: 'copy', accent: 'primary' },
  { mode: 'quiz', icon: 'check-square', accent: 'info' },
] as const;

interface ListActionsProps {
  listId: string;
  wordIds: readonly string[];
  /** How many of the words are not in study. */
  unaddedCount: number;
}

export function ListActions({ listId, wordIds, unaddedCount }: ListActionsProps) {
  const { t } = useTranslation();
  const addWords = useAddWords();
  const dailyCap = useSettings((settings) => settings.dailyNewWordCap);
  const [visibleSheet, setVisibleSheet] = useState<'confirm' | 'practice' | null>(null);
  const closeSheet = (): void => setVisibleSheet(null);

  function studyList(): void {
    closeSheet();
    addWords.mutate(wordIds);
  }

  function startPractice(mode: (typeof PRACTICE_MODES)[number]['mode']): void {
    closeSheet();
    router.push({ pathname: '/practice/session', params: { mode, listId } });
  }

  const practiceProps = {
    icon: 'zap',
    label: t('vocabulary.list.practice'),
    onPress: () => setVisibleSheet('practice'),
    testID: 'practice-list',
  } as const;

  return (
    <>
      {unaddedCount === 0 ? (
        <Button {...practiceProps} />
      ) : (
        <Row gap="sm">
          <Button
            icon="plus"
            label={t('vocabulary.list.study')}
            onPress={
              unaddedCount > MAXIMUM_UNCONFIRMED_COUNT
                ? () => setVisibleSheet('confirm')
                : studyList
            }
            isLoading={addWords.isPending}
            style={styles.fill}
            testID="study-list"
          />
          {unaddedCount < wordIds.length && (
            <IconButton {...practiceProps} variant="subtle" size={52} />
          )}
        </Row>
      )}
      <ConfirmSheet
        isVisible={visibleSheet === 'confirm'}
        title={t('vocabulary.list.confirmTitle', { wordCount: unaddedCount })}
        message={t('vocabulary.list.confirmMessage', { dailyCap })}
        confirmButton={{ label: t('vocabulary.word.add'), icon: 'plus', onPress: studyList }}
        onCancel={closeSheet}
      />
      <Sheet
        isVisible={visibleSheet === 'practice'}
        title={t('vocabulary.list.practice')}
        onClose={closeSheet}
      >
        <RowGroup>
          {PRACTICE_MODES.map(({ mode, ...rowProps }) => (
            <ListRow
              key={mode}
              {...rowProps}
              label={t(`practice.tab.${mode}.title`)}
              description={t(`practice.tab.${mode}.description`)}
              onPress={() => startPractice(mode)}
              testID={`practice-list-${mode}`}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });

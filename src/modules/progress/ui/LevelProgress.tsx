import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  IconTile,
  ProgressBar,
  Row,
  RowGroup,
  SegmentedControl,
  Text,
  Touchable,
} from '@/components';
import { useSpokenWordIds } from '@/data/account';
import { useCards } from '@/data/cards';
import { catalog, useListWordIds } from '@/data/dictionary';
import { useFormatters, useInterfaceLanguage } from '@/lib/i18n';
import { openList } from '@/lib/navigation';
import { spacing } from '@/lib/theme';
import { calculateListProgress, getListAccent } from '@/modules/vocabulary';

const STANDARDS = [
  { value: 'hsk2', label: 'HSK 2.0' },
  { value: 'hsk3', label: 'HSK 3.0' },
] as const;

export function LevelProgress() {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const language = useInterfaceLanguage();
  const cards = useCards();
  const spokenWordIds = useSpokenWordIds();
  const wordIdsByListId = useListWordIds();
  const [standard, setStandard] = useState<'hsk2' | 'hsk3'>('hsk3');
  const lists = catalog.lists.filter((list) => list.kind === standard);

  return (
    <>
      <SegmentedControl segments={STANDARDS} selectedValue={standard} onChange={setStandard} />
      <RowGroup>
        {lists.map((list) => {
          const { id, glyph, title, wordCount } = list;
          const wordIds = wordIdsByListId[id] ?? [];
          const { learnedCount, learnedShare } = calculateListProgress(wordIds, cards);
          const spokenCount = wordIds.filter((wordId) => spokenWordIds.has(wordId)).length;
          return (
            <Touchable
              key={id}
              onPress={() => openList(id)}
              testID={`level-${id}`}
              style={styles.level}
            >
              <IconTile glyph={glyph} accent={getListAccent(list)} />
              <View style={styles.details}>
                <Row justify="space-between">
                  <Text variant="cardTitle">{title[language]}</Text>
                  <Text variant="label" color="textSecondary">
                    {formatPercent(learnedShare)}
                  </Text>
                </Row>
                <ProgressBar progress={learnedShare} />
                <Text variant="secondary" size={13} color="textSecondary">
                  {t('progress.levelCounts', { learnedCount, wordCount, spokenCount })}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  level: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  details: { flex: 1, gap: spacing.xs },
});

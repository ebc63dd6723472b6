import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Celebration,
  IconTile,
  RowGroup,
  SectionTitle,
  StatTiles,
  Text,
  type Statistic,
} from '@/components';
import type { Word } from '@/data/dictionary';
import { spacing } from '@/lib/theme';

import { WordSummary } from './WordSummary';

const MINIMUM_CELEBRATED_ACCURACY = 0.8;

interface ExerciseSummaryProps {
  /** From 0 to 1. A low one replaces the celebration and `title` with an encouragement. */
  accuracy: number;
  title: string;
  message: string;
  statistics: Statistic[];
  /** The heading above `words`. Both are hidden when `words` is empty. */
  wordsTitle: string;
  words: readonly Word[];
}

/** The content of a `Screen` that ends an exercise: a verdict, statistics and a word list. */
export function ExerciseSummary({
  accuracy,
  title,
  message,
  statistics,
  wordsTitle,
  words,
}: ExerciseSummaryProps) {
  const { t } = useTranslation();
  const isCelebrated = accuracy >= MINIMUM_CELEBRATED_ACCURACY;
  return (
    <View testID="exercise-summary" style={styles.container}>
      {isCelebrated ? (
        <Celebration />
      ) : (
        <View style={styles.encouragement}>
          <IconTile icon="trending-up" accent="info" size={88} />
        </View>
      )}
      <View style={styles.titles}>
        <Text variant="title" role="heading" align="center">
          {isCelebrated ? title : t('practice.summary.encouragementTitle')}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </View>
      <StatTiles variant="card" statistics={statistics} />
      {words.length > 0 && (
        <>
          <SectionTitle title={wordsTitle} />
          <RowGroup testID="summary-words">
            {words.map((word) => (
              <View key={word.id} style={styles.word}>
                <WordSummary word={word} />
              </View>
            ))}
          </RowGroup>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: spacing.md },
  encouragement: { alignItems: 'center', paddingVertical: spacing.lg },
  titles: { gap: spacing.xs, marginBottom: spacing.sm },
  word: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});

import { StyleSheet, View } from 'react-native';

import { Celebration, RowGroup, SectionTitle, StatTiles, Text, type Statistic } from '@/components';
import type { Word } from '@/data/dictionary';
import { spacing } from '@/lib/theme';

import { WordSummary } from './WordSummary';

interface ExerciseSummaryProps {
  title: string;
  message: string;
  statistics: Statistic[];
  /** The heading above `words`. Both are hidden when `words` is empty. */
  wordsTitle: string;
  words: readonly Word[];
}

/** The content of a `Screen` that ends an exercise: a celebration, statistics and a word list. */
export function ExerciseSummary({
  title,
  message,
  statistics,
  wordsTitle,
  words,
}: ExerciseSummaryProps) {
  return (
    <View testID="exercise-summary" style={styles.container}>
      <Celebration />
      <View style={styles.titles}>
        <Text variant="title" role="heading" align="center">
          {title}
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
  titles: { gap: spacing.xs, marginBottom: spacing.sm },
  word: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});

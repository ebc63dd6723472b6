import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import type { Word } from '@/data/dictionary';
import { createStyles, radii, spacing } from '@/lib/theme';

interface WordFlashListProps {
  words: readonly Word[];
  renderRow: (word: Word) => ReactNode;
  /** The list returns to its top when this value changes. */
  scrollResetKey?: string;
  header?: ReactElement;
  emptyState?: ReactElement;
  testID?: string;
}

function getWordId(word: Word): string {
  return word.id;
}

/** A long list of words that looks like one card, from edge to edge of a padded screen. */
export function WordFlashList({
  words,
  renderRow,
  scrollResetKey,
  header,
  emptyState,
  testID,
}: WordFlashListProps) {
  const styles = useStyles();
  const listRef = useRef<FlashListRef<Word>>(null);
  const lastIndex = words.length - 1;
  const renderItem = useCallback(
    ({ item, index }: { item: Word; index: number }) => (
      <View style={[styles.row, index === 0 && styles.first, index === lastIndex && styles.last]}>
        {renderRow(item)}
      </View>
    ),
    [lastIndex, renderRow, styles],
  );

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <View style={styles.container}>
      <FlashList
        ref={listRef}
        data={words}
        renderItem={renderItem}
        keyExtractor={getWordId}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        tabIndex={0}
        testID={testID}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: { flex: 1, marginHorizontal: -spacing.lg },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  row: {
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
}));

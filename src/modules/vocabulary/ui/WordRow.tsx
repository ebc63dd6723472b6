import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PinyinText, Text, Touchable } from '@/components';
import type { Word } from '@/data/dictionary';
import { openWord } from '@/lib/navigation';
import { spacing } from '@/lib/theme';

interface WordRowProps {
  word: Word;
  /** A badge at the end of the row. It is part of the row's control, so it cannot be a button. */
  accessory?: ReactNode;
  /** A further line under the meaning. */
  detail?: ReactNode;
  /** Replaces the default, which opens the word. */
  onPress?: () => void;
}

const HANZI_COLUMN_WIDTH = 60;

/** Three characters shrink to the column's width, and longer words wrap two to a line. */
function getHanziSize(characterCount: number): number {
  if (characterCount <= 2) return 28;
  return characterCount === 3 ? 20 : 23;
}

function breakIntoLines(simplified: string): string {
  if (simplified.length <= 3) return simplified;
  const text = simplified.replaceAll('……', '');
  const lineLength = Math.ceil(text.length / 2);
  return `${text.slice(0, lineLength)}\n${text.slice(lineLength)}`;
}

/** A word's characters, pinyin and meaning, for a `RowGroup` or a list. */
export function WordRow({ word, accessory, detail, onPress }: WordRowProps) {
  return (
    <Touchable
      onPress={onPress ?? (() => openWord(word.id))}
      testID={`word-row-${word.id}`}
      style={styles.row}
    >
      <Text size={getHanziSize(word.simplified.length)} align="center" style={styles.hanzi}>
        {breakIntoLines(word.simplified)}
      </Text>
      <View style={styles.texts}>
        <PinyinText word={word} />
        <Text variant="secondary" color="textSecondary" numberOfLines={3}>
          {word.meaning}
        </Text>
        {detail}
      </View>
      {accessory && <View style={styles.accessory}>{accessory}</View>}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 66,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  hanzi: { minWidth: HANZI_COLUMN_WIDTH },
  texts: { flex: 1 },
  accessory: { maxWidth: '38%', alignItems: 'flex-end', gap: spacing.xs },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, PinyinText, Row, Text, Touchable } from '@/components';
import type { Word } from '@/data/dictionary';
import { openWord } from '@/lib/navigation';
import { spacing } from '@/lib/theme';

interface WordRowProps {
  word: Word;
  /** Badges beside the pinyin. They are inside the row's control, so they cannot be buttons. */
  accessory?: ReactNode;
  /** A further line under the meaning. */
  detail?: ReactNode;
  /** Replaces the default, which opens the word. */
  onPress?: () => void;
  /** Makes the row a checkbox. */
  isChecked?: boolean;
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
export function WordRow({ word, accessory, detail, onPress, isChecked }: WordRowProps) {
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-checked={isChecked}
      onPress={onPress ?? (() => openWord(word.id))}
      testID={`word-row-${word.id}`}
      style={styles.row}
    >
      <Text size={getHanziSize(word.simplified.length)} align="center" style={styles.hanzi}>
        {breakIntoLines(word.simplified)}
      </Text>
      <View style={styles.texts}>
        <Row justify="space-between" gap="xs" wraps>
          <PinyinText word={word} style={styles.pinyin} />
          {accessory && (
            <Row gap="xs" wraps style={styles.accessory}>
              {accessory}
            </Row>
          )}
        </Row>
        <Text variant="secondary" color="textSecondary" numberOfLines={3}>
          {word.meaning}
        </Text>
        {detail}
      </View>
      {isChecked !== undefined && (
        <Icon
          name={isChecked ? 'check-square' : 'square'}
          size={22}
          color={isChecked ? 'primary' : 'borderStrong'}
        />
      )}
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
  texts: { flex: 1, gap: 1 },
  pinyin: { maxWidth: '100%' },
  accessory: { maxWidth: '100%' },
});

import { View } from 'react-native';

import { Row, RubyText } from '@/components';
import type { TextToken } from '@/lib/text-token';
import { createStyles, radii, spacing } from '@/lib/theme';

const GREETING: TextToken[] = [
  ['你好', 'nǐhǎo'],
  ['！', ''],
  ['你', 'nǐ'],
  ['叫', 'jiào'],
  ['什么', 'shénme'],
  ['名字', 'míngzi'],
  ['？', ''],
].map(([text = '', pinyin = '']) => ({ text, pinyin, wordId: null }));

const WAVEFORM_HEIGHTS = [6, 22, 10, 16, 8, 12, 18, 14, 20, 8, 6, 18, 12, 22, 14, 10, 8, 16];

/** An illustration of a talk: the tutor's greeting and a spoken answer. */
export function ConversationPreview() {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.conversation}>
      <View style={styles.tutorBubble}>
        <RubyText tokens={GREETING} opensMeanings={false} />
      </View>
      <Row gap="xs" style={styles.learnerBubble}>
        {WAVEFORM_HEIGHTS.map((height, index) => (
          <View key={index} style={[styles.bar, { height }]} />
        ))}
      </Row>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  conversation: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  tutorBubble: {
    alignSelf: 'flex-start',
    padding: spacing.md,
    borderRadius: radii.bubble,
    borderBottomLeftRadius: 4,
    backgroundColor: colors.surface,
  },
  learnerBubble: {
    alignSelf: 'flex-end',
    padding: spacing.lg,
    borderRadius: radii.bubble,
    borderBottomRightRadius: 4,
    backgroundColor: colors.learnerBubble,
  },
  bar: { width: 3, borderRadius: 2, backgroundColor: colors.onFill },
}));

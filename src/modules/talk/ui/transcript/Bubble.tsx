import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles, radii, shadows, spacing } from '@/lib/theme';

interface BubbleProps {
  variant: 'tutor' | 'learner' | 'correction' | 'suggestion' | 'failure';
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Bubble({ variant, children, style, testID }: BubbleProps) {
  const styles = useStyles();
  return (
    <View testID={testID} style={[styles.bubble, styles[variant], style]}>
      {children}
    </View>
  );
}

const TAIL_RADIUS = 4;

const useStyles = createStyles((colors) => ({
  bubble: {
    maxWidth: '88%',
    alignSelf: 'flex-end',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.bubble,
  },
  tutor: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: TAIL_RADIUS,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  learner: { borderBottomRightRadius: TAIL_RADIUS, backgroundColor: colors.learnerBubble },
  correction: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.warningSubtle,
  },
  suggestion: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.sm,
    borderBottomRightRadius: TAIL_RADIUS,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.info,
  },
  failure: { gap: spacing.sm, borderRadius: radii.card, backgroundColor: colors.dangerSubtle },
}));

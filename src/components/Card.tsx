import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles, radii, shadows, spacing } from '@/lib/theme';

import { Touchable, type TouchableProps } from './Touchable';

interface CardProps extends Pick<TouchableProps, 'role' | 'aria-label' | 'aria-checked'> {
  children: ReactNode;
  /** Makes the whole card one control, so it must not contain another. */
  onPress?: () => void;
  isSelected?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({ onPress, isSelected = false, style, ...viewProps }: CardProps) {
  const styles = useStyles();
  const cardStyle = [styles.card, isSelected && styles.selected, style];
  if (onPress) return <Touchable onPress={onPress} style={cardStyle} {...viewProps} />;
  return <View style={cardStyle} {...viewProps} />;
}

const useStyles = createStyles((colors) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  selected: { boxShadow: `0 0 0 2px ${colors.progressFill}` },
}));

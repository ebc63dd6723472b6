import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { MINIMUM_TARGET_SIZE, radii, spacing, useColors, type ColorName } from '@/lib/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const variants = {
  primary: { fill: 'primaryFill', label: 'onFill', border: 'transparent' },
  premium: { fill: 'premiumFill', label: 'onFill', border: 'transparent' },
  danger: { fill: 'dangerFill', label: 'onFill', border: 'transparent' },
  inverse: { fill: 'onFill', label: 'primaryFill', border: 'transparent' },
  subtle: { fill: 'primarySubtle', label: 'primary', border: 'transparent' },
  outline: { fill: 'surface', label: 'text', border: 'border' },
  plain: { fill: 'transparent', label: 'textSecondary', border: 'transparent' },
} as const satisfies Record<string, Record<'fill' | 'label' | 'border', ColorName>>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof variants;
  icon?: IconName;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  style,
  testID,
}: ButtonProps) {
  const colors = useColors();
  const { fill, label: labelColor, border } = variants[variant];

  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled || isLoading}
      aria-label={label}
      aria-busy={isLoading}
      testID={testID}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: colors[fill], borderColor: colors[border] },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[labelColor]} aria-hidden />}
      {icon && !isLoading && <Icon name={icon} size={isCompact ? 16 : 20} color={labelColor} />}
      <Text
        variant={isCompact ? 'label' : 'cardTitle'}
        color={labelColor}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** Looks like a compact `Button`, for a card that is itself the control. */
export function DecorativeButton({
  label,
  variant = 'primary',
  testID,
}: Pick<ButtonProps, 'label' | 'variant' | 'testID'>) {
  const colors = useColors();
  const { fill, label: labelColor, border } = variants[variant];
  const colorStyle = { backgroundColor: colors[fill], borderColor: colors[border] };
  return (
    <View testID={testID} style={[styles.button, styles.compact, colorStyle]}>
      <Text variant="label" color={labelColor} align="center" style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  compact: { minHeight: MINIMUM_TARGET_SIZE, paddingVertical: spacing.xs, gap: 6 },
  label: { flexShrink: 1 },
});

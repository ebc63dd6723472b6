import { ActivityIndicator, StyleSheet } from 'react-native';

import { MINIMUM_TARGET_SIZE, radii, shadows, useColors, type ColorName } from '@/lib/theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const variants = {
  surface: { fill: 'surface', icon: 'text' },
  muted: { fill: 'surfaceMuted', icon: 'text' },
  subtle: { fill: 'primarySubtle', icon: 'primary' },
  filled: { fill: 'primaryFill', icon: 'onFill' },
  plain: { fill: 'transparent', icon: 'textSecondary' },
  warning: { fill: 'transparent', icon: 'warning' },
  onFill: { fill: 'transparent', icon: 'onFill' },
} as const satisfies Record<string, Record<'fill' | 'icon', ColorName>>;

export interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof variants;
  size?: number;
  iconSize?: number;
  isLoading?: boolean;
  isDisabled?: boolean;
  testID?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  size = MINIMUM_TARGET_SIZE,
  iconSize = Math.round(size * 0.45),
  isLoading = false,
  isDisabled = false,
  testID,
}: IconButtonProps) {
  const colors = useColors();
  const { fill, icon: iconColor } = variants[variant];

  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled}
      aria-label={label}
      aria-busy={isLoading}
      testID={testID}
      style={[
        styles.button,
        variant === 'surface' && styles.raised,
        { width: size, height: size, backgroundColor: colors[fill] },
      ]}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[iconColor]} aria-hidden />
      ) : (
        <Icon name={icon} size={iconSize} color={iconColor} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  raised: { boxShadow: shadows.card },
});

import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Text, Touchable } from '@/components';
import { radii, spacing, useColors, useScheme } from '@/lib/theme';

const LOGO_BODY =
  'M10 7.2C8.9 7.2 7.6 6.2 6 6.2 3.2 6.2 0.8 8.6 0.8 12.6 0.8 17.2 4 22.6 6.5 22.6 7.8 22.6 8.5 21.7 10.2 21.7S12.3 22.6 13.8 22.6C16.1 22.6 18.1 19.1 18.8 17.2 16.9 16.3 15.8 14.7 15.8 12.7 15.8 11 16.7 9.5 18.2 8.5 17.2 7 15.6 6.2 14 6.2 12.3 6.2 11 7.2 10 7.2Z';
const LOGO_LEAF = 'M9.7 5.7C9.5 3.1 11.7 0.7 14.2 0.5 14.5 3.2 12.2 5.8 9.7 5.7Z';

interface AppleButtonProps {
  onPress: () => void;
  isLoading: boolean;
  isDisabled: boolean;
}

/** Apple's guidelines allow only a black or white button with its logo and an approved title. */
export function AppleButton({ onPress, isLoading, isDisabled }: AppleButtonProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const isDark = useScheme() === 'dark';
  const foreground = isDark ? 'black' : 'onFill';

  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      testID="sign-in-with-apple"
      style={[styles.button, { backgroundColor: isDark ? colors.onFill : colors.black }]}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[foreground]} aria-hidden />
      ) : (
        <Svg width={17} height={22} viewBox="0 0 20 26" fill={colors[foreground]}>
          <Path d={LOGO_BODY} />
          <Path d={LOGO_LEAF} />
        </Svg>
      )}
      <Text variant="cardTitle" size={17} color={foreground} style={styles.label}>
        {t('auth.signInWithApple')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
  label: { flexShrink: 1 },
});

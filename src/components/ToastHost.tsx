import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, radii, shadows, spacing } from '@/lib/theme';
import { hideToast, useToast } from '@/lib/toast';

import { Icon } from './Icon';
import { Text } from './Text';

const TOAST_DURATION_MS = 3500;

/** Draws the current toast. A native modal covers the root's host, so a sheet has its own. */
export function ToastHost() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useToast((state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <View style={[styles.host, { top: insets.top + spacing.sm }]}>
      <Animated.View entering={FadeInUp} testID="toast" style={styles.toast}>
        <Icon name={toast.kind === 'error' ? 'alert-circle' : 'check-circle'} color="background" />
        <Text variant="label" color="background" style={styles.message}>
          {toast.message}
        </Text>
      </Animated.View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  host: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.text,
    boxShadow: shadows.raised,
  },
  message: { flexShrink: 1 },
}));

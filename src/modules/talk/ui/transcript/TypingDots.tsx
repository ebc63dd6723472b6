import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Row } from '@/components';
import { spacing, useColors, type ColorName } from '@/lib/theme';

const DOT_DELAYS_MS = [0, 160, 320];

function Dot({ color, delayMs }: { color: string; delayMs: number }) {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withDelay(delayMs, withRepeat(withTiming(0.3, { duration: 480 }), -1, true)));
  }, [delayMs, opacity]);
  return <Animated.View style={[styles.dot, { backgroundColor: color }, pulseStyle]} />;
}

export function TypingDots({ color }: { color: ColorName }) {
  const colors = useColors();
  return (
    <Row gap="xs" aria-hidden style={styles.row}>
      {DOT_DELAYS_MS.map((delayMs) => (
        <Dot key={delayMs} color={colors[color]} delayMs={delayMs} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { padding: spacing.xs, paddingVertical: spacing.sm },
  dot: { width: 8, height: 8, borderRadius: 4 },
});

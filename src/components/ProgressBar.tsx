import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createStyles, radii } from '@/lib/theme';

interface ProgressBarProps {
  /** From 0 to 1. The screen also states the value as text. */
  progress: number;
  height?: number;
}

export function ProgressBar({ progress, height = 6 }: ProgressBarProps) {
  const styles = useStyles();
  const percent = Math.min(100, Math.max(0, progress * 100));
  const fillStyle = useAnimatedStyle(() => ({ width: withTiming(`${percent}%`) }));
  return (
    <View aria-hidden style={[styles.track, { height }]}>
      <Animated.View style={[styles.fill, fillStyle]} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: { borderRadius: radii.pill, backgroundColor: colors.border, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.progressFill },
}));

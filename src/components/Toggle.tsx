import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createStyles, MINIMUM_TARGET_SIZE, radii } from '@/lib/theme';

import { Touchable } from './Touchable';

interface ToggleProps {
  /** Read by screen readers. */
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  testID?: string;
}

const THUMB_TRAVEL = 18;

export function Toggle({ label, isOn, onChange, testID }: ToggleProps) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      testID={testID}
      style={styles.target}
    >
      <View style={[styles.track, isOn && styles.trackOn]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  target: { minHeight: MINIMUM_TARGET_SIZE, justifyContent: 'center' },
  track: { width: 46, padding: 3, borderRadius: radii.pill, backgroundColor: colors.borderStrong },
  trackOn: { backgroundColor: colors.primaryFill },
  thumb: { width: 22, height: 22, borderRadius: radii.pill, backgroundColor: colors.onFill },
}));

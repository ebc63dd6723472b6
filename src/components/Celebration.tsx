import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { radii, useColors } from '@/lib/theme';

import { Icon, type IconName } from './Icon';

const PARTICLE_COLORS = ['progressFill', 'onFillWarning', 'tone3', 'tone4'] as const;
const PARTICLE_COUNT = 12;

function Particle({ index, progress }: { index: number; progress: SharedValue<number> }) {
  const colors = useColors();
  const color = colors[PARTICLE_COLORS[index % PARTICLE_COLORS.length] ?? 'progressFill'];
  const finalDistance = index % 2 === 0 ? 74 : 62;
  const motionStyle = useAnimatedStyle(() => ({
    transform: [
      { rotate: `${(index * 360) / PARTICLE_COUNT + 10}deg` },
      { translateY: -finalDistance * progress.get() },
    ],
  }));
  return <Animated.View style={[styles.particle, { backgroundColor: color }, motionStyle]} />;
}

/** A badge with a short burst of confetti, for the top of a summary. */
export function Celebration({ icon = 'check' }: { icon?: IconName }) {
  const colors = useColors();
  const progress = useSharedValue(0);
  const discStyle = useAnimatedStyle(() => ({ transform: [{ scale: progress.get() }] }));

  useEffect(() => {
    progress.set(withTiming(1, { duration: 600, easing: Easing.out(Easing.back(1.6)) }));
  }, [progress]);

  return (
    <View aria-hidden testID="celebration" style={styles.container}>
      {Array.from({ length: PARTICLE_COUNT }, (_, index) => (
        <Particle key={index} index={index} progress={progress} />
      ))}
      <Animated.View style={[styles.disc, { backgroundColor: colors.primaryFill }, discStyle]}>
        <Icon name={icon} size={44} color="onFill" />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { height: 168, alignItems: 'center', justifyContent: 'center' },
  disc: { padding: 24, borderRadius: radii.pill },
  particle: { position: 'absolute', width: 6, height: 12, borderRadius: 3 },
});

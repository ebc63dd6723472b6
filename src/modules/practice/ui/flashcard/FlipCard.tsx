import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { createStyles, radii, shadows, spacing } from '@/lib/theme';

interface FlipCardProps {
  isFlipped: boolean;
  front: ReactNode;
  /** Mounted only once flipped, so that a screen reader cannot reach the answer early. */
  back: ReactNode;
}

const FLIP_DURATION_MS = 320;
const PERSPECTIVE = 1200;

export function FlipCard({ isFlipped, front, back }: FlipCardProps) {
  const styles = useStyles();
  const degrees = useSharedValue(isFlipped ? 180 : 0);

  useEffect(() => {
    degrees.set(withTiming(isFlipped ? 180 : 0, { duration: FLIP_DURATION_MS }));
  }, [degrees, isFlipped]);

  const frontStyle = useAnimatedStyle(() => ({
    opacity: degrees.get() < 90 ? 1 : 0,
    transform: [{ perspective: PERSPECTIVE }, { rotateY: `${degrees.get()}deg` }],
  }));
  const backStyle = useAnimatedStyle(() => ({
    opacity: degrees.get() < 90 ? 0 : 1,
    transform: [{ perspective: PERSPECTIVE }, { rotateY: `${degrees.get() - 180}deg` }],
  }));

  return (
    <View style={styles.deck}>
      <Animated.View
        aria-hidden={isFlipped}
        style={[styles.face, styles.front, isFlipped && styles.inactive, frontStyle]}
      >
        {front}
      </Animated.View>
      {isFlipped && <Animated.View style={[styles.face, backStyle]}>{back}</Animated.View>}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  deck: { flexGrow: 1, minHeight: 260, marginTop: spacing.sm },
  face: {
    flexGrow: 1,
    borderRadius: radii.hero,
    backgroundColor: colors.surface,
    // The second shadow draws the edge of the next card in the deck.
    boxShadow: `${shadows.card}, 0 16px 0 -8px ${colors.border}`,
  },
  front: StyleSheet.absoluteFill,
  inactive: { pointerEvents: 'none' },
}));

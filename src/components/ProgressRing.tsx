import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useColors, type ColorName } from '@/lib/theme';

interface ProgressRingProps {
  /** From 0 to 1. */
  progress: number;
  size?: number;
  trackColor?: ColorName;
  children?: ReactNode;
}

export function ProgressRing({
  progress,
  size = 60,
  trackColor = 'border',
  children,
}: ProgressRingProps) {
  const colors = useColors();
  const strokeWidth = size / 10;
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };

  return (
    <View style={[styles.container, { width: size, height: size }]}>
      <View style={styles.ring} aria-hidden>
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={colors[trackColor]} />
          {progress > 0 && (
            <Circle
              {...circleProps}
              stroke={colors.progressFill}
              strokeLinecap="round"
              strokeDasharray={[circumference * Math.min(1, progress), circumference]}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});

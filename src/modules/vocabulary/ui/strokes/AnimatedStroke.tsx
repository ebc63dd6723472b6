import { useEffect, useId } from 'react';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { ClipPath, Defs, G, Path } from 'react-native-svg';

import { calculatePathLength, formatPath, type Stroke } from '@/data/strokes';
import { useColors, type ColorName } from '@/lib/theme';

import { calculateStrokeDurationMs } from '../../logic/stroke-timeline';

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** Wide enough to cover any outline, which clips it to the stroke's shape. */
const BRUSH_WIDTH = 160;

interface AnimatedStrokeProps {
  stroke: Stroke;
  color?: ColorName;
}

/** Draws one stroke inside a `CharacterGrid` when it mounts. Change its `key` to draw it again. */
export function AnimatedStroke({ stroke, color = 'progressFill' }: AnimatedStrokeProps) {
  const colors = useColors();
  const clipId = `stroke${useId().replace(/\W/g, '')}`;
  const length = calculatePathLength(stroke.median);
  const duration = calculateStrokeDurationMs(stroke);
  const progress = useSharedValue(0);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: length * (1 - progress.get()),
  }));

  useEffect(() => {
    progress.set(withTiming(1, { duration, easing: Easing.inOut(Easing.quad) }));
  }, [duration, progress]);

  return (
    <G>
      <Defs>
        <ClipPath id={clipId}>
          <Path d={stroke.outline} />
        </ClipPath>
      </Defs>
      <AnimatedPath
        d={formatPath(stroke.median)}
        clipPath={`url(#${clipId})`}
        fill="none"
        stroke={colors[color]}
        strokeWidth={BRUSH_WIDTH}
        strokeLinecap="round"
        strokeLinejoin="round"
        strokeDasharray={[length, length + BRUSH_WIDTH]}
        animatedProps={animatedProps}
        testID="animated-stroke"
      />
    </G>
  );
}

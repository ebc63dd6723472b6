import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedProps,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import Svg, { G, Line, Path } from 'react-native-svg';

import type { Tone } from '@/lib/pinyin';
import { useColors } from '@/lib/theme';

import { buildCurvePath, getLevelY, type Bounds, type CurvePath } from '../../logic/curve-path';
import { getExpectedCurves } from '../../logic/pitch-curves';
import { NEUTRAL_TONE } from '../../logic/spoken-syllables';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const WIDTH = 330;
const VERTICAL_MARGIN = 6;
const GRID_LEVELS = [1, 2, 3, 4, 5];
const SINGLE_CURVE_WIDTH = 170;
const PAIRED_CURVE_WIDTH = 120;
const NEUTRAL_CURVE_WIDTH = 56;
const EXPECTED_STROKE_WIDTH = 18;
const LEARNER_STROKE_WIDTH = 4;
const DRAW_DURATION_MS = 380;

function LearnerCurve({ path: { data, length }, index }: { path: CurvePath; index: number }) {
  const colors = useColors();
  const progress = useSharedValue(0);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: length * (1 - progress.get()),
    strokeOpacity: progress.get() > 0 ? 1 : 0,
  }));

  useEffect(() => {
    progress.set(
      withDelay(index * DRAW_DURATION_MS, withTiming(1, { duration: DRAW_DURATION_MS })),
    );
  }, [index, progress]);

  return (
    <AnimatedPath
      d={data}
      stroke={colors.info}
      strokeWidth={LEARNER_STROKE_WIDTH}
      strokeDasharray={[length, length + LEARNER_STROKE_WIDTH]}
      animatedProps={animatedProps}
      testID="learner-curve"
    />
  );
}

interface PitchChartProps {
  tones: readonly Tone[];
  /** One per tone, empty where the pitch was not tracked. Each is drawn when it appears. */
  learnerCurves: readonly number[][];
  /** In the units of `WIDTH`; the chart scales to its container. */
  height: number;
}

export function PitchChart({ tones, learnerCurves, height }: PitchChartProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const plot = { x: 0, y: VERTICAL_MARGIN, width: WIDTH, height: height - 2 * VERTICAL_MARGIN };

  function getSyllableBounds(index: number): Bounds {
    const fullWidth = tones.length === 1 ? SINGLE_CURVE_WIDTH : PAIRED_CURVE_WIDTH;
    const width = tones[index] === NEUTRAL_TONE ? NEUTRAL_CURVE_WIDTH : fullWidth;
    return { ...plot, x: (WIDTH * (index + 0.5)) / tones.length - width / 2, width };
  }

  return (
    <View
      accessible
      role="img"
      aria-label={t('pronunciation.say.chartLabel')}
      style={{ aspectRatio: WIDTH / height }}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${height}`}>
        {GRID_LEVELS.map((level) => getLevelY(level, plot)).map((y) => (
          <Line key={y} x1={0} x2={WIDTH} y1={y} y2={y} stroke={colors.border} />
        ))}
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          {getExpectedCurves(tones).map((levels, index) => (
            <Path
              key={index}
              d={buildCurvePath(levels, getSyllableBounds(index)).data}
              stroke={colors.pitchTarget}
              strokeWidth={EXPECTED_STROKE_WIDTH}
            />
          ))}
          {learnerCurves.map(
            (levels, index) =>
              levels.length > 0 && (
                <LearnerCurve
                  key={index}
                  index={index}
                  path={buildCurvePath(levels, getSyllableBounds(index))}
                />
              ),
          )}
        </G>
      </Svg>
    </View>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Polyline } from 'react-native-svg';

import { useFormatters } from '@/lib/i18n';
import { useColors } from '@/lib/theme';

import { calculateChartPoints } from '../logic/level-chart';

/** Keeps the stroke and the last dot inside the drawing. */
const INSET = 6;

/** Draws `levels`, oldest first, on a hero. One level is no line, so it draws nothing. */
export function LevelChart({ levels, height }: { levels: number[]; height: number }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatLevel } = useFormatters();
  const [width, setWidth] = useState(0);
  const points = calculateChartPoints(levels, {
    width: width - 2 * INSET,
    height: height - 2 * INSET,
  });
  const lastPoint = points.at(-1);
  if (levels.length < 2 || !lastPoint) return null;

  return (
    <View
      accessible
      role="img"
      aria-label={t('recap.chart', { levels: levels.map(formatLevel).join('; ') })}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      testID="level-chart"
      style={{ height, overflow: 'hidden' }}
    >
      <Svg width={width} height={height} viewBox={`${-INSET} ${-INSET} ${width} ${height}`}>
        <Polyline
          points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
          fill="none"
          stroke={colors.onFillAccent}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle cx={lastPoint.x} cy={lastPoint.y} r={5} fill={colors.onFill} />
      </Svg>
    </View>
  );
}

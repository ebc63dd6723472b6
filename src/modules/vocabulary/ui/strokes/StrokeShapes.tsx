import { G, Path } from 'react-native-svg';

import type { Stroke } from '@/data/strokes';
import { useColors, type ColorName } from '@/lib/theme';

interface StrokeShapesProps {
  strokes: readonly Stroke[];
  color?: ColorName;
}

/** Fills the outlines of `strokes` inside a `CharacterGrid`. */
export function StrokeShapes({ strokes, color = 'text' }: StrokeShapesProps) {
  return (
    <G fill={useColors()[color]}>
      {strokes.map(({ outline }) => (
        <Path key={outline} d={outline} />
      ))}
    </G>
  );
}

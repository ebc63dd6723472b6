import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Path, Text as SvgText } from 'react-native-svg';

import { GRID_SIZE } from '@/data/strokes';
import { createStyles, fontFamilies, radii, useColors } from '@/lib/theme';

const CENTER = GRID_SIZE / 2;
const GUIDE_PATH = [
  `M0 ${CENTER}H${GRID_SIZE}`,
  `M${CENTER} 0V${GRID_SIZE}`,
  `M0 0L${GRID_SIZE} ${GRID_SIZE}`,
  `M${GRID_SIZE} 0L0 ${GRID_SIZE}`,
].join('');

interface CharacterGridProps {
  /** SVG elements in stroke coordinates, from 0 to `GRID_SIZE`. */
  children?: ReactNode;
  /** A character to draw with the font, for one that has no stroke data. */
  glyph?: string;
  style?: StyleProp<ViewStyle>;
}

/** A square with the guides of Chinese practice paper. It fills its parent's width. */
export function CharacterGrid({ children, glyph, style }: CharacterGridProps) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.square, style]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${GRID_SIZE} ${GRID_SIZE}`}>
        <Path
          d={GUIDE_PATH}
          stroke={colors.borderStrong}
          strokeOpacity={0.4}
          strokeWidth={6}
          strokeDasharray={[22, 18]}
        />
        {glyph && (
          <SvgText
            x={CENTER}
            y={GRID_SIZE * 0.78}
            textAnchor="middle"
            fontSize={GRID_SIZE * 0.75}
            fontFamily={fontFamilies.han[400]}
            fill={colors.text}
            testID="static-glyph"
          >
            {glyph}
          </SvgText>
        )}
        {children}
      </Svg>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  square: {
    width: '100%',
    aspectRatio: 1,
    borderRadius: radii.tile,
    backgroundColor: colors.background,
    overflow: 'hidden',
  },
}));

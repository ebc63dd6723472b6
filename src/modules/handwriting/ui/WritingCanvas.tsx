import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { Path } from 'react-native-svg';

import { calculatePathLength, formatPath, GRID_SIZE, type Point } from '@/data/strokes';
import { createStyles, radii, shadows, useColors } from '@/lib/theme';
import { CharacterGrid } from '@/modules/vocabulary';

/** A shorter line, in grid units, is an accidental touch and not a miss. */
const MINIMUM_STROKE_LENGTH = 20;
const BRUSH_WIDTH = 44;

interface WritingCanvasProps {
  /** SVG elements beneath the line that is being drawn. */
  children: ReactNode;
  isEnabled: boolean;
  onStroke: (points: Point[]) => void;
}

/** The largest square grid that fits. It reports each finished line in grid coordinates. */
export function WritingCanvas({ children, isEnabled, onStroke }: WritingCanvasProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const [size, setSize] = useState(0);
  const [linePath, setLinePath] = useState<string | null>(null);
  const pointsRef = useRef<Point[]>([]);
  /** Where the grid is on the page. Android's `locationX` jumps once a finger leaves the view. */
  const originRef = useRef<Point>([0, 0]);

  function extendLine({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    const [originX, originY] = originRef.current;
    const scale = GRID_SIZE / size;
    pointsRef.current.push([(pageX - originX) * scale, (pageY - originY) * scale]);
    setLinePath(formatPath(pointsRef.current));
  }

  function startLine(event: GestureResponderEvent): void {
    const { pageX, pageY, locationX, locationY } = event.nativeEvent;
    originRef.current = [pageX - locationX, pageY - locationY];
    pointsRef.current = [];
    extendLine(event);
  }

  function finishLine(): void {
    setLinePath(null);
    if (calculatePathLength(pointsRef.current) >= MINIMUM_STROKE_LENGTH)
      onStroke(pointsRef.current);
  }

  return (
    <View
      style={styles.area}
      onLayout={({ nativeEvent: { layout } }) => setSize(Math.min(layout.width, layout.height))}
    >
      <View style={StyleSheet.absoluteFill}>
        <View
          accessible
          role="img"
          aria-label={t('handwriting.canvas')}
          onStartShouldSetResponder={() => isEnabled}
          onResponderTerminationRequest={() => false}
          onResponderGrant={startLine}
          onResponderMove={extendLine}
          onResponderRelease={finishLine}
          onResponderTerminate={() => setLinePath(null)}
          testID="writing-canvas"
          style={[styles.canvas, { width: size, height: size }]}
        >
          <CharacterGrid style={styles.grid}>
            {children}
            {linePath && (
              <Path
                d={linePath}
                fill="none"
                stroke={colors.info}
                strokeWidth={BRUSH_WIDTH}
                strokeLinecap="round"
                strokeLinejoin="round"
              />
            )}
          </CharacterGrid>
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  area: { flex: 1 },
  canvas: {
    margin: 'auto',
    borderRadius: radii.hero,
    boxShadow: shadows.card,
    pointerEvents: 'box-only',
    userSelect: 'none',
  },
  grid: { borderRadius: radii.hero, backgroundColor: colors.surface },
}));

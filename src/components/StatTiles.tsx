import { useWindowDimensions, View } from 'react-native';

import { createStyles, radii, shadows, spacing } from '@/lib/theme';

import { Row } from './Row';
import { Text } from './Text';

export interface Statistic {
  value: string;
  label: string;
  testID?: string;
}

interface StatTilesProps {
  statistics: Statistic[];
  /** `hero` sits on a gradient, `card` on the page. */
  variant?: 'hero' | 'card';
}

const NARROW_WIDTH = 360;

export function StatTiles({ statistics, variant = 'hero' }: StatTilesProps) {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < NARROW_WIDTH;
  const isOnHero = variant === 'hero';
  return (
    <Row gap="sm" align="stretch">
      {statistics.map(({ value, label, testID }) => (
        <View
          key={label}
          accessible
          testID={testID}
          style={[styles.tile, styles[variant], isNarrow && styles.narrow]}
        >
          <Text variant="section" size={isOnHero ? 17 : 20} color={isOnHero ? 'onFill' : 'text'}>
            {value}
          </Text>
          <Text variant="caption" color={isOnHero ? 'onFill' : 'textSecondary'}>
            {label}
          </Text>
        </View>
      ))}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: 10,
    paddingVertical: spacing.sm,
    borderRadius: radii.tile,
  },
  narrow: { flexBasis: 0, paddingHorizontal: 7 },
  hero: { backgroundColor: colors.fillOverlay },
  card: {
    flexBasis: 0,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
}));

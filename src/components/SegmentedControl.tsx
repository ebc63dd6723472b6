import { View } from 'react-native';

import { createStyles, MINIMUM_TARGET_SIZE, radii, shadows, spacing } from '@/lib/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  segments: readonly { value: Value; label: string }[];
  selectedValue: Value;
  onChange: (value: Value) => void;
  labelSize?: number;
}

export function SegmentedControl<Value extends string>({
  segments,
  selectedValue,
  onChange,
  labelSize = 13,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {segments.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(value)}
            testID={`segment-${value}`}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="label"
                size={labelSize}
                align="center"
                color={isSelected ? 'text' : 'textSecondary'}
              >
                {label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: {
    flexDirection: 'row',
    // Segments that do not fit move to a second row, so that no word breaks.
    flexWrap: 'wrap',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.tile,
    backgroundColor: colors.border,
  },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: MINIMUM_TARGET_SIZE,
    paddingVertical: spacing.xs,
  },
  segment: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 4, borderRadius: 8 },
  selected: { backgroundColor: colors.surfaceRaised, boxShadow: shadows.card },
}));

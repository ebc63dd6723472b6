import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { createStyles, MINIMUM_TARGET_SIZE, radii, spacing } from '@/lib/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Makes the chip one choice of a set. Leave it out for a chip that only acts. */
  isSelected?: boolean;
  icon?: IconName;
  testID?: string;
}

export function Chip({ label, onPress, isSelected, icon, testID }: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'onFill' : 'text';
  return (
    <Touchable
      onPress={onPress}
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      testID={testID}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={15} color={color} />}
        <Text variant="label" weight={500} color={color}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

interface ChipRowProps {
  children: ReactNode;
  /** Scrolls to the last chips, for a selection among them. */
  isAtEnd?: boolean;
}

/** A line of chips that scrolls sideways, to the edges of a padded screen. */
export function ChipRow({ children, isAtEnd = false }: ChipRowProps) {
  const styles = useStyles();
  const scrollerRef = useRef<ScrollView>(null);
  function revealEnd(): void {
    if (isAtEnd) scrollerRef.current?.scrollToEnd();
  }
  useEffect(() => {
    if (isAtEnd) scrollerRef.current?.scrollToEnd();
    else scrollerRef.current?.scrollTo({ x: 0 });
  }, [isAtEnd]);
  return (
    <ScrollView
      ref={scrollerRef}
      onContentSizeChange={revealEnd}
      onLayout={revealEnd}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  target: { minHeight: MINIMUM_TARGET_SIZE, justifyContent: 'center' },
  chip: {
    minHeight: 36,
    minWidth: MINIMUM_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.primaryFill, borderColor: colors.primaryFill },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg },
}));

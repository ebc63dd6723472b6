import { StyleSheet, View } from 'react-native';

import { accents, radii, spacing, useColors, type Accent } from '@/lib/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  accent?: Accent;
  icon?: IconName;
  testID?: string;
}

export function Badge({ label, accent = 'neutral', icon, testID }: BadgeProps) {
  const colors = useColors();
  const { foreground, background } = accents[accent];
  return (
    <View testID={testID} style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={13} color={foreground} />}
      <Text variant="caption" weight={600} color={foreground} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { accents, radii, spacing, useColors, type Accent } from '@/lib/theme';

import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

interface NoticeProps {
  message: ReactNode;
  icon?: IconName;
  accent?: Accent;
  action?: ReactNode;
  testID?: string;
}

/** A tinted line that informs without blocking. */
export function Notice({ message, icon, accent = 'warning', action, testID }: NoticeProps) {
  const colors = useColors();
  const { foreground, background } = accents[accent];
  return (
    <Row
      gap="sm"
      aria-live="polite"
      testID={testID}
      style={[styles.notice, { backgroundColor: colors[background] }]}
    >
      {icon && <Icon name={icon} size={16} color={foreground} />}
      <Text variant="secondary" color={foreground} style={styles.message}>
        {message}
      </Text>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.md, paddingVertical: 10, borderRadius: radii.control },
  message: { flex: 1 },
});

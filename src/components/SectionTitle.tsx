import { StyleSheet } from 'react-native';

import { MINIMUM_TARGET_SIZE } from '@/lib/theme';

import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SectionTitleProps {
  title: string;
  action?: { label: string; onPress: () => void };
}

export function SectionTitle({ title, action }: SectionTitleProps) {
  return (
    <Row style={styles.row}>
      <Text variant="section" role="heading" style={styles.title}>
        {title}
      </Text>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="label" color="primary">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: 6 },
  title: { flex: 1 },
  action: { minHeight: MINIMUM_TARGET_SIZE, marginVertical: -10, justifyContent: 'center' },
});

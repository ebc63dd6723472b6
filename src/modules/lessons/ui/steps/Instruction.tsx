import { StyleSheet } from 'react-native';

import { Text } from '@/components';
import { spacing } from '@/lib/theme';

export function Instruction({ text }: { text: string }) {
  return (
    <Text variant="heading" size={20} role="heading" align="center" style={styles.instruction}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({ instruction: { paddingTop: spacing.sm } });

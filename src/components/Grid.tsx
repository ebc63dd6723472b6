import { Children, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '@/lib/theme';

/** Lays `children` out in two equal columns. A child with `flexGrow: 1` fills its row's height. */
export function Grid({ children, ...viewProps }: ViewProps & { children: ReactNode }) {
  return (
    <View {...viewProps} style={styles.grid}>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.md / 2 },
  cell: { width: '50%', padding: spacing.md / 2 },
});

import { Children, Fragment, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStyles, radii, shadows, spacing } from '@/lib/theme';

import { Text } from './Text';

interface RowGroupProps extends Pick<ViewProps, 'role' | 'testID'> {
  title?: string;
  children: ReactNode;
}

/** A card of rows with dividers, as in Settings. */
export function RowGroup({ title, children, ...viewProps }: RowGroupProps) {
  const styles = useStyles();
  return (
    <View>
      {title && (
        <Text variant="overline" color="textSecondary" role="heading" style={styles.title}>
          {title}
        </Text>
      )}
      <View {...viewProps} style={styles.card}>
        {Children.toArray(children).map((child, index) => (
          <Fragment key={index}>
            {index > 0 && <View style={styles.divider} />}
            {child}
          </Fragment>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  title: { marginVertical: spacing.sm, marginHorizontal: spacing.xs },
  card: {
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
    overflow: 'hidden',
  },
  divider: { height: 1, backgroundColor: colors.border },
}));

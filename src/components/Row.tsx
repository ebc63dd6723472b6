import { View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing } from '@/lib/theme';

interface RowProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  wraps?: boolean;
}

export function Row({
  gap = 'md',
  align = 'center',
  justify,
  wraps = false,
  style,
  ...viewProps
}: RowProps) {
  const rowStyle: ViewStyle = {
    flexDirection: 'row',
    flexWrap: wraps ? 'wrap' : 'nowrap',
    alignItems: align,
    justifyContent: justify,
    gap: spacing[gap],
  };
  return <View style={[rowStyle, style]} {...viewProps} />;
}

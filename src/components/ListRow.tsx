import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, spacing, type Accent } from '@/lib/theme';

import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RowLabelsProps {
  label: string;
  description?: string;
  isDanger?: boolean;
}

function RowLabels({ label, description, isDanger = false }: RowLabelsProps) {
  const styles = useStyles();
  return (
    <View style={styles.labels}>
      <Text weight={500} color={isDanger ? 'danger' : 'text'}>
        {label}
      </Text>
      {description && (
        <Text variant="secondary" size={13} color="textSecondary">
          {description}
        </Text>
      )}
    </View>
  );
}

interface ListRowProps {
  label: string;
  icon?: IconName;
  accent?: Accent;
  description?: string;
  value?: string;
  onPress?: () => void;
  /** A control at the end of a row that has no `onPress`, such as a `Toggle`. */
  control?: ReactNode;
  testID?: string;
}

export function ListRow({
  label,
  icon,
  accent,
  description,
  value,
  onPress,
  control,
  testID,
}: ListRowProps) {
  const styles = useStyles();
  const Container = onPress ? Touchable : View;
  return (
    <Container onPress={onPress} testID={testID} style={styles.row}>
      {icon && <IconTile icon={icon} accent={accent} />}
      <RowLabels label={label} description={description} isDanger={accent === 'danger'} />
      {value && (
        <Text variant="label" color="primary" align="right" style={styles.value}>
          {value}
        </Text>
      )}
      {control}
      {onPress && <Icon name="chevron-right" color="textSecondary" />}
    </Container>
  );
}

interface ChoiceRowProps {
  label: string;
  detail?: string;
  isSelected: boolean;
  onPress: () => void;
  testID?: string;
}

export function ChoiceRow({ label, detail, isSelected, ...props }: ChoiceRowProps) {
  const styles = useStyles();
  return (
    <Touchable
      {...props}
      role="radio"
      aria-checked={isSelected}
      style={[styles.row, styles.choice, isSelected && styles.selected]}
    >
      <RowLabels label={label} />
      {detail && (
        <Text variant="secondary" color="textSecondary" align="right" style={styles.value}>
          {detail}
        </Text>
      )}
      <Icon
        name={isSelected ? 'check-circle' : 'circle'}
        size={22}
        color={isSelected ? 'primary' : 'borderStrong'}
      />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  choice: { minHeight: 52 },
  selected: { backgroundColor: colors.primarySubtle },
  labels: { flex: 1 },
  value: { maxWidth: '45%' },
}));

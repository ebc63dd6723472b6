import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, ProgressBar, Row, Text, Touchable } from '@/components';
import { spacing } from '@/lib/theme';

import type { Unit } from '../../logic/units';

interface UnitHeaderProps {
  unit: Unit;
  title: string;
  isExpanded: boolean;
  onToggle: () => void;
}

export function UnitHeader({ unit, title, isExpanded, onToggle }: UnitHeaderProps) {
  const { t } = useTranslation();
  const { number, completedCount, lessons } = unit;
  return (
    <Touchable
      aria-expanded={isExpanded}
      onPress={onToggle}
      testID={`unit-${unit.id}`}
      style={styles.header}
    >
      <Row>
        <View style={styles.labels}>
          <Text variant="overline" color="textSecondary">
            {t('lessons.unitProgress', { number, done: completedCount, total: lessons.length })}
          </Text>
          <Text variant="section">{title}</Text>
        </View>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textSecondary" />
      </Row>
      <ProgressBar key={unit.id} progress={completedCount / lessons.length} height={4} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingTop: spacing.sm },
  labels: { flex: 1 },
});

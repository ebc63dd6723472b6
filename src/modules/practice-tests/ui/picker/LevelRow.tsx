import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, IconTile, Text, Touchable } from '@/components';
import { findList, formatLevelName } from '@/data/dictionary';
import { useFormatters } from '@/lib/i18n';
import { spacing } from '@/lib/theme';
import { getListAccent } from '@/modules/vocabulary';

import type { TestLevel } from '../../logic/levels';

interface LevelRowProps {
  level: TestLevel;
  bestRatio: number | null;
  isLocked: boolean;
  onPress: () => void;
}

export function LevelRow({ level, bestRatio, isLocked, onPress }: LevelRowProps) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const list = findList(level.id);
  const questionCount = t('practiceTests.questionCount', { count: level.questionCount });
  const timeLimit = t('practiceTests.minutes', { minutes: level.timeLimitSeconds / 60 });

  return (
    <Touchable
      onPress={onPress}
      accessibilityHint={isLocked ? t('practiceTests.unlock') : undefined}
      testID={`test-level-${level.id}`}
      style={styles.row}
    >
      {list && <IconTile glyph={list.glyph} accent={getListAccent(list)} size={44} />}
      <View style={styles.fill}>
        <Text variant="cardTitle">
          {t('common.hskLevel', { level: formatLevelName(level.hskLevel) })}
        </Text>
        <Text variant="secondary" size={13} color="textSecondary">
          {`${questionCount} · ${timeLimit}`}
        </Text>
      </View>
      {bestRatio !== null && (
        <View testID={`best-score-${level.id}`}>
          <Text weight={700} color="primary" align="right">
            {formatPercent(bestRatio)}
          </Text>
          <Text variant="caption" color="textSecondary" align="right">
            {t('practiceTests.best')}
          </Text>
        </View>
      )}
      <Icon
        name={isLocked ? 'lock' : 'chevron-right'}
        color={isLocked ? 'premium' : 'textSecondary'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  fill: { flex: 1 },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Hero, IconButton, Row, StatTiles, Text } from '@/components';
import { formatDuration, useFormatters } from '@/lib/i18n';
import { closeScreen } from '@/lib/navigation';

import { getVerdict, groupBySection } from '../../logic/scoring';
import type { TestAttempt } from '../../logic/types';
import { useLevelTitle } from '../use-level-title';

export function ResultHero({ attempt }: { attempt: TestAttempt }) {
  const { t } = useTranslation();
  const formatLevelTitle = useLevelTitle();
  const { formatDateTime, formatPercent } = useFormatters();
  const { level, score, total, answers, durationSeconds, takenAt } = attempt;
  const sectionStatistics = groupBySection(answers).map((section) => ({
    value: `${section.score}/${section.entries.length}`,
    label: t(`practiceTests.sections.${section.name}`),
    testID: `score-${section.name}`,
  }));

  return (
    <Hero isFullBleed watermark="考">
      <Row style={styles.titleRow}>
        <View style={styles.title}>
          <Text variant="cardTitle" color="onFill" role="heading">
            {formatLevelTitle(level)}
          </Text>
          <Text variant="caption" color="onFill">
            {formatDateTime(takenAt)}
          </Text>
        </View>
        <IconButton
          icon="x"
          variant="onFill"
          label={t('common.close')}
          onPress={closeScreen}
          testID="close-screen"
        />
      </Row>
      <View>
        <Row align="baseline" wraps>
          <Text variant="display" size={48} color="onFill">
            {formatPercent(score / total)}
          </Text>
          <Text variant="cardTitle" color="onFill" testID="test-score">
            {t('practiceTests.result.score', { score, total })}
          </Text>
        </Row>
        <Text color="onFill">{t(`practiceTests.result.verdicts.${getVerdict(attempt)}`)}</Text>
      </View>
      <StatTiles
        statistics={[
          ...sectionStatistics,
          { value: formatDuration(durationSeconds), label: t('practiceTests.time') },
        ]}
      />
    </Hero>
  );
}

const styles = StyleSheet.create({
  titleRow: { marginRight: -10, marginBottom: -10 },
  title: { flex: 1 },
});

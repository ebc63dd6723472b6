import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Hero, IconButton, Row, StatTiles, Text, type Statistic } from '@/components';
import { formatDuration, useFormatters } from '@/lib/i18n';
import { closeScreen } from '@/lib/navigation';

import { useScenario } from '../../data/use-scenario';
import type { TalkDetail } from '../../logic/types';
import { LevelChart } from '../LevelChart';

export function RecapHero({ talk }: { talk: TalkDetail }) {
  const { t } = useTranslation();
  const { formatDate, formatLevel, formatNumber } = useFormatters();
  const { title } = useScenario(talk.scenarioId);
  const { levelStart, levelEnd, recap, targetWordIds } = talk;

  const correctionCount = recap.phrases.filter((phrase) => phrase.correction).length;
  const lastStatistic: Statistic =
    targetWordIds.length > 0
      ? {
          value: `${recap.spokenTargetWordIds.length}/${targetWordIds.length}`,
          label: t('recap.targetWords'),
        }
      : {
          value: formatNumber(correctionCount),
          label: t('recap.corrections', { count: correctionCount }),
        };

  return (
    <Hero isFullBleed>
      <Row style={styles.titleRow}>
        <Text variant="cardTitle" size={15} color="onFill" role="heading" style={styles.fill}>
          {`${title} · ${formatDate(talk.startedAt)}`}
        </Text>
        <IconButton
          icon="x"
          variant="onFill"
          label={t('common.close')}
          onPress={closeScreen}
          testID="close-screen"
        />
      </Row>
      <Row gap="lg" align="flex-end">
        <View style={styles.level}>
          <Text variant="overline" color="onFill">
            {t('recap.spokenLevel')}
          </Text>
          {levelStart !== null && levelEnd !== null ? (
            <Text variant="display" size={34} color="onFill" testID="recap-level">
              {`${formatLevel(levelStart)} → ${formatLevel(levelEnd)}`}
            </Text>
          ) : (
            <Text variant="heading" color="onFill">
              {t('recap.noLevel')}
            </Text>
          )}
        </View>
        <View style={styles.fill}>
          <LevelChart levels={recap.levels} height={52} />
        </View>
      </Row>
      <StatTiles
        statistics={[
          { value: formatDuration(talk.secondsUsed), label: t('recap.talked') },
          {
            value: formatNumber(recap.phrases.length),
            label: t('recap.phrases', { count: recap.phrases.length }),
          },
          lastStatistic,
        ]}
      />
    </Hero>
  );
}

const styles = StyleSheet.create({
  titleRow: { marginRight: -10, marginBottom: -10 },
  fill: { flex: 1 },
  level: { flexShrink: 1 },
});

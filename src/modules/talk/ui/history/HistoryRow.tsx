import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Card, IconTile, Text } from '@/components';
import type { Schemas } from '@/lib/api';
import { formatDuration, useFormatters } from '@/lib/i18n';
import { spacing } from '@/lib/theme';

import { openTalk } from '../../data/unfinished-talk';
import { useScenario } from '../../data/use-scenario';

export function HistoryRow({ talk }: { talk: Schemas['TalkHistoryItem'] }) {
  const { t } = useTranslation();
  const { formatDate, formatLevel } = useFormatters();
  const { title, icon, accent } = useScenario(talk.scenarioId);

  return (
    <Card onPress={() => openTalk(talk.id)} testID="history-talk" style={styles.card}>
      <IconTile icon={icon} accent={accent} />
      <View style={styles.labels}>
        <Text variant="cardTitle">{title}</Text>
        <Text variant="secondary" size={13} color="textSecondary">
          {`${formatDate(talk.startedAt)} · ${formatDuration(talk.secondsUsed)}`}
        </Text>
      </View>
      {talk.levelEnd !== null && (
        <Badge
          accent="primary"
          label={t('common.spokenLevel', { level: formatLevel(talk.levelEnd) })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', marginTop: spacing.md, padding: 14 },
  labels: { flex: 1 },
});

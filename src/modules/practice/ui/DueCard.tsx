import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, ProgressRing, Row, Text } from '@/components';
import { useFormatters } from '@/lib/i18n';

import { useToday } from './use-today';

/** Home's card with the number of cards due today. */
export function DueCard() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { queue, detail, action } = useToday();
  const dueCount = queue.wordIds.length;
  const isFinished = dueCount === 0 && queue.nextDueAt !== null;

  return (
    <Card testID="due-card">
      <Row wraps>
        <Row style={[styles.status, !queue.hasCards && styles.fullLine]}>
          <ProgressRing progress={queue.doneCount / Math.max(1, queue.doneCount + dueCount)}>
            <Text
              variant="section"
              size={dueCount < 1000 ? 18 : 12}
              allowFontScaling={false}
              testID="due-count"
            >
              {formatNumber(dueCount)}
            </Text>
          </ProgressRing>
          <View style={styles.labels}>
            <Text variant="cardTitle">
              {t(isFinished ? 'practice.nothingDue' : 'practice.dueToday')}
            </Text>
            <Text variant="secondary" size={13} color="textSecondary" testID="due-detail">
              {detail}
            </Text>
          </View>
        </Row>
        <Button
          {...action}
          variant={isFinished ? 'subtle' : 'primary'}
          isCompact
          style={styles.action}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The button keeps its own width beside the status, and fills the line when it has to wrap.
  status: { flexGrow: 1000, flexBasis: 196 },
  fullLine: { flexBasis: '100%' },
  action: { flexGrow: 1 },
  labels: { flex: 1 },
});

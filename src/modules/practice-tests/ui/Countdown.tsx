import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, Row, Text } from '@/components';
import { formatDuration } from '@/lib/i18n';
import { accents, radii, spacing, useColors } from '@/lib/theme';
import { useNow } from '@/lib/use-now';

import type { UnfinishedTest } from '../logic/types';
import { getRemainingSeconds } from '../logic/unfinished-test';

const WARNING_SECONDS = 60;
const UPDATE_INTERVAL_MS = 250;

export function Countdown({ test }: { test: UnfinishedTest }) {
  const { t } = useTranslation();
  const colors = useColors();
  const remainingSeconds = getRemainingSeconds(test, useNow(UPDATE_INTERVAL_MS));
  const isLastMinute = remainingSeconds <= WARNING_SECONDS;
  const { foreground, background } = accents[isLastMinute ? 'warning' : 'neutral'];
  const time = formatDuration(remainingSeconds);
  return (
    <Row
      gap="sm"
      accessible
      role="timer"
      aria-label={t('practiceTests.timeLeft', { time })}
      style={[styles.pill, { backgroundColor: colors[background] }]}
    >
      <Icon name={isLastMinute ? 'alert-circle' : 'clock'} size={16} color={foreground} />
      <Text
        weight={700}
        color={isLastMinute ? 'warning' : 'text'}
        style={styles.time}
        testID="test-countdown"
      >
        {time}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: { paddingHorizontal: spacing.md, paddingVertical: 6, borderRadius: radii.pill },
  time: { fontVariant: ['tabular-nums'] },
});

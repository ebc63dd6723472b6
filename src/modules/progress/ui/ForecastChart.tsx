import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Row, Text } from '@/components';
import { useFormatters, useInterfaceLanguage } from '@/lib/i18n';
import { createStyles, spacing } from '@/lib/theme';

import type { ForecastDay } from '../logic/forecast';

const MAXIMUM_BAR_HEIGHT = 84;
const MINIMUM_BAR_HEIGHT = 4;

export function ForecastChart({ forecast }: { forecast: ForecastDay[] }) {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatters();
  const styles = useStyles();
  const language = useInterfaceLanguage();
  const weekdayFormat = useMemo(
    // Only the narrow names of these two languages fit a seventh of the width.
    () =>
      new Intl.DateTimeFormat(language, {
        weekday: ['th', 'vi'].includes(language) ? 'narrow' : 'short',
      }),
    [language],
  );
  const dueCounts = forecast.map(({ dueCount }) => dueCount);
  const heightPerCard = MAXIMUM_BAR_HEIGHT / Math.max(1, ...dueCounts);

  return (
    <Card testID="forecast">
      <Text variant="secondary" color="textSecondary">
        {t('progress.forecastTotal', { count: dueCounts.reduce((sum, count) => sum + count, 0) })}
      </Text>
      <Row gap="xs" align="flex-end">
        {forecast.map(({ day, dueCount }, index) => (
          <View
            key={day.start}
            accessible
            role="img"
            aria-label={`${formatDate(day.start)}, ${t('progress.reviewCount', { count: dueCount })}`}
            testID={`forecast-day-${index}`}
            style={styles.column}
          >
            <Text variant="caption" weight={600} numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {formatNumber(dueCount)}
            </Text>
            <View
              style={[
                styles.bar,
                dueCount === 0 && styles.emptyBar,
                { height: MINIMUM_BAR_HEIGHT + dueCount * heightPerCard },
              ]}
            />
            <Text
              variant="caption"
              weight={index === 0 ? 700 : 400}
              color={index === 0 ? 'primary' : 'textSecondary'}
              maxFontSizeMultiplier={1.2}
            >
              {weekdayFormat.format(day.start)}
            </Text>
          </View>
        ))}
      </Row>
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  column: { flex: 1, alignItems: 'center', gap: spacing.xs },
  bar: { width: '70%', borderRadius: 6, backgroundColor: colors.progressFill },
  emptyBar: { backgroundColor: colors.border },
}));

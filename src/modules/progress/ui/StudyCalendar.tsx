import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, IconButton, Row, Text } from '@/components';
import { isInRange, type TimeRange } from '@/lib/calendar-day';
import { useFormatters, useInterfaceLanguage } from '@/lib/i18n';
import { createStyles, radii, spacing } from '@/lib/theme';
import { useLessonCounts, useReviewCounts } from '@/modules/practice';

import { DAYS_PER_WEEK, getCalendarMonth } from '../logic/calendar';

/** From this many reviews, a day is drawn in the strong color. */
const HIGH_REVIEW_COUNT = 20;

interface Activity {
  reviewCount: number;
  lessonCount: number;
}

function useActivityText({ reviewCount, lessonCount }: Activity): string {
  const { t } = useTranslation();
  const reviewText = t('progress.reviewCount', { count: reviewCount });
  if (lessonCount === 0) return reviewText;
  return `${reviewText} · ${t('progress.lessonCount', { count: lessonCount })}`;
}

interface DayCellProps extends Activity {
  day: TimeRange;
  now: number;
}

function DayCell({ day, reviewCount, lessonCount, now }: DayCellProps) {
  const activityText = useActivityText({ reviewCount, lessonCount });
  const { formatDate, formatNumber } = useFormatters();
  const styles = useStyles();
  const isActive = reviewCount + lessonCount > 0;
  const isHigh = reviewCount >= HIGH_REVIEW_COUNT;
  const activeColor = isHigh ? 'onFill' : 'primary';

  return (
    <View
      accessible
      role="img"
      aria-label={`${formatDate(day.start)}, ${activityText}`}
      style={[
        styles.day,
        isActive && (isHigh ? styles.highDay : styles.lowDay),
        isInRange(now, day) && styles.today,
      ]}
    >
      <Text
        variant="secondary"
        weight={isActive ? 700 : 400}
        color={isActive ? activeColor : 'textSecondary'}
        maxFontSizeMultiplier={1.3}
      >
        {formatNumber(new Date(day.start).getDate())}
      </Text>
    </View>
  );
}

export function StudyCalendar({ now }: { now: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useInterfaceLanguage();
  const [monthOffset, setMonthOffset] = useState(0);
  const { range, days } = getCalendarMonth(now, monthOffset, language);
  const reviewCounts = useReviewCounts(days) ?? [];
  const lessonCounts = useLessonCounts(days) ?? [];
  const sumMonth = (counts: number[]): number =>
    days.reduce(
      (sum, day, index) => sum + (isInRange(day.start, range) ? (counts[index] ?? 0) : 0),
      0,
    );
  const monthText = useActivityText({
    reviewCount: sumMonth(reviewCounts),
    lessonCount: sumMonth(lessonCounts),
  });
  const formats = useMemo(
    () => ({
      month: new Intl.DateTimeFormat(language, { month: 'long', year: 'numeric' }),
      weekday: new Intl.DateTimeFormat(language, { weekday: 'narrow' }),
    }),
    [language],
  );

  return (
    <Card testID="study-calendar">
      <Row gap="sm">
        <View style={styles.titles}>
          <Text variant="cardTitle">{formats.month.format(range.start)}</Text>
          <Text variant="secondary" size={13} color="textSecondary" testID="month-activity">
            {monthText}
          </Text>
        </View>
        <IconButton
          icon="chevron-left"
          variant="muted"
          label={t('progress.previousMonth')}
          onPress={() => setMonthOffset(monthOffset - 1)}
          testID="previous-month"
        />
        <IconButton
          icon="chevron-right"
          variant="muted"
          label={t('progress.nextMonth')}
          isDisabled={monthOffset === 0}
          onPress={() => setMonthOffset(monthOffset + 1)}
          testID="next-month"
        />
      </Row>
      <View style={styles.grid}>
        {days.slice(0, DAYS_PER_WEEK).map((day, index) => (
          <View key={`weekday-${index}`} aria-hidden style={styles.cell}>
            <Text variant="caption" weight={600} color="textSecondary" align="center">
              {formats.weekday.format(day.start)}
            </Text>
          </View>
        ))}
        {days.map((day, index) => (
          <View key={day.start} style={styles.cell}>
            {isInRange(day.start, range) && (
              <DayCell
                day={day}
                reviewCount={reviewCounts[index] ?? 0}
                lessonCount={lessonCounts[index] ?? 0}
                now={now}
              />
            )}
          </View>
        ))}
      </View>
      <Row gap="sm" justify="flex-end" wraps aria-hidden>
        <View style={[styles.swatch, styles.lowDay]} />
        <Text variant="caption" color="textSecondary">
          {t('progress.studied')}
        </Text>
        <View style={[styles.swatch, styles.highDay]} />
        <Text variant="caption" color="textSecondary">
          {t('progress.manyReviews', { minimum: HIGH_REVIEW_COUNT })}
        </Text>
      </Row>
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  titles: { flex: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  // Just under a seventh, so that rounding cannot wrap the last day of a week.
  cell: { width: '14.28%', padding: 2 },
  day: {
    minHeight: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.transparent,
    borderRadius: radii.tile,
  },
  lowDay: { backgroundColor: colors.primarySubtle },
  highDay: { backgroundColor: colors.primaryFill },
  today: { borderColor: colors.progressFill },
  swatch: { width: spacing.md, height: spacing.md, borderRadius: spacing.xs },
}));

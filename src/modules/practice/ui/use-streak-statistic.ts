import { useTranslation } from 'react-i18next';

import type { Statistic } from '@/components';
import { useFormatters } from '@/lib/i18n';

import { useStreak } from '../data/use-activity';

/** Returns the streak as a tile for `StatTiles`. */
export function useStreakStatistic(): Statistic {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const dayCount = useStreak();
  return {
    value: dayCount === undefined ? '–' : formatNumber(dayCount),
    label: t('practice.streak', { count: dayCount ?? 0 }),
    testID: 'streak',
  };
}

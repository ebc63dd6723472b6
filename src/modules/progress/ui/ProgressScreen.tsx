import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Hero, Screen, ScreenHeader, SectionTitle, StatTiles, Text } from '@/components';
import { useSpokenWordIds } from '@/data/account';
import { useCards } from '@/data/cards';
import { useFormatters } from '@/lib/i18n';
import { useNow } from '@/lib/use-now';
import { DueCard, useStreakStatistic } from '@/modules/practice';
import { calculateListProgress } from '@/modules/vocabulary';

import { ForecastChart } from './ForecastChart';
import { LevelProgress } from './LevelProgress';
import { StudyCalendar } from './StudyCalendar';
import { buildForecast } from '../logic/forecast';

export function ProgressScreen() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const now = useNow();
  const cards = useCards();
  const spokenWordIds = useSpokenWordIds();
  const streakStatistic = useStreakStatistic();
  const { learnedCount } = calculateListProgress([...cards.keys()], cards);

  return (
    <Screen testID="progress-screen" header={<ScreenHeader title={t('progress.title')} />}>
      <Hero watermark="学">
        <View>
          <Text variant="overline" color="onFill">
            {t('progress.wordsLearned')}
          </Text>
          <Text variant="display" color="onFill" testID="learned-count">
            {formatNumber(learnedCount)}
          </Text>
        </View>
        <StatTiles
          statistics={[
            { value: formatNumber(cards.size), label: t('progress.inStudy') },
            { value: formatNumber(spokenWordIds.size), label: t('home.wordsSpoken') },
            streakStatistic,
          ]}
        />
      </Hero>
      {cards.size === 0 && <DueCard />}
      <SectionTitle title={t('progress.calendar')} />
      <StudyCalendar now={now} />
      <SectionTitle title={t('progress.forecast')} />
      <ForecastChart forecast={buildForecast(cards.values(), now)} />
      <SectionTitle title={t('progress.levels')} />
      <LevelProgress />
      <Text variant="caption" color="textSecondary">
        {t('progress.definitions')}
      </Text>
    </Screen>
  );
}

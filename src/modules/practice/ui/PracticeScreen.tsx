import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Badge,
  Button,
  Card,
  Grid,
  Hero,
  IconTile,
  ListRow,
  RowGroup,
  Screen,
  SectionTitle,
  StatTiles,
  TabHeader,
  Text,
} from '@/components';
import { useFormatters } from '@/lib/i18n';

import { useStreakStatistic } from './use-streak-statistic';
import { useToday } from './use-today';
import { openSession } from '../data/use-queue';

const MODES = [
  { mode: 'flashcard', icon: 'copy', accent: 'primary' },
  { mode: 'quiz', icon: 'check-square', accent: 'info' },
] as const;

const SKILLS = [
  { id: 'say-tones', path: '/tones', icon: 'mic', accent: 'primary' },
  { id: 'hear-tones', path: '/tones/listen', icon: 'headphones', accent: 'info' },
  { id: 'handwriting', path: '/handwriting', icon: 'edit-3', accent: 'warning' },
] as const;

function TodayHero() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { queue, detail, action } = useToday();
  const streakStatistic = useStreakStatistic();
  const dueCount = queue.wordIds.length;

  return (
    <Hero watermark="练">
      <View>
        <Text variant="title" color="onFill" role="heading" testID="practice-due-count">
          {dueCount > 0 ? t('practice.dueCount', { count: dueCount }) : t('practice.nothingDue')}
        </Text>
        <Text variant="secondary" color="onFill">
          {detail}
        </Text>
      </View>
      <StatTiles
        statistics={[
          { value: formatNumber(dueCount - queue.newCount), label: t('practice.tab.toReview') },
          { value: formatNumber(queue.newCount), label: t('practice.tab.new') },
          streakStatistic,
        ]}
      />
      <Button {...action} variant="inverse" icon="zap" />
    </Hero>
  );
}

export function PracticeScreen() {
  const { t } = useTranslation();
  return (
    <Screen isTab testID="practice-screen" header={<TabHeader title={t('common.tabs.practice')} />}>
      <TodayHero />
      <Grid>
        {MODES.map(({ mode, icon, accent }) => (
          <Card
            key={mode}
            onPress={() => openSession(mode)}
            testID={`open-${mode}`}
            style={styles.mode}
          >
            <IconTile icon={icon} accent={accent} />
            <View>
              <Text variant="cardTitle">{t(`practice.tab.${mode}.title`)}</Text>
              <Text variant="secondary" size={13} color="textSecondary">
                {t(`practice.tab.${mode}.description`)}
              </Text>
            </View>
          </Card>
        ))}
      </Grid>
      <RowGroup>
        <ListRow
          icon="bar-chart-2"
          label={t('progress.title')}
          description={t('practice.tab.progressDescription')}
          onPress={() => router.push('/progress')}
          testID="open-progress"
        />
      </RowGroup>
      <SectionTitle title={t('practice.tab.skills')} />
      <RowGroup>
        {SKILLS.map(({ id, path, icon, accent }) => (
          <ListRow
            key={id}
            icon={icon}
            accent={accent}
            label={t(`practice.tab.${id}.title`)}
            description={t(`practice.tab.${id}.description`)}
            onPress={() => router.push(path)}
            testID={`open-${id}`}
          />
        ))}
        <ListRow
          icon="clock"
          accent="premium"
          label={t('practice.tab.tests.title')}
          description={t('practice.tab.tests.description')}
          control={<Badge accent="premium" label={t('practice.tab.tests.tier')} />}
          onPress={() => router.push('/practice-tests')}
          testID="open-practice-tests"
        />
      </RowGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  mode: { flexGrow: 1 },
});

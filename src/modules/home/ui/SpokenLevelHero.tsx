import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Hero, Icon, Row, StatTiles, Text, type Statistic } from '@/components';
import {
  getAvailableMinutes,
  useOpenTalkLobby,
  useProfile,
  useSpokenWordIds,
  useUserId,
} from '@/data/account';
import { useCardCount } from '@/data/cards';
import { useFormatters } from '@/lib/i18n';
import { useStreakStatistic } from '@/modules/practice';

function SpokenLevel({ level, weeklyChange }: { level: number; weeklyChange: number }) {
  const { t } = useTranslation();
  const { formatLevel } = useFormatters();
  return (
    <View>
      <Text variant="overline" color="onFill">
        {t('home.spokenLevel')}
      </Text>
      <Row gap="sm" wraps>
        <Text variant="display" color="onFill" testID="spoken-level">
          {t('common.spokenLevel', { level: formatLevel(level) })}
        </Text>
        {weeklyChange !== 0 && (
          <Row gap="xs">
            <Icon name={weeklyChange > 0 ? 'arrow-up' : 'arrow-down'} size={15} color="onFill" />
            <Text variant="label" size={13} color="onFill">
              {t('home.weeklyChange', { change: formatLevel(Math.abs(weeklyChange)) })}
            </Text>
          </Row>
        )}
      </Row>
    </View>
  );
}

function Invitation() {
  const { t } = useTranslation();
  return (
    <View>
      <Text variant="heading" color="onFill" role="heading">
        {t('home.invitationTitle')}
      </Text>
      <Text variant="secondary" color="onFill">
        {t('home.invitationMessage')}
      </Text>
    </View>
  );
}

export function SpokenLevelHero() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const isSignedIn = useUserId() !== null;
  const profile = useProfile().data;
  const spokenWordCount = useSpokenWordIds().size;
  const openTalkLobby = useOpenTalkLobby();
  const cardCount = useCardCount();
  const streakStatistic = useStreakStatistic();

  const guestStatistics: Statistic[] = [
    { value: formatNumber(cardCount), label: t('progress.inStudy'), testID: 'words-in-study' },
    streakStatistic,
  ];
  const accountStatistics: Statistic[] = [
    {
      value: profile ? formatNumber(getAvailableMinutes(profile)) : '–',
      label: t('home.minutesLeft'),
      testID: 'minutes-left',
    },
    { value: formatNumber(spokenWordCount), label: t('home.wordsSpoken'), testID: 'words-spoken' },
    streakStatistic,
  ];

  return (
    <Hero watermark="说">
      {profile?.spokenLevel ? (
        <SpokenLevel level={profile.spokenLevel} weeklyChange={profile.weeklyLevelChange ?? 0} />
      ) : (
        <Invitation />
      )}
      <StatTiles statistics={isSignedIn ? accountStatistics : guestStatistics} />
      <Button
        variant="inverse"
        icon="mic"
        label={t('home.talk')}
        onPress={openTalkLobby}
        testID="open-talk"
      />
    </Hero>
  );
}

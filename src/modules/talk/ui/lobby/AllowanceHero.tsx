import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Hero, StatTiles, Text } from '@/components';
import { getAvailableMinutes, type Profile } from '@/data/account';
import { formatDuration } from '@/lib/i18n';

export function AllowanceHero({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const { entitlement, nextTalk, trialUsed } = profile;
  const isMonthly = entitlement.tier !== 'free' && !nextTalk?.isTrial;

  return (
    <Hero watermark="聊">
      <View>
        <Text variant="heading" color="onFill" role="heading">
          {t('talk.lobbyTitle')}
        </Text>
        <Text variant="secondary" color="onFill">
          {t('talk.lobbyMessage')}
        </Text>
      </View>
      <StatTiles
        statistics={[
          {
            value: t('talk.minutes', { minutes: getAvailableMinutes(profile) }),
            label: t(isMonthly ? 'talk.leftThisMonth' : 'talk.left'),
            testID: 'lobby-minutes',
          },
          {
            value: formatDuration(nextTalk?.maxSeconds ?? 0),
            label: t('talk.talkLimit'),
            testID: 'lobby-talk-limit',
          },
          {
            value: t(trialUsed ? 'talk.trialUsed' : 'talk.trialReady'),
            label: t('talk.freeTrial'),
            testID: 'lobby-trial',
          },
        ]}
      />
    </Hero>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore, type StoreApi } from 'zustand';

import { Button, Icon, Notice, Row, Text } from '@/components';
import { formatDuration } from '@/lib/i18n';
import { createStyles, radii, spacing } from '@/lib/theme';

import type { TalkState } from '../../logic/types';

const WARNING_SECONDS = 60;
const MINIMUM_WIDTH_FOR_AVATAR = 375;
const TUTOR_GLYPH = '聊';

interface TalkHeaderProps {
  title: string;
  store: StoreApi<TalkState>;
  levelButton: ReactNode;
  onEnd: () => void;
}

export function TalkHeader({ title, store, levelButton, onEnd }: TalkHeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, fontScale } = useWindowDimensions();
  const { secondsLeft, isReconnecting, isEnding } = useStore(store);
  const isLastMinute = secondsLeft <= WARNING_SECONDS;
  const timeColor = isLastMinute ? 'warning' : 'textSecondary';

  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.xs }]}>
      <Row gap="sm">
        {width / fontScale >= MINIMUM_WIDTH_FOR_AVATAR && (
          <View aria-hidden style={styles.avatar}>
            <Text weight={700} color="onFill" allowFontScaling={false}>
              {TUTOR_GLYPH}
            </Text>
          </View>
        )}
        <View style={styles.titles}>
          <Text variant="cardTitle" size={15} role="heading" numberOfLines={2}>
            {title}
          </Text>
          <Row gap="xs">
            <Icon name="clock" size={12} color={timeColor} />
            <Text variant="caption" color={timeColor} testID="talk-countdown" style={styles.time}>
              {t('talk.timeLeft', { time: formatDuration(secondsLeft) })}
            </Text>
          </Row>
        </View>
        {levelButton}
        <Button
          isCompact
          variant="outline"
          label={t('talk.end')}
          onPress={onEnd}
          isDisabled={isEnding}
          testID="end-talk"
          style={styles.endButton}
        />
      </Row>
      {isReconnecting && (
        <Notice icon="wifi-off" accent="danger" message={t('talk.reconnecting')} />
      )}
      {isLastMinute && (
        <Notice
          icon="clock"
          message={t(secondsLeft > 0 ? 'talk.lastMinute' : 'talk.timeUp')}
          testID="time-warning"
        />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  header: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  avatar: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primaryFill,
  },
  titles: { flex: 1 },
  time: { flexShrink: 1, fontVariant: ['tabular-nums'] },
  endButton: { paddingHorizontal: spacing.md, borderRadius: radii.pill },
}));

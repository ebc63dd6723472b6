import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Row, RubyText, Text } from '@/components';
import type { Schemas } from '@/lib/api';
import { useFormatters } from '@/lib/i18n';
import { useSettings } from '@/lib/settings';
import { findWordRanges } from '@/lib/text-token';
import { createStyles } from '@/lib/theme';

import { Bubble } from './Bubble';
import { createHighlights } from './highlights';
import { AudioPillButton } from './PillButton';
import { ReportButton } from './ReportButton';

const SLOW_RATE = 0.75;

interface TutorBubbleProps {
  talkId: string;
  turnId: string;
  /** A reply from the socket has no translation yet, and cannot be reported. */
  reply: Schemas['Reply'] | Schemas['SpokenReply'];
  targetWordIds: string[];
}

export function TutorBubble({ talkId, turnId, reply, targetWordIds }: TutorBubbleProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatNumber } = useFormatters();
  const isPinyinShown = useSettings((settings) => settings.isPinyinShown);
  const isStored = 'translation' in reply;
  const translation = isStored ? reply.translation : '';
  const englishText = reply.englishText === translation ? '' : reply.englishText;
  const targetRanges = findWordRanges(reply.tokens, targetWordIds);

  return (
    <Bubble variant="tutor" testID="tutor-bubble" style={styles.bubble}>
      <RubyText
        tokens={reply.tokens}
        isPinyinShown={isPinyinShown}
        highlights={createHighlights(targetRanges, 'primary')}
      />
      {(translation !== '' || englishText !== '') && <View style={styles.divider} />}
      {translation !== '' && (
        <Text variant="secondary" color="textSecondary">
          {translation}
        </Text>
      )}
      {englishText !== '' && (
        <Text variant="secondary" color="info" testID="english-help">
          {englishText}
        </Text>
      )}
      <Row gap="sm" style={styles.actions}>
        <AudioPillButton
          source={{ uri: reply.audioUrl }}
          icon="volume-2"
          accent="primary"
          label={t('talk.replay')}
          testID="replay"
        />
        <AudioPillButton
          source={{ uri: reply.audioUrl, rate: SLOW_RATE }}
          label={`${formatNumber(SLOW_RATE)}×`}
          accessibilityLabel={t('talk.replaySlowly')}
          testID="replay-slowly"
        />
        <View style={styles.spacer} />
        {isStored && <ReportButton talkId={talkId} turnId={turnId} isReported={reply.isReported} />}
      </Row>
    </Bubble>
  );
}

const useStyles = createStyles((colors) => ({
  bubble: { paddingBottom: 2 },
  divider: { height: 1, backgroundColor: colors.border },
  actions: { marginTop: -6, marginRight: -12 },
  spacer: { flexGrow: 1 },
}));

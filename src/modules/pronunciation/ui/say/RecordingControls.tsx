import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, Row, Text } from '@/components';
import { useAudio } from '@/lib/audio';
import { useIsOnline } from '@/lib/services';
import { spacing } from '@/lib/theme';
import { MicrophoneButton, type HoldToRecord } from '@/modules/microphone';

import type { ToneAttempt } from '../../data/use-tone-attempt';

const SIDE_BUTTON_SIZE = 52;

function SideControl({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View style={styles.sideControl}>
      {children}
      <Text aria-hidden variant="caption" weight={500} color="textSecondary" align="center">
        {label}
      </Text>
    </View>
  );
}

function ClipButton({ uri }: { uri: string }) {
  const { t } = useTranslation();
  const { status, togglePlayback } = useAudio({ uri });
  const label = t('pronunciation.say.myVoice');
  return (
    <SideControl label={label}>
      <IconButton
        icon={status === 'playing' ? 'stop-circle' : 'play'}
        label={status === 'playing' ? t('common.stopAudio') : label}
        onPress={togglePlayback}
        variant="subtle"
        size={SIDE_BUTTON_SIZE}
        testID="play-my-voice"
      />
    </SideControl>
  );
}

interface RecordingControlsProps {
  recording: HoldToRecord;
  status: ToneAttempt['status'];
  clipUri: string | undefined;
  isCorrect: boolean;
  isOnlyWord: boolean;
  onFinish: () => void;
}

export function RecordingControls({
  recording,
  status,
  clipUri,
  isCorrect,
  isOnlyWord,
  onFinish,
}: RecordingControlsProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { isCancelling } = recording;
  const { isRecording } = recording;
  const nextLabel = t(status === 'assessed' ? 'pronunciation.say.next' : 'pronunciation.skip');
  const finishLabel = isOnlyWord ? t('common.done') : nextLabel;

  function getHint(): string {
    if (isCancelling) return t('microphone.releaseToCancel');
    if (isRecording) return t('microphone.releaseToSend');
    if (status === 'pending') return t('pronunciation.say.checking');
    return t(status === 'idle' ? 'pronunciation.say.holdToSay' : 'pronunciation.say.holdToRetry');
  }

  return (
    <View style={styles.container}>
      <Row>
        <View style={styles.side}>{clipUri && !isRecording && <ClipButton uri={clipUri} />}</View>
        <MicrophoneButton
          recording={recording}
          isDisabled={!isRecording && (!isOnline || status === 'pending')}
        />
        <View style={styles.side}>
          {!isRecording && (
            <SideControl label={finishLabel}>
              <IconButton
                icon={isOnlyWord ? 'check' : 'arrow-right'}
                label={finishLabel}
                onPress={onFinish}
                variant={isCorrect ? 'filled' : 'subtle'}
                size={SIDE_BUTTON_SIZE}
                testID="finish-word"
              />
            </SideControl>
          )}
        </View>
      </Row>
      <Text variant="caption" weight={500} color="textSecondary" align="center">
        {getHint()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  side: { flex: 1 },
  sideControl: { alignItems: 'center', gap: spacing.xs },
});

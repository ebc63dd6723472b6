import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AudioButton, PinyinText, Row, Screen, Text } from '@/components';
import type { Word } from '@/data/dictionary';
import { getWordAudioKey } from '@/lib/audio';
import { InputLevelMeter, useHoldToRecord, useMicrophoneRequest } from '@/modules/microphone';
import { FittedHanzi, useWordAutoplay } from '@/modules/practice';

import { AttemptNotice } from './AttemptNotice';
import { PitchCard } from './PitchCard';
import { RecordingControls } from './RecordingControls';
import { useToneAttempt } from '../../data/use-tone-attempt';
import type { WordResult } from '../../logic/round';
import { getSpokenSyllables } from '../../logic/spoken-syllables';
import { getWordVerdict } from '../../logic/verdicts';

const MAXIMUM_RECORDING_MS = 4000;
/** In a shorter window the word and the chart shrink, so that the tip stays in view. */
const COMPACT_WINDOW_HEIGHT = 760;

interface SayWordProps {
  word: Word;
  header: ReactNode;
  isOnlyWord: boolean;
  /** Receives the verdict of the latest attempt. */
  onFinish: (verdict: WordResult['verdict']) => void;
}

/** One word to hear and say. Give it a `key`, so that each word starts without an attempt. */
export function SayWord({ word, header, isOnlyWord, onFinish }: SayWordProps) {
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  const syllables = getSpokenSyllables(word);
  const { attempt, clipUri, submitClip } = useToneAttempt(syllables);
  const requestMicrophone = useMicrophoneRequest('tones');
  const recording = useHoldToRecord({
    maximumDurationMs: MAXIMUM_RECORDING_MS,
    onClip: submitClip,
    onPermissionLost: () => void requestMicrophone(),
  });
  useWordAutoplay(word.id);

  const judgements = attempt.status === 'assessed' ? attempt.syllables : null;
  const verdict = judgements ? getWordVerdict(judgements) : 'skipped';

  return (
    <Screen
      testID="say-tones-screen"
      header={header}
      footer={
        <RecordingControls
          recording={recording}
          status={attempt.status}
          clipUri={clipUri}
          isCorrect={verdict === 'correct'}
          isOnlyWord={isOnlyWord}
          onFinish={() => onFinish(verdict)}
        />
      }
    >
      <View testID={`tones-word-${word.id}`} style={isCompact && styles.compactWord}>
        <View style={styles.hanzi}>
          <FittedHanzi text={word.simplified} maximumSize={isCompact ? 40 : 72} widthRatio={0.7} />
        </View>
        <View style={styles.details}>
          <Row gap="sm" justify="center">
            <PinyinText word={word} size={22} />
            <AudioButton source={{ key: getWordAudioKey(word.id) }} />
          </Row>
          <Text
            variant={isCompact ? 'secondary' : 'body'}
            color="textSecondary"
            align="center"
            numberOfLines={2}
          >
            {word.meaning}
          </Text>
        </View>
      </View>
      <PitchCard syllables={syllables} judgements={judgements} isCompact={isCompact} />
      {recording.isRecording ? (
        <InputLevelMeter getInputLevel={recording.getInputLevel} />
      ) : (
        <AttemptNotice attempt={attempt} syllables={syllables} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  compactWord: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly' },
  hanzi: { flexShrink: 0 },
  details: { flexShrink: 1 },
});

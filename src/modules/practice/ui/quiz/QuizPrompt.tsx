import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { AudioButton, Button, Text } from '@/components';
import type { QuizQuestion } from '@/data/quiz/questions';
import { getWordAudioKey } from '@/lib/audio';
import { createStyles, radii, spacing } from '@/lib/theme';

import { useWordAutoplay } from '../../data/use-word-audio';
import { FittedHanzi } from '../FittedHanzi';

interface QuizPromptProps {
  question: Pick<QuizQuestion, 'direction' | 'word'>;
  /** Offers "Can't listen now" on an audio question. */
  onSkipAudio?: () => void;
}

const HEIGHT_RATIO = 0.29;

/** The instruction and subject of a question. An audio question plays when it appears. */
export function QuizPrompt({ question: { direction, word }, onSkipAudio }: QuizPromptProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  // A fixed height keeps the options still when the feedback appears below them.
  const minHeight = useWindowDimensions().height * HEIGHT_RATIO;
  const isAudio = direction === 'audio-to-hanzi';
  useWordAutoplay(isAudio ? word.id : null);

  return (
    <View testID={`prompt-${word.id}`} style={[styles.container, { minHeight }]}>
      <Text variant="heading" size={20} role="heading" align="center" testID={direction}>
        {t(`practice.quiz.instructions.${direction}`)}
      </Text>
      <View style={styles.subject}>
        {direction === 'hanzi-to-meaning' && (
          <FittedHanzi text={word.simplified} maximumSize={76} widthRatio={0.85} />
        )}
        {direction === 'meaning-to-hanzi' && (
          <View style={styles.meaning}>
            <Text size={22} weight={600} color="primary" align="center">
              {word.meaning}
            </Text>
          </View>
        )}
        {isAudio && (
          <View style={styles.halo}>
            <AudioButton source={{ key: getWordAudioKey(word.id) }} variant="filled" size={92} />
          </View>
        )}
      </View>
      {isAudio && onSkipAudio && (
        <Button
          variant="plain"
          isCompact
          icon="volume-x"
          label={t('practice.quiz.skipAudio')}
          onPress={onSkipAudio}
          testID="skip-audio"
        />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: { justifyContent: 'center', gap: spacing.sm, paddingTop: spacing.sm },
  subject: { alignItems: 'center', justifyContent: 'center', paddingVertical: spacing.sm },
  meaning: {
    alignSelf: 'stretch',
    padding: spacing.xl,
    borderRadius: radii.hero,
    backgroundColor: colors.primarySubtle,
  },
  halo: { padding: spacing.md, borderRadius: radii.pill, backgroundColor: colors.primarySubtle },
}));

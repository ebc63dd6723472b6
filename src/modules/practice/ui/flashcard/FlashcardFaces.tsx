import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AudioButton, Badge, PinyinText, Text } from '@/components';
import type { Example, Word } from '@/data/dictionary';
import { getWordAudioKey } from '@/lib/audio';
import { createStyles, spacing, textVariants } from '@/lib/theme';
import { ExampleSentence } from '@/modules/vocabulary';

import { useWordAutoplay } from '../../data/use-word-audio';
import { FittedHanzi } from '../FittedHanzi';

const HANZI_FIT = { maximumSize: textVariants.hanziCard.size, widthRatio: 0.76 };

interface FlashcardFrontProps {
  word: Word;
  isNew: boolean;
  /** Null once the card is flipped. */
  onFlip: (() => void) | null;
}

export function FlashcardFront({ word, isNew, onFlip }: FlashcardFrontProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      disabled={!onFlip}
      onPress={onFlip}
      testID="flashcard-front"
      style={styles.face}
    >
      {isNew && (
        <View style={styles.badge}>
          <Badge label={t('practice.flashcard.newWord')} accent="info" />
        </View>
      )}
      <FittedHanzi text={word.simplified} {...HANZI_FIT} testID={`flashcard-${word.id}`} />
      <Text variant="secondary" color="textSecondary" align="center" style={styles.hint}>
        {t('practice.flashcard.hint')}
      </Text>
    </Pressable>
  );
}

export function FlashcardBack({ word, example }: { word: Word; example: Example | undefined }) {
  const styles = useStyles();
  useWordAutoplay(word.id);
  return (
    <View testID="flashcard-back" style={styles.face}>
      <FittedHanzi text={word.simplified} {...HANZI_FIT} />
      <PinyinText word={word} size={24} align="center" />
      <Text size={18} align="center" style={styles.meaning}>
        {word.meaning}
      </Text>
      <AudioButton source={{ key: getWordAudioKey(word.id) }} size={48} />
      {example && (
        <View style={styles.example}>
          <ExampleSentence example={example} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  face: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: 20,
  },
  badge: { position: 'absolute', top: spacing.lg, left: spacing.lg },
  hint: { position: 'absolute', bottom: 20, left: 20, right: 20 },
  meaning: { marginBottom: spacing.sm },
  example: {
    alignSelf: 'stretch',
    marginTop: 20,
    paddingTop: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AudioButton, Card, PinyinText, Text } from '@/components';
import type { Word } from '@/data/dictionary';
import { getWordAudioKey } from '@/lib/audio';
import { spacing } from '@/lib/theme';

const BLANK = '＿';

interface WritingPromptProps {
  word: Word;
  character: string;
  isCharacterHidden: boolean;
}

/** The word that the character belongs to, with the character marked or left blank. */
export function WritingPrompt({ word, character, isCharacterHidden }: WritingPromptProps) {
  const { t } = useTranslation();
  const size = word.simplified.length > 2 ? 22 : 32;
  return (
    <Card style={styles.card}>
      <Text
        size={size}
        aria-label={isCharacterHidden ? t('handwriting.hiddenCharacter') : word.simplified}
        role="heading"
        testID="writing-word"
        style={styles.hanzi}
      >
        {[...word.simplified].map((wordCharacter, index) => {
          const isCurrent = wordCharacter === character;
          return (
            <Text key={index} size={size} color={isCurrent ? 'primary' : 'text'}>
              {isCurrent && isCharacterHidden ? BLANK : wordCharacter}
            </Text>
          );
        })}
      </Text>
      <View style={styles.details}>
        <PinyinText word={word} />
        <Text variant="secondary" color="textSecondary" numberOfLines={2}>
          {word.meaning}
        </Text>
      </View>
      <AudioButton source={{ key: getWordAudioKey(word.id) }} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.sm },
  hanzi: { maxWidth: '45%' },
  details: { flex: 1 },
});

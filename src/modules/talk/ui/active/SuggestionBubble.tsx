import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AudioButton, RubyText, Text } from '@/components';

import type { Suggestion } from '../../logic/types';
import { Bubble } from '../transcript/Bubble';

/** The chosen suggestion with its pinyin and translation, to read aloud from. */
export function SuggestionBubble({ suggestion }: { suggestion: Suggestion }) {
  const { t } = useTranslation();
  return (
    <Bubble variant="suggestion" testID="suggestion-bubble">
      <View style={styles.text}>
        <Text variant="overline" color="info">
          {t('talk.trySaying')}
        </Text>
        <RubyText tokens={suggestion.tokens} />
        <Text variant="secondary" color="textSecondary">
          {suggestion.translation}
        </Text>
      </View>
      <AudioButton source={{ uri: suggestion.audioUrl }} />
    </Bubble>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, gap: 2 },
});

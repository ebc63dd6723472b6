import { StyleSheet, View } from 'react-native';

import { AudioButton, Row, RubyText, Text } from '@/components';
import { useDictionary, type Example } from '@/data/dictionary';
import { getExampleAudioKey } from '@/lib/audio';
import { spacing } from '@/lib/theme';

import { findHeadwordRanges } from '../logic/headword-ranges';

interface ExampleSentenceProps {
  example: Example;
  /** False where a tap has another meaning, such as inside a card that flips. */
  opensMeanings?: boolean;
}

/** A sentence with pinyin, its word in bold, its translation and an audio button. */
export function ExampleSentence({ example, opensMeanings }: ExampleSentenceProps) {
  const headword = useDictionary().wordsById.get(example.wordId)?.simplified ?? '';
  const highlights = findHeadwordRanges(example, headword).map(
    (range) => ({ ...range, color: 'primary' }) as const,
  );
  return (
    <Row testID="example-sentence">
      <View style={styles.texts}>
        <RubyText tokens={example.tokens} highlights={highlights} opensMeanings={opensMeanings} />
        <Text variant="secondary" color="textSecondary">
          {example.translation}
        </Text>
      </View>
      <AudioButton source={{ key: getExampleAudioKey(example.id) }} testID="play-example-audio" />
    </Row>
  );
}

const styles = StyleSheet.create({ texts: { flex: 1, gap: spacing.xs } });

import { StyleSheet, View } from 'react-native';

import { AudioButton, PinyinText, Row, Text } from '@/components';
import type { Word } from '@/data/dictionary';
import { getWordAudioKey } from '@/lib/audio';

import { FittedHanzi } from './FittedHanzi';

/** A word with its pinyin, meaning and audio, in one row. */
export function WordSummary({ word }: { word: Word }) {
  return (
    <Row>
      <View style={styles.hanzi}>
        <FittedHanzi text={word.simplified} maximumSize={28} widthRatio={0.28} />
      </View>
      <View style={styles.details}>
        <PinyinText word={word} />
        <Text variant="secondary" color="textSecondary">
          {word.meaning}
        </Text>
      </View>
      <AudioButton source={{ key: getWordAudioKey(word.id) }} testID={`play-${word.id}`} />
    </Row>
  );
}

const styles = StyleSheet.create({
  hanzi: { minWidth: 56, maxWidth: '40%' },
  details: { flex: 1 },
});

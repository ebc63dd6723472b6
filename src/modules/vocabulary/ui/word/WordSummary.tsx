import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AudioButton, Badge, PinyinText, Row, Text } from '@/components';
import { useSpokenWordIds } from '@/data/account';
import { useCard } from '@/data/cards';
import type { Word } from '@/data/dictionary';
import { getWordAudioKey } from '@/lib/audio';
import { spacing } from '@/lib/theme';
import { useNow } from '@/lib/use-now';

import { useHanVietReading } from '../../data/use-han-viet-reading';
import { getStudyStatus } from '../../logic/study-status';
import { formatLevelName } from '../LevelBadge';
import { StudyBadge } from '../StudyBadge';

/** Fits a line of the narrowest screen. */
const MAXIMUM_HANZI_WIDTH = 272;
const MAXIMUM_HANZI_SIZE = 68;

function WordBadges({ word }: { word: Word }) {
  const { t } = useTranslation();
  const card = useCard(word.id);
  const now = useNow();
  const isSpoken = useSpokenWordIds().has(word.id);
  const partsOfSpeech = word.partsOfSpeech.map((name) => t(`vocabulary.partsOfSpeech.${name}`));
  return (
    <Row gap="sm" justify="center" wraps style={styles.badges}>
      {partsOfSpeech.length > 0 && <Badge label={partsOfSpeech.join(', ')} />}
      <Badge label={t('vocabulary.word.traditional', { text: word.traditional })} />
      {word.hsk3Level && (
        <Badge accent="primary" label={`HSK 3.0 · ${formatLevelName(word.hsk3Level)}`} />
      )}
      {word.hsk2Level && <Badge accent="primary" label={`HSK 2.0 · ${word.hsk2Level}`} />}
      {card && <StudyBadge status={getStudyStatus(card, now)} />}
      {isSpoken && (
        <Badge accent="info" icon="mic" label={t('vocabulary.word.spoken')} testID="spoken-badge" />
      )}
    </Row>
  );
}

/** A word's characters, reading, audio, meaning and facts. */
export function WordSummary({ word }: { word: Word }) {
  const { t } = useTranslation();
  const hanVietReading = useHanVietReading(word.id);
  const hanziSize = Math.min(MAXIMUM_HANZI_SIZE, MAXIMUM_HANZI_WIDTH / word.simplified.length);
  return (
    <View style={styles.summary}>
      <Text
        size={hanziSize}
        role="heading"
        align="center"
        allowFontScaling={false}
        selectable
        testID="word-hanzi"
      >
        {word.simplified}
      </Text>
      <Row gap="sm" justify="center" style={styles.reading}>
        <PinyinText word={word} size={22} style={styles.pinyin} testID="word-pinyin" />
        <AudioButton source={{ key: getWordAudioKey(word.id) }} />
      </Row>
      <Text size={18} align="center" testID="word-meaning">
        {word.meaning}
      </Text>
      {hanVietReading && (
        <Text variant="secondary" color="textSecondary" align="center" testID="han-viet">
          {t('vocabulary.word.hanViet', { reading: hanVietReading })}
        </Text>
      )}
      <WordBadges word={word} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: 2 },
  reading: { maxWidth: '100%' },
  pinyin: { flexShrink: 1 },
  badges: { maxWidth: '100%', marginTop: spacing.sm, columnGap: 6, rowGap: 6 },
});

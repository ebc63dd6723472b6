import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AudioButton, Badge, PinyinText, Row, Text } from '@/components';
import { useSpokenWordIds } from '@/data/account';
import { useCard } from '@/data/cards';
import { formatLevelName, type Word } from '@/data/dictionary';
import { getWordAudioKey } from '@/lib/audio';
import { createStyles, radii, spacing } from '@/lib/theme';
import { useNow } from '@/lib/use-now';

import { useHanVietReading } from '../../data/use-han-viet-reading';
import { getStudyStatus } from '../../logic/study-status';
import { SpokenBadge, StudyBadge } from '../StudyBadge';

/** Fits a line of the narrowest screen. */
const MAXIMUM_HANZI_WIDTH = 272;
const MAXIMUM_HANZI_SIZE = 68;

function WordBadges({ word }: { word: Word }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const card = useCard(word.id);
  const now = useNow();
  const isSpoken = useSpokenWordIds().has(word.id);
  const partsOfSpeech = word.partsOfSpeech.map((name) => t(`vocabulary.partsOfSpeech.${name}`));
  return (
    <Row gap="xs" justify="center" wraps style={styles.badges}>
      {partsOfSpeech.length > 0 && <Badge label={partsOfSpeech.join(', ')} />}
      <Row gap="xs" accessible style={styles.traditional} testID="word-traditional">
        <Text variant="caption" weight={600} color="textSecondary">
          {t('vocabulary.word.traditional')}
        </Text>
        <Text size={17}>{word.traditional}</Text>
      </Row>
      <Row gap="xs">
        {word.hsk3Level && (
          <Badge accent="primary" label={`HSK 3.0 · ${formatLevelName(word.hsk3Level)}`} />
        )}
        {word.hsk2Level && <Badge accent="primary" label={`HSK 2.0 · ${word.hsk2Level}`} />}
      </Row>
      {card && <StudyBadge status={getStudyStatus(card, now)} />}
      {isSpoken && <SpokenBadge />}
    </Row>
  );
}

/** A word's characters, reading, audio, meaning and facts. */
export function WordOverview({ word }: { word: Word }) {
  const { t } = useTranslation();
  const styles = useStyles();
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

const useStyles = createStyles((colors) => ({
  summary: { alignItems: 'center', gap: 2 },
  reading: { maxWidth: '100%' },
  pinyin: { flexShrink: 1 },
  badges: { maxWidth: '100%', marginTop: spacing.sm },
  traditional: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 1,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
  },
}));

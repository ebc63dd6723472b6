import { router, useLocalSearchParams } from 'expo-router';
import { Suspense } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AudioButton, Button, Notice, Row, SheetPanel, Skeleton, Text } from '@/components';
import { useDictionary, type Word } from '@/data/dictionary';
import { getWordAudioKey } from '@/lib/audio';
import { closeScreen } from '@/lib/navigation';
import { createStyles, radii, spacing } from '@/lib/theme';

import { MAXIMUM_QUERY_LENGTH } from '../../logic/search';
import { findWordsWithCharacter, selectByReading, splitIntoWords } from '../../logic/word-lookup';
import { WordRow } from '../WordRow';
import { StudyButton } from './StudyButton';
import { WordOverview } from './WordOverview';

type MeaningParams = { text?: string; pinyin?: string; wordId?: string };

/** The word's page takes the sheet's place, so that Back returns to the sentence. */
function replaceWithWord(wordId: string): void {
  router.replace({ pathname: '/words/[wordId]', params: { wordId } });
}

function WordMeaning({ word }: { word: Word }) {
  const { t } = useTranslation();
  return (
    <>
      <WordOverview word={word} />
      <View style={layoutStyles.actions}>
        <StudyButton wordId={word.id} />
        <Button
          variant="subtle"
          icon="book-open"
          label={t('vocabulary.meaning.openWord')}
          onPress={() => replaceWithWord(word.id)}
          testID="open-word"
        />
      </View>
    </>
  );
}

/** Explains text that the dictionary lacks through the words and characters inside it. */
function PartMeanings({ text, pinyin }: { text: string; pinyin: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { words } = useDictionary();
  const rows = splitIntoWords(words, text).flatMap((part) => {
    const isWord = part.words.length > 0;
    const partWords = isWord
      ? selectByReading(part.words, pinyin)
      : findWordsWithCharacter(words, part.text).slice(0, 1);
    return partWords.map((word) => ({ word, partText: part.text, isWord }));
  });

  return (
    <>
      <View>
        <Text size={40} role="heading" align="center" selectable>
          {text}
        </Text>
        <Text size={18} weight={600} color="textSecondary" align="center">
          {pinyin}
        </Text>
      </View>
      <Notice
        icon="info"
        accent="neutral"
        message={t(rows.length > 0 ? 'vocabulary.meaning.parts' : 'vocabulary.meaning.unknown')}
      />
      {rows.map(({ word, partText, isWord }) => (
        <Row key={`${partText}-${word.id}`} gap="xs" style={styles.part}>
          <View style={layoutStyles.fill}>
            <WordRow
              word={word}
              onPress={() => replaceWithWord(word.id)}
              detail={
                !isWord && (
                  <Text variant="caption" color="primary">
                    {t('vocabulary.meaning.contains', { character: partText })}
                  </Text>
                )
              }
            />
          </View>
          <AudioButton source={{ key: getWordAudioKey(word.id) }} />
        </Row>
      ))}
    </>
  );
}

function Meaning({ text = '', pinyin = '', wordId = '' }: MeaningParams) {
  const { words, wordsById } = useDictionary();
  const findHomographs = (): Word[] => words.filter(({ simplified }) => simplified === text);
  const word = wordsById.get(wordId) ?? selectByReading(findHomographs(), pinyin)[0];
  if (word) return <WordMeaning word={word} />;
  return <PartMeanings text={text.slice(0, MAXIMUM_QUERY_LENGTH)} pinyin={pinyin} />;
}

/** The sheet that a tapped word of a sentence opens. */
export function MeaningScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<MeaningParams>();
  return (
    <SheetPanel title={t('vocabulary.meaning.title')} onClose={closeScreen} testID="meaning-sheet">
      <Suspense fallback={<Skeleton heights={[160, 52]} />}>
        <Meaning {...params} />
      </Suspense>
    </SheetPanel>
  );
}

const layoutStyles = StyleSheet.create({
  actions: { gap: spacing.sm, marginTop: spacing.sm },
  fill: { flex: 1 },
});

const useStyles = createStyles((colors) => ({
  part: {
    paddingRight: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));

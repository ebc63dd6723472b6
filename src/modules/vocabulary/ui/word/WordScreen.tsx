import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Card, NotFoundView, Screen, ScreenHeader, SectionTitle } from '@/components';
import { getWords, useDictionary, useExamples, type Word } from '@/data/dictionary';
import { ERHUA_SYLLABLE } from '@/lib/pinyin';

import { useNounsByClassifier } from '../../data/use-word-index';
import { ExampleSentence } from '../ExampleSentence';
import { SharedCharacterWords, WordSection } from './RelatedWords';
import { StudyButton } from './StudyButton';
import { WordOverview } from './WordOverview';
import { StrokeOrder } from '../strokes/StrokeOrder';

/** Tone practice assesses words of at most this many syllables. */
const MAXIMUM_SPOKEN_SYLLABLE_COUNT = 2;

function WordView({ word }: { word: Word }) {
  const { t } = useTranslation();
  const dictionary = useDictionary();
  const examples = useExamples().get(word.id) ?? [];
  const countedNouns = useNounsByClassifier().get(word.id) ?? [];
  const classifiers = getWords(dictionary, word.classifierWordIds);
  const syllableCount = word.syllables.filter((syllable) => syllable !== ERHUA_SYLLABLE).length;
  const params = { wordId: word.id };

  const sayButton = syllableCount <= MAXIMUM_SPOKEN_SYLLABLE_COUNT && (
    <Button
      variant="outline"
      icon="mic"
      isCompact
      label={t('vocabulary.word.say')}
      onPress={() => router.push({ pathname: '/tones', params })}
      testID="say-word"
    />
  );
  const writeButton = (
    <Button
      variant="outline"
      icon="edit-3"
      isCompact
      label={t('vocabulary.word.write')}
      onPress={() => router.push({ pathname: '/handwriting', params })}
      testID="write-word"
    />
  );

  return (
    <Screen
      header={<ScreenHeader action={sayButton} />}
      footer={<StudyButton wordId={word.id} />}
      contentStyle={styles.content}
      testID="word-screen"
    >
      <WordOverview word={word} />
      <StrokeOrder text={word.simplified} action={writeButton} />
      {examples.length > 0 && (
        <SectionTitle title={t('vocabulary.word.examples', { count: examples.length })} />
      )}
      {examples.map((example) => (
        <Card key={example.id}>
          <ExampleSentence example={example} />
        </Card>
      ))}
      <WordSection
        title={t('vocabulary.word.classifiers', { count: classifiers.length })}
        words={classifiers}
        testID="word-classifiers"
      />
      <WordSection
        title={t('vocabulary.word.countedNouns')}
        words={countedNouns}
        testID="counted-nouns"
      />
      <SharedCharacterWords word={word} />
    </Screen>
  );
}

export function WordScreen() {
  const { wordId } = useLocalSearchParams<{ wordId: string }>();
  const word = useDictionary().wordsById.get(wordId);
  if (word) return <WordView key={word.id} word={word} />;
  return (
    <Screen header={<ScreenHeader />}>
      <NotFoundView />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: 0 } });

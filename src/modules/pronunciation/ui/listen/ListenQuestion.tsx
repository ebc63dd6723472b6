import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AudioButton, Button, Notice, Screen, Text } from '@/components';
import type { Word } from '@/data/dictionary';
import { getWordAudioKey } from '@/lib/audio';
import { triggerHaptic } from '@/lib/haptics';
import type { Tone } from '@/lib/pinyin';
import { createStyles, radii, spacing } from '@/lib/theme';
import { AnswerFeedback, useWordAutoplay } from '@/modules/practice';

import { ToneOptions } from './ToneOptions';
import type { WordResult } from '../../logic/round';
import { getSpokenSyllables, hasSandhi, isAcceptedTone } from '../../logic/spoken-syllables';

interface ListenQuestionProps {
  word: Word;
  header: ReactNode;
  /** False when the connection dropped during the round and this word is not cached. */
  isAudioAvailable: boolean;
  onFinish: (verdict: WordResult['verdict']) => void;
}

/** One word to hear. Give it a `key`, so that each word starts without a selection. */
export function ListenQuestion({ word, header, isAudioAvailable, onFinish }: ListenQuestionProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [selectedTones, setSelectedTones] = useState<Partial<Record<number, Tone>>>({});
  const [isRevealed, setIsRevealed] = useState(false);
  useWordAutoplay(word.id);

  const syllables = getSpokenSyllables(word);
  const isPair = syllables.length > 1;
  const sandhiSyllable = syllables.find(hasSandhi);
  const isCorrect = syllables.every((syllable, index) =>
    isAcceptedTone(syllable, selectedTones[index]),
  );

  function selectTone(index: number, tone: Tone): void {
    triggerHaptic('selection');
    setSelectedTones({ ...selectedTones, [index]: tone });
  }

  const footer = isRevealed ? (
    <AnswerFeedback
      isCorrect={isCorrect}
      word={word}
      note={sandhiSyllable && t('pronunciation.listen.sandhi', { syllable: sandhiSyllable.text })}
      onContinue={() => onFinish(isCorrect ? 'correct' : 'incorrect')}
    />
  ) : (
    <>
      {!isAudioAvailable && (
        <Notice icon="wifi-off" accent="neutral" message={t('common.audioOffline')} />
      )}
      <Button
        label={t('pronunciation.listen.check')}
        isDisabled={syllables.some((_, index) => !selectedTones[index])}
        onPress={() => setIsRevealed(true)}
        testID="check-tones"
      />
      <Button
        variant="plain"
        isCompact
        label={t('pronunciation.skip')}
        onPress={() => onFinish('skipped')}
        testID="skip-word"
      />
    </>
  );

  return (
    <Screen testID="listen-tones-screen" header={header} footer={footer}>
      <View testID={`tones-word-${word.id}`} style={styles.prompt}>
        <Text variant="heading" size={20} role="heading" align="center">
          {t(isPair ? 'pronunciation.listen.pairQuestion' : 'pronunciation.listen.singleQuestion')}
        </Text>
        <View style={styles.halo}>
          <AudioButton source={{ key: getWordAudioKey(word.id) }} variant="filled" size={80} />
        </View>
      </View>
      {syllables.map((syllable, index) => (
        <ToneOptions
          key={index}
          syllable={syllable}
          index={index}
          title={isPair ? t('pronunciation.listen.syllable', { position: index + 1 }) : null}
          selectedTone={selectedTones[index]}
          isRevealed={isRevealed}
          onSelect={(tone) => selectTone(index, tone)}
        />
      ))}
    </Screen>
  );
}

const useStyles = createStyles((colors) => ({
  prompt: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
  halo: { padding: spacing.md, borderRadius: radii.pill, backgroundColor: colors.primarySubtle },
}));

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Screen } from '@/components';
import { useCard } from '@/data/cards';
import type { Grade } from '@/data/cards/review-types';
import { useExamples, type Word } from '@/data/dictionary';

import type { RoundControls } from '../../data/use-round';
import { RoundHeader } from '../RoundHeader';
import { UndoButton } from '../UndoButton';
import { FlashcardBack, FlashcardFront } from './FlashcardFaces';
import { FlipCard } from './FlipCard';
import { GRADE_BUTTON_HEIGHT, GradeButtons } from './GradeButtons';

export function FlashcardStep({ word, controls }: { word: Word; controls: RoundControls }) {
  const { t } = useTranslation();
  const card = useCard(word.id);
  const example = useExamples().get(word.id)?.[0];
  const { currentIndex, isScheduled } = controls.round;
  // An index instead of a flag: the next card starts on its front, an undone one on its back.
  const [flippedIndex, setFlippedIndex] = useState<number | null>(null);
  const isFlipped = flippedIndex !== null && flippedIndex >= currentIndex;
  const flipCard = (): void => setFlippedIndex(currentIndex);

  function gradeCard(grade: Grade): void {
    setFlippedIndex(currentIndex);
    controls.submitGrade(grade);
  }

  return (
    <Screen
      testID="flashcard-screen"
      header={<RoundHeader controls={controls} action={<UndoButton onUndo={controls.undo} />} />}
      footer={
        isFlipped ? (
          <GradeButtons card={isScheduled ? card : undefined} onGrade={gradeCard} />
        ) : (
          <Button
            label={t('practice.flashcard.showAnswer')}
            onPress={flipCard}
            style={styles.showAnswer}
            testID="show-answer"
          />
        )
      }
      contentStyle={styles.content}
    >
      <FlipCard
        key={currentIndex}
        isFlipped={isFlipped}
        front={
          <FlashcardFront
            word={word}
            isNew={card?.state === 'new'}
            onFlip={isFlipped ? null : flipCard}
          />
        }
        back={<FlashcardBack word={word} example={example} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: 24 },
  showAnswer: { minHeight: GRADE_BUTTON_HEIGHT },
});

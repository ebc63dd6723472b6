import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Button, Icon, Row, Text } from '@/components';
import type { Word } from '@/data/dictionary';
import { triggerHaptic } from '@/lib/haptics';
import { spacing } from '@/lib/theme';

import { WordSummary } from '../WordSummary';

interface AnswerFeedbackProps {
  isCorrect: boolean;
  /** The right answer. */
  word: Word;
  /** A short remark beside the verdict, such as when the word returns. */
  note?: string;
  onContinue: () => void;
}

/** The verdict on an answer, as a `Screen` footer. It gives haptic feedback when it appears. */
export function AnswerFeedback({ isCorrect, word, note, onContinue }: AnswerFeedbackProps) {
  const { t } = useTranslation();
  const color = isCorrect ? 'primary' : 'warning';
  const verdict = t(isCorrect ? 'practice.quiz.correct' : 'practice.quiz.incorrect');

  useEffect(() => {
    triggerHaptic(isCorrect ? 'success' : 'error');
    AccessibilityInfo.announceForAccessibility(verdict);
  }, [isCorrect, verdict]);

  return (
    <Animated.View
      entering={FadeIn.duration(150)}
      testID={isCorrect ? 'feedback-correct' : 'feedback-incorrect'}
      style={styles.panel}
    >
      <Row gap="xs" justify="space-between" wraps>
        <Row gap="sm">
          <Icon name={isCorrect ? 'check-circle' : 'x-circle'} color={color} />
          <Text variant="cardTitle" color={color}>
            {verdict}
          </Text>
        </Row>
        {note && (
          <Text variant="secondary" size={13} color="textSecondary">
            {note}
          </Text>
        )}
      </Row>
      <WordSummary word={word} />
      <Button label={t('common.continue')} onPress={onContinue} testID="continue" />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md },
});

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, RubyText, Text } from '@/components';
import { findWordRanges } from '@/lib/text-token';
import { spacing } from '@/lib/theme';
import { AnswerFeedback, QuizOptions } from '@/modules/practice';
import { ExampleSentence } from '@/modules/vocabulary';

import { Instruction } from './Instruction';
import { StepScreen, type StepProps } from './StepScreen';
import type { FillStep } from '../../logic/steps';

/** Its width is fixed, so that it does not reveal the length of the hidden word. */
const BLANK_TOKEN = { text: '＿＿', pinyin: '', wordId: 'blank' };

export function FillView({ step, attempt, onComplete }: StepProps<FillStep>) {
  const { t } = useTranslation();
  const [selectedWordId, setSelectedWordId] = useState<string | null>(null);
  const { question, example, blankIndex } = step;
  const isAnswered = selectedWordId !== null;
  const isCorrect = selectedWordId === question.word.id;
  const tokens = example.tokens.map((token, index) => (index === blankIndex ? BLANK_TOKEN : token));
  const highlights = findWordRanges(tokens, [BLANK_TOKEN.wordId]).map(
    (range) => ({ ...range, color: 'primary', background: 'primarySubtle' }) as const,
  );

  return (
    <StepScreen
      attempt={attempt}
      testID="step-fill"
      footer={
        isAnswered && (
          <AnswerFeedback
            isCorrect={isCorrect}
            word={question.word}
            onContinue={() => onComplete(isCorrect ? [] : [question.word.id])}
          />
        )
      }
    >
      <View testID={`prompt-${question.word.id}`} style={styles.prompt}>
        <Instruction text={t('lessons.fill')} />
        <Card>
          {isAnswered ? (
            <ExampleSentence example={example} />
          ) : (
            <View style={styles.sentence}>
              <RubyText tokens={tokens} highlights={highlights} size={24} opensMeanings={false} />
              <Text color="textSecondary">{example.translation}</Text>
            </View>
          )}
        </Card>
      </View>
      <QuizOptions
        question={question}
        selectedWordId={selectedWordId}
        isRevealed={isAnswered}
        onSelect={setSelectedWordId}
      />
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  prompt: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg },
  sentence: { gap: spacing.xs },
});

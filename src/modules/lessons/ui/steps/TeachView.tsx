import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AudioButton, Badge, Button, Card, PinyinText, Row, Text } from '@/components';
import { getWordAudioKey } from '@/lib/audio';
import { spacing } from '@/lib/theme';
import { FittedHanzi, useWordAutoplay } from '@/modules/practice';
import { ExampleSentence, StrokeOrder } from '@/modules/vocabulary';

import { StepScreen, type StepProps } from './StepScreen';
import type { TeachStep } from '../../logic/steps';

export function TeachView({ step: { word, example }, attempt, onComplete }: StepProps<TeachStep>) {
  const { t } = useTranslation();
  useWordAutoplay(word.id);
  return (
    <StepScreen
      attempt={attempt}
      testID="step-teach"
      footer={
        <Button label={t('common.continue')} onPress={() => onComplete([])} testID="continue" />
      }
    >
      <View testID={`teach-${word.id}`} style={styles.word}>
        <Badge label={t('lessons.newWord')} accent="info" />
        <FittedHanzi text={word.simplified} maximumSize={64} widthRatio={0.85} />
        <Row gap="sm" justify="center" wraps>
          <PinyinText word={word} size={22} />
          <AudioButton source={{ key: getWordAudioKey(word.id) }} />
        </Row>
        <Text size={18} align="center">
          {word.meaning}
        </Text>
      </View>
      {example && (
        <Card>
          <ExampleSentence example={example} />
        </Card>
      )}
      <StrokeOrder text={word.simplified} />
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  word: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.xs },
});

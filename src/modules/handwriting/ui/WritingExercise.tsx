import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Circle } from 'react-native-svg';

import { Button, Row, Screen, Skeleton } from '@/components';
import type { Word } from '@/data/dictionary';
import { useStrokes, type Point, type Stroke } from '@/data/strokes';
import { triggerHaptic } from '@/lib/haptics';
import { useColors } from '@/lib/theme';
import { AnimatedStroke, StrokeShapes } from '@/modules/vocabulary';

import { WritingCanvas } from './WritingCanvas';
import { WritingFeedback } from './WritingFeedback';
import { WritingPrompt } from './WritingPrompt';
import { matchStroke } from '../logic/stroke-matching';
import { applyVerdict, NEW_ATTEMPT, showHint, type WritingAttempt } from '../logic/writing-attempt';
import type { WritingStep } from '../logic/writing-steps';

/** Draws the expected stroke from a dot at its start, which also shows the direction when still. */
function StrokeHint({ stroke }: { stroke: Stroke }) {
  const colors = useColors();
  const [startX, startY] = stroke.median[0] ?? [];
  return (
    <>
      <AnimatedStroke stroke={stroke} color="onFillWarning" />
      <Circle cx={startX} cy={startY} r={24} fill={colors.dangerFill} testID="stroke-hint" />
    </>
  );
}

interface WritingExerciseProps {
  header: ReactNode;
  step: WritingStep;
  word: Word;
  /** Receives null when the learner skips the step. */
  onFinish: (attempt: WritingAttempt | null) => void;
}

export function WritingExercise({ header, step, word, onFinish }: WritingExerciseProps) {
  const { t } = useTranslation();
  const [attempt, setAttempt] = useState(NEW_ATTEMPT);
  const strokes = useStrokes([step.character])?.[0];
  const nextStroke = strokes?.[attempt.completedStrokeCount];
  const isComplete = attempt.completedStrokeCount === strokes?.length;

  function checkStroke(points: Point[]): void {
    const verdict = matchStroke(points, strokes ?? [], attempt.completedStrokeCount);
    triggerHaptic(verdict === 'correct' ? 'selection' : 'error');
    setAttempt(applyVerdict(attempt, verdict));
  }

  const footer = isComplete ? (
    <Button label={t('common.continue')} onPress={() => onFinish(attempt)} testID="next-step" />
  ) : (
    <Row>
      <Button
        variant="outline"
        label={t('handwriting.skip')}
        onPress={() => onFinish(null)}
        testID="skip-step"
        style={styles.action}
      />
      <Button
        variant="subtle"
        icon="eye"
        label={t('handwriting.hint')}
        onPress={() => setAttempt(showHint(attempt))}
        isDisabled={!nextStroke}
        testID="show-hint"
        style={styles.action}
      />
    </Row>
  );

  return (
    <Screen isScrollable={false} testID="handwriting-screen" header={header} footer={footer}>
      <WritingPrompt
        word={word}
        character={step.character}
        isCharacterHidden={step.stage === 'memory' && !isComplete}
      />
      {strokes ? (
        <>
          <WritingCanvas isEnabled={!isComplete} onStroke={checkStroke}>
            {step.stage === 'outline' && <StrokeShapes strokes={strokes} color="border" />}
            <StrokeShapes
              strokes={strokes.slice(0, attempt.completedStrokeCount)}
              color={isComplete ? 'primary' : 'text'}
            />
            {attempt.isHintShown && nextStroke && (
              <StrokeHint key={attempt.totalMissCount} stroke={nextStroke} />
            )}
          </WritingCanvas>
          <WritingFeedback stage={step.stage} attempt={attempt} strokeCount={strokes.length} />
        </>
      ) : (
        <Skeleton heights={[280]} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  action: { flex: 1 },
});

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Badge, ExerciseHeader, Row, Screen } from '@/components';
import { closeScreen } from '@/lib/navigation';
import { spacing } from '@/lib/theme';

import type { Attempt } from '../../logic/attempt';

/** The props of every step's view. */
export interface StepProps<Step> {
  step: Step;
  attempt: Attempt;
  onComplete: (missedWordIds: string[]) => void;
}

interface StepScreenProps {
  attempt: Attempt;
  footer: ReactNode;
  children: ReactNode;
  testID: string;
}

export function StepScreen({ attempt, footer, children, testID }: StepScreenProps) {
  const { t } = useTranslation();
  const { currentIndex, firstRetryIndex, steps } = attempt;
  return (
    <Screen
      testID={testID}
      header={
        <ExerciseHeader position={currentIndex + 1} total={steps.length} onClose={closeScreen} />
      }
      footer={footer}
    >
      <Animated.View entering={FadeIn.duration(180)} style={styles.content}>
        {currentIndex >= firstRetryIndex && (
          <Row justify="center">
            <Badge label={t('lessons.retry')} icon="repeat" accent="warning" testID="retry-badge" />
          </Row>
        )}
        {children}
      </Animated.View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md },
});

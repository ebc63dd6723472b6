import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components';
import { spacing } from '@/lib/theme';

import { isFlawless, type WritingAttempt } from '../logic/writing-attempt';
import type { WritingStep } from '../logic/writing-steps';

interface WritingFeedbackProps {
  stage: WritingStep['stage'];
  attempt: WritingAttempt;
  strokeCount: number;
}

function FeedbackNotice({ stage, attempt, strokeCount }: WritingFeedbackProps) {
  const { t } = useTranslation();
  if (attempt.completedStrokeCount === strokeCount) {
    const message = t(isFlawless(attempt) ? 'handwriting.flawless' : 'handwriting.complete');
    return <Notice icon="check-circle" accent="primary" message={message} />;
  }
  if (attempt.lastMissReason) {
    return <Notice icon="alert-circle" message={t(`handwriting.miss.${attempt.lastMissReason}`)} />;
  }
  const position = { number: attempt.completedStrokeCount + 1, total: strokeCount };
  return <Notice icon="edit-3" accent="info" message={t(`handwriting.stage.${stage}`, position)} />;
}

/** Says what to do, or why a stroke missed. Its height is reserved, so the grid stays put. */
export function WritingFeedback(props: WritingFeedbackProps) {
  return (
    <View testID="writing-feedback" style={styles.area}>
      <FeedbackNotice {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  area: { minHeight: 76, justifyContent: 'center', paddingBottom: spacing.sm },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Row, Text, Touchable } from '@/components';
import type { ReviewCard } from '@/data/cards';
import { Grade } from '@/data/cards/review-types';
import { triggerHaptic } from '@/lib/haptics';
import { accents, radii, spacing, useColors } from '@/lib/theme';

import { scheduleCard } from '../../logic/scheduler';
import { useScheduleText } from '../use-schedule-text';

export const GRADE_BUTTON_HEIGHT = 62;

const GRADES = [
  { grade: Grade.Again, name: 'again', accent: 'danger', haptic: 'impact' },
  { grade: Grade.Hard, name: 'hard', accent: 'warning', haptic: 'selection' },
  { grade: Grade.Good, name: 'good', accent: 'primary', haptic: 'selection' },
  { grade: Grade.Easy, name: 'easy', accent: 'info', haptic: 'success' },
] as const;

const UNSCHEDULED_GRADES = GRADES.filter(({ name }) => name === 'again' || name === 'good');

interface GradeButtonsProps {
  /** The card whose intervals are previewed. Without it, only Again and Good are offered. */
  card: ReviewCard | undefined;
  onGrade: (grade: Grade) => void;
}

export function GradeButtons({ card, onGrade }: GradeButtonsProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatInterval } = useScheduleText();

  return (
    <Row gap="sm" align="stretch">
      {(card ? GRADES : UNSCHEDULED_GRADES).map(({ grade, name, accent, haptic }) => {
        const { foreground, background } = accents[accent];
        return (
          <Touchable
            key={name}
            onPress={() => {
              triggerHaptic(haptic);
              onGrade(grade);
            }}
            testID={`grade-${name}`}
            style={[
              styles.button,
              { backgroundColor: colors[background], borderColor: colors[foreground] },
            ]}
          >
            <Text
              variant="label"
              weight={700}
              maxFontSizeMultiplier={1.3}
              color={foreground}
              align="center"
            >
              {t(`practice.grades.${name}`)}
            </Text>
            {card && (
              <Text variant="caption" color={foreground} align="center">
                {formatInterval(scheduleCard(card, grade, card.dueAt).intervalDays)}
              </Text>
            )}
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: GRADE_BUTTON_HEIGHT,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: radii.control,
  },
});

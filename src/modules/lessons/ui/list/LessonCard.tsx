import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Card, DecorativeButton, Icon, IconTile, Row, Text } from '@/components';
import type { Lesson } from '@/data/lessons/types';
import { spacing } from '@/lib/theme';

import { useLessonAccess } from '../../data/use-lesson-access';
import { useUnfinishedAttempt } from '../../data/use-unfinished-attempt';
import type { Score } from '../../logic/progress';

function LessonAction({ lessonId, isLocked }: { lessonId: string; isLocked: boolean }) {
  const { t } = useTranslation();
  const unlockedLabel = t(useUnfinishedAttempt(lessonId).data ? 'lessons.resume' : 'lessons.start');
  return (
    <DecorativeButton
      label={isLocked ? t('lessons.unlock') : unlockedLabel}
      variant={isLocked ? 'premium' : 'primary'}
      testID="start-next-lesson"
    />
  );
}

interface LessonCardProps {
  lesson: Lesson;
  /** The best score of a completed lesson. */
  score?: Score;
  /** Shows the first words in place of their count. */
  isNext?: boolean;
  /** Highlights the card and labels its action. */
  isPrimary?: boolean;
}

export function LessonCard({ lesson, score, isNext = false, isPrimary = false }: LessonCardProps) {
  const { t } = useTranslation();
  const access = useLessonAccess();
  const isLocked = access.isLocked(lesson);

  function getDetail(): string {
    if (score) {
      return t('lessons.doneScore', { correct: score.correctCount, total: score.wordCount });
    }
    return isNext ? lesson.preview.join(' · ') : t('common.wordCount', { count: lesson.wordCount });
  }

  function renderAccessory() {
    if (isLocked) return <Badge label="Plus" icon="lock" accent="premium" testID="plus-badge" />;
    if (score) return <Icon name="check-circle" size={22} color="primary" />;
    return !isPrimary && <Icon name="chevron-right" color="textSecondary" />;
  }

  return (
    <Card
      isSelected={isPrimary}
      onPress={() => access.openLesson(lesson)}
      testID={`lesson-${lesson.id}`}
      style={styles.card}
    >
      <Row>
        <IconTile
          glyph={lesson.glyph}
          size={46}
          accent={score ? 'primary' : isNext ? 'info' : 'neutral'}
        />
        <View style={styles.labels}>
          <Text variant="cardTitle">{lesson.title}</Text>
          <Text variant="secondary" color="textSecondary" numberOfLines={score ? undefined : 1}>
            {getDetail()}
          </Text>
        </View>
        {renderAccessory()}
      </Row>
      {isPrimary && <LessonAction lessonId={lesson.id} isLocked={isLocked} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md + 2 },
  labels: { flex: 1 },
});

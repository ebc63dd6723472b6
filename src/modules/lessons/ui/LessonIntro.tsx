import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Badge,
  Button,
  Card,
  IconTile,
  Row,
  RubyText,
  Screen,
  ScreenHeader,
  SectionTitle,
  Text,
} from '@/components';
import { formatLevelName, type Word } from '@/data/dictionary';
import type { GrammarNote, Lesson } from '@/data/lessons/types';
import { createStyles, radii, shadows, spacing } from '@/lib/theme';

import { useUnfinishedAttempt } from '../data/use-unfinished-attempt';
import type { Attempt } from '../logic/attempt';

function NoteCard({ note }: { note: GrammarNote }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card testID="grammar-note">
      <Row>
        <Badge label={t('lessons.note')} icon="info" accent="primary" />
      </Row>
      <Text variant="heading" color="primary" role="heading">
        {note.pattern}
      </Text>
      <Text>{note.explanation}</Text>
      <View style={styles.example}>
        <RubyText tokens={note.tokens} />
        <Text variant="secondary" color="textSecondary">
          {note.translation}
        </Text>
      </View>
    </Card>
  );
}

interface LessonIntroProps {
  lesson: Lesson;
  words: Word[];
  note: GrammarNote | null;
  onStart: () => void;
  onResume: (attempt: Attempt) => void;
}

export function LessonIntro({ lesson, words, note, onStart, onResume }: LessonIntroProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { data: attempt, isPending } = useUnfinishedAttempt(lesson.id);

  function renderActions() {
    if (isPending) return null;
    if (!attempt) {
      return <Button label={t('lessons.start')} onPress={onStart} testID="start-lesson" />;
    }
    return (
      <>
        <Button
          label={t('lessons.resumeAtStep', {
            position: attempt.currentIndex + 1,
            total: attempt.steps.length,
          })}
          onPress={() => onResume(attempt)}
          testID="resume-lesson"
        />
        <Button
          variant="plain"
          label={t('lessons.restart')}
          onPress={onStart}
          testID="restart-lesson"
        />
      </>
    );
  }

  return (
    <Screen testID="lesson-intro" header={<ScreenHeader exit="close" />} footer={renderActions()}>
      <Row gap="lg" style={styles.heading}>
        <IconTile glyph={lesson.glyph} size={68} accent="info" />
        <View style={styles.titles}>
          <Text variant="overline" color="textSecondary">
            {t('common.hskLevel', { level: formatLevelName(lesson.level) })}
          </Text>
          <Text variant="heading" role="heading">
            {lesson.title}
          </Text>
        </View>
      </Row>
      {note && <NoteCard note={note} />}
      <SectionTitle title={t('common.wordCount', { count: words.length })} />
      <Row gap="sm" wraps>
        {words.map((word) => (
          <View key={word.id} style={styles.word}>
            <Text variant="caption" color="textSecondary">
              {word.pinyin}
            </Text>
            <Text size={22}>{word.simplified}</Text>
          </View>
        ))}
      </Row>
    </Screen>
  );
}

const useStyles = createStyles((colors) => ({
  heading: { marginBottom: spacing.xs },
  titles: { flex: 1 },
  example: {
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceMuted,
  },
  word: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.tile,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
}));

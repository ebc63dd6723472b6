import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow, ErrorView, Screen, TabHeader } from '@/components';
import { formatLevelName, HSK3_LEVELS, type Hsk3Level } from '@/data/dictionary';
import { spacing } from '@/lib/theme';
import { useStudiedLevel } from '@/modules/vocabulary';

import { LevelLessons } from './LevelLessons';
import { useCourse } from '../../data/use-content';
import { useLessonProgress } from '../../data/use-progress';
import { recommendLesson, type Progress } from '../../logic/progress';

interface CourseBrowserProps {
  progress: Progress;
  studiedLevel: Hsk3Level;
}

function CourseBrowser({ progress, studiedLevel }: CourseBrowserProps) {
  const { t } = useTranslation();
  const { lessons, unitTitles } = useCourse();
  const [selectedLevel, setSelectedLevel] = useState<Hsk3Level | null>(null);
  const currentLevel =
    selectedLevel ?? recommendLesson(lessons, progress, studiedLevel)?.level ?? '1';

  return (
    <>
      <View role="radiogroup" aria-label={t('lessons.levels')} style={styles.levels}>
        <ChipRow isAtEnd={HSK3_LEVELS.indexOf(currentLevel) > HSK3_LEVELS.length / 2}>
          {HSK3_LEVELS.map((level) => (
            <Chip
              key={level}
              label={
                level === currentLevel
                  ? t('common.hskLevel', { level: formatLevelName(level) })
                  : formatLevelName(level)
              }
              isSelected={level === currentLevel}
              onPress={() => setSelectedLevel(level)}
              testID={`level-${level}`}
            />
          ))}
        </ChipRow>
      </View>
      <LevelLessons
        key={currentLevel}
        lessons={lessons.filter((lesson) => lesson.level === currentLevel)}
        unitTitles={unitTitles}
        progress={progress}
      />
    </>
  );
}

export function LessonsScreen() {
  const { t } = useTranslation();
  const { data: progress, error, refetch } = useLessonProgress();
  const studiedLevel = useStudiedLevel();
  return (
    <Screen
      isTab
      isScrollable={false}
      testID="lessons-screen"
      header={<TabHeader title={t('common.tabs.lessons')} />}
      contentStyle={styles.content}
    >
      {progress && studiedLevel && (
        <CourseBrowser progress={progress} studiedLevel={studiedLevel} />
      )}
      {!progress && error && <ErrorView error={error} onRetry={() => void refetch()} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 0, gap: 0 },
  levels: { paddingHorizontal: spacing.lg },
});

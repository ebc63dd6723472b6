import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Course, Lesson } from '@/data/lessons/types';
import { spacing } from '@/lib/theme';

import { LessonCard } from './LessonCard';
import { UnitHeader } from './UnitHeader';
import { findNextLesson, type Progress } from '../../logic/progress';
import { groupIntoUnits, type Unit } from '../../logic/units';

/** How many rows stay visible above the next lesson when the list opens. */
const LEADING_ROW_COUNT = 3;

interface LevelLessonsProps extends Course {
  progress: Progress;
}

/** One level's units. The unit of the next lesson starts expanded. */
export function LevelLessons({ lessons, unitTitles, progress }: LevelLessonsProps) {
  const [expansionOverrides, setExpansionOverrides] = useState<Record<string, boolean>>({});
  const nextLesson = findNextLesson(lessons, progress);
  const isExpanded = (unit: Unit): boolean =>
    expansionOverrides[unit.id] ?? unit.id === nextLesson?.unitId;
  const rows = groupIntoUnits(lessons, progress).flatMap((unit): (Unit | Lesson)[] =>
    isExpanded(unit) ? [unit, ...unit.lessons] : [unit],
  );
  const [initialIndex] = useState(rows.findIndex((row) => row === nextLesson) - LEADING_ROW_COUNT);

  function renderRow(row: Unit | Lesson) {
    if ('unitId' in row) {
      const isNext = row === nextLesson;
      return (
        <LessonCard lesson={row} score={progress.get(row.id)} isNext={isNext} isPrimary={isNext} />
      );
    }
    return (
      <UnitHeader
        unit={row}
        title={unitTitles[row.id] ?? ''}
        isExpanded={isExpanded(row)}
        onToggle={() =>
          setExpansionOverrides({ ...expansionOverrides, [row.id]: !isExpanded(row) })
        }
      />
    );
  }

  const getRowType = (row: Unit | Lesson): string => ('unitId' in row ? 'lesson' : 'unit');

  return (
    <FlashList
      data={rows}
      keyExtractor={(row) => `${getRowType(row)}/${row.id}`}
      getItemType={getRowType}
      initialScrollIndex={initialIndex > 0 ? initialIndex : undefined}
      renderItem={({ item }) => <View style={styles.row}>{renderRow(item)}</View>}
      contentContainerStyle={styles.content}
      testID="lesson-list"
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.lg },
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md / 2 },
});

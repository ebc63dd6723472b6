import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Grid, Icon, Text, Touchable } from '@/components';
import type { Word } from '@/data/dictionary';
import type { QuizQuestion } from '@/data/quiz/questions';
import { MINIMUM_TARGET_SIZE, radii, shadows, spacing, useColors } from '@/lib/theme';

import { FittedHanzi } from '../FittedHanzi';

/** Below this window height, options shrink so that all four fit above the footer. */
const COMPACT_WINDOW_HEIGHT = 700;

const appearances = {
  idle: { fill: 'surface', border: 'transparent', label: 'text', icon: null },
  selected: { fill: 'infoSubtle', border: 'info', label: 'info', icon: 'disc' },
  correct: { fill: 'primarySubtle', border: 'primary', label: 'primary', icon: 'check-circle' },
  incorrect: { fill: 'warningSubtle', border: 'warning', label: 'warning', icon: 'x-circle' },
} as const;

type OptionStatus = keyof typeof appearances;

interface OptionProps {
  word: Word;
  showsMeaning: boolean;
  status: OptionStatus;
  isSelected: boolean;
  /** Null once the answer is revealed. */
  onPress: (() => void) | null;
}

function Option({ word, showsMeaning, status, isSelected, onPress }: OptionProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  const { fill, border, label, icon } = appearances[status];
  const text = showsMeaning ? word.meaning : word.simplified;
  const isMarked = status === 'correct' || status === 'incorrect';

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={isMarked ? `${text}, ${t(`practice.quiz.${status}`)}` : text}
      onPress={onPress}
      testID={`option-${word.id}`}
      style={[
        styles.option,
        showsMeaning ? styles.row : styles.tile,
        isCompact && (showsMeaning ? styles.compactRow : styles.compactTile),
        { backgroundColor: colors[fill], borderColor: colors[border] },
      ]}
    >
      {showsMeaning ? (
        <Text weight={500} color={label} style={styles.meaning}>
          {text}
        </Text>
      ) : (
        <FittedHanzi text={text} maximumSize={34} widthRatio={0.35} color={label} />
      )}
      <View style={showsMeaning ? styles.rowIcon : styles.tileIcon}>
        {icon && <Icon name={icon} color={label} />}
      </View>
    </Touchable>
  );
}

interface QuizOptionsProps {
  question: QuizQuestion;
  selectedWordId: string | null;
  /** True marks the right and the selected option and ignores presses. */
  isRevealed: boolean;
  onSelect: (wordId: string) => void;
}

export function QuizOptions({ question, selectedWordId, isRevealed, onSelect }: QuizOptionsProps) {
  const showsMeaning = question.direction === 'hanzi-to-meaning';

  function getStatus(wordId: string): OptionStatus {
    if (isRevealed && wordId === question.word.id) return 'correct';
    if (wordId !== selectedWordId) return 'idle';
    return isRevealed ? 'incorrect' : 'selected';
  }

  const options = question.options.map((word) => (
    <Option
      key={word.id}
      word={word}
      showsMeaning={showsMeaning}
      status={getStatus(word.id)}
      isSelected={word.id === selectedWordId}
      onPress={isRevealed ? null : () => onSelect(word.id)}
    />
  ));

  if (!showsMeaning) return <Grid role="radiogroup">{options}</Grid>;
  return (
    <View role="radiogroup" style={styles.list}>
      {options}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  option: { borderWidth: 2, borderRadius: radii.card, boxShadow: shadows.card },
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  tile: { flexGrow: 1, minHeight: 100, justifyContent: 'center', padding: spacing.sm },
  compactRow: { minHeight: MINIMUM_TARGET_SIZE },
  compactTile: { minHeight: 64 },
  meaning: { flex: 1 },
  rowIcon: { width: 20 },
  tileIcon: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});

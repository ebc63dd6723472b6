import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { Button, Icon, Row, Text, Touchable } from '@/components';
import type { Word } from '@/data/dictionary';
import { triggerHaptic } from '@/lib/haptics';
import { radii, shadows, spacing, useColors } from '@/lib/theme';
import { FittedHanzi, useWordAutoplay } from '@/modules/practice';

import { Instruction } from './Instruction';
import { StepScreen, type StepProps } from './StepScreen';
import { INITIAL_MATCHING_STATE, isMismatch, selectItem, type Column } from '../../logic/matching';
import type { MatchingStep } from '../../logic/steps';

const appearances = {
  idle: { fill: 'surface', border: 'transparent', label: 'text', icon: null },
  selected: { fill: 'infoSubtle', border: 'info', label: 'info', icon: null },
  correct: { fill: 'primarySubtle', border: 'transparent', label: 'primary', icon: 'check' },
  incorrect: { fill: 'warningSubtle', border: 'warning', label: 'warning', icon: 'x' },
} as const;

type ItemStatus = keyof typeof appearances;

interface ItemProps {
  word: Word;
  column: Column;
  status: ItemStatus;
  onPress: () => void;
}

function Item({ word, column, status, onPress }: ItemProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { fill, border, label, icon } = appearances[status];
  const text = column === 'hanzi' ? word.simplified : word.meaning;
  const isJudged = status === 'correct' || status === 'incorrect';
  return (
    <Touchable
      role="checkbox"
      aria-checked={status !== 'idle'}
      aria-label={isJudged ? `${text}, ${t(`practice.quiz.${status}`)}` : text}
      onPress={status === 'correct' ? null : onPress}
      testID={`match-${column}-${word.id}`}
      style={[
        styles.item,
        styles[column],
        { backgroundColor: colors[fill], borderColor: colors[border] },
      ]}
    >
      {column === 'hanzi' ? (
        <FittedHanzi text={text} maximumSize={28} widthRatio={0.26} color={label} />
      ) : (
        <Text size={15} weight={500} color={label} align="center">
          {text}
        </Text>
      )}
      <View style={styles.icon}>{icon && <Icon name={icon} size={14} color={label} />}</View>
    </Touchable>
  );
}

export function MatchingView({ step, attempt, onComplete }: StepProps<MatchingStep>) {
  const { t } = useTranslation();
  const [state, setState] = useState(INITIAL_MATCHING_STATE);
  const { selection, matchedWordIds, missedWordIds } = state;
  useWordAutoplay(matchedWordIds.at(-1) ?? null);

  function getStatus(column: Column, wordId: string): ItemStatus {
    if (matchedWordIds.includes(wordId)) return 'correct';
    if (selection[column] !== wordId) return 'idle';
    return isMismatch(selection) ? 'incorrect' : 'selected';
  }

  function pressItem(column: Column, wordId: string): void {
    const nextState = selectItem(state, column, wordId);
    const isWrong = isMismatch(nextState.selection);
    triggerHaptic(isWrong ? 'error' : 'selection');
    if (isWrong) AccessibilityInfo.announceForAccessibility(t('practice.quiz.incorrect'));
    setState(nextState);
  }

  const renderItem = (column: Column, word: Word | undefined) =>
    word && (
      <Item
        word={word}
        column={column}
        status={getStatus(column, word.id)}
        onPress={() => pressItem(column, word.id)}
      />
    );

  return (
    <StepScreen
      attempt={attempt}
      testID="step-matching"
      footer={
        <Button
          label={t('common.continue')}
          isDisabled={matchedWordIds.length < step.words.length}
          onPress={() => onComplete(missedWordIds)}
          testID="continue"
        />
      }
    >
      <View style={styles.exercise}>
        <Instruction text={t('lessons.match')} />
        {step.words.map((word, index) => (
          <Row key={word.id} align="stretch">
            {renderItem('hanzi', word)}
            {renderItem('meaning', step.meanings[index])}
          </Row>
        ))}
      </View>
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  exercise: { flexGrow: 1, justifyContent: 'center', gap: spacing.md },
  item: {
    minHeight: 76,
    justifyContent: 'center',
    paddingVertical: spacing.sm,
    borderWidth: 2,
    borderRadius: radii.card,
    boxShadow: shadows.card,
  },
  hanzi: { flex: 2, paddingHorizontal: spacing.xs },
  meaning: { flex: 3, paddingHorizontal: spacing.lg },
  icon: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});

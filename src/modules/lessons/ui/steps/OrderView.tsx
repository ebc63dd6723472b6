import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, Row, Text, Touchable } from '@/components';
import { triggerHaptic } from '@/lib/haptics';
import type { TextToken } from '@/lib/text-token';
import { createStyles, MINIMUM_TARGET_SIZE, radii, spacing } from '@/lib/theme';
import { AnswerFeedback } from '@/modules/practice';
import { ExampleSentence } from '@/modules/vocabulary';

import { Instruction } from './Instruction';
import { StepScreen, type StepProps } from './StepScreen';
import { isOrderCorrect } from '../../logic/sentences';
import type { OrderStep } from '../../logic/steps';

interface TileProps {
  token: TextToken;
  /** Leave it out for a word that cannot move. */
  onPress?: () => void;
  isDisabled?: boolean;
  testID?: string;
}

function Tile({ token, onPress, isDisabled, testID }: TileProps) {
  const styles = useStyles();
  const content = (
    <>
      <Text variant="caption" color="textSecondary">
        {token.pinyin}
      </Text>
      <Text size={22}>{token.text}</Text>
    </>
  );
  if (!onPress) return <View style={styles.tile}>{content}</View>;
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled}
      testID={testID}
      style={[styles.tile, styles.movableTile]}
    >
      {content}
    </Touchable>
  );
}

export function OrderView({ step, attempt, onComplete }: StepProps<OrderStep>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [placedTiles, setPlacedTiles] = useState<TextToken[]>([]);
  const [isChecked, setIsChecked] = useState(false);
  const { word, example, tiles } = step;
  const [firstToken] = example.tokens;
  const isCorrect = isOrderCorrect(example, placedTiles);

  function toggleTile(tile: TextToken): void {
    triggerHaptic('selection');
    setPlacedTiles((current) =>
      current.includes(tile) ? current.filter((other) => other !== tile) : [...current, tile],
    );
  }

  const footer = isChecked ? (
    <AnswerFeedback
      isCorrect={isCorrect}
      word={word}
      onContinue={() => onComplete(isCorrect ? [] : [word.id])}
    />
  ) : (
    <Button
      label={t('lessons.check')}
      isDisabled={placedTiles.length < tiles.length}
      onPress={() => setIsChecked(true)}
      testID="check-order"
    />
  );

  return (
    <StepScreen attempt={attempt} testID="step-order" footer={footer}>
      <View testID={`prompt-${word.id}`} style={styles.exercise}>
        <Instruction text={t('lessons.order')} />
        <Text size={18} weight={600} color="primary" align="center">
          {example.translation}
        </Text>
        <Row gap="sm" align="flex-start" wraps style={[styles.answer, !isChecked && styles.open]}>
          {firstToken && <Tile token={firstToken} />}
          {placedTiles.map((tile, index) => (
            <Tile
              key={tiles.indexOf(tile)}
              token={tile}
              onPress={isChecked ? undefined : () => toggleTile(tile)}
              testID={`placed-tile-${index}`}
            />
          ))}
        </Row>
        {isChecked ? (
          <Card isSelected>
            <ExampleSentence example={example} />
          </Card>
        ) : (
          <Row gap="sm" justify="center" wraps>
            {tiles.map((tile, index) => (
              <Tile
                key={index}
                token={tile}
                isDisabled={placedTiles.includes(tile)}
                onPress={() => toggleTile(tile)}
                testID={`tile-${tile.text}`}
              />
            ))}
          </Row>
        )}
      </View>
    </StepScreen>
  );
}

const useStyles = createStyles((colors) => ({
  exercise: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg },
  answer: {
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceMuted,
  },
  // Room for two rows, so that the tiles below stay in position while the answer grows.
  open: { minHeight: 146 },
  tile: {
    minWidth: MINIMUM_TARGET_SIZE,
    alignItems: 'center',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderWidth: 2,
    borderColor: colors.transparent,
    borderRadius: radii.tile,
  },
  movableTile: { borderColor: colors.border, backgroundColor: colors.surface },
}));

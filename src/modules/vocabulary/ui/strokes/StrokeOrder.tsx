import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Card, IconButton, Row, Text, Touchable } from '@/components';
import { useStrokes, type Stroke } from '@/data/strokes';
import { extractUniqueCharacters } from '@/lib/han-characters';
import { spacing } from '@/lib/theme';

import { AnimatedStroke } from './AnimatedStroke';
import { CharacterGrid } from './CharacterGrid';
import { StrokeShapes } from './StrokeShapes';
import { useStrokePlayback } from '../../data/use-stroke-playback';
import { countCompletedStrokes, createTimeline } from '../../logic/stroke-timeline';

interface StrokeOrderProps {
  /** The word whose characters are drawn. */
  text: string;
  playsOnMount?: boolean;
  /** Shown at the end of the row of controls. */
  action?: ReactNode;
}

interface StrokePlayerProps extends Omit<StrokeOrderProps, 'text'> {
  characters: string[];
  /** Undefined while loading. */
  strokeLists: (Stroke[] | null)[] | undefined;
}

function StrokePlayer({ characters, strokeLists, playsOnMount = true, action }: StrokePlayerProps) {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const timeline = createTimeline(strokeLists ?? []);
  const { step, runNumber, stepBy, playFromCharacter } = useStrokePlayback(
    timeline,
    playsOnMount && !isMotionReduced,
  );
  const controlProps = { variant: 'muted', isDisabled: timeline.length === 0 } as const;

  function renderCharacter(character: string, index: number) {
    const strokes = strokeLists?.[index];
    if (!strokes) return <CharacterGrid glyph={strokes === null ? character : undefined} />;
    const completedCount = countCompletedStrokes(step, index);
    const activeStroke = step?.characterIndex === index ? strokes[completedCount] : undefined;
    return (
      <Touchable
        aria-label={t('vocabulary.strokes.playCharacter', { character })}
        onPress={() => playFromCharacter(index)}
        testID={`stroke-character-${index}`}
      >
        <CharacterGrid>
          <StrokeShapes strokes={strokes.slice(completedCount)} color="border" />
          <StrokeShapes strokes={strokes.slice(0, completedCount)} />
          {activeStroke && (
            <AnimatedStroke key={`${runNumber}-${completedCount}`} stroke={activeStroke} />
          )}
        </CharacterGrid>
      </Touchable>
    );
  }

  const counter = step
    ? t('vocabulary.strokes.position', {
        character: characters[step.characterIndex],
        number: step.strokeNumber,
        total: step.strokeCount,
      })
    : timeline.length > 0 && t('vocabulary.strokes.count', { count: timeline.length });

  return (
    <Card testID="stroke-order">
      <Row justify="space-between" gap="xs" wraps>
        <Text variant="cardTitle" role="heading">
          {t('vocabulary.strokes.title')}
        </Text>
        <Text variant="secondary" size={13} color="textSecondary" testID="stroke-counter">
          {counter}
        </Text>
      </Row>
      <View style={styles.grids}>
        {characters.map((character, index) => (
          <View key={character} style={[styles.cell, characters.length === 3 && styles.narrowCell]}>
            {renderCharacter(character, index)}
          </View>
        ))}
      </View>
      <Row justify={action ? 'space-between' : 'center'} gap="sm" wraps>
        <Row gap="sm">
          <IconButton
            {...controlProps}
            icon="skip-back"
            label={t('vocabulary.strokes.previous')}
            onPress={() => stepBy(-1)}
            testID="previous-stroke"
          />
          <IconButton
            {...controlProps}
            icon="rotate-ccw"
            label={t('vocabulary.strokes.replay')}
            onPress={() => playFromCharacter(0)}
            testID="replay-strokes"
          />
          <IconButton
            {...controlProps}
            icon="skip-forward"
            label={t('vocabulary.strokes.next')}
            onPress={() => stepBy(1)}
            testID="next-stroke"
          />
        </Row>
        {action}
      </Row>
    </Card>
  );
}

/** A card that draws a word stroke by stroke, with controls to replay and to step. */
export function StrokeOrder({ text, ...playerProps }: StrokeOrderProps) {
  const characters = extractUniqueCharacters(text);
  const strokeLists = useStrokes(characters);
  return (
    <StrokePlayer
      key={strokeLists ? text : 'loading'}
      characters={characters}
      strokeLists={strokeLists}
      {...playerProps}
    />
  );
}

const styles = StyleSheet.create({
  grids: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    margin: -spacing.md / 2,
  },
  cell: { width: '50%', maxWidth: 220, padding: spacing.md / 2 },
  narrowCell: { width: '33.3%' },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { Icon, Row, Text, Touchable } from '@/components';
import type { Tone } from '@/lib/pinyin';
import { radii, shadows, spacing, useColors } from '@/lib/theme';

import { buildCurvePath } from '../../logic/curve-path';
import { getCitationCurve } from '../../logic/pitch-curves';
import { isAcceptedTone, NEUTRAL_TONE, type SpokenSyllable } from '../../logic/spoken-syllables';

const FULL_TONES = [1, 2, 3, 4] as const;
const GLYPH_SIZE = 32;
const GLYPH_BOUNDS = { x: 3, y: 2, width: 26, height: 28 };

const appearances = {
  idle: { fill: 'surface', border: 'transparent', icon: null },
  selected: { fill: 'infoSubtle', border: 'info', icon: 'disc' },
  correct: { fill: 'primarySubtle', border: 'primary', icon: 'check-circle' },
  incorrect: { fill: 'warningSubtle', border: 'warning', icon: 'x-circle' },
} as const;

type OptionStatus = keyof typeof appearances;

function ToneGlyph({ tone }: { tone: Tone }) {
  const color = useColors()[`tone${tone}`];
  return (
    <Svg width={GLYPH_SIZE} height={GLYPH_SIZE} aria-hidden>
      {tone === NEUTRAL_TONE ? (
        <Circle cx={GLYPH_SIZE / 2} cy={GLYPH_SIZE / 2} r={4} fill={color} />
      ) : (
        <Path
          d={buildCurvePath(getCitationCurve(tone), GLYPH_BOUNDS).data}
          fill="none"
          stroke={color}
          strokeWidth={4}
          strokeLinecap="round"
        />
      )}
    </Svg>
  );
}

interface ToneOptionsProps {
  syllable: SpokenSyllable;
  index: number;
  /** Null for the only syllable of a word. */
  title: string | null;
  selectedTone: Tone | undefined;
  /** True marks the right and the selected tone and ignores presses. */
  isRevealed: boolean;
  onSelect: (tone: Tone) => void;
}

export function ToneOptions({
  syllable,
  index,
  title,
  selectedTone,
  isRevealed,
  onSelect,
}: ToneOptionsProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const tones: readonly Tone[] = index === 0 ? FULL_TONES : [...FULL_TONES, NEUTRAL_TONE];

  function getStatus(tone: Tone): OptionStatus {
    if (!isRevealed) return tone === selectedTone ? 'selected' : 'idle';
    if (tone === selectedTone) return isAcceptedTone(syllable, tone) ? 'correct' : 'incorrect';
    return tone === syllable.tone && !isAcceptedTone(syllable, selectedTone) ? 'correct' : 'idle';
  }

  function renderOption(tone: Tone) {
    const status = getStatus(tone);
    const { fill, border, icon } = appearances[status];
    const name = t(`pronunciation.tones.${tone}`);
    const isMarked = status === 'correct' || status === 'incorrect';
    return (
      <Touchable
        key={tone}
        role="radio"
        aria-checked={tone === selectedTone}
        aria-label={isMarked ? `${name}, ${t(`practice.quiz.${status}`)}` : name}
        onPress={isRevealed ? null : () => onSelect(tone)}
        testID={`tone-option-${index}-${tone}`}
        style={[styles.option, { backgroundColor: colors[fill], borderColor: colors[border] }]}
      >
        <ToneGlyph tone={tone} />
        <Text variant="caption" weight={600} align="center" maxFontSizeMultiplier={1.15}>
          {name}
        </Text>
        {icon && (
          <View style={[styles.mark, { backgroundColor: colors[fill] }]}>
            <Icon name={icon} size={16} color={border} />
          </View>
        )}
      </Touchable>
    );
  }

  return (
    <View style={styles.container}>
      {title && (
        <Text variant="label" color="textSecondary">
          {title}
        </Text>
      )}
      <Row role="radiogroup" aria-label={title ?? undefined} gap="xs" align="stretch">
        {tones.map(renderOption)}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  option: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderWidth: 2,
    borderRadius: radii.control,
    boxShadow: shadows.card,
  },
  mark: { position: 'absolute', top: -7, right: -4, borderRadius: radii.pill },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Card, Row, Text } from '@/components';
import { radii, spacing, useColors, type ColorName } from '@/lib/theme';

import { PitchChart } from './PitchChart';
import { getLearnerCurves } from '../../logic/pitch-curves';
import type { SpokenSyllable } from '../../logic/spoken-syllables';
import type { JudgedSyllable } from '../../logic/verdicts';

function LegendItem({ label, color, height }: { label: string; color: ColorName; height: number }) {
  const colors = useColors();
  return (
    <Row gap="xs">
      <View style={[styles.swatch, { height, backgroundColor: colors[color] }]} />
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </Row>
  );
}

interface SyllableChipProps {
  syllable: SpokenSyllable;
  judgement: JudgedSyllable | undefined;
}

/** Names the expected tone, and after an attempt its verdict, if there is one. */
function SyllableChip({ syllable: { text, tone }, judgement }: SyllableChipProps) {
  const { t } = useTranslation();
  if (judgement?.verdict === 'incorrect' && judgement.heardTone) {
    const label = `${text} · ${t(`pronunciation.say.heardTones.${judgement.heardTone}`)}`;
    return <Badge accent="warning" label={label} testID="tone-incorrect" />;
  }
  if (judgement?.verdict === 'unsure') {
    const label = `${text} · ${t('pronunciation.say.unsureChip')}`;
    return <Badge icon="help-circle" label={label} testID="tone-unsure" />;
  }
  const label = `${text} · ${t(`pronunciation.tones.${tone}`)}`;
  if (judgement?.verdict !== 'correct') return <Badge label={label} testID="tone-expected" />;
  return <Badge accent="primary" icon="check" label={label} testID="tone-correct" />;
}

interface PitchCardProps {
  syllables: readonly SpokenSyllable[];
  /** Null until an attempt is assessed. */
  judgements: readonly JudgedSyllable[] | null;
  isCompact: boolean;
}

export function PitchCard({ syllables, judgements, isCompact }: PitchCardProps) {
  const { t } = useTranslation();
  return (
    <Card testID="pitch-card" style={styles.card}>
      {!isCompact && (
        <Row aria-hidden justify="flex-end">
          <LegendItem label={t('pronunciation.say.target')} color="pitchTarget" height={10} />
          <LegendItem label={t('pronunciation.say.myVoice')} color="info" height={4} />
        </Row>
      )}
      <PitchChart
        tones={syllables.map(({ tone }) => tone)}
        learnerCurves={judgements ? getLearnerCurves(judgements) : []}
        height={isCompact ? 120 : 175}
      />
      <Row gap="xs" align="flex-start">
        {syllables.map((syllable, index) => (
          <Row key={index} justify="center" style={styles.column}>
            <SyllableChip syllable={syllable} judgement={judgements?.[index]} />
          </Row>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: spacing.md },
  swatch: { width: 16, borderRadius: radii.pill },
  column: { flex: 1 },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  Badge,
  Card,
  Hero,
  IconTile,
  ProgressBar,
  ProgressRing,
  Row,
  Text,
  Touchable,
} from '@/components';
import { useFormatters, useInterfaceLanguage } from '@/lib/i18n';
import { openList } from '@/lib/navigation';
import { radii, spacing, type GradientName } from '@/lib/theme';

import { getListAccent } from './list-accent';
import type { ListWithProgress } from '../../logic/list-shortcuts';

/** Below this window width, a badge with an icon does not fit beside the list's tile. */
const MINIMUM_WIDTH_FOR_BADGE_ICON = 360;

export function ListCard({ list, progress }: ListWithProgress) {
  const { t } = useTranslation();
  const language = useInterfaceLanguage();
  const percent = useFormatters().formatPercent(progress.learnedShare);
  const hasBadgeIcon = useWindowDimensions().width >= MINIMUM_WIDTH_FOR_BADGE_ICON;
  return (
    <Card onPress={() => openList(list.id)} testID={`list-${list.id}`} style={styles.card}>
      <Row align="flex-start" justify="space-between" gap="xs" wraps>
        <IconTile glyph={list.glyph} accent={getListAccent(list)} />
        {progress.learnedShare === 1 ? (
          <Badge icon={hasBadgeIcon ? 'check' : undefined} label={percent} accent="primary" />
        ) : (
          <Text variant="caption" weight={600} color="textSecondary">
            {percent}
          </Text>
        )}
      </Row>
      <View style={styles.fill}>
        <Text variant="cardTitle">{list.title[language]}</Text>
        <Text variant="caption" size={13} color="textSecondary">
          {t('common.wordCount', { count: list.wordCount })}
        </Text>
      </View>
      <ProgressBar progress={progress.learnedShare} />
    </Card>
  );
}

interface WideListCardProps extends ListWithProgress {
  description: string;
  gradient: GradientName;
}

/** A full-width card for a list that stands apart, such as HSK 7–9. */
export function WideListCard({ list, progress, description, gradient }: WideListCardProps) {
  const language = useInterfaceLanguage();
  const { formatPercent } = useFormatters();
  return (
    <Touchable onPress={() => openList(list.id)} testID={`list-${list.id}`}>
      <Hero
        gradient={gradient}
        watermark={list.glyph}
        watermarkSize={124}
        watermarkInset={72}
        style={styles.wideCard}
      >
        <Row>
          <View style={styles.fill}>
            <Text variant="section" size={20} color="onFill">
              {list.title[language]}
            </Text>
            <Text variant="secondary" color="onFill">
              {description}
            </Text>
          </View>
          <ProgressRing progress={progress.learnedShare} size={52} trackColor="onFillTrack">
            <Text variant="caption" weight={700} color="onFill" allowFontScaling={false}>
              {formatPercent(progress.learnedShare)}
            </Text>
          </ProgressRing>
        </Row>
      </Hero>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: spacing.sm, padding: 14 },
  fill: { flexGrow: 1, flexShrink: 1 },
  wideCard: { padding: 18, borderRadius: radii.bubble },
});

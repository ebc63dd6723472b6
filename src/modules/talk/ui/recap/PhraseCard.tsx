import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Card, Row, RubyText, Text } from '@/components';
import { useFormatters } from '@/lib/i18n';
import { findWordRanges } from '@/lib/text-token';
import { spacing } from '@/lib/theme';

import type { Answer } from '../../logic/types';
import { DIRECTION_ICONS, getDirection, LevelEvidenceSheet } from '../LevelEvidenceSheet';
import { createHighlights } from '../transcript/highlights';
import { AudioPillButton, PillButton } from '../transcript/PillButton';

export function PhraseCard({ phrase, targetWordIds }: { phrase: Answer; targetWordIds: string[] }) {
  const { t } = useTranslation();
  const { formatLevel } = useFormatters();
  const [isEvidenceVisible, setIsEvidenceVisible] = useState(false);
  const { correction, level } = phrase;
  const correctTokens = correction?.tokens ?? phrase.tokens;
  const boldRanges = correction?.changedRanges ?? findWordRanges(correctTokens, targetWordIds);

  return (
    <Card testID="recap-phrase" style={styles.card}>
      {correction && (
        <Row align="flex-start">
          <RubyText
            tokens={phrase.tokens}
            size={15}
            color="textSecondary"
            isPinyinShown={false}
            opensMeanings={false}
            highlights={createHighlights(correction.mistakeRanges, 'danger', 'dangerSubtle')}
            style={styles.fill}
          />
          <Badge accent="warning" label={t('recap.corrected')} />
        </Row>
      )}
      <RubyText tokens={correctTokens} highlights={createHighlights(boldRanges, 'primary')} />
      {phrase.translation !== '' && (
        <Text variant="secondary" color="textSecondary">
          {phrase.translation}
        </Text>
      )}
      {correction && correction.explanation !== '' && (
        <Text variant="secondary" color="warning">
          {correction.explanation}
        </Text>
      )}
      {!phrase.isAssessed && (
        <Text variant="caption" color="textSecondary">
          {t('recap.notChecked')}
        </Text>
      )}
      <Row gap="sm" wraps style={styles.actions}>
        {phrase.audioUrl && (
          <AudioPillButton
            source={{ uri: phrase.audioUrl }}
            icon="volume-2"
            accent="primary"
            label={t('recap.tutor')}
            testID="play-tutor"
          />
        )}
        <AudioPillButton
          source={{ uri: phrase.recordingUrl }}
          icon="user"
          accent="info"
          label={t('recap.you')}
          testID="play-own-recording"
        />
        <View style={styles.spacer} />
        {level && (
          <PillButton
            icon={DIRECTION_ICONS[getDirection(level)]}
            label={t('common.spokenLevel', { level: formatLevel(level.value) })}
            onPress={() => setIsEvidenceVisible(true)}
            testID="phrase-level"
          />
        )}
      </Row>
      {isEvidenceVisible && (
        <LevelEvidenceSheet answer={phrase} onClose={() => setIsEvidenceVisible(false)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingBottom: 6 },
  fill: { flex: 1 },
  actions: { rowGap: 0 },
  spacer: { flexGrow: 1 },
});

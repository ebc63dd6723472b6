import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Row, RowGroup, Sheet, Text } from '@/components';
import { useFormatters } from '@/lib/i18n';
import { joinTokens } from '@/lib/text-token';
import { spacing } from '@/lib/theme';

import type { Answer, AnswerLevel } from '../logic/types';

/** The server's number for the combined band 7–9. */
const ADVANCED_LEVEL = 7;

export const DIRECTION_ICONS = {
  first: 'star',
  up: 'arrow-up',
  down: 'arrow-down',
  steady: 'arrow-right',
} as const;

export function getDirection({ change }: AnswerLevel): keyof typeof DIRECTION_ICONS {
  if (change === null) return 'first';
  if (change === 0) return 'steady';
  return change > 0 ? 'up' : 'down';
}

function EvidenceRow({ level, children }: { level: number; children: ReactNode }) {
  const { t } = useTranslation();
  const label = t('common.hskLevel', { level: level === ADVANCED_LEVEL ? '7–9' : level });
  return (
    <Row style={styles.evidenceRow}>
      <Row gap="sm" wraps style={styles.evidence}>
        {children}
      </Row>
      <Badge accent="primary" label={label} />
    </Row>
  );
}

function Evidence({ answer, level }: { answer: Answer; level: AnswerLevel }) {
  const { t } = useTranslation();
  const { formatLevel } = useFormatters();
  const direction = getDirection(level);
  return (
    <>
      <Row wraps>
        <Text variant="display" color="primary">
          {t('common.spokenLevel', { level: formatLevel(level.value) })}
        </Text>
        <Badge
          accent={direction === 'down' ? 'warning' : 'primary'}
          icon={DIRECTION_ICONS[direction]}
          label={t(`talk.level.${direction}`, { change: formatLevel(Math.abs(level.change ?? 0)) })}
        />
      </Row>
      <View style={styles.answer}>
        <Text variant="overline" color="textSecondary">
          {t('talk.level.yourAnswer')}
        </Text>
        <Text variant="hanziSentence">{joinTokens(answer.tokens)}</Text>
      </View>
      {level.words.length > 0 && (
        <RowGroup title={t('talk.level.words')}>
          {level.words.map((word) => (
            <EvidenceRow key={word.wordId} level={word.level}>
              <Text variant="hanziSentence">{word.text}</Text>
              <Text variant="secondary" color="textSecondary">
                {word.pinyin}
              </Text>
            </EvidenceRow>
          ))}
        </RowGroup>
      )}
      {level.grammarPatterns.length > 0 && (
        <RowGroup title={t('talk.level.patterns')}>
          {level.grammarPatterns.map(({ pattern, level: patternLevel }) => (
            <EvidenceRow key={pattern} level={patternLevel}>
              <Text size={18}>{pattern}</Text>
            </EvidenceRow>
          ))}
        </RowGroup>
      )}
    </>
  );
}

interface LevelEvidenceSheetProps {
  /** Undefined before the talk's first assessed answer. */
  answer: Answer | undefined;
  onClose: () => void;
}

/** Shows why an answer moved the level. */
export function LevelEvidenceSheet({ answer, onClose }: LevelEvidenceSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet isVisible title={t('talk.level.title')} onClose={onClose} testID="level-evidence">
      {answer?.level ? (
        <Evidence answer={answer} level={answer.level} />
      ) : (
        <Text>{t('talk.level.noAnswerYet')}</Text>
      )}
      <Text variant="secondary" color="textSecondary">
        {t('talk.level.explanation')}
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  answer: { gap: spacing.xs, marginHorizontal: spacing.xs },
  evidenceRow: { paddingHorizontal: spacing.lg, paddingVertical: 10 },
  evidence: { flex: 1 },
});

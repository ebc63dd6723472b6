import { useTranslation } from 'react-i18next';

import { Card, Chip, Row, Text } from '@/components';
import { getWords, useDictionary } from '@/data/dictionary';
import { openMeaning } from '@/lib/navigation';
import { spacing } from '@/lib/theme';

export function TargetWordsCard({ wordIds }: { wordIds: string[] }) {
  const { t } = useTranslation();
  const words = getWords(useDictionary(), wordIds);
  return (
    <Card testID="target-words" style={{ gap: spacing.xs, paddingBottom: spacing.md }}>
      <Text variant="overline" color="textSecondary">
        {t('talk.targetWords')}
      </Text>
      <Row gap="sm" wraps style={{ rowGap: 0 }}>
        {words.map(({ id, simplified, pinyin }) => (
          <Chip
            key={id}
            label={simplified}
            onPress={() => openMeaning({ text: simplified, pinyin, wordId: id })}
          />
        ))}
      </Row>
    </Card>
  );
}

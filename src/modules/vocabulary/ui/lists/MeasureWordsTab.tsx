import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components';
import { getWords, useDictionary, useListWordIds, type Word } from '@/data/dictionary';
import { spacing } from '@/lib/theme';

import type { ListWithProgress } from '../../logic/list-shortcuts';
import { LevelBadge } from '../LevelBadge';
import { WordFlashList } from '../WordFlashList';
import { WordRow } from '../WordRow';
import { ClassifierNouns } from './ClassifierNouns';
import { WideListCard } from './ListCards';

function renderClassifier(word: Word) {
  return (
    <WordRow
      word={word}
      detail={<ClassifierNouns classifierId={word.id} />}
      accessory={<LevelBadge word={word} />}
    />
  );
}

export function MeasureWordsTab({ list, progress }: ListWithProgress) {
  const { t } = useTranslation();
  const dictionary = useDictionary();
  const wordIds = useListWordIds()[list.id];
  const words = useMemo(() => getWords(dictionary, wordIds ?? []), [dictionary, wordIds]);
  const header = (
    <View style={styles.header}>
      <Text variant="secondary" color="textSecondary">
        {t('vocabulary.lists.descriptions.measure')}
      </Text>
      <WideListCard
        list={list}
        progress={progress}
        description={t('common.wordCount', { count: list.wordCount })}
        gradient="hero"
      />
    </View>
  );
  return <WordFlashList words={words} renderRow={renderClassifier} header={header} />;
}

const styles = StyleSheet.create({ header: { gap: spacing.md, paddingBottom: spacing.md } });

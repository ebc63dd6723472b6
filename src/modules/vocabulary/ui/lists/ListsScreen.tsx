import { Suspense, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Grid, Screen, SegmentedControl, Skeleton, TabHeader, Text } from '@/components';
import type { WordList } from '@/data/dictionary';
import { spacing } from '@/lib/theme';

import { ListCard, WideListCard } from './ListCards';
import { MeasureWordsTab } from './MeasureWordsTab';
import { useListsWithProgress } from '../../data/use-lists-with-progress';
import type { ListWithProgress } from '../../logic/list-shortcuts';

const LIST_KINDS = ['hsk2', 'hsk3', 'topic', 'measure'] as const;
const ADVANCED_LIST_ID = 'hsk3-7-9';

interface ListGridProps {
  kind: WordList['kind'];
  lists: ListWithProgress[];
}

function ListGrid({ kind, lists }: ListGridProps) {
  const { t } = useTranslation();
  const advanced = lists.find(({ list }) => list.id === ADVANCED_LIST_ID);
  const wordCount = lists.reduce((sum, { list }) => sum + list.wordCount, 0);
  const formatWordCount = (count: number): string => t('common.wordCount', { count });

  return (
    <ScrollView style={styles.scroller} contentContainerStyle={styles.grid}>
      <Text variant="secondary" color="textSecondary">
        {t(`vocabulary.lists.descriptions.${kind}`, { words: formatWordCount(wordCount) })}
      </Text>
      <Grid>
        {lists.map((item) => item !== advanced && <ListCard key={item.list.id} {...item} />)}
      </Grid>
      {advanced && (
        <WideListCard
          {...advanced}
          description={t('vocabulary.lists.advanced', {
            words: formatWordCount(advanced.list.wordCount),
          })}
          gradient="advanced"
        />
      )}
    </ScrollView>
  );
}

export function ListsScreen() {
  const { t } = useTranslation();
  const [kind, setKind] = useState<WordList['kind']>('hsk3');
  const lists = useListsWithProgress().filter(({ list }) => list.kind === kind);

  return (
    <Screen
      isTab
      isScrollable={false}
      header={<TabHeader title={t('common.tabs.lists')} />}
      testID="lists-screen"
    >
      <SegmentedControl
        segments={LIST_KINDS.map((value) => ({
          value,
          label: t(`vocabulary.lists.kinds.${value}`),
        }))}
        selectedValue={kind}
        onChange={setKind}
      />
      {kind === 'measure' && lists[0] ? (
        <Suspense fallback={<Skeleton heights={[88, 320]} />}>
          <MeasureWordsTab {...lists[0]} />
        </Suspense>
      ) : (
        <ListGrid key={kind} kind={kind} lists={lists} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -spacing.lg },
  grid: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});

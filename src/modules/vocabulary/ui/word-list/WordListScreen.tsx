import { useLocalSearchParams } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Chip,
  ChipRow,
  NotFoundView,
  ProgressBar,
  Row,
  Screen,
  ScreenHeader,
  SearchButton,
  StateView,
  Text,
  type IconName,
} from '@/components';
import { useSpokenWordIds } from '@/data/account';
import { useCards } from '@/data/cards';
import {
  findList,
  getWords,
  useDictionary,
  useListWordIds,
  type Word,
  type WordList,
} from '@/data/dictionary';
import { useFormatters, useInterfaceLanguage } from '@/lib/i18n';
import { spacing } from '@/lib/theme';
import { useNow } from '@/lib/use-now';

import {
  calculateListProgress,
  filterWordIds,
  getStudyStatus,
  WORD_FILTERS,
  type WordFilter,
} from '../../logic/study-status';
import { ClassifierNouns } from '../lists/ClassifierNouns';
import { SpokenBadge, StudyBadge } from '../StudyBadge';
import { WordFlashList } from '../WordFlashList';
import { WordRow } from '../WordRow';
import { AudioDownloadButton } from './AudioDownloadButton';
import { ListActions } from './ListActions';

const EMPTY_STATE_ICONS = {
  new: 'check-circle',
  learning: 'book-open',
  learned: 'award',
  spoken: 'mic',
} as const satisfies Record<Exclude<WordFilter, 'all'>, IconName>;

function WordListView({ list }: { list: WordList }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const language = useInterfaceLanguage();
  const dictionary = useDictionary();
  const wordIdsByListId = useListWordIds();
  const cards = useCards();
  const spokenWordIds = useSpokenWordIds();
  const now = useNow();
  const [filter, setFilter] = useState<WordFilter>('all');

  const wordIds = useMemo(() => wordIdsByListId[list.id] ?? [], [list.id, wordIdsByListId]);
  const progress = useMemo(() => calculateListProgress(wordIds, cards), [cards, wordIds]);
  const words = useMemo(
    () => getWords(dictionary, filterWordIds(wordIds, filter, cards, spokenWordIds)),
    [cards, dictionary, filter, spokenWordIds, wordIds],
  );

  const renderRow = useCallback(
    (word: Word) => (
      <WordRow
        word={word}
        detail={list.kind === 'measure' && <ClassifierNouns classifierId={word.id} />}
        accessory={
          <>
            <StudyBadge status={getStudyStatus(cards.get(word.id), now)} />
            {spokenWordIds.has(word.id) && <SpokenBadge />}
          </>
        }
      />
    ),
    [cards, list.kind, now, spokenWordIds],
  );

  const emptyState =
    filter === 'all' ? undefined : (
      <StateView
        icon={EMPTY_STATE_ICONS[filter]}
        title={t(`vocabulary.list.empty.${filter}.title`)}
        message={t(`vocabulary.list.empty.${filter}.message`)}
        action={{
          label: t('vocabulary.list.showAll'),
          variant: 'subtle',
          onPress: () => setFilter('all'),
        }}
        testID="empty-filter"
      />
    );

  const title = list.kind === 'hsk2' ? `${list.title[language]} (2.0)` : list.title[language];
  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title={title} action={<SearchButton />} />}
      footer={
        <ListActions
          listId={list.id}
          wordIds={wordIds}
          unaddedCount={progress.wordCount - progress.inStudyCount}
        />
      }
      contentStyle={styles.content}
      testID="word-list-screen"
    >
      <Row>
        <View style={styles.summary}>
          <Row justify="space-between" gap="xs" wraps>
            <Text variant="cardTitle" weight={700} testID="word-count">
              {t('common.wordCount', { count: words.length })}
            </Text>
            <Text variant="secondary" color="textSecondary" testID="learned-share">
              {t('vocabulary.list.learnedShare', { percent: formatPercent(progress.learnedShare) })}
            </Text>
          </Row>
          <ProgressBar progress={progress.learnedShare} height={8} />
        </View>
        <AudioDownloadButton listId={list.id} wordIds={wordIds} />
      </Row>
      <ChipRow isAtEnd={WORD_FILTERS.indexOf(filter) > WORD_FILTERS.length / 2}>
        {WORD_FILTERS.map((value) => (
          <Chip
            key={value}
            label={t(`vocabulary.list.filters.${value}`)}
            isSelected={value === filter}
            onPress={() => setFilter(value)}
            testID={`filter-${value}`}
          />
        ))}
      </ChipRow>
      <WordFlashList
        scrollResetKey={filter}
        words={words}
        renderRow={renderRow}
        emptyState={emptyState}
        testID="word-list"
      />
    </Screen>
  );
}

export function WordListScreen() {
  const { listId } = useLocalSearchParams<{ listId: string }>();
  const list = findList(listId);
  if (list) return <WordListView key={list.id} list={list} />;
  return (
    <Screen header={<ScreenHeader />}>
      <NotFoundView />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  summary: { flex: 1, gap: 6 },
});

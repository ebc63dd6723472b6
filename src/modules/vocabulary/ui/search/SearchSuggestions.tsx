import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { ListRow, RowGroup, SectionTitle } from '@/components';
import { getWords, useDictionary } from '@/data/dictionary';
import { spacing } from '@/lib/theme';

import { useRecentWords } from '../../data/use-recent-words';
import { useSearchIndexPreload } from '../../data/use-word-index';
import { LevelBadge } from '../LevelBadge';
import { WordRow } from '../WordRow';

/** 学校, which shows the three ways to search. */
const SAMPLE_WORD_ID = 'xue2xiao4';

/** What an empty search shows: the words last opened, and sample queries. */
export function SearchSuggestions({ onSelectQuery }: { onSelectQuery: (query: string) => void }) {
  const { t } = useTranslation();
  const dictionary = useDictionary();
  const recentWords = useRecentWords();
  useSearchIndexPreload();
  const words = getWords(dictionary, recentWords.wordIds);
  const sampleMeaning = dictionary.wordsById.get(SAMPLE_WORD_ID)?.meaning.split('; ')[0] ?? '';
  const samples = [
    { kind: 'hanzi', icon: 'edit-3', accent: 'primary', query: '学校' },
    { kind: 'pinyin', icon: 'type', accent: 'info', query: 'xuexiao' },
    { kind: 'meaning', icon: 'globe', accent: 'premium', query: sampleMeaning },
  ] as const;

  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {words.length > 0 && (
        <>
          <SectionTitle
            title={t('vocabulary.search.recent')}
            action={{ label: t('vocabulary.search.clearRecent'), onPress: recentWords.clear }}
          />
          <RowGroup testID="recent-words">
            {words.map((word) => (
              <WordRow key={word.id} word={word} accessory={<LevelBadge word={word} />} />
            ))}
          </RowGroup>
        </>
      )}
      <SectionTitle title={t('vocabulary.search.samplesTitle')} />
      <RowGroup>
        {samples.map(({ kind, query, ...rowProps }) => (
          <ListRow
            key={kind}
            {...rowProps}
            label={t(`vocabulary.search.samples.${kind}.title`)}
            description={t(`vocabulary.search.samples.${kind}.description`)}
            value={query}
            onPress={() => onSelectQuery(query)}
            testID={`sample-query-${kind}`}
          />
        ))}
      </RowGroup>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -spacing.lg },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});

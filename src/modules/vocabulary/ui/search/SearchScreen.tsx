import { Suspense, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, KeyboardAvoidingView } from 'react-native';

import { IconButton, Row, Screen, Skeleton, StateView, Text } from '@/components';
import type { Word } from '@/data/dictionary';
import { closeScreen, openWord } from '@/lib/navigation';
import { createStyles, spacing } from '@/lib/theme';

import { useRecentWords } from '../../data/use-recent-words';
import { useSearchIndex } from '../../data/use-word-index';
import { searchWords } from '../../logic/search';
import { LevelBadge } from '../LevelBadge';
import { WordFlashList } from '../WordFlashList';
import { WordRow } from '../WordRow';
import { SearchField } from './SearchField';
import { SearchSuggestions } from './SearchSuggestions';

function SearchResults({ query, onClear }: { query: string; onClear: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const index = useSearchIndex();
  const recentWords = useRecentWords();
  const words = useMemo(() => searchWords(index, query), [index, query]);

  function openResult(word: Word): void {
    Keyboard.dismiss();
    recentWords.addWord(word.id);
    openWord(word.id);
  }

  const header = (
    <Text variant="secondary" color="textSecondary" aria-live="polite" style={styles.count}>
      {t('common.wordCount', { count: words.length })}
    </Text>
  );
  const emptyState = (
    <StateView
      icon="search"
      accent="neutral"
      title={t('vocabulary.search.emptyTitle')}
      message={t('vocabulary.search.emptyMessage', { query })}
      action={{ label: t('vocabulary.search.clear'), variant: 'subtle', onPress: onClear }}
      testID="no-results"
    />
  );
  return (
    <WordFlashList
      words={words}
      scrollResetKey={query}
      header={words.length > 0 ? header : undefined}
      emptyState={emptyState}
      renderRow={(word) => (
        <WordRow
          word={word}
          accessory={<LevelBadge word={word} />}
          onPress={() => openResult(word)}
        />
      )}
      testID="search-results"
    />
  );
}

export function SearchScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const [text, setText] = useState('');
  const query = useDeferredValue(text.trim());

  const header = (
    <Row gap="sm" style={styles.header}>
      <IconButton
        icon="chevron-left"
        label={t('common.back')}
        onPress={closeScreen}
        testID="close-screen"
      />
      <SearchField value={text} onChange={setText} />
    </Row>
  );
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <Screen isScrollable={false} header={header} testID="search-screen">
        <Suspense fallback={<Skeleton heights={[24, 200]} />}>
          {query === '' ? (
            <SearchSuggestions onSelectQuery={setText} />
          ) : (
            <SearchResults query={query} onClear={() => setText('')} />
          )}
        </Suspense>
      </Screen>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles((colors) => ({
  container: { flex: 1, backgroundColor: colors.background },
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  count: { paddingBottom: spacing.sm, paddingHorizontal: spacing.xs },
}));

import { useEffect } from 'react';

import { useDictionary, type Word } from '@/data/dictionary';

import { createSearchIndex, extendSearchIndex, type SearchIndex } from '../logic/search';
import { groupNounsByClassifier } from '../logic/word-lookup';

const PRELOAD_BATCH_SIZE = 200;

/** Returns a hook whose index is built at first use and lives as long as the dictionary. */
function createIndexHook<Index>(createIndex: (words: Word[]) => Index): () => Index {
  const indexesByWords = new WeakMap<Word[], Index>();
  function getIndex(words: Word[]): Index {
    const index = indexesByWords.get(words) ?? createIndex(words);
    indexesByWords.set(words, index);
    return index;
  }
  return function useIndex() {
    return getIndex(useDictionary().words);
  };
}

export const useNounsByClassifier = createIndexHook(groupNounsByClassifier);
const usePartialSearchIndex = createIndexHook((words) => createSearchIndex(words, 0));

export function useSearchIndex(): SearchIndex {
  const index = usePartialSearchIndex();
  extendSearchIndex(index, Infinity);
  return index;
}

/** Builds the search index in batches, so that the first keystroke does not wait for all of it. */
export function useSearchIndexPreload(): void {
  const index = usePartialSearchIndex();
  useEffect(() => {
    const timer = setInterval(() => {
      extendSearchIndex(index, PRELOAD_BATCH_SIZE);
      if (index.entries.length === index.words.length) clearInterval(timer);
    }, 1);
    return () => clearInterval(timer);
  }, [index]);
}

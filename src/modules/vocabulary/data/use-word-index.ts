import { useDictionary, type Word } from '@/data/dictionary';

import { createSearchIndex } from '../logic/search';
import { groupNounsByClassifier } from '../logic/word-lookup';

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

export const useSearchIndex = createIndexHook(createSearchIndex);
export const useNounsByClassifier = createIndexHook(groupNounsByClassifier);

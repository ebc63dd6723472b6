import { queryOptions, useQueryClient, useSuspenseQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useMeaningLanguage, type Language } from '@/lib/i18n';
import { useServices } from '@/lib/services';

import { loadContent, loadDictionary, loadExamples, type ReadContent } from './loaders';
import type { Dictionary, Example } from './types';

/** Options for a query over bundled content, which never changes and needs no network. */
export function createContentQuery<Content>(key: string[], load: () => Promise<Content>) {
  return queryOptions({
    queryKey: ['content', ...key],
    queryFn: load,
    staleTime: Infinity,
    gcTime: Infinity,
    structuralSharing: false,
    retry: false,
  });
}

export function createDictionaryQuery(readContent: ReadContent, language: Language) {
  return createContentQuery(['localized', language, 'dictionary'], () =>
    loadDictionary(readContent, language),
  );
}

function createExamplesQuery(readContent: ReadContent, language: Language) {
  return createContentQuery(['localized', language, 'examples'], () =>
    loadExamples(readContent, language),
  );
}

/** The word ids of every list, by list id. It is separate from the dictionary and much smaller. */
export function createListWordIdsQuery(readContent: ReadContent) {
  return createContentQuery(['lists'], () =>
    loadContent<Record<string, string[]>>(readContent, 'lists'),
  );
}

/** Returns the dictionary in the meaning language. It suspends until the files are read. */
export function useDictionary(): Dictionary {
  const { readContent } = useServices();
  return useSuspenseQuery(createDictionaryQuery(readContent, useMeaningLanguage())).data;
}

/** Returns the examples by word id. It suspends until the files are read. */
export function useExamples(): ReadonlyMap<string, Example[]> {
  const { readContent } = useServices();
  return useSuspenseQuery(createExamplesQuery(readContent, useMeaningLanguage())).data;
}

/** Returns the word ids by list id. It suspends until the file is read. */
export function useListWordIds(): Record<string, string[]> {
  return useSuspenseQuery(createListWordIdsQuery(useServices().readContent)).data;
}

const PRELOAD_DELAY_MS = 500;

/** Reads the content after the first screen is up, and keeps one meaning language in memory. */
export function useContentPreload(): void {
  const { readContent } = useServices();
  const queryClient = useQueryClient();
  const language = useMeaningLanguage();

  useEffect(() => {
    const timer = setTimeout(() => {
      queryClient.removeQueries({
        queryKey: ['content', 'localized'],
        predicate: (query) => query.queryKey[2] !== language,
      });
      void queryClient.prefetchQuery(createListWordIdsQuery(readContent));
      void queryClient.prefetchQuery(createDictionaryQuery(readContent, language));
      void queryClient.prefetchQuery(createExamplesQuery(readContent, language));
    }, PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [language, queryClient, readContent]);
}

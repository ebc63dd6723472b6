import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useAccountQueryKey } from '@/data/account';
import { useOwnerId } from '@/data/cards';
import { useRuntime } from '@/data/runtime-context';
import { readOwnerValue, writeOwnerValue } from '@/lib/database';

const VALUE_NAME = 'recent-word-ids';
const MAXIMUM_WORD_COUNT = 10;

/** Returns the words that the current owner last opened from search, newest first. */
export function useRecentWords() {
  const { database } = useRuntime();
  const ownerId = useOwnerId();
  const queryClient = useQueryClient();
  const queryKey = useAccountQueryKey(VALUE_NAME);

  const { data: wordIds = [] } = useQuery({
    queryKey,
    queryFn: async () => (await readOwnerValue<string[]>(database, ownerId, VALUE_NAME)) ?? [],
  });
  const { mutate: saveWordIds } = useMutation({
    mutationFn: (newWordIds: string[]) =>
      writeOwnerValue(database, ownerId, VALUE_NAME, newWordIds),
    onSuccess: (_, newWordIds) => queryClient.setQueryData(queryKey, newWordIds),
  });

  return {
    wordIds,
    addWord: (wordId: string) =>
      saveWordIds([...new Set([wordId, ...wordIds])].slice(0, MAXIMUM_WORD_COUNT)),
    clear: () => saveWordIds([]),
  };
}

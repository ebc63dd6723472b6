import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useAccountQueryKey, useAccountRefresh, useApi, useUserId } from '@/data/account';
import { getResponseData } from '@/lib/api';

import type { TalkDetail } from '../logic/types';
import { useTalkApi } from './talk-api';

const HISTORY_QUERY_NAME = 'talk-history';

export function useTalkQuery(talkId: string) {
  return useQuery({
    queryKey: useAccountQueryKey('talk', talkId),
    queryFn: useTalkApi(talkId).fetchTalk,
    enabled: useUserId() !== null,
    // A running talk follows the server by itself. A recap is refetched for fresh audio URLs.
    staleTime: (query) => (query.state.data?.status === 'active' ? Infinity : 10 * 60_000),
    gcTime: 10_000,
  });
}

/** Returns the function that stores a talk's latest state. Null makes its screen fetch it. */
export function useTalkUpdate(): (talkId: string, talk: TalkDetail | null) => void {
  const queryClient = useQueryClient();
  const keyPrefix = useAccountQueryKey('talk');
  return function updateTalk(talkId, talk) {
    const queryKey = [...keyPrefix, talkId];
    if (talk) queryClient.setQueryData(queryKey, talk);
    else void queryClient.resetQueries({ queryKey });
  };
}

/** Returns the function that refetches what a talk changes: minutes, level, words and history. */
export function useTalkResultsRefresh(): () => void {
  const refreshAccount = useAccountRefresh();
  return () =>
    ['profile', 'spoken-words', HISTORY_QUERY_NAME].forEach((name) => void refreshAccount(name));
}

export function useTalkHistory() {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: useAccountQueryKey(HISTORY_QUERY_NAME),
    queryFn: ({ pageParam: cursor }) =>
      getResponseData(api.GET('/talks', { params: { query: { cursor } } })),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    enabled: useUserId() !== null,
  });
}

export function useTalkDeletion(talkId: string) {
  return useMutation({
    mutationFn: useTalkApi(talkId).deleteTalk,
    onSuccess: useTalkResultsRefresh(),
  });
}

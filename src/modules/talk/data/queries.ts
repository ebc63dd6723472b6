import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';

import { useAccountQueryKey, useAccountRefresh, useApi, useUserId } from '@/data/account';
import { getResponseData } from '@/lib/api';

import { useTalkApi } from './talk-api';
import type { TalkDetail } from '../logic/types';

const HISTORY_QUERY_NAME = 'talk-history';

/** Returns the talk's query, and the function that takes over from its finished session. */
export function useTalkQuery(talkId: string) {
  const api = useTalkApi(talkId);
  const updateTalk = useTalkUpdate();
  const finishedTalkIdRef = useRef<string | null>(null);

  const query = useQuery({
    queryKey: useAccountQueryKey('talk', talkId),
    // If the end request was lost, fetching would resume the talk and its charge at reconnect.
    queryFn: () => (finishedTalkIdRef.current === talkId ? api.endTalk() : api.fetchTalk()),
    enabled: useUserId() !== null,
    // A running talk follows the server by itself. A recap is refetched for fresh audio URLs.
    staleTime: ({ state }) => (state.data?.status === 'active' ? Infinity : 10 * 60_000),
    gcTime: 10_000,
  });

  function finishTalk(endedTalk: TalkDetail | null): void {
    finishedTalkIdRef.current = talkId;
    updateTalk(talkId, endedTalk);
  }

  return { talk: query.data, error: query.error, refetch: query.refetch, finishTalk };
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

import { MutationCache, QueryClient } from '@tanstack/react-query';

import { ApiError, getErrorMessage } from '@/lib/api';
import { reportError } from '@/lib/monitoring';
import { showToast } from '@/lib/toast';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Many queries read the device, and the others should fail visibly instead of pausing.
      queries: { networkMode: 'always', refetchOnReconnect: true, retry: false, staleTime: 10_000 },
      mutations: { networkMode: 'always' },
    },
    mutationCache: new MutationCache({
      onError(error, _variables, _result, mutation) {
        if (!(error instanceof ApiError)) reportError(error);
        if (!mutation.meta?.showsOwnError) showToast(getErrorMessage(error), 'error');
      },
    }),
  });
}

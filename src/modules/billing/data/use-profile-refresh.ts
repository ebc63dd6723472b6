import { useQueryClient } from '@tanstack/react-query';

import { useAccountQueryKey } from '@/data/account';

/** Returns the function that fetches the profile again after the server recorded a transaction. */
export function useProfileRefresh(): () => Promise<void> {
  const queryClient = useQueryClient();
  const queryKey = useAccountQueryKey('profile');
  return async () => {
    // Invalidation alone would reuse the launch's first request, which predates the transaction.
    await queryClient.cancelQueries({ queryKey });
    await queryClient.invalidateQueries({ queryKey });
  };
}

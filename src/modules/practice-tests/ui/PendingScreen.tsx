import { ErrorView, Screen, ScreenHeader, Skeleton } from '@/components';

interface PendingScreenProps {
  queries: { error: Error | null; refetch: () => unknown }[];
}

/** A skeleton while `queries` load, or the error of the first one that failed. */
export function PendingScreen({ queries }: PendingScreenProps) {
  const failedQuery = queries.find(({ error }) => error);
  return (
    <Screen header={<ScreenHeader />}>
      {failedQuery ? (
        <ErrorView error={failedQuery.error} onRetry={() => void failedQuery.refetch()} />
      ) : (
        <Skeleton heights={[160, 120, 120]} />
      )}
    </Screen>
  );
}

import { Screen, Skeleton } from '@/components';

/** Stands in for any screen that is waiting for bundled content. */
export function LoadingScreen() {
  return (
    <Screen>
      <Skeleton heights={[52, 140, 72, 72, 72, 72]} />
    </Screen>
  );
}

import { NotFoundView, Screen } from '@/components';

export function NotFoundScreen() {
  return (
    <Screen>
      <NotFoundView />
    </Screen>
  );
}

import { Screen, TabHeader } from '@/components';
import { useNow } from '@/lib/use-now';
import { NextLessonCard } from '@/modules/lessons';
import { DueCard } from '@/modules/practice';
import { ListShortcuts } from '@/modules/vocabulary';

import { SpokenLevelHero } from './SpokenLevelHero';
import { getGreeting } from '../logic/greeting';

export function HomeScreen() {
  const greeting = getGreeting(new Date(useNow()).getHours());
  return (
    <Screen isTab testID="home-screen" header={<TabHeader title={greeting} />}>
      <SpokenLevelHero />
      <DueCard />
      <ListShortcuts />
      <NextLessonCard />
    </Screen>
  );
}

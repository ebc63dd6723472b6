import { router } from 'expo-router';

import { openSignIn } from '@/lib/navigation';

import { useUserId, type Profile } from './hooks';

/** Returns the whole minutes that the learner can still talk: the plan's, or else the trial's. */
export function getAvailableMinutes({ entitlement, nextTalk }: Profile): number {
  const seconds = nextTalk?.isTrial ? nextTalk.maxSeconds : entitlement.secondsRemaining;
  return Math.floor(seconds / 60);
}

/** Returns the function that opens the Talk lobby, by way of Sign in for a guest. */
export function useOpenTalkLobby(): () => void {
  const isGuest = useUserId() === null;
  return () => (isGuest ? openSignIn('/talk') : router.navigate('/talk'));
}

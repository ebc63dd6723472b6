import { useIsTierLoading, useTier } from '@/data/account';

export function useTestAccess(): 'unlocked' | 'loading' | 'locked' {
  const tier = useTier();
  const isTierLoading = useIsTierLoading();
  if (tier === 'ultimate') return 'unlocked';
  return isTierLoading ? 'loading' : 'locked';
}

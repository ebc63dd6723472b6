import { useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo } from 'react';

import { getWordAudioKey, playAudio, stopAudio } from '@/lib/audio';
import { useIsOnline, useServices } from '@/lib/services';

/** Returns a predicate: whether a word's audio can play now, which offline requires the cache. */
export function useIsAudioAvailable(): (wordId: string) => boolean {
  const { audioCache } = useServices();
  const isOnline = useIsOnline();
  const { data } = useQuery({
    queryKey: ['cached-audio-keys'],
    queryFn: () => audioCache.listKeys(),
    enabled: !isOnline,
    staleTime: 0,
  });
  const cachedKeys = useMemo(() => new Set(data), [data]);
  return useCallback(
    (wordId) => isOnline || cachedKeys.has(getWordAudioKey(wordId)),
    [cachedKeys, isOnline],
  );
}

/** Plays the audio of `wordId` once, unless it is null or unavailable, and stops it on unmount. */
export function useWordAutoplay(wordId: string | null): void {
  const services = useServices();
  useEffect(() => {
    if (wordId === null) return;
    const key = getWordAudioKey(wordId);
    let isActive = true;
    async function playIfAvailable(): Promise<void> {
      const isAvailable =
        services.connectivity.isOnline() || (await services.audioCache.getUri(key)) !== null;
      if (isAvailable && isActive) await playAudio(services, { key });
    }
    void playIfAvailable();
    return () => {
      isActive = false;
      stopAudio(services);
    };
  }, [services, wordId]);
}

import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

/** Returns the time, updated every `intervalMs` while the screen is focused and on each focus. */
export function useNow(intervalMs = 30_000): number {
  const [now, setNow] = useState(Date.now);
  useFocusEffect(
    useCallback(() => {
      setNow(Date.now());
      const timer = setInterval(() => setNow(Date.now()), intervalMs);
      return () => clearInterval(timer);
    }, [intervalMs]),
  );
  return now;
}

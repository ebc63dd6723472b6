import { router } from 'expo-router';
import { openDatabaseAsync } from 'expo-sqlite';

import { updateSettings } from '@/lib/settings';

import { updateDevSettings } from '../settings';

const automation = {
  updateSettings,
  updateDevSettings,
  navigate: (path: string) => router.navigate(path),
  queryDatabase: async (sql: string) => (await openDatabaseAsync('kailiao.db')).getAllAsync(sql),
  /** The audio that has started to play, oldest first. */
  playedAudio: [] as { uri: string; durationSeconds: number; rate: number }[],
};

declare global {
  interface Window {
    kailiao: typeof automation;
  }
}

/** Gives browser tests and screenshots the controls of the developer menu. */
export function exposeAutomation(): void {
  window.kailiao = automation;
}

import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { TimeOfDay } from '@/lib/calendar-day';
import type { Language } from '@/lib/i18n/languages';

export type Appearance = 'system' | 'light' | 'dark';

/** Preferences of this device. They apply to the guest and to every account. */
export interface Settings {
  hasCompletedFirstRun: boolean;
  /** Null follows the device language. */
  interfaceLanguage: Language | null;
  /** Null follows the interface language. */
  meaningLanguage: Language | null;
  appearance: Appearance;
  dailyNewWordCap: number;
  isReminderOn: boolean;
  reminderTime: TimeOfDay;
  isEnglishHelpOn: boolean;
  isPinyinShown: boolean;
  areSuggestionsShown: boolean;
  /** Ids of the accounts that were told that recordings are kept. */
  recordingNoticeUserIds: string[];
}

export const DEFAULT_SETTINGS: Settings = {
  hasCompletedFirstRun: false,
  interfaceLanguage: null,
  meaningLanguage: null,
  appearance: 'system',
  dailyNewWordCap: 20,
  isReminderOn: false,
  reminderTime: { hour: 19, minute: 0 },
  isEnglishHelpOn: false,
  isPinyinShown: true,
  areSuggestionsShown: true,
  recordingNoticeUserIds: [],
};

export const useSettings = create<Settings>()(
  persist(() => DEFAULT_SETTINGS, {
    name: 'settings',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    // Start-up awaits `useSettings.persist.rehydrate()` before the first screen.
    skipHydration: true,
  }),
);

export function updateSettings(changes: Partial<Settings>): void {
  useSettings.setState(changes);
}

import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { FakeStoreSettings } from './billing/types';
import { STORAGE_KEYS } from './browser/storage-keys';

export interface DevSettings extends FakeStoreSettings {
  /** `suggestion` says the tutor's suggested answer at `suggestionIndex`; `text` says `clipText`. */
  clipSource: 'microphone' | 'suggestion' | 'text';
  suggestionIndex: number;
  clipText: string;
  isMicrophoneDenied: boolean;
  isOffline: boolean;
  isMenuHidden: boolean;
}

const DEFAULT_DEV_SETTINGS: DevSettings = {
  clipSource: 'microphone',
  suggestionIndex: 0,
  clipText: '我要二碗面条。',
  isMicrophoneDenied: false,
  isOffline: false,
  isMenuHidden: false,
  storeBehavior: 'succeed',
  storeTransaction: null,
  pendingOrder: null,
};

export const useDevSettings = create<DevSettings>()(
  persist(() => DEFAULT_DEV_SETTINGS, {
    name: STORAGE_KEYS.devSettings,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function updateDevSettings(changes: Partial<DevSettings>): void {
  useDevSettings.setState(changes);
}

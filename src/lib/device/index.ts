import { File } from 'expo-file-system';
import { openSettings } from 'expo-linking';
import { openDatabaseAsync } from 'expo-sqlite';

import type { PlatformServices } from '@/lib/services';

import { createAudioCache } from './audio-cache';
import { createAuthBrowser } from './auth-browser';
import { openClipFile } from './clip-file';
import { createConnectivity } from './connectivity';
import { getContentUri } from './content-assets';
import { createPlayer } from './player';
import { microphonePermission, useExpoRecorder } from './recorder';
import { deviceReminders } from './reminders';
import { shareCsvFile } from './share-file';
import { createStoreBilling } from './store-billing';
import { secureTokenStore } from './token-store';
import { createTransport } from './transport';

/** Creates the services of a phone that talks to the server at `baseUrl`. */
export function createDeviceServices(baseUrl: string): PlatformServices {
  return {
    transport: createTransport(baseUrl),
    connectivity: createConnectivity(baseUrl),
    tokenStore: secureTokenStore,
    authBrowser: createAuthBrowser(),
    openDatabase: () => openDatabaseAsync('kailiao.db'),
    readContent: async (name) => new File(await getContentUri(name)).text(),
    microphonePermission,
    useRecorder: function useRecorder() {
      return useExpoRecorder(openClipFile);
    },
    player: createPlayer(),
    audioCache: createAudioCache(),
    reminders: deviceReminders,
    openSystemSettings: openSettings,
    shareCsvFile,
    billing: createStoreBilling(),
  };
}

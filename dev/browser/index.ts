import { openDatabaseAsync } from 'expo-sqlite';

import { createAuthBrowser } from '@/lib/device/auth-browser';
import { createConnectivity } from '@/lib/device/connectivity';
import { getContentUri } from '@/lib/device/content-assets';
import { useExpoRecorder } from '@/lib/device/recorder';
import { createTransport } from '@/lib/device/transport';
import { showToast } from '@/lib/toast';

import { getDevServerUrl, type DevPlatform } from '../platform';
import { browserAudioCache } from './audio-cache';
import { exposeAutomation } from './automation';
import { preserveCoveredListLayout } from './covered-lists';
import { downloadCsvFile } from './download-file';
import { browserMicrophonePermission, downloadClip } from './microphone';
import { createBrowserPlayer } from './player';
import { browserReminders } from './reminders';
import { STORAGE_KEYS } from './storage-keys';

/** Browser versions of the services whose native modules do not run in the preview. */
export function createBrowserPlatform(): DevPlatform {
  const baseUrl =
    localStorage.getItem(STORAGE_KEYS.serverUrl) ?? getDevServerUrl(location.hostname);
  exposeAutomation();
  preserveCoveredListLayout();

  return {
    downloadClip,
    services: {
      transport: createTransport(baseUrl),
      connectivity: createConnectivity(baseUrl),
      tokenStore: {
        read: async () => localStorage.getItem(STORAGE_KEYS.session),
        write: async (value) => localStorage.setItem(STORAGE_KEYS.session, value),
        clear: async () => localStorage.removeItem(STORAGE_KEYS.session),
      },
      authBrowser: createAuthBrowser(),
      openDatabase: () => openDatabaseAsync('kailiao.db'),
      readContent: async (name) => (await fetch(await getContentUri(name))).text(),
      microphonePermission: browserMicrophonePermission,
      useRecorder: function useRecorder() {
        return useExpoRecorder(downloadClip);
      },
      player: createBrowserPlayer(),
      audioCache: browserAudioCache,
      reminders: browserReminders,
      openSystemSettings: async () => showToast('On a phone, this opens the system settings.'),
      shareCsvFile: downloadCsvFile,
    },
  };
}

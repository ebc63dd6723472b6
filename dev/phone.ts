import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';

import { createDeviceServices } from '@/lib/device';
import { openClipFile } from '@/lib/device/clip-file';

import { getDevServerUrl, type DevPlatform } from './platform';

/** The real device services, talking to the computer that serves the bundle. */
export function createPhonePlatform(): DevPlatform {
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);
  return {
    services: createDeviceServices(getDevServerUrl(hostname)),
    async downloadClip(url) {
      const file = await File.downloadFileAsync(url, new File(Paths.cache, `${randomUUID()}.wav`));
      return openClipFile(file.uri);
    },
  };
}

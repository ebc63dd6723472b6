import type { PlatformServices, RecordedClip } from '@/lib/services';

export interface DevPlatform {
  services: PlatformServices;
  /** Downloads the audio at `url` as if it had been recorded. */
  downloadClip: (url: string) => Promise<RecordedClip>;
}

/** Returns the address of the server that `npm run dev` started on `hostname`. */
export function getDevServerUrl(hostname: string): string {
  return `http://${hostname}:${process.env.EXPO_PUBLIC_DEV_SERVER_PORT ?? 8000}`;
}

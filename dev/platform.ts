import type { PlatformServices, RecordedClip } from '@/lib/services';

/** Billing is left out, since development always uses the fake. */
export type DevServices = Omit<PlatformServices, 'billing'>;

export interface DevPlatform {
  services: DevServices;
  /** Downloads the audio at `url` as if it had been recorded. */
  downloadClip: (url: string) => Promise<RecordedClip>;
}

/** Returns the address of the server that `npm run dev` started on `hostname`. */
export function getDevServerUrl(hostname: string): string {
  return `http://${hostname}:${process.env.EXPO_PUBLIC_DEV_SERVER_PORT ?? 8000}`;
}

import { create } from 'zustand';

import { isNetworkError } from '@/lib/api/errors';
import { i18n } from '@/lib/i18n';
import type { PlatformServices } from '@/lib/services';
import { showToast } from '@/lib/toast';

import { loadContentAudio } from './content-audio';

/** Content audio by `key`, which is cached, or a `uri`, which is played as it is. */
export type AudioSource = ({ key: string } | { uri: string }) & { rate?: number };

export interface Playback {
  sourceId: string;
  status: 'loading' | 'playing';
}

/** The one sound that the app is loading or playing. */
export const usePlayback = create<{ playback: Playback | null }>(() => ({ playback: null }));

let latestRequestNumber = 0;

export function getSourceId(source: AudioSource): string {
  return `${'key' in source ? source.key : source.uri}@${source.rate ?? 1}`;
}

/** Plays `source` instead of the current sound. A failure becomes a toast, never a rejection. */
export async function playAudio(services: PlatformServices, source: AudioSource): Promise<void> {
  stopAudio(services);
  const requestNumber = latestRequestNumber;
  const isCurrent = (): boolean => requestNumber === latestRequestNumber;
  const sourceId = getSourceId(source);

  try {
    usePlayback.setState({ playback: { sourceId, status: 'loading' } });
    const uri = 'key' in source ? await loadContentAudio(services, source.key) : source.uri;
    if (!isCurrent()) return;
    usePlayback.setState({ playback: { sourceId, status: 'playing' } });
    await services.player.play(uri, source.rate ?? 1);
  } catch (error) {
    if (!isCurrent()) return;
    const isOffline = isNetworkError(error) || !services.connectivity.isOnline();
    showToast(i18n.t(isOffline ? 'common.audioOffline' : 'common.audioFailed'), 'error');
  } finally {
    if (isCurrent()) usePlayback.setState({ playback: null });
  }
}

export function stopAudio(services: PlatformServices): void {
  latestRequestNumber += 1;
  services.player.stop();
  usePlayback.setState({ playback: null });
}

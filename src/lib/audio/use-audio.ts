import { useServices } from '@/lib/services';

import {
  getSourceId,
  playAudio,
  stopAudio,
  usePlayback,
  type AudioSource,
  type Playback,
} from './playback';

interface AudioControl {
  status: Playback['status'] | 'idle';
  togglePlayback: () => void;
}

/** Drives a control that plays `source`, and stops it when pressed again. */
export function useAudio(source: AudioSource): AudioControl {
  const services = useServices();
  const sourceId = getSourceId(source);
  const status = usePlayback(({ playback }) =>
    playback?.sourceId === sourceId ? playback.status : 'idle',
  );

  function togglePlayback(): void {
    if (status === 'playing') stopAudio(services);
    else void playAudio(services, source);
  }

  return { status, togglePlayback };
}

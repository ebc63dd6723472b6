import { createAudioPlayer } from 'expo-audio';

import type { Player } from '@/lib/services';

import { isInRecordingMode, scheduleSessionDeactivation, setAudioMode } from './audio-mode';

const LOAD_TIMEOUT_MS = 20_000;

function playUntilAborted(uri: string, rate: number, signal: AbortSignal): Promise<void> {
  // Deactivating the session on release would cut off the recording that interrupted this audio.
  const player = createAudioPlayer({ uri }, { keepAudioSessionActive: true });
  let loadTimer: ReturnType<typeof setTimeout>;
  let hasStarted = false;

  return new Promise<void>((resolve, reject) => {
    loadTimer = setTimeout(
      () => reject(new Error(`audio did not load within ${LOAD_TIMEOUT_MS} ms`)),
      LOAD_TIMEOUT_MS,
    );
    signal.addEventListener('abort', () => resolve());
    player.addListener('playbackStatusUpdate', (status) => {
      if (status.error) reject(new Error('audio playback failed'));
      if (status.isLoaded) clearTimeout(loadTimer);
      // The system pauses audio for a call or unplugged headphones, and may never resume it.
      const isInterrupted = hasStarted && status.timeControlStatus === 'paused';
      if (status.didJustFinish || isInterrupted) resolve();
      hasStarted ||= status.playing;
    });
    player.setPlaybackRate(rate, 'high');
    player.play();
  }).finally(() => {
    clearTimeout(loadTimer);
    player.pause();
    player.remove();
    // `remove` only unregisters the player, which would keep its decoder until garbage collection.
    player.release();
  });
}

export function createPlayer(): Player {
  let currentPlayback: AbortController | null = null;

  return {
    async play(uri, rate) {
      // On iOS, leaving the recording mode would stop the recorder in the middle of an answer.
      if (isInRecordingMode()) return;
      currentPlayback?.abort();
      const playback = new AbortController();
      currentPlayback = playback;
      try {
        await setAudioMode({ allowsRecording: false });
        if (!playback.signal.aborted) await playUntilAborted(uri, rate, playback.signal);
      } finally {
        if (currentPlayback === playback) scheduleSessionDeactivation();
      }
    },
    stop() {
      currentPlayback?.abort();
    },
  };
}

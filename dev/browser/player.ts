import type { Player } from '@/lib/services';

export function createBrowserPlayer(): Player {
  let stopCurrentAudio: (() => void) | undefined;

  return {
    play(uri, rate) {
      stopCurrentAudio?.();
      return new Promise((resolve, reject) => {
        const audio = new Audio(uri);
        stopCurrentAudio = () => {
          resolve();
          audio.pause();
        };
        audio.playbackRate = rate;
        audio.onended = () => resolve();
        audio.onerror = () => reject(new Error(`audio error code ${audio.error?.code}`));
        audio.play().then(() => {
          window.kailiao.playedAudio.push({ uri, durationSeconds: audio.duration, rate });
        }, reject);
      });
    },
    stop: () => stopCurrentAudio?.(),
  };
}

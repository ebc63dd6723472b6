import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import { Platform } from 'react-native';

/** Keeps other apps' volume steady between sounds that follow each other. */
export const DEACTIVATION_DELAY_MS = 1500;

let isRecordingAllowed = false;
let deactivationTimer: ReturnType<typeof setTimeout> | undefined;

/** iOS replaces the whole audio mode on each call, so every field is always passed. */
export function setAudioMode({ allowsRecording }: { allowsRecording: boolean }): Promise<void> {
  isRecordingAllowed = allowsRecording;
  clearTimeout(deactivationTimer);
  return setAudioModeAsync({
    allowsRecording,
    playsInSilentMode: true,
    shouldPlayInBackground: false,
    shouldRouteThroughEarpiece: false,
    interruptionMode: 'duckOthers',
  });
}

export function isInRecordingMode(): boolean {
  return isRecordingAllowed;
}

/** iOS ducks other apps until the audio session is deactivated. `setAudioMode` cancels this. */
export function scheduleSessionDeactivation(): void {
  if (Platform.OS !== 'ios' || isRecordingAllowed) return;
  clearTimeout(deactivationTimer);
  deactivationTimer = setTimeout(() => {
    // It fails while the session is busy, and the end of that sound schedules it again.
    setIsAudioActiveAsync(false).catch(() => undefined);
  }, DEACTIVATION_DELAY_MS);
}

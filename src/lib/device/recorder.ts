import {
  getRecordingPermissionsAsync,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  useAudioRecorder,
  type AudioRecorder,
  type RecordingOptions,
} from 'expo-audio';
import { useMemo, useRef } from 'react';

import type { MicrophonePermission, RecordedClip, Recorder } from '@/lib/services';

import { scheduleSessionDeactivation, setAudioMode } from './audio-mode';

/** Mono AAC in M4A. Sixty seconds are about 360 kB, far below the server's 2 MB limit. */
const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  sampleRate: 16_000,
  numberOfChannels: 1,
  bitRate: 48_000,
  isMeteringEnabled: true,
};

const SILENCE_DECIBELS = -55;

export const microphonePermission: MicrophonePermission = {
  isGranted: async () => (await getRecordingPermissionsAsync()).granted,
  request: async () => (await requestRecordingPermissionsAsync()).granted,
};

async function stopRecorder(recorder: AudioRecorder): Promise<void> {
  try {
    await recorder.stop();
  } finally {
    // While recording is allowed, iOS plays quietly through the earpiece.
    await setAudioMode({ allowsRecording: false });
    scheduleSessionDeactivation();
  }
}

/** Records with expo-audio. `openClip` turns the finished recording's URI into an upload. */
export function useExpoRecorder(openClip: (uri: string) => Promise<RecordedClip>): Recorder {
  const hasErrorRef = useRef(false);
  // On Android a failed `stop` resolves, and is reported only by this status event.
  const recorder = useAudioRecorder(RECORDING_OPTIONS, (status) => {
    hasErrorRef.current ||= status.hasError;
  });

  return useMemo(
    () => ({
      async start() {
        try {
          await setAudioMode({ allowsRecording: true });
          // Without options, expo-audio would overwrite the previous clip, which may be resent.
          await recorder.prepareToRecordAsync(RECORDING_OPTIONS);
          recorder.record();
        } catch (error) {
          // On Android, a recorder that stays prepared rejects every later preparation.
          await stopRecorder(recorder).catch(() => undefined);
          throw error;
        }
      },
      async stop() {
        hasErrorRef.current = false;
        await stopRecorder(recorder);
        if (!recorder.uri) throw new Error('recorder.uri is null after stop()');
        const clip = await openClip(recorder.uri);
        if (!hasErrorRef.current) return clip;
        clip.release();
        throw new Error('the recorder reported hasError while stopping');
      },
      getInputLevel() {
        const decibels = recorder.getStatus().metering ?? SILENCE_DECIBELS;
        return Math.min(1, Math.max(0, 1 - decibels / SILENCE_DECIBELS));
      },
    }),
    [recorder, openClip],
  );
}

import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { stopAudio } from '@/lib/audio';
import { triggerHaptic } from '@/lib/haptics';
import { reportError } from '@/lib/monitoring';
import { useServices, type RecordedClip } from '@/lib/services';
import { showToast } from '@/lib/toast';

/** A shorter press is a tap, and holds no speech. */
const MINIMUM_DURATION_MS = 300;

interface HoldToRecordOptions {
  /** The recording is sent when it reaches this length. */
  maximumDurationMs: number;
  /** Receives each finished clip, and must release it. */
  onClip: (clip: RecordedClip) => void;
  onPermissionLost: () => void;
}

export interface HoldToRecord {
  isRecording: boolean;
  /** True from a press until its clip has been delivered or discarded. */
  isBusy: boolean;
  /** True while the finger is far enough up that the recording will be discarded. */
  isCancelling: boolean;
  setIsCancelling: (isCancelling: boolean) => void;
  startRecording: () => void;
  sendRecording: () => void;
  cancelRecording: () => void;
  getInputLevel: () => number;
}

export function useHoldToRecord({
  maximumDurationMs,
  onClip,
  onPermissionLost,
}: HoldToRecordOptions): HoldToRecord {
  const { t } = useTranslation();
  const services = useServices();
  const { useRecorder, microphonePermission } = services;
  const recorder = useRecorder();
  const [isRecording, setIsRecording] = useState(false);
  const [isCancelling, setIsCancelling] = useState(false);
  const [openPressCount, setOpenPressCount] = useState(0);
  /** Ends the current press; the argument says whether to send its clip. */
  const endPressRef = useRef<((shouldSend: boolean) => void) | null>(null);
  /** Presses run in turn, since a release can come before the recorder has started. */
  const queueRef = useRef(Promise.resolve());

  async function recordPress(pressEnd: Promise<boolean>): Promise<void> {
    if (!(await microphonePermission.isGranted())) {
      endPress(false);
      return onPermissionLost();
    }
    await recorder.start();
    const startedAt = Date.now();
    const shouldSend = await pressEnd;

    if (shouldSend && Date.now() - startedAt >= MINIMUM_DURATION_MS) {
      return onClip(await recorder.stop());
    }
    // Android fails to stop a recording without samples, and then there is nothing to release.
    const discardedClip = await recorder.stop().catch(() => null);
    discardedClip?.release();
    if (shouldSend) showToast(t('microphone.tooShort'), 'error');
  }

  function startRecording(): void {
    if (endPressRef.current) return;
    stopAudio(services);
    triggerHaptic('impact');
    setIsRecording(true);
    setIsCancelling(false);
    setOpenPressCount((count) => count + 1);
    const pressEnd = new Promise<boolean>((resolve) => (endPressRef.current = resolve));
    queueRef.current = queueRef.current
      .then(() => recordPress(pressEnd))
      .catch((error: unknown) => {
        endPress(false);
        reportError(error);
        showToast(t('microphone.recordingFailed'), 'error');
      })
      .finally(() => setOpenPressCount((count) => count - 1));
  }

  function endPress(shouldSend: boolean): void {
    endPressRef.current?.(shouldSend && !isCancelling);
    endPressRef.current = null;
    setIsRecording(false);
  }

  const endPressFromEffect = useEffectEvent(endPress);
  useEffect(() => {
    if (!isRecording) return;
    const limitTimer = setTimeout(() => endPressFromEffect(true), maximumDurationMs);
    const subscription = AppState.addEventListener('change', (status) => {
      if (status !== 'active') endPressFromEffect(false);
    });
    return () => {
      clearTimeout(limitTimer);
      subscription.remove();
    };
  }, [isRecording, maximumDurationMs]);
  useEffect(() => () => endPressRef.current?.(false), []);

  return {
    isRecording,
    isBusy: openPressCount > 0,
    isCancelling: isRecording && isCancelling,
    setIsCancelling,
    startRecording,
    sendRecording: () => endPress(true),
    cancelRecording: () => endPress(false),
    getInputLevel: () => recorder.getInputLevel(),
  };
}

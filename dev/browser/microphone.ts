import type { MicrophonePermission, RecordedClip } from '@/lib/services';

async function requestPermission(): Promise<boolean> {
  try {
    const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
    stream.getTracks().forEach((track) => track.stop());
    return true;
  } catch {
    return false;
  }
}

export const browserMicrophonePermission: MicrophonePermission = {
  request: requestPermission,
  async isGranted() {
    const { state } = await navigator.permissions.query({ name: 'microphone' });
    return state !== 'denied';
  },
};

export async function downloadClip(url: string): Promise<RecordedClip> {
  const file = await (await fetch(url)).blob();
  const uri = URL.createObjectURL(file);
  return { uri, file, release: () => URL.revokeObjectURL(uri) };
}

import { router } from 'expo-router';

import { useServices } from '@/lib/services';

export type MicrophonePurpose = 'talk' | 'tones';

/** Returns the function that asks for the microphone and, if it is denied, explains why. */
export function useMicrophoneRequest(purpose: MicrophonePurpose): () => Promise<boolean> {
  const { microphonePermission } = useServices();
  return async function requestMicrophone() {
    const isGranted = await microphonePermission.request();
    if (!isGranted) router.push({ pathname: '/microphone', params: { purpose } });
    return isGranted;
  };
}

import { useMemo } from 'react';

import type { Schemas } from '@/lib/api';
import type { PlatformServices, Recorder } from '@/lib/services';
import { joinTokens } from '@/lib/text-token';

import type { DevPlatform } from './platform';
import { useDevSettings } from './settings';

const TURN_RESPONSE_PATH = /\/talks(\/[\w-]+\/turns)?$/;

/** Lets the developer menu deny the microphone, or replace it with synthesized speech. */
export function addSampleClips(
  services: PlatformServices,
  downloadClip: DevPlatform['downloadClip'],
): PlatformServices {
  const { microphonePermission, transport, useRecorder: useMicrophoneRecorder } = services;
  let suggestedAnswers: string[] = [];

  async function rememberSuggestions(response: Response): Promise<void> {
    const body = (await response.json()) as Partial<Schemas['TalkDetail'] & Schemas['TurnResult']>;
    const turn = body.turn ?? body.turns?.at(-1);
    if (turn) suggestedAnswers = turn.reply.suggestions.map(({ tokens }) => joinTokens(tokens));
  }

  const sampleRecorder: Recorder = {
    start: () => Promise.resolve(),
    stop() {
      const { clipSource, clipText, suggestionIndex } = useDevSettings.getState();
      const suggestedAnswer = suggestedAnswers[suggestionIndex] ?? suggestedAnswers.at(-1);
      const text = clipSource === 'suggestion' ? (suggestedAnswer ?? clipText) : clipText;
      return downloadClip(`${transport.baseUrl}/dev/sample-clip?text=${encodeURIComponent(text)}`);
    },
    getInputLevel: () => Math.abs(Math.sin(Date.now() / 170) * Math.cos(Date.now() / 430)),
  };

  async function resolvePermission(askDevice: () => Promise<boolean>): Promise<boolean> {
    const { clipSource, isMicrophoneDenied } = useDevSettings.getState();
    return !isMicrophoneDenied && (clipSource !== 'microphone' || askDevice());
  }

  return {
    ...services,
    transport: {
      ...transport,
      async fetch(request, init) {
        const response = await transport.fetch(request, init);
        const hasTurn = request.method === 'POST' && TURN_RESPONSE_PATH.test(request.url);
        if (hasTurn && response.ok) await rememberSuggestions(response.clone());
        return response;
      },
    },
    microphonePermission: {
      isGranted: () => resolvePermission(() => microphonePermission.isGranted()),
      request: () => resolvePermission(() => microphonePermission.request()),
    },
    useRecorder: function useRecorder() {
      const microphoneRecorder = useMicrophoneRecorder();
      const usesMicrophone = useDevSettings((settings) => settings.clipSource === 'microphone');
      return useMemo(
        () => (usesMicrophone ? microphoneRecorder : sampleRecorder),
        [microphoneRecorder, usesMicrophone],
      );
    },
  };
}

import { ApiError } from '@/lib/api/errors';
import { fetchWithTimeout } from '@/lib/api/fetch-with-timeout';
import type { PlatformServices } from '@/lib/services/types';

type AudioServices = Pick<PlatformServices, 'audioCache' | 'connectivity' | 'transport'>;

export function getWordAudioKey(wordId: string): string {
  return `word-${wordId}`;
}

export function getExampleAudioKey(exampleId: string): string {
  return `example-${exampleId}`;
}

async function readBytes(response: Response): Promise<Uint8Array<ArrayBuffer>> {
  return new Uint8Array(await response.arrayBuffer());
}

/** Returns a local URI for the content audio `key`, and downloads it when it is not cached. */
export async function loadContentAudio(services: AudioServices, key: string): Promise<string> {
  const { audioCache, connectivity, transport } = services;
  const cachedUri = await audioCache.getUri(key);
  if (cachedUri) return cachedUri;
  if (!connectivity.isOnline()) throw new ApiError('network_error');

  const request = new Request(`${transport.baseUrl}/media/audio/${key}`);
  const { response, body: bytes } = await fetchWithTimeout(transport, request, readBytes);
  // A Wi-Fi login page answers 200 with HTML, and a dropped connection can cut the body short.
  const isAudio = response.ok && response.headers.get('Content-Type')?.startsWith('audio/');
  if (!isAudio) throw new ApiError('invalid_response', response.status);
  const expectedLength = Number(response.headers.get('Content-Length') ?? bytes.length);
  if (bytes.length === 0 || bytes.length !== expectedLength) throw new ApiError('invalid_response');
  return audioCache.store(key, bytes);
}

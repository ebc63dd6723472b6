import type { AudioCache } from '@/lib/services';

const CACHE_NAME = 'audio';
const PATH_PREFIX = '/audio/';

async function getUri(key: string): Promise<string | null> {
  const response = await caches.match(PATH_PREFIX + key, { cacheName: CACHE_NAME });
  return response ? URL.createObjectURL(await response.blob()) : null;
}

export const browserAudioCache: AudioCache = {
  getUri,
  async store(key, bytes) {
    const blob = new Blob([bytes], { type: 'audio/mp4' });
    await (await caches.open(CACHE_NAME)).put(PATH_PREFIX + key, new Response(blob));
    return URL.createObjectURL(blob);
  },
  async listKeys() {
    const requests = await (await caches.open(CACHE_NAME)).keys();
    return requests.map(({ url }) => new URL(url).pathname.slice(PATH_PREFIX.length));
  },
  async getSizeInBytes() {
    const responses = await (await caches.open(CACHE_NAME)).matchAll();
    const blobs = await Promise.all(responses.map((response) => response.blob()));
    return blobs.reduce((total, blob) => total + blob.size, 0);
  },
  async clear() {
    await caches.delete(CACHE_NAME);
  },
};

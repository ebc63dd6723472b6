import { Directory } from 'expo-file-system';

import { createAudioCache } from './audio-cache';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'temporary-file' }));

const BYTES = new Uint8Array([1, 2, 3]);

beforeEach(() => createAudioCache().clear());
afterEach(() => jest.restoreAllMocks());

test('lists the keys of an earlier launch and of this one, and reads the directory once', async () => {
  await createAudioCache().store('word-ni3', BYTES);
  const readDirectory = jest.spyOn(Directory.prototype, 'info');
  const cache = createAudioCache();
  await cache.listKeys();

  await cache.store('word-hao3', BYTES);

  expect(await cache.listKeys()).toEqual(['word-ni3', 'word-hao3']);
  expect(readDirectory).toHaveBeenCalledTimes(1);
});

test('lists no keys after it is cleared', async () => {
  const cache = createAudioCache();
  await cache.store('word-ni3', BYTES);
  await cache.listKeys();

  await cache.clear();

  expect(await cache.listKeys()).toEqual([]);
});

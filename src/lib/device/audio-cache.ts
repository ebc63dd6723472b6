import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import type { AudioCache } from '@/lib/services';

const EXTENSION = '.m4a';

export function createAudioCache(): AudioCache {
  // The system may clear its cache directory, which would lose audio kept for offline use.
  const directory = new Directory(Paths.document, 'audio');
  const getFile = (key: string): File => new File(directory, key + EXTENSION);
  /** Undefined until first listed. Reading the directory blocks the JavaScript thread. */
  let storedKeys: Set<string> | undefined;

  function readKeys(): Set<string> {
    // `list` would create a native object for each of up to 13,000 files.
    const fileNames = directory.info().files ?? [];
    return new Set(fileNames.map((name) => name.slice(0, -EXTENSION.length)));
  }

  return {
    async getUri(key) {
      const file = getFile(key);
      return file.exists ? file.uri : null;
    },
    async store(key, bytes) {
      directory.create({ idempotent: true });
      const temporaryFile = new File(Paths.cache, randomUUID());
      temporaryFile.write(bytes);
      await temporaryFile.move(getFile(key), { overwrite: true });
      storedKeys?.add(key);
      return getFile(key).uri;
    },
    async listKeys() {
      storedKeys ??= readKeys();
      return [...storedKeys];
    },
    async getSizeInBytes() {
      return directory.size ?? 0;
    },
    async clear() {
      storedKeys = undefined;
      if (directory.exists) directory.delete();
    },
  };
}

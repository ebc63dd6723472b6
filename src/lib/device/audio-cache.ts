import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import type { AudioCache } from '@/lib/services';

const EXTENSION = '.m4a';

export function createAudioCache(): AudioCache {
  // The system may clear its cache directory, which would lose audio kept for offline use.
  const directory = new Directory(Paths.document, 'audio');
  const getFile = (key: string): File => new File(directory, key + EXTENSION);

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
      return getFile(key).uri;
    },
    async listKeys() {
      if (!directory.exists) return [];
      return directory.list().map((file) => file.name.slice(0, -EXTENSION.length));
    },
    async getSizeInBytes() {
      return directory.size ?? 0;
    },
    async clear() {
      if (directory.exists) directory.delete();
    },
  };
}

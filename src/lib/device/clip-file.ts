import { File } from 'expo-file-system';

import type { RecordedClip } from '@/lib/services';

export function openClipFile(uri: string): Promise<RecordedClip> {
  const file = new File(uri);
  return Promise.resolve({
    uri,
    // expo/fetch uploads an expo-file-system File, and throws on a `{ uri, name, type }` part.
    file,
    release() {
      if (file.exists) file.delete();
    },
  });
}

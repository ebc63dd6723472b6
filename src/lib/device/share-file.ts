import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { CsvFile } from '@/lib/services';

export async function shareCsvFile({ name, text }: CsvFile): Promise<void> {
  // On Android the receiving app reads the file after the sheet has closed, so it stays in the cache.
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, {
    mimeType: 'text/csv',
    UTI: 'public.comma-separated-values-text',
  });
}

import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { shareCsvFile } from './share-file';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('a second export replaces the file that the share sheet gets', async () => {
  await shareCsvFile({ name: 'words.csv', text: '你好,再见' });

  await shareCsvFile({ name: 'words.csv', text: '好' });

  const file = new File(Paths.cache, 'words.csv');
  expect(await file.text()).toBe('好');
  expect(shareAsync).toHaveBeenLastCalledWith(
    file.uri,
    expect.objectContaining({ mimeType: 'text/csv' }),
  );
});

import { ApiError } from '@/lib/api/errors';

import { downloadAudio } from './download-audio';

const KEYS = Array.from({ length: 40 }, (_, index) => `word-${index}`);

beforeEach(() => jest.useFakeTimers());

async function runDownload(loadAudio, controller = new AbortController()) {
  const onFileStored = jest.fn();
  const download = downloadAudio({
    keys: KEYS,
    loadAudio,
    signal: controller.signal,
    onFileStored,
  });
  await jest.runAllTimersAsync();
  return { outcome: await download, storedCount: onFileStored.mock.calls.length };
}

test('each key is loaded once', async () => {
  const loadAudio = jest.fn(async () => undefined);

  expect(await runDownload(loadAudio)).toEqual({ outcome: 'completed', storedCount: 40 });
  expect(loadAudio.mock.calls.flat()).toEqual(KEYS);
});

test('a throttled download waits for the next minute and completes', async () => {
  const throttledUntil = Date.now() + 60_000;
  const loadAudio = async () => {
    if (Date.now() < throttledUntil) throw new ApiError('invalid_response', 429);
  };

  expect(await runDownload(loadAudio)).toEqual({ outcome: 'completed', storedCount: 40 });
});

test('one failed file does not stop the others', async () => {
  const loadAudio = jest.fn().mockRejectedValueOnce(new ApiError('invalid_response', 503));

  expect(await runDownload(loadAudio)).toEqual({ outcome: 'failed', storedCount: 39 });
});

test.each([
  ['a lost connection', new ApiError('network_error')],
  ['a server outage', new ApiError('invalid_response', 503)],
])('%s stops the download', async (_description, error) => {
  const loadAudio = jest.fn().mockRejectedValue(error);

  expect((await runDownload(loadAudio)).outcome).toBe('failed');
  expect(loadAudio.mock.calls.length).toBeLessThan(KEYS.length / 2);
});

test('no file starts after cancellation', async () => {
  const controller = new AbortController();
  const loadAudio = async (key) => key === 'word-9' && controller.abort();

  expect(await runDownload(loadAudio, controller)).toEqual({
    outcome: 'cancelled',
    storedCount: 10,
  });
});

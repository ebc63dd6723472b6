import { ApiError, isNetworkError } from '@/lib/api/errors';

const WORKER_COUNT = 4;
const MAXIMUM_FAILURE_COUNT = 8;
const THROTTLED_STATUS = 429;
export const THROTTLE_DELAY_MS = 10_000;
/** The delays add up to more than the server's throttle window of a minute. */
const MAXIMUM_ATTEMPT_COUNT = 8;

export type DownloadOutcome = 'completed' | 'cancelled' | 'failed';

interface DownloadOptions {
  keys: readonly string[];
  loadAudio: (key: string) => Promise<unknown>;
  signal: AbortSignal;
  onFileStored: () => void;
}

/** Loads `keys` a few at a time. It waits when throttled, and stops when the server is lost. */
export async function downloadAudio({
  keys,
  loadAudio,
  signal,
  onFileStored,
}: DownloadOptions): Promise<DownloadOutcome> {
  let nextIndex = 0;
  let failureCount = 0;
  let isConnectionLost = false;
  const shouldStop = (): boolean =>
    signal.aborted || isConnectionLost || failureCount >= MAXIMUM_FAILURE_COUNT;

  async function downloadFile(key: string, attemptNumber: number): Promise<void> {
    try {
      await loadAudio(key);
      onFileStored();
    } catch (error) {
      const isThrottled = error instanceof ApiError && error.status === THROTTLED_STATUS;
      if (isThrottled && attemptNumber < MAXIMUM_ATTEMPT_COUNT) {
        await new Promise((resolve) => setTimeout(resolve, THROTTLE_DELAY_MS));
        if (!shouldStop()) await downloadFile(key, attemptNumber + 1);
      } else {
        failureCount += 1;
        isConnectionLost ||= isNetworkError(error);
      }
    }
  }

  async function runWorker(): Promise<void> {
    for (let key = keys[nextIndex++]; key && !shouldStop(); key = keys[nextIndex++]) {
      await downloadFile(key, 1);
    }
  }

  await Promise.all(Array.from({ length: WORKER_COUNT }, runWorker));
  if (signal.aborted) return 'cancelled';
  return failureCount > 0 ? 'failed' : 'completed';
}

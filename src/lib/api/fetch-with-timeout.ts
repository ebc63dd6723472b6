import type { ApiTransport } from '@/lib/services/types';

import { ApiError } from './errors';

export const DEFAULT_TIMEOUT_MS = 20_000;

/**
 * Sends `request` and reads its body with `readBody`. No complete body within `timeoutMs`, or no
 * connection, is a `network_error`.
 */
export async function fetchWithTimeout<Body>(
  transport: ApiTransport,
  request: Request,
  readBody: (response: Response) => Promise<Body>,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<{ response: Response; body: Body }> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    return await new Promise((resolve, reject) => {
      // On Android, expo/fetch never settles the read of a body that was interrupted or aborted.
      controller.signal.addEventListener('abort', reject);
      transport
        .fetch(request, { signal: controller.signal })
        .then(async (response) => ({ response, body: await readBody(response) }))
        .then(resolve, reject);
    });
  } catch {
    throw new ApiError('network_error');
  } finally {
    clearTimeout(timer);
  }
}

import type { ApiTransport } from '@/lib/services/types';

import { ApiError } from './errors';

export const DEFAULT_TIMEOUT_MS = 20_000;

/** Sends `request`. No answer within `timeoutMs`, or no connection, is a `network_error`. */
export async function fetchWithTimeout(
  transport: ApiTransport,
  request: Request,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<Response> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    return await transport.fetch(request, { signal: controller.signal });
  } catch {
    throw new ApiError('network_error');
  } finally {
    clearTimeout(timer);
  }
}

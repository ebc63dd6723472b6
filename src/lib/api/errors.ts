import type { components } from './schema.generated';

export type ErrorBody = components['schemas']['Error'];

/** The server's codes, and two for requests that got no usable answer from it. */
export type ErrorCode = ErrorBody['code'] | 'network_error' | 'invalid_response';

export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly status?: number,
    readonly body?: ErrorBody,
  ) {
    super(`request failed with code=${code} status=${status ?? 'none'}`);
    this.name = 'ApiError';
  }
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

export function isNetworkError(error: unknown): boolean {
  return hasErrorCode(error, 'network_error');
}

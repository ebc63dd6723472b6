import createClient, { type Client } from 'openapi-fetch';

import type { ApiTransport } from '@/lib/services/types';

import { ApiError, type ErrorBody } from './errors';
import { fetchWithTimeout } from './fetch-with-timeout';
import type { components, paths } from './schema.generated';

export type ApiClient = Client<paths>;
export type Schemas = components['schemas'];

/** The access tokens of one account. Both methods reject once that account is signed out. */
export interface Credentials {
  /** Returns a token, after refreshing one that is about to expire. */
  getAccessToken(): Promise<string>;
  replaceAccessToken(rejectedToken: string): Promise<string>;
}

export interface ApiClientOptions {
  transport: ApiTransport;
  appVersion: string;
  credentials?: Credentials;
  timeoutMs?: number;
}

function readText(response: Response): Promise<string> {
  return response.text();
}

export function createApiClient({
  transport,
  appVersion,
  credentials,
  timeoutMs,
}: ApiClientOptions): ApiClient {
  async function fetchResponse(request: Request): Promise<Response> {
    const { response, body } = await fetchWithTimeout(transport, request, readText, timeoutMs);
    // A 204 response may not have a body, not even an empty one.
    return new Response(body || null, { status: response.status, headers: response.headers });
  }

  function sendWithToken(request: Request, accessToken: string): Promise<Response> {
    request.headers.set('Authorization', `Bearer ${accessToken}`);
    return fetchResponse(request);
  }

  async function sendRequest(request: Request): Promise<Response> {
    if (!credentials) return fetchResponse(request);
    const accessToken = await credentials.getAccessToken();
    const response = await sendWithToken(request.clone(), accessToken);
    if (response.status !== 401) return response;
    return sendWithToken(request, await credentials.replaceAccessToken(accessToken));
  }

  return createClient<paths>({
    baseUrl: transport.baseUrl,
    headers: { 'X-App-Version': appVersion },
    fetch: sendRequest,
  });
}

function isErrorBody(value: unknown): value is ErrorBody {
  return typeof value === 'object' && value !== null && 'code' in value;
}

/** Returns the body of a successful `call`, and throws an `ApiError` for any other outcome. */
export async function getResponseData<Data>(
  call: Promise<{ data?: Data; error?: unknown; response: Response }>,
): Promise<Data> {
  const { data, error, response } = await call.catch((cause: unknown) => {
    // Anything but an ApiError comes from parsing the body.
    throw cause instanceof ApiError ? cause : new ApiError('invalid_response');
  });
  if (response.ok) return data as Data;
  if (isErrorBody(error)) throw new ApiError(error.code, response.status, error);
  throw new ApiError('invalid_response', response.status);
}

/** Serializes a multipart body. The generated types call a file a string, so it is passed apart. */
export function createClipForm(
  fields: Record<string, string | number | boolean>,
  clip: Blob,
): FormData {
  const form = new FormData();
  Object.entries(fields).forEach(([name, value]) => form.append(name, String(value)));
  form.append('clip', clip);
  return form;
}

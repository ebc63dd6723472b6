import { createApiClient, getResponseData } from './client';

function requestProfile(response) {
  const transport = { baseUrl: 'http://localhost', fetch: async () => response };
  return getResponseData(createApiClient({ transport, appVersion: '1', timeoutMs: 20 }).GET('/me'));
}

test('a body that never completes times out as a network error', async () => {
  const response = new Response('{}');
  response.text = () => new Promise(() => undefined);

  await expect(requestProfile(response)).rejects.toMatchObject({ code: 'network_error' });
});

test('a body keeps its non-ASCII text', async () => {
  const response = new Response(JSON.stringify({ text: '你好' }));

  await expect(requestProfile(response)).resolves.toEqual({ text: '你好' });
});

test('a 204 response has no data', async () => {
  await expect(requestProfile(new Response(null, { status: 204 }))).resolves.toBeUndefined();
});

import { createErrorResponse, createInMemoryApi } from '@dev/api/in-memory-api';
import { SAMPLE_PROFILE, SAMPLE_TOKENS } from '@dev/api/routes/account';
import { createTestTokenStore } from '@tests/support/test-services';

import { createApiClient, getResponseData } from '@/lib/api/client';

import { restoreSession } from './session';

const REFRESHED_TOKENS = { ...SAMPLE_TOKENS, accessToken: 'new', refreshToken: 'new-refresh' };

/** Signs in to a server that accepts only the refreshed access token. */
async function createSignedInClient(tokens = SAMPLE_TOKENS) {
  const transport = createInMemoryApi();
  transport.setHandlers({
    'POST /auth/refresh': () => REFRESHED_TOKENS,
    'GET /me': ({ headers }) =>
      headers.get('Authorization') === 'Bearer new'
        ? SAMPLE_PROFILE
        : createErrorResponse(401, { code: 'not_authenticated' }),
  });
  const options = { transport, appVersion: '1.2.3' };
  const tokenStore = createTestTokenStore();
  const session = await restoreSession(tokenStore, createApiClient(options));
  await session.start(tokens);
  const api = createApiClient({
    ...options,
    credentials: session.createCredentials(tokens.userId),
  });

  return {
    transport,
    tokenStore,
    session,
    fetchProfile: () => getResponseData(api.GET('/me')),
    getRoutes: () => transport.requests.map(({ route }) => route),
  };
}

test('requests carry the app version', async () => {
  const { transport, fetchProfile } = await createSignedInClient();

  await fetchProfile();

  expect(transport.requests[0].headers.get('X-App-Version')).toBe('1.2.3');
});

test('simultaneous 401s share one refresh', async () => {
  const { fetchProfile, getRoutes } = await createSignedInClient();

  await Promise.all([fetchProfile(), fetchProfile(), fetchProfile()]);

  expect(getRoutes().filter((route) => route === 'POST /auth/refresh')).toHaveLength(1);
});

test('a token about to expire is refreshed before the request', async () => {
  const { fetchProfile, getRoutes } = await createSignedInClient({
    ...SAMPLE_TOKENS,
    expiresInSeconds: 10,
  });

  await fetchProfile();

  expect(getRoutes()).toEqual(['POST /auth/refresh', 'GET /me']);
});

test('a lost refresh response keeps the session', async () => {
  const { transport, session, fetchProfile } = await createSignedInClient();
  transport.setHandlers({ 'POST /auth/refresh': () => Promise.reject(new TypeError('lost')) });

  await expect(fetchProfile()).rejects.toMatchObject({ code: 'network_error' });

  expect(session.store.getState().userId).toBe(SAMPLE_TOKENS.userId);
});

test('a rejected refresh clears the stored tokens', async () => {
  const { transport, tokenStore, fetchProfile } = await createSignedInClient();
  transport.setHandlers({
    'POST /auth/refresh': () => createErrorResponse(401, { code: 'session_expired' }),
  });

  await expect(fetchProfile()).rejects.toMatchObject({ code: 'session_expired' });

  expect(await tokenStore.read()).toBeNull();
});

test('a client of one account sends nothing once another has signed in', async () => {
  const { session, fetchProfile, getRoutes } = await createSignedInClient();
  await session.start({ ...REFRESHED_TOKENS, userId: 'another-user' });

  await expect(fetchProfile()).rejects.toMatchObject({ code: 'not_authenticated' });

  expect(getRoutes()).toEqual([]);
});

test('a refresh that finishes after sign-out does not sign in again', async () => {
  const { transport, session, fetchProfile } = await createSignedInClient();
  transport.setHandlers({
    'POST /auth/refresh': () => session.signOut().then(() => REFRESHED_TOKENS),
  });

  await expect(fetchProfile()).rejects.toMatchObject({ code: 'not_authenticated' });

  expect(session.store.getState().userId).toBeNull();
});

test('an error page that is not JSON is an invalid response', async () => {
  const { transport, fetchProfile } = await createSignedInClient();
  transport.setHandlers({ 'GET /me': () => new Response('<h1>Bad gateway</h1>', { status: 502 }) });

  await expect(fetchProfile()).rejects.toMatchObject({ code: 'invalid_response', status: 502 });
});

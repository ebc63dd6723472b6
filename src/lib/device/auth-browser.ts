import { AuthRequest, makeRedirectUri } from 'expo-auth-session';

import type { AuthBrowser } from '@/lib/services';

export function createAuthBrowser(): AuthBrowser {
  const redirectUri = makeRedirectUri({ scheme: 'kailiao', path: 'auth-callback' });
  return {
    redirectUri,
    async prompt(authorizationUrl, state) {
      // The server builds the whole URL; the request only awaits the redirect and checks `state`.
      const request = new AuthRequest({ clientId: '', redirectUri, state, usePKCE: false });
      const result = await request.promptAsync({}, { url: authorizationUrl });
      if (result.type === 'success') return result.params;
      if (result.type === 'error') return { error: result.params.error ?? 'state_mismatch' };
      return null;
    },
  };
}

import { CryptoDigestAlgorithm, CryptoEncoding, digestStringAsync, randomUUID } from 'expo-crypto';

import { ApiError, getResponseData, type ApiClient, type Schemas } from '@/lib/api';
import type { AuthBrowser } from '@/lib/services';

async function createCodeChallenge(codeVerifier: string): Promise<string> {
  const digest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, codeVerifier, {
    encoding: CryptoEncoding.BASE64,
  });
  return digest.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
}

/** Runs Sign in with Apple in the browser. Returns null when the learner cancels. */
export async function signInWithApple(
  api: ApiClient,
  authBrowser: AuthBrowser,
): Promise<Schemas['SessionTokens'] | null> {
  // Another app could receive the redirect, but it cannot redeem the code without this value.
  const codeVerifier = randomUUID() + randomUUID();
  const codeChallenge = await createCodeChallenge(codeVerifier);
  const { authorizationUrl, state } = await getResponseData(
    api.POST('/auth/apple/start', {
      body: { redirectUri: authBrowser.redirectUri, codeChallenge },
    }),
  );

  const redirect = await authBrowser.prompt(authorizationUrl, state);
  if (!redirect || redirect.error === 'sign_in_cancelled') return null;
  if (!redirect.code) {
    throw new ApiError(redirect.error === 'apple_unavailable' ? redirect.error : 'sign_in_failed');
  }
  return getResponseData(api.POST('/auth/apple', { body: { code: redirect.code, codeVerifier } }));
}

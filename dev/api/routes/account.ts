import type { Schemas } from '@/lib/api/client';

import type { Handlers } from '../handlers';

export const SAMPLE_TOKENS: Schemas['SessionTokens'] = {
  userId: '00000000-0000-4000-8000-000000000001',
  accessToken: 'access-token',
  refreshToken: 'refresh-token',
  expiresInSeconds: 900,
};

export const SAMPLE_PROFILE: Schemas['Profile'] = {
  id: SAMPLE_TOKENS.userId,
  email: 'learner@example.com',
  interfaceLanguage: 'en',
  meaningLanguage: 'en',
  spokenLevel: null,
  weeklyLevelChange: null,
  trialUsed: false,
  entitlement: {
    tier: 'free',
    period: null,
    expiresAt: null,
    renewsAs: null,
    resetsAt: null,
    secondsAllowance: 0,
    secondsRemaining: 0,
  },
  nextTalk: { maxSeconds: 600, isTrial: true },
  activeTalkId: null,
};

export const accountHandlers: Handlers = {
  'POST /auth/apple/start': () => ({ authorizationUrl: 'http://localhost/apple', state: 'state' }),
  'POST /auth/apple': () => SAMPLE_TOKENS,
  'POST /auth/refresh': () => SAMPLE_TOKENS,
  'POST /auth/sign-out': () => undefined,
  'GET /me': () => SAMPLE_PROFILE,
  'PATCH /me': ({ body }) => ({ ...SAMPLE_PROFILE, ...body }),
  'GET /spoken-words': () => ({ wordIds: [] }),
};

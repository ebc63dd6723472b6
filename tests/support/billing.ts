import { createErrorResponse } from '@dev/api/in-memory-api';
import { SAMPLE_PROFILE } from '@dev/api/routes/account';
import { SAMPLE_ENTITLEMENT } from '@dev/api/routes/billing';

/** `signedTransaction` is `valid`, or the error code that the server answers it with. */
export function createTransaction(signedTransaction = 'valid') {
  return { signedTransaction, finish: jest.fn(async () => undefined) };
}

/** Handlers for an account that has `current`, and `granted` after a valid transaction. */
export function createBillingHandlers({
  current = SAMPLE_PROFILE.entitlement,
  granted = SAMPLE_ENTITLEMENT,
} = {}) {
  let entitlement = current;
  return {
    'GET /me': () => ({ ...SAMPLE_PROFILE, entitlement }),
    'POST /billing/transactions': ({ body }) =>
      body.signedTransaction === 'valid'
        ? (entitlement = granted)
        : createErrorResponse(400, { code: body.signedTransaction }),
  };
}

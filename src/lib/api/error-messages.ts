import { i18n } from '@/lib/i18n';

import { ApiError } from './errors';

/** Returns a sentence for the learner. A code from a newer server gets the general sentence. */
export function getErrorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) return i18n.t('errors.unknown');
  return i18n.t([`errors.${error.code}`, 'errors.unknown']);
}

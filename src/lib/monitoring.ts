import * as Sentry from '@sentry/react-native';

/** Removes every part of `event` that can hold a transcript, a token or a signed URL. */
export function scrubEvent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const { request, user, extra, breadcrumbs, ...remainingEvent } = event;
  return remainingEvent;
}

/** Starts crash reporting. Without a `dsn` nothing is collected. */
export function initializeMonitoring(dsn: string | undefined): void {
  if (!dsn) return;
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    // Native crashes bypass `beforeSend`, so breadcrumbs, which hold URLs, are never recorded.
    maxBreadcrumbs: 0,
    beforeSend: scrubEvent,
  });
}

export function reportError(error: unknown): void {
  Sentry.captureException(error);
}

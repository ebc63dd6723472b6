import { test as base, expect } from '@playwright/test';

import { AppDriver } from './app-driver';

/** Returns a time zone in which it is midday, so that no test crosses a calendar day. */
function getMiddayTimezone(): string {
  // The sign of an `Etc/GMT` zone is the inverse of its UTC offset.
  const offsetHours = new Date().getUTCHours() - 12;
  return `Etc/GMT${offsetHours < 0 ? '' : '+'}${offsetHours}`;
}

/** `app` drives the page, and fails the test on any uncaught error in it. */
export const test = base.extend<{ app: AppDriver }>({
  timezoneId: getMiddayTimezone(),
  app: async ({ page }, runTest) => {
    const errorMessages: string[] = [];
    page.on('pageerror', (error) => errorMessages.push(error.message));
    await runTest(new AppDriver(page));
    expect(errorMessages).toEqual([]);
  },
});

export { expect };

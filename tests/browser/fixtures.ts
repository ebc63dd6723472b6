import { test as base, expect } from '@playwright/test';

import { AppDriver } from './app-driver';

/** `app` drives the page, and fails the test on any uncaught error in it. */
export const test = base.extend<{ app: AppDriver }>({
  app: async ({ page }, runTest) => {
    const errorMessages: string[] = [];
    page.on('pageerror', (error) => errorMessages.push(error.message));
    await runTest(new AppDriver(page));
    expect(errorMessages).toEqual([]);
  },
});

export { expect };

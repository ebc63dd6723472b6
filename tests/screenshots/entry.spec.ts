import { expect, test } from './capture';

test('first run', async ({ app, capture }) => {
  await app.open('/', { settings: { hasCompletedFirstRun: false } });
  await capture('first-run');
  await app.tap('interface-language');
  await capture('first-run-language-sheet');
});

test('sign in', async ({ app, capture }) => {
  await app.open();
  await capture('home-guest');
  await app.tap('open-talk');
  await capture('sign-in');

  await app.page.route('**/auth/apple/start', (route) => route.abort());
  await app.tap('sign-in-with-apple');
  await expect(app.getText('Can’t reach Kailiao')).toBeVisible();
  await capture('sign-in-error');

  await app.updateDevSettings({ isOffline: true });
  await capture('sign-in-offline');
});

test('unknown link', async ({ app, capture }) => {
  await app.open('/no-such-screen');
  await capture('not-found');
});

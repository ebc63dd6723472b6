import { expect, test } from './capture';
import type { AppDriver } from '../browser/app-driver';

function scrollTo(app: AppDriver, testId: string) {
  return { prepare: () => app.get(testId).scrollIntoViewIfNeeded() };
}

test('settings of a guest', async ({ app, capture }) => {
  await app.open('/settings');
  await capture('settings-guest');
  await capture('settings-guest-end', scrollTo(app, 'app-version'));
  await app.tap('appearance');
  await capture('settings-appearance');
  await app.tap('close-sheet');

  for (const name of ['privacy', 'terms']) {
    await app.tap(`open-${name}`);
    await capture(name);
    await app.tap('close-screen');
  }
  await app.tap('open-acknowledgements');
  await capture('acknowledgements');
  await capture('acknowledgements-strokes', scrollTo(app, 'stroke-license'));
  await app.tap('stroke-license');
  await capture('acknowledgements-license');
});

test('settings of an account', async ({ app, capture }) => {
  await app.open('/settings', { account: { tier: 'plus' } });
  await expect(app.get('sync-status')).toContainText('Everything is synced');
  await capture('settings-account');

  await app.page.route('**/sync/*', (route) => route.abort());
  await app.navigate('/words/dian4nao3');
  await app.tap('add-word');
  await app.tap('close-screen');
  await expect(app.get('sync-status')).toContainText('Sync failed');
  await capture('settings-sync-failed');
  await capture('settings-account-end', scrollTo(app, 'app-version'));

  for (const name of ['reset-progress', 'sign-out', 'delete-account']) {
    await app.tap(name);
    await capture(`settings-${name}`);
    await app.tap('cancel');
  }

  await app.updateDevSettings({ isOffline: true });
  await capture('settings-offline', scrollTo(app, 'account-detail'));
  await app.tap('reset-progress');
  await capture('settings-reset-offline');
});

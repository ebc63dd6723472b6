import { expect, test } from './capture';

async function reopenPaywall(app, reason) {
  await app.tap('close-screen');
  await app.navigate(`/paywall?reason=${reason}`);
}

test('paywall offers', async ({ app, capture }) => {
  await app.open('/paywall?reason=lesson');
  await capture('paywall-guest');

  await app.updateDevSettings({ storeBehavior: 'unavailable' });
  await reopenPaywall(app, 'trial-used');
  await expect(app.get('notice-store-unavailable')).toBeVisible();
  await capture('paywall-store-unavailable');

  await app.updateDevSettings({ storeBehavior: 'unsupported' });
  await app.tap('retry');
  await expect(app.get('notice-unsupported')).toBeVisible();
  await capture('paywall-unsupported');
});

test('paywall purchase', async ({ app, capture }) => {
  await app.open('/paywall?reason=practice-test', { account: {} });
  await capture('paywall');

  await app.updateDevSettings({ isOffline: true });
  await capture('paywall-offline');
  await app.updateDevSettings({ isOffline: false });

  await app.tap('restore-purchases');
  await expect(app.get('notice-nothing-to-restore')).toBeVisible();
  await capture('paywall-nothing-to-restore');

  for (const [storeBehavior, notice] of [
    ['cancel', 'cancelled'],
    ['fail', 'purchase-failed'],
    ['pending', 'pending'],
  ]) {
    await app.updateDevSettings({ storeBehavior });
    await app.tap('purchase');
    await expect(app.get(`notice-${notice}`)).toBeVisible();
    await capture(`paywall-${notice}`);
  }

  await app.updateDevSettings({ storeBehavior: 'succeed' });
  await app.page.route('**/billing/transactions', (route) => route.abort());
  await app.tap('purchase');
  await expect(app.get('notice-undelivered')).toBeVisible();
  await capture('paywall-undelivered');

  await app.page.unroute('**/billing/transactions');
  await expect(app.get('plan-activated')).toBeVisible({ timeout: 20_000 });
  await capture('paywall-activated');
});

test('subscriber', async ({ app, capture }) => {
  await app.open('/paywall?reason=lesson', { account: {} });
  await app.tap('purchase');
  await app.tap('continue');
  await app.navigate('/paywall?reason=minutes-used');
  await capture('paywall-upgrade');

  await app.tap('purchase');
  await app.tap('continue');
  await app.navigate('/paywall');
  await capture('paywall-current-plan');

  await app.tap('plan-plus');
  await app.tap('purchase');
  await expect(app.get('notice-scheduled')).toBeVisible();
  await capture('paywall-scheduled');

  await app.callServer('PUT', `/dev/users/${app.session.userId}/allowance`, {
    secondsRemaining: 5400,
  });
  await app.page.goto('/settings');
  await expect(app.get('subscription-row')).toContainText('Ultimate');
  await app.tap('subscription-row');
  await expect(app.getText('90 of 150 minutes left')).toBeVisible();
  await capture('subscription-sheet');
});

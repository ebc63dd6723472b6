import { expect, test } from '../browser/fixtures';
import { endTalk, expectInitialCountdown } from '../browser/talk-steps';

async function buySelectedPlan(app) {
  await app.tap('purchase');
  await expect(app.get('plan-activated')).toBeVisible();
  await app.tap('continue');
}

async function startFirstTalk(app) {
  await app.tap('start-talk');
  await app.tap('confirm');
}

async function getEntitlement(app) {
  return (await app.callServer('GET', '/me')).entitlement;
}

test('acceptance 6: a second talk opens the Paywall and starts after a purchase', async ({
  app,
}) => {
  await app.open('/talk', { account: {} });
  await expectInitialCountdown(app, '10:00 left', () => startFirstTalk(app));
  expect((await app.callServer('GET', '/me')).trialUsed).toBe(true);
  await endTalk(app);
  await app.tap('close-screen');

  await app.tap('start-talk');
  await expect(app.getText('Keep talking with your tutor')).toBeVisible();
  await buySelectedPlan(app);

  await expectInitialCountdown(app, '15:00 left', () => app.tap('start-talk'));
});

test('acceptance 9: 1,200 seconds of Ultimate give a 20:00 limit after a purchase', async ({
  app,
}) => {
  await app.open('/paywall?reason=upgrade', { account: { trialUsed: true } });
  await buySelectedPlan(app);
  await app.callServer('PUT', `/dev/users/${app.session.userId}/allowance`, {
    secondsRemaining: 1200,
  });

  await app.page.goto('/talk');
  await expect(app.get('lobby-talk-limit')).toContainText('20:00');

  await expectInitialCountdown(app, '20:00 left', () => startFirstTalk(app));
});

test('a guest signs in, buys Plus, upgrades at once and downgrades at renewal', async ({ app }) => {
  await app.open('/paywall?reason=lesson');
  await app.tap('segment-monthly');
  await app.tap('purchase');
  await app.signIn();
  await buySelectedPlan(app);
  expect(await getEntitlement(app)).toMatchObject({ tier: 'plus', period: 'monthly' });

  await app.navigate('/paywall?reason=practice-test');
  await expect(app.get('purchase')).toHaveText('Upgrade to Ultimate');
  await buySelectedPlan(app);

  await app.navigate('/paywall');
  await app.tap('plan-plus');
  await app.tap('purchase');
  await expect(app.get('notice-scheduled')).toBeVisible();
  expect(await getEntitlement(app)).toMatchObject({ tier: 'ultimate', renewsAs: { tier: 'plus' } });
});

test('a purchase that missed the server is delivered at the next launch', async ({ app }) => {
  await app.open('/paywall?reason=lesson', { account: {} });
  await app.page.route('**/billing/transactions', (route) => route.abort());
  await app.tap('purchase');
  await expect(app.get('notice-undelivered')).toBeVisible();
  await app.tap('close-screen');
  await app.page.unroute('**/billing/transactions');

  await app.page.goto('/settings');

  await expect(app.get('subscription-row')).toContainText('Renews on');
});

test('the developer menu approves a pending purchase and refunds it', async ({ app }) => {
  const devSettings = { isMenuHidden: false, storeBehavior: 'pending' };
  await app.open('/paywall?reason=lesson', { account: {}, devSettings });
  await app.tap('purchase');
  await expect(app.get('notice-pending')).toBeVisible();

  await app.page.getByLabel('Developer menu').click();
  await app.getText('Approve the pending purchase').click();
  await expect(app.get('plan-activated')).toBeVisible({ timeout: 20_000 });
  await app.getText('Refund the subscription').click();

  await expect.poll(async () => (await getEntitlement(app)).tier).toBe('free');
});

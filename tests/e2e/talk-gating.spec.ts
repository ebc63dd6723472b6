import { expect, test } from '../browser/fixtures';
import { endTalk, expectInitialCountdown, startTalk } from '../browser/talk-steps';

test('acceptance 5: a guest who taps Talk sees Sign in', async ({ app }) => {
  await app.open();

  await app.tap('open-talk');

  await expect(app.get('sign-in-with-apple')).toBeVisible();
});

test('acceptance 6: the trial counts down from 10:00, and a second talk opens the Paywall', async ({
  app,
}) => {
  await app.open('/talk', { account: {} });

  await expectInitialCountdown(app, '10:00 left', () => startTalk(app));
  await expect.poll(() => app.readCountdown('talk-countdown')).toBeLessThan(600);
  expect((await app.callServer('GET', '/me')).trialUsed).toBe(true);

  await endTalk(app);
  await app.tap('close-screen');
  await app.tap('start-talk');
  await expect(app.get('paywall-screen')).toBeVisible();
});

test('acceptance 7: a denied microphone is explained, and no talk is charged', async ({ app }) => {
  await app.open('/talk', { account: {}, devSettings: { isMicrophoneDenied: true } });

  await app.tap('start-talk');

  await expect(app.getText('Your tutor can’t hear you')).toBeVisible();
  await expect(app.get('open-system-settings')).toBeVisible();
  expect(await app.callServer('GET', '/me')).toMatchObject({
    trialUsed: false,
    activeTalkId: null,
  });
  expect((await app.callServer('GET', '/talks')).totalCount).toBe(0);
});

test('acceptance 9: Ultimate with 1,200 seconds left has a limit of 20:00', async ({ app }) => {
  await app.open('/talk', { account: { tier: 'ultimate', secondsRemaining: 1200 } });
  await expect(app.get('lobby-talk-limit')).toContainText('20:00');

  await expectInitialCountdown(app, '20:00 left', () => startTalk(app));

  const { activeTalkId } = await app.callServer('GET', '/me');
  expect((await app.callServer('GET', `/talks/${activeTalkId}`)).maxSeconds).toBe(1200);
});

test('revoking the microphone ends the talk and keeps the seconds used', async ({ app }) => {
  await app.open('/talk', { account: { tier: 'plus' } });
  await startTalk(app);
  await expect.poll(() => app.readCountdown('talk-countdown')).toBeLessThanOrEqual(897);

  await app.updateDevSettings({ isMicrophoneDenied: true });
  await app.holdMicrophone();

  await expect(app.get('recap-screen')).toBeVisible();
  expect((await app.callServer('GET', '/me')).entitlement.secondsRemaining).toBeLessThan(3600);
});

import { AppDriver } from '../browser/app-driver';
import { expect, test } from '../browser/fixtures';
import { missQuestion, playUntil } from '../browser/lesson-steps';

test('a lesson that a guest finishes offline reaches another device after sign-in', async ({
  app,
  browser,
}) => {
  test.slow();
  await app.open('/', { devSettings: { isOffline: true } });
  await app.tap('lesson-1-hello');
  await app.tap('start-lesson');
  await playUntil(app, 'step-question');
  await missQuestion(app);
  await app.tap('continue');
  await playUntil(app, 'retry-badge');
  await playUntil(app, 'lesson-summary');
  await app.tap('finish-lesson');
  await expect(app.get('due-count')).toHaveText('12');
  await expect(app.get('lesson-1-names')).toBeVisible();

  await app.updateDevSettings({ isOffline: false });
  await app.tap('open-talk');
  await app.signIn();
  await expect
    .poll(() => app.callServer('GET', '/sync/lessons?cursor=0&resetEpoch=0'))
    .toMatchObject({ completions: [{ lessonId: '1-hello' }] });

  const otherDevice = new AppDriver(await browser.newPage());
  await otherDevice.open('/lessons', { session: app.session });
  await expect(otherDevice.get('lesson-1-hello')).toContainText('Done · 11 of 12');
});

test('a link to a locked lesson opens the Paywall, and the lesson stays locked', async ({
  app,
}) => {
  await app.open('/lessons/1-family', { account: {} });
  await expect(app.get('paywall-screen')).toBeVisible();

  await app.tap('close-screen');

  await expect(app.get('lesson-locked')).toBeVisible();
});

test('a subscriber’s link opens a paid lesson', async ({ app }) => {
  await app.open('/lessons/7-9-sports', { account: { tier: 'plus' } });

  await expect(app.get('lesson-intro')).toBeVisible();
});
